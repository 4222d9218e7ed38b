import pLimit from 'p-limit';
import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reconcileNotifications } from '../lib/reminders/reconcileNotifications.js';
import { useLoadStatus, useRepository } from './RecordsProvider.js';
import { useServices } from './ServicesContext.js';

const RequestPermissionContext = createContext(null);

/** Reconciles notifications at launch, on a change of app state, and when reminders change. */
export function NotificationsProvider({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = useRepository();
  const isReady = useLoadStatus() === 'ready';
  const [enqueueTask] = useState(() => pLimit(1));
  const [requestedPermission, setRequestedPermission] = useState(null);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    function enqueueReconciliation() {
      enqueueTask(async () => {
        await services.notifications.createChannel(t('reminders.title'));
        await reconcileNotifications(store.getState(), services, t);
      }).catch(services.logger.logError);
    }

    enqueueReconciliation();
    const unsubscribeFromStatus = services.appState.subscribeToStatus(enqueueReconciliation);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.reminders !== previousState.reminders) {
        enqueueReconciliation();
      }
    });
    return () => {
      unsubscribeFromStatus();
      unsubscribeFromStore();
    };
  }, [enqueueTask, isReady, requestedPermission, services, store, t]);

  async function requestPermission() {
    setRequestedPermission(await services.notifications.requestPermission());
  }

  return <RequestPermissionContext value={requestPermission}>{children}</RequestPermissionContext>;
}

/** Returns an async function that shows the system prompt, unless the user has answered it. */
export function useRequestNotificationPermission() {
  return use(RequestPermissionContext);
}
