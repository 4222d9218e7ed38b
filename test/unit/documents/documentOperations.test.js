import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteDocument, saveDocument } from '../../../lib/documents/documentOperations.js';
import { buildCase, buildDocument, buildMilestone } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const REFERENCE = { id: 'document-1', caseId: 'case-1' };

test('an expiry reminder moves to another case with its document', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase(), buildCase({ id: 'case-2' })],
    documents: [buildDocument()],
  });
  await repository.commit(saveDocument, {
    ...REFERENCE,
    values: { expiryDate: '2028-01-01', notificationOffsetDays: [30] },
  });

  await repository.commit(saveDocument, { ...REFERENCE, values: { caseId: 'case-2' } });

  assert.deepEqual(
    listCollection('reminders').map((reminder) => reminder.caseId),
    ['case-2'],
  );
});

test('a document moved from a sample case to a real case is no longer a sample', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase({ isSample: true }), buildCase({ id: 'case-2' })],
    documents: [buildDocument({ isSample: true })],
  });

  await repository.commit(saveDocument, { ...REFERENCE, values: { caseId: 'case-2' } });

  assert.equal(listCollection('documents')[0].isSample, false);
});

test('a renamed sample document without a case stays a sample', async () => {
  const sampleDocument = buildDocument({ caseId: null, isSample: true });
  const { repository, listCollection } = await seedRepository({ documents: [sampleDocument] });

  await repository.commit(saveDocument, { ...sampleDocument, values: { name: 'Old passport' } });

  assert.equal(listCollection('documents')[0].isSample, true);
});

test('deleting a document clears the link of its milestone', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase()],
    documents: [buildDocument()],
    milestones: [buildMilestone({ documentId: 'document-1' })],
  });

  await repository.commit(deleteDocument, REFERENCE);

  assert.equal(listCollection('milestones')[0].documentId, null);
});

test('archiving an expired document completes its reminder', async () => {
  const { repository, listCollection } = await seedRepository({
    cases: [buildCase()],
    documents: [buildDocument({ expiryDate: '2026-01-01' })],
  });
  await repository.commit(saveDocument, { ...REFERENCE, values: { notificationOffsetDays: [30] } });

  await repository.commit(saveDocument, { ...REFERENCE, values: { isArchived: true } });

  assert.equal(listCollection('reminders')[0].done, true);
});
