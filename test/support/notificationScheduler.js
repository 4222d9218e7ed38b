import { createNotificationScheduler } from '../../lib/reminders/notificationScheduler.js';
import { i18n } from '../../lib/text/i18n.js';
import { createServicesWithPermission } from './notifications.js';
import { buildCase } from './records.js';
import { seedRepository } from './repository.js';

/** Starts a scheduler on `repository`, as a launch of the app does. */
export async function launchScheduler({ repository, services }) {
  const scheduler = createNotificationScheduler({ store: repository.store, services, t: i18n.t });
  scheduler.startReconciling();
  await scheduler.reconcileSchedule();
  return scheduler;
}

/** Stores `records` with `case-1` and schedules them. */
export async function seedSchedule(records, services = createServicesWithPermission('granted')) {
  const { repository } = await seedRepository({ cases: [buildCase()], ...records }, services);
  const scheduler = await launchScheduler({ repository, services });

  async function commitAndReconcile(operation, input) {
    await repository.commit(operation, input);
    await scheduler.reconcileSchedule();
  }

  return { services, repository, scheduler, commitAndReconcile };
}
