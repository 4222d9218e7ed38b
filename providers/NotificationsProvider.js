import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createNotificationScheduler } from '../lib/reminders/notificationScheduler.js';
import { useLoadStatus, useRepository } from './RecordsProvider.js';
import { useServices } from './ServicesContext.js';

const SchedulerContext = createContext(null);

export function NotificationsProvider({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = useRepository();
  const isReady = useLoadStatus() === 'ready';
  const [scheduler] = useState(() => createNotificationScheduler({ store, services, t }));

  // Before the records load, or after a failed load, reconciling would cancel every notification.
  useEffect(() => (isReady ? scheduler.startReconciling() : undefined), [isReady, scheduler]);

  return <SchedulerContext value={scheduler}>{children}</SchedulerContext>;
}

export function useNotificationScheduler() {
  return use(SchedulerContext);
}

/** `selector` reads `{ permission, hasFailed, failedReminderIds }`. `permission` starts as null. */
export function useNotificationStatus(selector) {
  return useStore(useNotificationScheduler().statusStore, selector);
}
