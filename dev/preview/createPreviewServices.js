import { appState } from '../../services/appState.js';
import { clipboard } from '../../services/clipboard.js';
import { clock } from '../../services/clock.js';
import { crypto } from '../../services/crypto.js';
import { images } from '../../services/images.js';
import { logger } from '../../services/logger.js';
import { browserDateTimePicker } from './browserDateTimePicker.js';
import { createBrowserFiles } from './browserFiles.js';
import { createBrowserKeyValueStorage } from './browserKeyValueStorage.js';
import { browserLinks } from './browserLinks.js';
import { createBrowserNotifications } from './browserNotifications.js';
import { BrowserPdfView } from './BrowserPdfView.js';
import { createBrowserPickers } from './browserPickers.js';
import { createBrowserSharing } from './browserSharing.js';

/** `query` holds the URL parameters that select the outcomes of the stand-ins. */
export function createPreviewServices(query) {
  const files = createBrowserFiles(query);
  return {
    appState,
    clipboard,
    clock,
    crypto,
    dateTimePicker: browserDateTimePicker,
    files,
    images,
    keyValueStorage: createBrowserKeyValueStorage(query),
    links: browserLinks,
    logger,
    notifications: createBrowserNotifications(query),
    PdfView: BrowserPdfView,
    pickers: createBrowserPickers(query),
    sharing: createBrowserSharing(files),
  };
}
