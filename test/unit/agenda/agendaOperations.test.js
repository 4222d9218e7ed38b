import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAgendaEntries } from '../../../lib/agenda/agendaEntries.js';
import {
  completeCaseRecords,
  completeEntry,
  reopenEntry,
} from '../../../lib/agenda/agendaOperations.js';
import { buildLinkedReminder } from '../../support/notifications.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const MISSED_WEEKLY_REMINDER = buildReminder({ fireAt: '2026-12-01T09:00', repeat: 'weekly' });

async function seedAgenda(records) {
  const { repository } = await seedRepository({ cases: [buildCase()], ...records });
  const listEntries = () =>
    listAgendaEntries(repository.store.getState(), { currentDateTime: '2027-01-07T10:00' });
  return { commit: repository.commit, listEntries };
}

test('completing missed occurrences leaves the next one open', async () => {
  const { commit, listEntries } = await seedAgenda({ reminders: [MISSED_WEEKLY_REMINDER] });

  await commit(completeEntry, listEntries()[0]);

  const [{ date, isDone }] = listEntries();
  assert.deepEqual({ date, isDone }, { date: '2027-01-12', isDone: false });
});

test('completing the same occurrence twice skips no other', async () => {
  const { commit, listEntries } = await seedAgenda({ reminders: [MISSED_WEEKLY_REMINDER] });
  const [entry] = listEntries();

  await Promise.all([commit(completeEntry, entry), commit(completeEntry, entry)]);

  assert.equal(listEntries()[0].date, '2027-01-12');
});

test('reopening undoes the completion of every kind of entry', async () => {
  const { commit, listEntries } = await seedAgenda({
    milestones: [buildMilestone()],
    checklistItems: [buildChecklistItem({ dueDate: '2027-01-20' })],
    documents: [buildDocument({ expiryDate: '2027-03-01' })],
    reminders: [MISSED_WEEKLY_REMINDER, buildLinkedReminder(buildMilestone())],
  });
  const initialEntries = listEntries();

  for (const entry of initialEntries) {
    await commit(completeEntry, entry);
    await commit(reopenEntry, entry);
  }

  assert.deepEqual(listEntries(), initialEntries);
});

test('completing a case leaves only the expiry dates of its documents open', async () => {
  const { commit, listEntries } = await seedAgenda({
    milestones: [buildMilestone()],
    checklistItems: [buildChecklistItem({ dueDate: '2027-01-20' })],
    documents: [buildDocument({ expiryDate: '2027-03-01' })],
    reminders: [MISSED_WEEKLY_REMINDER],
  });

  await commit(completeCaseRecords, { caseId: 'case-1' });

  const openEntries = listEntries().filter(({ isDone }) => !isDone);
  assert.deepEqual(
    openEntries.map(({ type }) => type),
    ['document'],
  );
});
