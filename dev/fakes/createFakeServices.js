import { createFakeAppState } from './appState.js';
import { createFakeBilling } from './billing.js';
import { createFakeClipboard } from './clipboard.js';
import { createFakeClock } from './clock.js';
import { createFakeCrypto } from './crypto.js';
import { createFakeDeviceAuthentication } from './deviceAuthentication.js';
import { createFakeFiles } from './files.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeImages } from './images.js';
import { createFakeKeyValueStorage } from './keyValueStorage.js';
import { createFakeLinks } from './links.js';
import { createFakeLogger } from './logger.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePickers } from './pickers.js';
import { createFakePrinting } from './printing.js';
import { createFakeRulesFeed } from './rulesFeed.js';
import { createFakeSampleFiles } from './sampleFiles.js';
import { createFakeScreenPrivacy } from './screenPrivacy.js';
import { createFakeSecureStorage } from './secureStorage.js';
import { createFakeSharing } from './sharing.js';
import { createFakeSpeech } from './speech.js';
import { fakeAppearance, fakeScreenReader } from './systemInterface.js';

/** Returns in-memory versions of every service except the native views (see nativeViews.js). */
export function createFakeServices() {
  const clock = createFakeClock();
  const files = createFakeFiles();
  return {
    appearance: fakeAppearance,
    appState: createFakeAppState(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    clock,
    crypto: createFakeCrypto(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    files,
    haptics: createFakeHaptics(),
    images: createFakeImages(files),
    keyValueStorage: createFakeKeyValueStorage(),
    links: createFakeLinks(),
    logger: createFakeLogger(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications({ clock }),
    pickers: createFakePickers(files),
    printing: createFakePrinting(files),
    rulesFeed: createFakeRulesFeed(),
    sampleFiles: createFakeSampleFiles(files),
    screenPrivacy: createFakeScreenPrivacy(),
    screenReader: fakeScreenReader,
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(files),
    speech: createFakeSpeech(),
  };
}
