import { appState } from '../../services/appState.js';
import { clipboard } from '../../services/clipboard.js';
import { clock } from '../../services/clock.js';
import { crypto } from '../../services/crypto.js';
import { haptics } from '../../services/haptics.js';
import { images } from '../../services/images.js';
import { logger } from '../../services/logger.js';
import { sampleFiles } from '../../services/sampleFiles.js';
import { speech } from '../../services/speech.js';
import { createFakeBilling } from '../fakes/billing.js';
import { createFakeDeviceAuthentication } from '../fakes/deviceAuthentication.js';
import { createFakeNetwork } from '../fakes/network.js';
import { createFakePrinting } from '../fakes/printing.js';
import { createFakeRulesFeed } from '../fakes/rulesFeed.js';
import { createFakeScreenPrivacy } from '../fakes/screenPrivacy.js';
import { fakeAppearance, fakeScreenReader } from '../fakes/systemInterface.js';
import { browserDateTimePicker } from './browserDateTimePicker.js';
import { createBrowserFiles } from './browserFiles.js';
import { createBrowserKeyValueStorage } from './browserKeyValueStorage.js';
import { browserLinks } from './browserLinks.js';
import { createBrowserNotifications } from './browserNotifications.js';
import { BrowserPdfView } from './BrowserPdfView.js';
import { createBrowserPickers } from './browserPickers.js';
import { browserSecureStorage } from './browserSecureStorage.js';
import { createBrowserSharing } from './browserSharing.js';

/** `query` holds the URL parameters that select the outcomes of the stand-ins. */
export function createPreviewServices(query) {
  const files = createBrowserFiles(query);
  return {
    appearance: fakeAppearance,
    appState,
    billing: createFakeBilling({
      buyStatus: query.get('purchase') ?? 'purchased',
      isOwned: query.get('restore') === 'owned',
    }),
    clipboard,
    clock,
    crypto,
    dateTimePicker: browserDateTimePicker,
    deviceAuthentication: createFakeDeviceAuthentication({
      outcome: query.get('authentication') ?? 'success',
    }),
    files,
    haptics,
    images,
    keyValueStorage: createBrowserKeyValueStorage(query),
    links: browserLinks,
    logger,
    network: createFakeNetwork({ isOffline: query.get('network') === 'offline' }),
    notifications: createBrowserNotifications(query),
    PdfView: BrowserPdfView,
    pickers: createBrowserPickers(query),
    printing: createFakePrinting(files),
    rulesFeed: createFakeRulesFeed({ outcome: query.get('feed') ?? 'list' }),
    sampleFiles,
    screenPrivacy: createFakeScreenPrivacy(),
    screenReader: fakeScreenReader,
    secureStorage: browserSecureStorage,
    sharing: createBrowserSharing(files),
    speech,
  };
}
