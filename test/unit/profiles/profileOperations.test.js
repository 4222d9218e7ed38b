import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteProfile } from '../../../lib/profiles/profileOperations.js';
import { createDraft } from '../../../lib/scans/scanDrafts.js';
import { buildCase, buildDocument, buildProfile } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

test('deleting a profile unlinks its cases', async () => {
  const { repository, listCollection } = await seedRepository({
    profiles: [buildProfile()],
    cases: [buildCase({ profileId: 'profile-1' })],
  });

  await repository.commit(deleteProfile, { id: 'profile-1' });

  assert.equal(listCollection('cases')[0].profileId, null);
});

test('deleting a profile leaves its documents unassigned', async () => {
  const { repository, listCollection } = await seedRepository({
    profiles: [buildProfile()],
    documents: [buildDocument({ caseId: null, profileId: 'profile-1' })],
  });

  await repository.commit(deleteProfile, { id: 'profile-1' });

  assert.deepEqual(listCollection('documents'), [buildDocument({ caseId: null, profileId: null })]);
});

test('deleting a profile leaves its unfinished scan unassigned', async () => {
  const { repository, listCollection } = await seedRepository({
    profiles: [buildProfile()],
    drafts: [createDraft({ id: 'draft-1', profileId: 'profile-1' })],
  });

  await repository.commit(deleteProfile, { id: 'profile-1' });

  assert.equal(listCollection('drafts')[0].profileId, null);
});
