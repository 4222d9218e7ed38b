import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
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
