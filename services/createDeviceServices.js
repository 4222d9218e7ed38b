import { appearance } from './appearance.js';
import { appState } from './appState.js';
import { unavailableBilling } from './billing.js';
import { clipboard } from './clipboard.js';
import { clock } from './clock.js';
import { crypto } from './crypto.js';
import { dateTimePicker } from './dateTimePicker.js';
import { deviceAuthentication } from './deviceAuthentication.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { images } from './images.js';
import { keyValueStorage } from './keyValueStorage.js';
import { links } from './links.js';
import { logger } from './logger.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { PdfView } from './PdfView.js';
import { pickers } from './pickers.js';
import { printing } from './printing.js';
import { createRulesFeed } from './rulesFeed.js';
import { sampleFiles } from './sampleFiles.js';
import { screenPrivacy } from './screenPrivacy.js';
import { screenReader } from './screenReader.js';
import { secureStorage } from './secureStorage.js';
import { sharing } from './sharing.js';
import { speech } from './speech.js';

export function createDeviceServices() {
  return {
    appearance,
    appState,
    billing: unavailableBilling,
    clipboard,
    clock,
    crypto,
    dateTimePicker,
    deviceAuthentication,
    files,
    haptics,
    images,
    keyValueStorage,
    links,
    logger,
    network,
    notifications,
    PdfView,
    pickers,
    printing,
    rulesFeed: createRulesFeed(),
    sampleFiles,
    screenPrivacy,
    screenReader,
    secureStorage,
    sharing,
    speech,
  };
}
