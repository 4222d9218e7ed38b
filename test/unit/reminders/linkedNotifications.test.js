import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveDocument } from '../../../lib/documents/documentOperations.js';
import { saveMilestone } from '../../../lib/milestones/milestoneOperations.js';
import { buildLinkedReminder, listScheduledTimes } from '../../support/notifications.js';
import { seedSchedule } from '../../support/notificationScheduler.js';
import { buildDocument, buildMilestone } from '../../support/records.js';

const REFERENCE = { id: 'milestone-1', caseId: 'case-1' };

async function scheduleMilestone(values) {
  const schedule = await seedSchedule({ milestones: [buildMilestone({ type: 'deadline' })] });
  await schedule.commitAndReconcile(saveMilestone, {
    ...REFERENCE,
    values: { notificationOffsetDays: [7, 1], ...values },
  });
  return schedule;
}

function listTitles({ notifications }) {
  return notifications.listScheduled().map(({ title }) => title);
}

test('a deadline notifies at 09:00 on each offset day and on its date', async () => {
  const { services } = await scheduleMilestone({ date: '2027-03-10' });

  assert.deepEqual(listScheduledTimes(services), [
    '2027-03-03T09:00',
    '2027-03-09T09:00',
    '2027-03-10T09:00',
  ]);
});

test('an offset that has passed is skipped', async () => {
  const { services } = await scheduleMilestone({ date: '2027-01-10' });

  assert.deepEqual(listScheduledTimes(services), ['2027-01-09T09:00', '2027-01-10T09:00']);
});

test('a timed appointment notifies 2 hours before it starts', async () => {
  const { services } = await scheduleMilestone({
    type: 'appointment',
    date: '2027-03-10',
    startTime: '09:00',
  });

  assert.equal(listScheduledTimes(services).at(-1), '2027-03-10T07:00');
});

test('an interview moved by a week has no notification for its old date', async () => {
  const { services, commitAndReconcile } = await scheduleMilestone({
    type: 'interview',
    date: '2027-03-10',
  });

  await commitAndReconcile(saveMilestone, { ...REFERENCE, values: { date: '2027-03-17' } });

  assert.deepEqual(listScheduledTimes(services), [
    '2027-03-10T09:00',
    '2027-03-16T09:00',
    '2027-03-17T09:00',
  ]);
});

test('the notification titles of a moved interview count from its new date', async () => {
  const { services, commitAndReconcile } = await scheduleMilestone({
    type: 'interview',
    date: '2027-03-10',
  });

  await commitAndReconcile(saveMilestone, { ...REFERENCE, values: { date: '2027-03-17' } });

  assert.deepEqual(listTitles(services), [
    'Interview in 7 days',
    'Interview tomorrow',
    'Interview today',
  ]);
});

test('a deadline entered after 09:00 on its own day notifies an hour later', async () => {
  const { services } = await scheduleMilestone({ date: '2027-01-07' });

  assert.deepEqual(listScheduledTimes(services), ['2027-01-07T11:00']);
});

test('an appointment entered 40 minutes ahead notifies before it starts', async () => {
  const { services } = await scheduleMilestone({
    type: 'appointment',
    date: '2027-01-07',
    startTime: '10:40',
  });

  assert.deepEqual(listScheduledTimes(services), ['2027-01-07T10:20']);
});

test('an appointment that gets a 09:00 start time at 08:00 notifies before it starts', async () => {
  const { services, commitAndReconcile } = await scheduleMilestone({
    type: 'appointment',
    date: '2027-01-08',
  });
  services.clock.setDateTime('2027-01-08T08:00');

  await commitAndReconcile(saveMilestone, { ...REFERENCE, values: { startTime: '09:00' } });

  assert.deepEqual(listScheduledTimes(services), ['2027-01-08T08:30']);
});

test('notification text holds the type and time, and nothing that the user typed', async () => {
  const { services } = await scheduleMilestone({ name: 'Ana’s RFE, IOE1234567890' });

  const [{ title, body }] = services.notifications.listScheduled();
  assert.deepEqual(
    { title, body },
    { title: 'Deadline in 7 days', body: 'Open Casefold to see it.' },
  );
});

test('snoozing past a deadline keeps its regular notifications', async () => {
  const milestone = buildMilestone({ type: 'deadline', date: '2027-01-10' });
  const reminder = { ...buildLinkedReminder(milestone, [1]), snoozedUntil: '2027-01-14T09:00' };

  const { services } = await seedSchedule({ milestones: [milestone], reminders: [reminder] });

  assert.deepEqual(listTitles(services), [
    'Deadline tomorrow',
    'Deadline today',
    'Deadline 4 days ago',
  ]);
});

test('the expiry of a document without a case notifies', async () => {
  const passport = buildDocument({ caseId: null, expiryDate: '2027-12-01' });
  const { services, commitAndReconcile } = await seedSchedule({ documents: [passport] });

  await commitAndReconcile(saveDocument, {
    ...passport,
    values: { notificationOffsetDays: [180] },
  });

  assert.deepEqual(listTitles(services), [
    'Document expiration in 180 days',
    'Document expiration today',
  ]);
});
