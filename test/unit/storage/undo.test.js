import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
import { deleteChecklistItems } from '../../../lib/checklists/checklistOperations.js';
import { deleteDocument } from '../../../lib/documents/documentOperations.js';
import { removeRecord } from '../../../lib/storage/changeSet.js';
import { listRemovedRecords, reinsertRecords } from '../../../lib/storage/undo.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const item = buildChecklistItem({ dueDate: '2027-02-01', documentId: 'document-1', order: 3 });
const linkedReminder = buildReminder({
  linkedRecord: { type: 'checklistItem', id: item.id },
  notificationOffsetDays: [1],
});

async function commitDeletion(repository, operation, input) {
  const state = repository.store.getState();
  const removedRecords = listRemovedRecords(state, operation(state, input));
  await repository.commit(operation, input);
  return removedRecords;
}

async function seedAndDeleteItem() {
  const seeded = await seedRepository({
    cases: [buildCase()],
    documents: [buildDocument()],
    checklistItems: [item],
    reminders: [linkedReminder],
  });
  const removedRecords = await commitDeletion(seeded.repository, deleteChecklistItems, [item]);
  return { ...seeded, removedRecords };
}

test('undo reinserts a record with its linked reminder', async () => {
  const { repository, listCollection, removedRecords } = await seedAndDeleteItem();

  await repository.commit(reinsertRecords, removedRecords);

  assert.deepEqual(listCollection('checklistItems'), [item]);
  assert.deepEqual(listCollection('reminders'), [linkedReminder]);
});

test('undo does nothing when the case is gone', async () => {
  const { repository, removedRecords } = await seedAndDeleteItem();
  await repository.commit(deleteCase, { id: 'case-1' });

  assert.deepEqual(reinsertRecords(repository.store.getState(), removedRecords), []);
});

test('undo clears a link to a document that was deleted in the meantime', async () => {
  const { repository, listCollection, removedRecords } = await seedAndDeleteItem();
  await repository.commit(deleteDocument, buildDocument());

  await repository.commit(reinsertRecords, removedRecords);

  assert.deepEqual(listCollection('checklistItems'), [{ ...item, documentId: null }]);
});

test('a repeated deletion has nothing to undo', async () => {
  const { repository } = await seedAndDeleteItem();

  assert.deepEqual(await commitDeletion(repository, deleteChecklistItems, [item]), []);
});

test('undo reinserts a record without a case', async () => {
  const reminder = buildReminder({ caseId: null });
  const { repository, listCollection } = await seedRepository({ reminders: [reminder] });
  const removedRecords = await commitDeletion(repository, () => [
    removeRecord('reminders', reminder),
  ]);

  await repository.commit(reinsertRecords, removedRecords);

  assert.deepEqual(listCollection('reminders'), [reminder]);
});
