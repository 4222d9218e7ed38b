import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteReminder, saveReminder } from '../../../lib/reminders/reminderOperations.js';
import { createServicesWithPermission, listScheduledTimes } from '../../support/notifications.js';
import { launchScheduler, seedSchedule } from '../../support/notificationScheduler.js';
import { buildReminder } from '../../support/records.js';
import { setTimeZone } from '../../support/timeZone.js';

const REMINDER = buildReminder({ fireAt: '2027-02-01T09:00' });
const RECORDS = { reminders: [REMINDER] };

async function rejectCall() {
  throw new Error('Simulated native failure');
}

test('an edit that leaves the schedule unchanged makes no schedule or cancel call', async (context) => {
  const { services, commitAndReconcile } = await seedSchedule(RECORDS);
  const schedule = context.mock.method(services.notifications, 'scheduleNotification');
  const cancel = context.mock.method(services.notifications, 'cancelNotification');

  await commitAndReconcile(saveReminder, { ...REMINDER, values: { title: 'Renamed' } });

  assert.equal(schedule.mock.callCount() + cancel.mock.callCount(), 0);
});

test('a launch schedules listed notifications again, since a force-stop clears alarms', async (context) => {
  const { services, repository } = await seedSchedule(RECORDS);
  const schedule = context.mock.method(services.notifications, 'scheduleNotification');

  await launchScheduler({ repository, services });

  assert.equal(schedule.mock.callCount(), 1);
});

test('returning from the exact alarm settings schedules listed notifications again', async (context) => {
  const { services, scheduler } = await seedSchedule(RECORDS);
  context.mock.method(services.notifications, 'openExactAlarmSettings', async () => undefined);
  const schedule = context.mock.method(services.notifications, 'scheduleNotification');

  await scheduler.openExactAlarmSettings();
  await scheduler.reconcileSchedule();

  assert.equal(schedule.mock.callCount(), 1);
});

test('a change of time zone moves the notification to the new local time', async (context) => {
  setTimeZone(context, 'America/New_York');
  const { services, scheduler } = await seedSchedule(RECORDS);

  setTimeZone(context, 'America/Los_Angeles');
  await scheduler.reconcileSchedule();

  assert.deepEqual(listScheduledTimes(services), ['2027-02-01T09:00']);
});

test('a notification whose time a move east has skipped stays scheduled', async (context) => {
  setTimeZone(context, 'America/Los_Angeles');
  const { services, scheduler } = await seedSchedule(RECORDS);

  setTimeZone(context, 'America/New_York');
  services.clock.setDateTime('2027-02-01T10:00');
  await scheduler.reconcileSchedule();

  assert.deepEqual(listScheduledTimes(services), ['2027-02-01T12:00']);
});

test('a notification that the system has yet to deliver is not canceled', async () => {
  const { services, scheduler } = await seedSchedule(RECORDS);

  services.clock.setDateTime('2027-02-01T09:20');
  await scheduler.reconcileSchedule();

  assert.deepEqual(listScheduledTimes(services), ['2027-02-01T09:00']);
});

test('a late notification is canceled with its reminder', async () => {
  const { services, commitAndReconcile } = await seedSchedule(RECORDS);
  services.clock.setDateTime('2027-02-01T09:20');

  await commitAndReconcile(deleteReminder, REMINDER);

  assert.deepEqual(listScheduledTimes(services), []);
});

test('a delivered notification is not scheduled again', async () => {
  const { services, repository } = await seedSchedule(RECORDS);
  services.clock.setDateTime('2027-02-01T09:00');
  services.notifications.deliverNotifications(services.clock.getCurrentInstant());

  await launchScheduler({ repository, services });

  assert.deepEqual(listScheduledTimes(services), []);
});

test('notifications are scheduled while denied, for a grant made outside the app', async () => {
  const { services } = await seedSchedule(RECORDS, createServicesWithPermission('denied'));

  assert.deepEqual(listScheduledTimes(services), ['2027-02-01T09:00']);
});

test('one scheduling failure does not block later notifications', async () => {
  const services = createServicesWithPermission('granted');
  const { scheduleNotification } = services.notifications;
  services.notifications.scheduleNotification = (notification) =>
    notification.data.reminderId === REMINDER.id
      ? rejectCall()
      : scheduleNotification(notification);
  const laterReminder = buildReminder({ id: 'reminder-2', fireAt: '2027-03-01T09:00' });

  await seedSchedule({ reminders: [REMINDER, laterReminder] }, services);

  assert.deepEqual(listScheduledTimes(services), ['2027-03-01T09:00']);
});

test('a failure to list the schedule is reported in the status', async () => {
  const { services, scheduler } = await seedSchedule(RECORDS);
  services.notifications.listScheduledIds = rejectCall;

  const { hasFailed } = await scheduler.reconcileSchedule();

  assert.equal(hasFailed, true);
});

test('reconciling keeps a pending test notification', async () => {
  const { services, scheduler } = await seedSchedule({});
  await scheduler.scheduleTestNotification();

  await scheduler.reconcileSchedule();

  assert.equal(services.notifications.listScheduled()[0].title, 'Test alert');
});
