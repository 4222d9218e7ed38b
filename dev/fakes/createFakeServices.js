import { createFakeAppState } from './appState.js';
import { createFakeClipboard } from './clipboard.js';
import { createFakeClock } from './clock.js';
import { createFakeCrypto } from './crypto.js';
import { createFakeFiles } from './files.js';
import { createFakeImages } from './images.js';
import { createFakeKeyValueStorage } from './keyValueStorage.js';
import { createFakeLinks } from './links.js';
import { createFakeLogger } from './logger.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePickers } from './pickers.js';
import { createFakeSharing } from './sharing.js';

/** Returns in-memory versions of every service except the native views (see nativeViews.js). */
export function createFakeServices() {
  const clock = createFakeClock();
  const files = createFakeFiles();
  return {
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    clock,
    crypto: createFakeCrypto(),
    files,
    images: createFakeImages(files),
    keyValueStorage: createFakeKeyValueStorage(),
    links: createFakeLinks(),
    logger: createFakeLogger(),
    notifications: createFakeNotifications(),
    pickers: createFakePickers(files),
    sharing: createFakeSharing(files),
  };
}
