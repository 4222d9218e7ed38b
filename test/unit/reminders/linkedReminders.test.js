import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteMilestone, saveMilestone } from '../../../lib/milestones/milestoneOperations.js';
import { buildCase, buildMilestone } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const REFERENCE = { id: 'milestone-1', caseId: 'case-1' };

async function seedMilestoneWithReminder() {
  const seeded = await seedRepository({ cases: [buildCase()], milestones: [buildMilestone()] });
  await seeded.repository.commit(saveMilestone, {
    ...REFERENCE,
    values: { notificationOffsetDays: [7] },
  });
  return seeded;
}

test('moving a date moves its reminder', async () => {
  const { repository, listCollection } = await seedMilestoneWithReminder();

  await repository.commit(saveMilestone, { ...REFERENCE, values: { date: '2027-03-11' } });

  assert.deepEqual(
    listCollection('reminders').map(({ fireAt }) => fireAt),
    ['2027-03-11T09:00'],
  );
});

test('completing a record completes its reminder', async () => {
  const { repository, listCollection } = await seedMilestoneWithReminder();

  await repository.commit(saveMilestone, { ...REFERENCE, values: { state: 'done' } });

  assert.equal(listCollection('reminders')[0].done, true);
});

test('clearing a date deletes its reminder', async () => {
  const { repository, listCollection } = await seedMilestoneWithReminder();

  await repository.commit(saveMilestone, { ...REFERENCE, values: { date: null } });

  assert.deepEqual(listCollection('reminders'), []);
});

test('deleting a record deletes its reminder', async () => {
  const { repository, listCollection } = await seedMilestoneWithReminder();

  await repository.commit(deleteMilestone, REFERENCE);

  assert.deepEqual(listCollection('reminders'), []);
});
