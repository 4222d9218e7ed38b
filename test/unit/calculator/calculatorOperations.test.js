import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveFilingWindow } from '../../../lib/calculator/calculatorOperations.js';
import { buildCase, buildMilestone } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const INPUT = {
  caseId: 'case-1',
  startName: 'Window opens',
  startDate: '2027-04-01',
  endName: 'Last day',
  endDate: '2027-06-29',
};

async function seedFilingWindow(input = INPUT) {
  const seeded = await seedRepository({ cases: [buildCase()] });
  await seeded.repository.commit(saveFilingWindow, input);
  return seeded;
}

test('the start date is saved as a step and the end date as a deadline', async () => {
  const { listCollection } = await seedFilingWindow();

  assert.deepEqual(
    listCollection('milestones').map(({ type, date }) => [type, date]),
    [
      ['step', '2027-04-01'],
      ['deadline', '2027-06-29'],
    ],
  );
});

test('only the end date notifies in advance', async () => {
  const { listCollection } = await seedFilingWindow();

  assert.deepEqual(
    listCollection('reminders').map((reminder) => reminder.notificationOffsetDays),
    [[], [30, 7, 1]],
  );
});

test('a null bound is not saved', async () => {
  const { listCollection } = await seedFilingWindow({ ...INPUT, endDate: null });

  assert.equal(listCollection('milestones').length, 1);
});

test('saving the same window again adds nothing', async () => {
  const { repository, listCollection } = await seedFilingWindow();

  await repository.commit(saveFilingWindow, INPUT);

  assert.equal(listCollection('milestones').length, 2);
});

test('a recalculated date moves the reminder of the earlier estimate', async () => {
  const { repository, listCollection } = await seedFilingWindow();

  await repository.commit(saveFilingWindow, { ...INPUT, startDate: '2027-05-01' });

  assert.deepEqual(
    listCollection('reminders').map(({ fireAt }) => fireAt),
    ['2027-05-01T09:00', '2027-06-29T09:00'],
  );
});

test('a done estimate keeps its date', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase()],
    milestones: [buildMilestone({ name: 'Last day', date: '2026-03-01', state: 'done' })],
  });

  await repository.commit(saveFilingWindow, { ...INPUT, startDate: null });

  assert.deepEqual(
    listCollection('milestones').map(({ date }) => date),
    ['2026-03-01', '2027-06-29'],
  );
});
