const IOS_PENDING_LIMIT = 64;

/**
 * `promptResult` is the user's answer to the permission prompt. A notification stays scheduled past
 * its instant, like a late Android alarm, until `deliverNotifications` is called. Given a `clock`, it
 * rejects a past instant, which iOS rejects and Android discards.
 */
export function createFakeNotifications({
  clock,
  promptResult = 'granted',
  canBeDelayed = false,
} = {}) {
  const notificationById = new Map();
  let permission = 'undetermined';
  let hasChannel = false;
  let tapListener = null;
  let unhandledTapData = null;

  return {
    canBeDelayed,
    getPermission: async () => permission,
    listScheduledIds: async () => [...notificationById.keys()],

    async createChannel() {
      hasChannel = true;
    },

    async requestPermission() {
      if (permission === 'undetermined' && hasChannel) {
        permission = promptResult;
      }
    },

    async openExactAlarmSettings() {
      if (!canBeDelayed) {
        throw new Error('No exact alarm settings exist when canBeDelayed=false');
      }
    },

    async scheduleNotification(notification) {
      if (clock && notification.instant <= clock.getCurrentInstant()) {
        throw new Error(`id=${notification.id} has an instant that is not in the future`);
      }
      if (!notificationById.has(notification.id) && notificationById.size >= IOS_PENDING_LIMIT) {
        throw new Error(`id=${notification.id} exceeds the limit of ${IOS_PENDING_LIMIT}`);
      }
      notificationById.set(notification.id, notification);
    },

    async cancelNotification(id) {
      notificationById.delete(id);
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTapData) {
        listener(unhandledTapData);
        unhandledTapData = null;
      }
      return () => {
        tapListener = null;
      };
    },

    listScheduled: () =>
      [...notificationById.values()].sort((left, right) => left.instant - right.instant),

    setPermission(value) {
      permission = value;
    },

    /** Removes the notifications that are due at `currentInstant`, as delivery does. */
    deliverNotifications(currentInstant) {
      for (const { id, instant } of notificationById.values()) {
        if (instant <= currentInstant) {
          notificationById.delete(id);
        }
      }
    },

    /** Without a subscriber the tap is kept, like the one that launches the app. */
    tapNotification(data) {
      if (tapListener) {
        tapListener(data);
      } else {
        unhandledTapData = data;
      }
    },
  };
}
