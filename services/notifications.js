import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function isChannelBlocked() {
  if (Platform.OS !== 'android') {
    return false;
  }
  // Android 7 has no channels, and returns null.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const notifications = {
  /** From Android 12, alarms are inexact without an access that the library cannot query. */
  canBeDelayed: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  openExactAlarmSettings: () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  /** Android shows neither the permission prompt nor a notification until the channel exists. */
  async createChannel(name) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  /** Returns `granted`, `denied` or `undetermined`. A blocked Android channel is `denied`. */
  async getPermission() {
    const { status } = await Notifications.getPermissionsAsync();
    return (await isChannelBlocked()) ? 'denied' : status;
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  scheduleNotification: ({ id, instant, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: instant,
        channelId: CHANNEL_ID,
      },
    }),

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /**
   * Calls `listener` with the `data` of each tapped notification, starting with a tap that came
   * before the subscription, as on a cold start. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener) {
    let previousId;
    // The tap that launched the app can arrive both as the last response and as an event.
    function handleResponse({ notification: { request } }) {
      Notifications.clearLastNotificationResponse();
      if (request.identifier !== previousId) {
        previousId = request.identifier;
        listener(request.content.data ?? {});
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },
};
