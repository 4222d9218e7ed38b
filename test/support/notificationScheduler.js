import { createInstance } from 'i18next';
import { createNotificationScheduler } from '../../lib/reminders/notificationScheduler.js';
import reminderStrings from '../../locales/en/reminders.json' with { type: 'json' };
import { createServicesWithPermission } from './notifications.js';
import { buildCase } from './records.js';
import { seedRepository } from './repository.js';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: { reminders: reminderStrings } } },
  initAsync: false,
});

/** Starts a scheduler on `repository`, as a launch of the app does. */
export async function launchScheduler({ repository, services }) {
  const scheduler = createNotificationScheduler({ store: repository.store, services, t: i18n.t });
  scheduler.startReconciling();
  await scheduler.reconcileSchedule();
  return scheduler;
}

/** Stores `records` with `case-1` and schedules them. `commit` also awaits the reconciliation. */
export async function seedSchedule(records, services = createServicesWithPermission('granted')) {
  const { repository } = await seedRepository({ cases: [buildCase()], ...records }, services);
  const scheduler = await launchScheduler({ repository, services });

  async function commit(operation, input) {
    await repository.commit(operation, input);
    await scheduler.reconcileSchedule();
  }

  return { services, repository, scheduler, commit };
}
