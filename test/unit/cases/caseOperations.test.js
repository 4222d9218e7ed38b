import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDeletedContent } from '../../../lib/cases/caseDeletion.js';
import { deleteCase, saveCase } from '../../../lib/cases/caseOperations.js';
import { listTemplateLines } from '../../../lib/templates/templateLines.js';
import { findTemplate } from '../../../lib/templates/templates.js';
import {
  buildCase,
  buildChecklistItem,
  buildDocument,
  buildMilestone,
  buildNote,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

test('deleting a case leaves none of its keys in storage', async () => {
  const { repository, services } = await seedRepository({
    cases: [buildCase()],
    milestones: [buildMilestone({ documentId: 'document-1' })],
    checklistItems: [buildChecklistItem()],
    documents: [buildDocument()],
    reminders: [buildReminder()],
    notes: [buildNote()],
  });

  await repository.commit(deleteCase, { id: 'case-1' });

  assert.deepEqual(await services.keyValueStorage.getAllKeys(), ['journal', 'metadata']);
});

test('deleting a case clears the links from other cases to its documents', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase(), buildCase({ id: 'case-2' })],
    documents: [buildDocument()],
    checklistItems: [buildChecklistItem({ caseId: 'case-2', documentId: 'document-1' })],
  });

  await repository.commit(deleteCase, { id: 'case-1' });

  assert.equal(listCollection('checklistItems')[0].documentId, null);
});

test('deleting a case keeps the documents of its profile', async () => {
  const passport = buildDocument({ caseId: null, profileId: 'profile-1' });
  const { repository, listCollection } = await seedRepository({
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1' })],
    documents: [passport],
  });

  await repository.commit(deleteCase, { id: 'case-1' });

  assert.deepEqual(listCollection('documents'), [passport]);
});

function seedSharedDocument() {
  return seedRepository({
    cases: [buildCase(), buildCase({ id: 'case-2' })],
    documents: [
      buildDocument(),
      buildDocument({ id: 'unshared', filePath: 'documents/file-2.pdf' }),
    ],
    milestones: [buildMilestone({ caseId: 'case-2', documentId: 'document-1' })],
    checklistItems: [buildChecklistItem({ documentId: 'unshared' })],
  });
}

const KEEP_SHARED_DOCUMENTS_INPUT = { id: 'case-1', keepsSharedDocuments: true };

test('keeping shared documents keeps only those that another case links to', async () => {
  const { repository, listCollection } = await seedSharedDocument();

  await repository.commit(deleteCase, KEEP_SHARED_DOCUMENTS_INPUT);

  assert.deepEqual(listCollection('documents'), [buildDocument({ caseId: null })]);
});

test('a kept document keeps its file', async () => {
  const { repository, services } = await seedSharedDocument();

  await repository.commit(deleteCase, KEEP_SHARED_DOCUMENTS_INPUT);

  assert.deepEqual(await services.files.listPaths(), ['documents/file-1.pdf']);
});

test('a link to a kept document remains', async () => {
  const { repository, listCollection } = await seedSharedDocument();

  await repository.commit(deleteCase, KEEP_SHARED_DOCUMENTS_INPUT);

  assert.equal(listCollection('milestones')[0].documentId, 'document-1');
});

test('the expiry reminder of a kept document moves with it', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase(), buildCase({ id: 'case-2' })],
    documents: [buildDocument({ expiryDate: '2027-02-01' })],
    checklistItems: [buildChecklistItem({ caseId: 'case-2', documentId: 'document-1' })],
    reminders: [
      buildReminder({
        linkedRecord: { type: 'document', id: 'document-1' },
        notificationOffsetDays: [7],
      }),
    ],
  });

  await repository.commit(deleteCase, KEEP_SHARED_DOCUMENTS_INPUT);

  assert.deepEqual(
    listCollection('reminders').map(({ caseId }) => caseId),
    [null],
  );
});

test('the count of deleted content excludes a kept document', async () => {
  const { repository } = await seedSharedDocument();

  assert.deepEqual(countDeletedContent(repository.store.getState(), KEEP_SHARED_DOCUMENTS_INPUT), [
    { collection: 'checklistItems', count: 1 },
    { collection: 'documents', count: 1 },
  ]);
});

test('a new case and its template lines are stored by one commit', async () => {
  const { repository, listCollection } = await seedRepository();
  const template = findTemplate('i-485');

  await repository.commit(saveCase, {
    id: 'case-1',
    values: buildCase(),
    templateLines: listTemplateLines(template),
  });

  assert.equal(listCollection('cases').length, 1);
  assert.equal(listCollection('milestones').length, template.milestones.length);
  assert.equal(listCollection('checklistItems').length, template.checklistItems.length);
});
