import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import {
  addChecklistItems,
  toggleChecklistItem,
} from '../../../lib/checklists/checklistOperations.js';
import { putRecord } from '../../../lib/storage/changeSet.js';
import { buildCase, buildChecklistItem, buildLongNotes } from '../../support/records.js';
import { readStoredRecords, seedRepository } from '../../support/repository.js';

const CASES = [buildCase(), buildCase({ id: 'case-2' })];

test('50 concurrent toggles lose no update', async () => {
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
  const notes = CASES.flatMap(({ id }) => buildLongNotes(18, id));
  services.keyValueStorage.setDiskFull(true);

  await assert.rejects(
    repository.commit(() => notes.map((note) => putRecord('notes', note))),
    { messageKey: 'errors.saveFailed' },
  );

  assert.deepEqual(await services.files.listPaths(), []);
});
