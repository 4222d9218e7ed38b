import { appState } from './appState.js';
import { clipboard } from './clipboard.js';
import { clock } from './clock.js';
import { crypto } from './crypto.js';
import { dateTimePicker } from './dateTimePicker.js';
import { files } from './files.js';
import { images } from './images.js';
import { keyValueStorage } from './keyValueStorage.js';
import { links } from './links.js';
import { logger } from './logger.js';
import { notifications } from './notifications.js';
import { PdfView } from './PdfView.js';
import { pickers } from './pickers.js';
import { sharing } from './sharing.js';

export function createDeviceServices() {
  return {
    appState,
    clipboard,
    clock,
    crypto,
    dateTimePicker,
    files,
    images,
    keyValueStorage,
    links,
    logger,
    notifications,
    PdfView,
    pickers,
    sharing,
  };
}
