import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAgendaEntries } from '../../../lib/agenda/agendaEntries.js';
import { applyChanges, putRecord } from '../../../lib/storage/changeSet.js';
import { buildLinkedReminder } from '../../support/notifications.js';
import { buildCase, buildMilestone, buildProfile } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const CURRENT_DATE_TIME = '2027-01-07T10:00';
const DEADLINE = buildMilestone({ type: 'deadline', date: '2027-01-07' });

/** Returns the entry of `DEADLINE` before and after `changes`. */
async function getEntryVersions(changes, currentDateTime = CURRENT_DATE_TIME) {
  const { repository } = await seedRepository({
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1' })],
    milestones: [DEADLINE],
  });
  const state = repository.store.getState();
  const [previousEntry] = listAgendaEntries(state, { currentDateTime: CURRENT_DATE_TIME });
  const [entry] = listAgendaEntries(applyChanges(state, changes), { currentDateTime });
  return { previousEntry, entry };
}

test('an entry keeps its identity when another case changes', async () => {
  const { previousEntry, entry } = await getEntryVersions([
    putRecord('cases', buildCase({ id: 'case-2' })),
  ]);

  assert.equal(entry, previousEntry);
});

test('an entry follows its record', async () => {
  const { entry } = await getEntryVersions([putRecord('milestones', { ...DEADLINE, name: 'New' })]);

  assert.equal(entry.title, 'New');
});

test('an entry follows the title of its case', async () => {
  const { entry } = await getEntryVersions([putRecord('cases', buildCase({ title: 'New' }))]);

  assert.equal(entry.caseTitle, 'New');
});

test('an entry follows the name of its profile', async () => {
  const { entry } = await getEntryVersions([putRecord('profiles', buildProfile({ name: 'New' }))]);

  assert.equal(entry.profileName, 'New');
});

test('an entry follows its linked reminder', async () => {
  const reminder = buildLinkedReminder(DEADLINE);

  const { entry } = await getEntryVersions([putRecord('reminders', reminder)]);

  assert.equal(entry.reminder, reminder);
});

test('an entry follows currentDateTime', async () => {
  const { entry } = await getEntryVersions([], '2027-01-08T00:00');

  assert.equal(entry.isOverdue, true);
});
