const IOS_PENDING_LIMIT = 64;

/** `promptResult` is the user's answer to the permission prompt. */
export function createFakeNotifications({ promptResult = 'granted' } = {}) {
  const notificationById = new Map();
  let permission = 'undetermined';
  let hasChannel = false;

  return {
    getPermission: async () => permission,
    listScheduledIds: async () => [...notificationById.keys()],
    cancelNotification: async (id) => notificationById.delete(id),

    async createChannel() {
      hasChannel = true;
    },

    async requestPermission() {
      if (permission === 'undetermined' && hasChannel) {
        permission = promptResult;
      }
      return permission;
    },

    async scheduleNotification(notification) {
      if (!notificationById.has(notification.id) && notificationById.size >= IOS_PENDING_LIMIT) {
        throw new Error(`id=${notification.id} exceeds the limit of ${IOS_PENDING_LIMIT}`);
      }
      notificationById.set(notification.id, notification);
    },

    listScheduled: () => [...notificationById.values()],

    setPermission(value) {
      permission = value;
    },
  };
}
