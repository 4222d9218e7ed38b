import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sortChecklistItems } from '../../../lib/checklists/checklistLists.js';
import {
  addChecklistItems,
  completeItemWithDocument,
  deleteChecklistItems,
  moveChecklistItem,
  toggleChecklistItem,
  updateChecklistItem,
} from '../../../lib/checklists/checklistOperations.js';
import { deleteDocument } from '../../../lib/documents/documentOperations.js';
import { buildCase, buildChecklistItem, buildDocument } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const caseId = 'case-1';
const REFERENCE = { id: 'item-1', caseId };
const REMINDER_VALUES = { dueDate: '2027-03-04', notificationOffsetDays: [1] };

async function seedItems(checklistItems) {
  const seeded = await seedRepository({
    cases: [buildCase()],
    documents: [buildDocument()],
    checklistItems,
  });
  const listItems = () => sortChecklistItems(seeded.listCollection('checklistItems'));
  return { ...seeded, listItems, listIds: () => listItems().map(({ id }) => id) };
}

function seedItemsWithIds(ids) {
  return seedItems(ids.map((id, order) => buildChecklistItem({ id, order })));
}

async function seedItemWithReminder() {
  const seeded = await seedItems([buildChecklistItem()]);
  await seeded.repository.commit(updateChecklistItem, { ...REFERENCE, values: REMINDER_VALUES });
  return seeded;
}

test('added items follow the existing ones, in the given order', async () => {
  const { repository, listItems } = await seedItems([
    buildChecklistItem({ text: 'Passport', order: 7.5 }),
  ]);

  await repository.commit(addChecklistItems, { caseId, texts: ['Lease', 'Photos'] });

  assert.deepEqual(
    listItems().map(({ text }) => text),
    ['Passport', 'Lease', 'Photos'],
  );
});

test('an item added to a sample case is a sample', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase({ isSample: true })],
  });

  await repository.commit(addChecklistItems, { caseId, texts: ['Lease'] });

  assert.equal(listCollection('checklistItems')[0].isSample, true);
});

test('a due date with offsets creates a linked reminder', async () => {
  const { listCollection } = await seedItemWithReminder();

  const [{ linkedRecord, fireAt }] = listCollection('reminders');
  assert.deepEqual(linkedRecord, { type: 'checklistItem', id: 'item-1' });
  assert.equal(fireAt, '2027-03-04T09:00');
});

test('toggling an item completes its reminder', async () => {
  const { repository, listCollection } = await seedItemWithReminder();

  await repository.commit(toggleChecklistItem, REFERENCE);

  assert.equal(listCollection('reminders')[0].done, true);
});

test('clearing the due date deletes the reminder', async () => {
  const { repository, listCollection } = await seedItemWithReminder();

  await repository.commit(updateChecklistItem, { ...REFERENCE, values: { dueDate: null } });

  assert.deepEqual(listCollection('reminders'), []);
});

test('deleting an item deletes its reminder', async () => {
  const { repository, listCollection } = await seedItemWithReminder();

  await repository.commit(deleteChecklistItems, [REFERENCE]);

  assert.deepEqual(listCollection('reminders'), []);
});

test('deleting an item keeps its document', async () => {
  const { repository, listCollection } = await seedItems([
    buildChecklistItem({ documentId: 'document-1' }),
  ]);

  await repository.commit(deleteChecklistItems, [REFERENCE]);

  assert.deepEqual(listCollection('documents'), [buildDocument()]);
});

test('deleting a document only removes the link from an item', async () => {
  const { repository, listItems } = await seedItems([
    buildChecklistItem({ documentId: 'document-1', done: true }),
  ]);

  await repository.commit(deleteDocument, { id: 'document-1', caseId });

  assert.deepEqual(listItems(), [buildChecklistItem({ done: true })]);
});

test('an update does not store a link to a deleted document', async () => {
  const { repository, listItems } = await seedItems([buildChecklistItem()]);

  await repository.commit(updateChecklistItem, { ...REFERENCE, values: { documentId: 'deleted' } });

  assert.equal(listItems()[0].documentId, null);
});

test('a new document completes the item that it is linked to', async () => {
  const { repository, listItems } = await seedItems([buildChecklistItem()]);

  await repository.commit(completeItemWithDocument, { ...REFERENCE, documentId: 'document-1' });

  assert.deepEqual(listItems(), [buildChecklistItem({ documentId: 'document-1', done: true })]);
});

test('a new document does not recreate a deleted item', async () => {
  const { repository, listItems } = await seedItems([]);

  await repository.commit(completeItemWithDocument, { ...REFERENCE, documentId: 'document-1' });

  assert.deepEqual(listItems(), []);
});

test('a move writes one record', async () => {
  const { repository } = await seedItemsWithIds(['a', 'b', 'c', 'd']);

  const changes = moveChecklistItem(repository.store.getState(), {
    id: 'd',
    caseId,
    targetId: 'b',
  });

  assert.deepEqual(
    changes.map(({ id }) => id),
    ['d'],
  );
});

test('an item can move between two items with the same order', async () => {
  const { repository, listIds } = await seedItems([
    buildChecklistItem({ id: 'a', order: 0 }),
    buildChecklistItem({ id: 'b', order: 0 }),
    buildChecklistItem({ id: 'c', order: 1 }),
  ]);

  await repository.commit(moveChecklistItem, { id: 'c', caseId, targetId: 'b' });

  assert.deepEqual(listIds(), ['a', 'c', 'b']);
});

test('moves into one gap stay correct beyond floating-point precision', async () => {
  const { repository, listIds } = await seedItemsWithIds(['a', 'b', 'c', 'd']);

  for (let moveCount = 0; moveCount < 60; moveCount += 1) {
    const [, , targetId, id] = listIds();
    await repository.commit(moveChecklistItem, { id, caseId, targetId });

    assert.deepEqual(listIds(), ['a', 'b', id, targetId]);
  }
});

test('any sequence of moves gives the order of the same moves in an array', async () => {
  const initialIds = ['a', 'b', 'c', 'd', 'e'];
  const indexPair = fc.uniqueArray(fc.nat(initialIds.length - 1), { minLength: 2, maxLength: 2 });

  const property = fc.asyncProperty(fc.array(indexPair), async (moves) => {
    const { repository, listIds } = await seedItemsWithIds(initialIds);
    let expectedIds = initialIds;
    for (const [fromIndex, toIndex] of moves) {
      const id = expectedIds[fromIndex];
      await repository.commit(moveChecklistItem, { id, caseId, targetId: expectedIds[toIndex] });
      expectedIds = expectedIds.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, id);
    }
    assert.deepEqual(listIds(), expectedIds);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
