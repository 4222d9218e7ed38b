import assert from 'node:assert/strict';
import { test } from 'node:test';
import omit from 'lodash/omit.js';
import { saveDocument } from '../../../lib/documents/documentOperations.js';
import { saveReminder } from '../../../lib/reminders/reminderOperations.js';
import { buildCase, buildDocument, buildProfile, buildReminder } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

async function addToSampleCase(operation, record) {
  const seeded = await seedRepository({ cases: [buildCase({ isSample: true })] });
  const { id, caseId } = record;
  await seeded.repository.commit(operation, { id, caseId, values: omit(record, 'isSample') });
  return seeded;
}

test('a document added to a sample case is real', async () => {
  const { listCollection } = await addToSampleCase(saveDocument, buildDocument());

  assert.equal(listCollection('documents')[0].isSample, false);
});

test('a standalone reminder added to a sample case is real', async () => {
  const { listCollection } = await addToSampleCase(saveReminder, buildReminder());

  assert.equal(listCollection('reminders')[0].isSample, false);
});

test('a sample document moved to a sample profile remains a sample', async () => {
  const { repository, listCollection } = await seedRepository({
    profiles: [buildProfile({ isSample: true })],
    cases: [buildCase({ isSample: true })],
    documents: [buildDocument({ isSample: true })],
  });
  const values = { caseId: null, profileId: 'profile-1' };

  await repository.commit(saveDocument, { id: 'document-1', caseId: 'case-1', values });

  assert.equal(listCollection('documents')[0].isSample, true);
});
