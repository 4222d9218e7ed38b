import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { completeEntry } from '../../../lib/agenda/agendaOperations.js';
import { addCalendarDays, toLocalDateTime } from '../../../lib/dates/calendarDates.js';
import { saveReminder, snoozeReminder } from '../../../lib/reminders/reminderOperations.js';
import { listScheduledTimes } from '../../support/notifications.js';
import { seedSchedule } from '../../support/notificationScheduler.js';
import { buildCase, buildReminder } from '../../support/records.js';
import { setTimeZone } from '../../support/timeZone.js';

const WEEKLY_REMINDER = buildReminder({ fireAt: '2027-01-11T09:00', repeat: 'weekly' });

function buildDailyReminders(count) {
  return times(count, (index) =>
    buildReminder({
      id: `reminder-${index}`,
      fireAt: `${addCalendarDays('2027-02-01', index)}T09:00`,
    }),
  );
}

test('a weekly reminder that starts in five weeks has no notification before then', async () => {
  const reminder = buildReminder({ fireAt: '2027-02-11T09:00', repeat: 'weekly' });

  const { services } = await seedSchedule({ reminders: [reminder] });

  assert.deepEqual(listScheduledTimes(services).slice(0, 2), [
    '2027-02-11T09:00',
    '2027-02-18T09:00',
  ]);
});

test('a weekly notification follows the local clock across a daylight-saving change', async (context) => {
  setTimeZone(context, 'America/New_York');
  const reminder = buildReminder({ fireAt: '2027-03-08T09:00', repeat: 'weekly' });

  const { services } = await seedSchedule({ reminders: [reminder] });

  const instants = services.notifications
    .listScheduled()
    .map(({ instant }) => instant.toISOString());
  assert.deepEqual(instants.slice(0, 2), ['2027-03-08T14:00:00.000Z', '2027-03-15T13:00:00.000Z']);
});

test('of 100 future reminders, the soonest 59 are scheduled', async () => {
  const reminders = buildDailyReminders(100);

  const { services } = await seedSchedule({ reminders: reminders.toReversed() });

  const reminderIds = services.notifications
    .listScheduled()
    .flatMap(({ data }) => data.reminderId ?? []);
  assert.deepEqual(
    reminderIds,
    reminders.slice(0, 59).map(({ id }) => id),
  );
});

test('a 60th notification asks to open the app before the next reminder is due', async () => {
  const { services } = await seedSchedule({ reminders: buildDailyReminders(60) });

  const { instant, body } = services.notifications
    .listScheduled()
    .find(({ data }) => !data.reminderId);
  assert.equal(toLocalDateTime(instant), '2027-03-31T09:00');
  assert.match(body, /before Apr 1, 2027, 9:00 AM/);
});

test('59 reminders need no request to open the app', async () => {
  const { services } = await seedSchedule({ reminders: buildDailyReminders(59) });

  assert.equal(services.notifications.listScheduled().length, 59);
});

test('a sample reminder schedules nothing', async () => {
  const { services } = await seedSchedule({ reminders: [buildReminder({ isSample: true })] });

  assert.deepEqual(listScheduledTimes(services), []);
});

test('a reminder moved out of a sample case is scheduled', async () => {
  const reminder = buildReminder({ isSample: true });
  const { services, commitAndReconcile } = await seedSchedule({
    cases: [buildCase({ isSample: true })],
    reminders: [reminder],
  });

  await commitAndReconcile(saveReminder, { ...reminder, values: { caseId: null } });

  assert.deepEqual(listScheduledTimes(services), [reminder.fireAt]);
});

test('a new time reopens a done reminder', async () => {
  const reminder = buildReminder({ done: true });
  const { services, commitAndReconcile } = await seedSchedule({ reminders: [reminder] });

  await commitAndReconcile(saveReminder, { ...reminder, values: { fireAt: '2027-05-01T08:00' } });

  assert.deepEqual(listScheduledTimes(services), ['2027-05-01T08:00']);
});

test('completing one occurrence cancels only its notification', async () => {
  const { services, commitAndReconcile } = await seedSchedule({ reminders: [WEEKLY_REMINDER] });

  await commitAndReconcile(completeEntry, {
    ...WEEKLY_REMINDER,
    collection: 'reminders',
    occurrence: '2027-01-11T09:00',
  });

  assert.equal(listScheduledTimes(services)[0], '2027-01-18T09:00');
});

test('a snooze moves one occurrence and leaves the later ones', async () => {
  const { services, commitAndReconcile } = await seedSchedule({ reminders: [WEEKLY_REMINDER] });

  await commitAndReconcile(snoozeReminder, {
    ...WEEKLY_REMINDER,
    snoozedUntil: '2027-01-12T09:00',
  });

  assert.deepEqual(listScheduledTimes(services).slice(0, 2), [
    '2027-01-12T09:00',
    '2027-01-18T09:00',
  ]);
});

test('a snoozed overdue reminder notifies again', async () => {
  const reminder = buildReminder({ fireAt: '2027-01-06T09:00', snoozedUntil: '2027-01-07T11:00' });

  const { services } = await seedSchedule({ reminders: [reminder] });

  assert.deepEqual(listScheduledTimes(services), ['2027-01-07T11:00']);
});
