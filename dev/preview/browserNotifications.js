import { createFakeNotifications } from '../fakes/notifications.js';

/** `?notifications=denied` refuses the permission prompt. */
export function createBrowserNotifications(query) {
  return createFakeNotifications({ promptResult: query.get('notifications') ?? 'granted' });
}
