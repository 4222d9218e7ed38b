import { addSeconds } from 'date-fns/addSeconds';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { reconcileNotifications, TEST_NOTIFICATION_ID } from './reconcileNotifications.js';

const TEST_NOTIFICATION_DELAY_SECONDS = 5;
const INITIAL_STATUS = { permission: null, hasFailed: false, failedReminderIds: [] };

/** Synchronizes the device's notifications with the records in `store`. */
export function createNotificationScheduler({ store, services, t }) {
  const { appState, clock, logger, notifications } = services;
  const statusStore = createStore(() => INITIAL_STATUS);
  const enqueueTask = pLimit(1);
  let hasOpenedAlarmSettings = false;

  async function reconcileAndGetStatus() {
    await notifications.createChannel(t('reminders.title'));
    const permission = await notifications.getPermission();
    const previousStatus = statusStore.getState();
    // Android lists a notification even when its alarm is gone, as after a force-stop. The list is
    // therefore not trusted at launch, after a change of either permission, or after a failure.
    const shouldRescheduleAll =
      permission !== previousStatus.permission ||
      hasOpenedAlarmSettings ||
      previousStatus.hasFailed;
    hasOpenedAlarmSettings = false;
    const failures = await reconcileNotifications(store.getState(), services, t, {
      shouldRescheduleAll,
    });
    const failedReminderIds = failures.map(({ data }) => data.reminderId).filter(Boolean);
    return { permission, hasFailed: failures.length > 0, failedReminderIds };
  }

  async function updateStatus() {
    try {
      statusStore.setState(await reconcileAndGetStatus());
    } catch (error) {
      logger.logError(error);
      statusStore.setState({ hasFailed: true });
    }
    return statusStore.getState();
  }

  const reconcileSchedule = () => enqueueTask(updateStatus);

  return {
    /** A zustand store of `{ permission, hasFailed, failedReminderIds }`. */
    statusStore,

    /** Resolves to the new status, and never rejects. */
    reconcileSchedule,

    /** Call it once the records are loaded. Returns a function that stops reconciling. */
    startReconciling() {
      reconcileSchedule();
      const unsubscribeFromAppState = appState.subscribeToStatus((status) => {
        if (status === 'active') {
          reconcileSchedule();
        }
      });
      const unsubscribeFromStore = store.subscribe((state, previousState) => {
        if (state.reminders !== previousState.reminders) {
          reconcileSchedule();
        }
      });
      return () => {
        unsubscribeFromAppState();
        unsubscribeFromStore();
      };
    },

    /** Shows the system prompt if the system still offers it, and resolves to the new status. */
    async requestPermission() {
      // Android 13 reports `denied`, not `undetermined`, before its first prompt.
      if (statusStore.getState().permission !== 'granted') {
        await notifications.requestPermission().catch(logger.logError);
      }
      return reconcileSchedule();
    },

    openExactAlarmSettings() {
      hasOpenedAlarmSettings = true;
      return notifications.openExactAlarmSettings();
    },

    scheduleTestNotification: () =>
      notifications.scheduleNotification({
        id: TEST_NOTIFICATION_ID,
        instant: addSeconds(clock.getCurrentInstant(), TEST_NOTIFICATION_DELAY_SECONDS),
        title: t('reminders.notification.testTitle'),
        body: t('reminders.notification.testBody'),
        data: {},
      }),
  };
}
