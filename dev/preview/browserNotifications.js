import { clock } from '../../services/clock.js';
import { createFakeNotifications } from '../fakes/notifications.js';

const PERMISSION_KEY = 'notificationPermission';

/**
 * `?notifications=denied` refuses the permission prompt, `failing` makes scheduling throw, and
 * `delayed` behaves like Android 12. The answer to the prompt survives a reload.
 */
export function createBrowserNotifications(query) {
  const outcome = query.get('notifications');
  const promptResult = outcome === 'denied' ? 'denied' : 'granted';
  const fake = createFakeNotifications({
    clock,
    promptResult,
    canBeDelayed: outcome === 'delayed',
  });
  const storedPermission = sessionStorage.getItem(PERMISSION_KEY);
  if (storedPermission) {
    fake.setPermission(outcome ? promptResult : storedPermission);
  }

  return {
    ...fake,

    async requestPermission() {
      await fake.requestPermission();
      sessionStorage.setItem(PERMISSION_KEY, await fake.getPermission());
    },

    async scheduleNotification(notification) {
      if (outcome === 'failing') {
        throw new Error(`Simulated scheduling failure for id=${notification.id}`);
      }
      await fake.scheduleNotification(notification);
    },
  };
}
