import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../services/notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { reminderId: 'reminder-1' };
const RESPONSE = { notification: { request: { identifier: 'id-1', content: { data: DATA } } } };

function subscribeAfterColdStart() {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  notifications.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test('a notification is scheduled as a date trigger on the channel', async () => {
  const instant = new Date(2027, 1, 1, 9);

  await notifications.scheduleNotification({
    id: 'id-1',
    instant,
    title: 'Title',
    body: 'Body',
    data: DATA,
  });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'id-1',
    trigger: { type: 'date', date: instant, channelId: 'reminders' },
  });
});

test('the permission follows status, which includes the app-wide switch', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });

  expect(await notifications.getPermission()).toBe('denied');
});

test('a blocked channel denies the permission on Android only', async () => {
  const importance = Notifications.AndroidImportance.NONE;
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance });

  expect(await notifications.getPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

test('the tap that launched the app is delivered once', () => {
  const listener = subscribeAfterColdStart();
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('a delivered tap is cleared, so that no later subscriber receives it', () => {
  subscribeAfterColdStart();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
