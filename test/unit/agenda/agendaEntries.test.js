import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAgendaEntries } from '../../../lib/agenda/agendaEntries.js';
import { MILESTONE_TYPES } from '../../../lib/milestones/milestoneSchema.js';
import { buildLinkedReminder } from '../../support/notifications.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const YESTERDAY = '2027-01-06';

async function listEntries(records, caseId) {
  const { repository } = await seedRepository({
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1' })],
    ...records,
  });
  return listAgendaEntries(repository.store.getState(), {
    currentDateTime: '2027-01-07T10:00',
    caseId,
  });
}

test('the agenda merges the four kinds of dated record in chronological order', async () => {
  const entries = await listEntries({
    milestones: [buildMilestone({ date: '2027-04-01' })],
    checklistItems: [buildChecklistItem({ dueDate: '2027-01-20' })],
    documents: [buildDocument({ expiryDate: '2027-03-01' })],
    reminders: [buildReminder({ fireAt: '2027-02-01T09:00' })],
  });

  assert.deepEqual(
    entries.map(({ type }) => type),
    ['checklistItem', 'reminder', 'document', 'step'],
  );
});

test('a date and its linked reminder are one entry', async () => {
  const milestone = buildMilestone();

  const entries = await listEntries({
    milestones: [milestone],
    reminders: [buildLinkedReminder(milestone)],
  });

  assert.deepEqual(
    entries.map(({ id }) => id),
    [milestone.id],
  );
});

test('an entry names its case and profile', async () => {
  const [entry] = await listEntries({ milestones: [buildMilestone()] });

  assert.deepEqual([entry.caseTitle, entry.profileName], ['Green card', 'Ana Silva']);
});

test('the agenda of a case has only its own records', async () => {
  const reminders = [buildReminder(), buildReminder({ id: 'reminder-2', caseId: null })];

  const entries = await listEntries({ reminders }, 'case-1');

  assert.deepEqual(
    entries.map(({ id }) => id),
    ['reminder-1'],
  );
});

test('an archived document has no entry', async () => {
  const documents = [buildDocument({ expiryDate: YESTERDAY, isArchived: true })];

  assert.deepEqual(await listEntries({ documents }), []);
});

test('every open record past its date is overdue, except a step', async () => {
  const entries = await listEntries({
    milestones: MILESTONE_TYPES.map((type) => buildMilestone({ id: type, type, date: YESTERDAY })),
    checklistItems: [buildChecklistItem({ dueDate: YESTERDAY })],
    documents: [buildDocument({ expiryDate: YESTERDAY })],
  });

  assert.deepEqual(
    entries.filter(({ isOverdue }) => !isOverdue).map(({ type }) => type),
    ['step'],
  );
});

test('a deadline is not overdue on its own day, even after its notification', async () => {
  const milestone = buildMilestone({ type: 'deadline', date: '2027-01-07' });

  const [entry] = await listEntries({
    milestones: [milestone],
    reminders: [buildLinkedReminder(milestone)],
  });

  assert.equal(entry.isOverdue, false);
});

test('a snoozed deadline stays overdue', async () => {
  const milestone = buildMilestone({ type: 'deadline', date: YESTERDAY });
  const reminder = { ...buildLinkedReminder(milestone), snoozedUntil: '2027-01-14T09:00' };

  const [entry] = await listEntries({ milestones: [milestone], reminders: [reminder] });

  assert.equal(entry.isOverdue, true);
});

test('missed occurrences are one overdue entry, dated at the latest', async () => {
  const reminders = [buildReminder({ fireAt: '2026-12-01T09:00', repeat: 'weekly' })];

  const entries = await listEntries({ reminders });

  assert.deepEqual(
    entries.map(({ date, isOverdue }) => ({ date, isOverdue })),
    [{ date: '2027-01-05', isOverdue: true }],
  );
});

test('a standalone reminder is overdue again when its snooze ends', async () => {
  const reminders = [
    buildReminder({ fireAt: '2027-01-01T09:00', snoozedUntil: '2027-01-07T09:30' }),
  ];

  const [entry] = await listEntries({ reminders });

  assert.equal(entry.isOverdue, true);
});
