import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  array,
  assert as assertProperty,
  boolean,
  constantFrom,
  nat,
  property,
  record,
} from 'fast-check';
import times from 'lodash/times.js';
import {
  addChecklistItems,
  toggleChecklistItem,
} from '../../../lib/checklists/checklistOperations.js';
import { applyChanges, putRecord, removeRecord } from '../../../lib/storage/changeSet.js';
import { createEmptyState } from '../../../lib/storage/collections.js';
import { buildCase, buildChecklistItem, buildNote } from '../../support/records.js';
import { readStoredRecords, seedRepository } from '../../support/repository.js';

const CASES = [buildCase(), buildCase({ id: 'case-2' })];

test('applying a change set twice equals applying it once', () => {
  const changeArbitrary = record({
    id: constantFrom('a', 'b', 'c'),
    value: nat(3),
    isRemoval: boolean(),
  }).map(({ isRemoval, ...fields }) =>
    isRemoval ? removeRecord('profiles', fields) : putRecord('profiles', fields),
  );

  assertProperty(
    property(array(changeArbitrary), array(changeArbitrary), (initialChanges, changes) => {
      const state = applyChanges(applyChanges(createEmptyState(), initialChanges), changes);

      assert.deepEqual(applyChanges(state, changes), state);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('fifty quick taps lose no update', async () => {
  const items = times(50, (order) => buildChecklistItem({ id: `item-${order}`, order }));
  const { repository, services } = await seedRepository({ cases: CASES, checklistItems: items });

  await Promise.all(items.map((item) => repository.commit(toggleChecklistItem, item)));

  assert.equal(readStoredRecords(services, 'checklistItems').filter(({ done }) => done).length, 50);
});

test('a stored commit resolves even if a subscriber of the store throws', async () => {
  const { repository } = await seedRepository({ cases: CASES });
  repository.store.subscribe(() => {
    throw new Error('Subscriber failed');
  });

  await assert.doesNotReject(
    repository.commit(addChecklistItems, { caseId: 'case-1', texts: ['Photos'] }),
  );
});

test('a rejected commit leaves no journal file', async () => {
  const { repository, services } = await seedRepository({ cases: CASES });
  const notes = times(36, (index) =>
    buildNote({ id: `note-${index}`, caseId: CASES[index % 2].id, text: '王'.repeat(10_000) }),
  );
  services.keyValueStorage.setDiskFull(true);

  await assert.rejects(repository.commit(() => notes.map((note) => putRecord('notes', note))));

  assert.deepEqual(await services.files.listPaths(), []);
});
