import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveNote } from '../../../lib/notes/noteOperations.js';
import { buildSearchIndex, findSearchResults } from '../../../lib/search/searchIndex.js';
import { parseSearchTerms } from '../../../lib/search/textMatching.js';
import {
  buildCase,
  buildMilestone,
  buildNote,
  buildProfile,
  buildReminder,
} from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const records = {
  profiles: [buildProfile({ aNumber: 'A987654321', countryOfBirth: 'Brazil' })],
  cases: [
    buildCase({
      profileId: 'profile-1',
      receiptNumber: 'EAC1234567890',
      referenceNumber: 'RIO-55501',
    }),
  ],
  milestones: [buildMilestone({ location: 'Fairfax' })],
  reminders: [
    buildReminder({ title: 'Biometrics', linkedRecord: { type: 'milestone', id: 'milestone-1' } }),
  ],
  notes: [buildNote(), buildNote({ id: 'note-2', text: 'Mailed the lease' })],
};

function findEntries(repository, query) {
  const index = buildSearchIndex(repository.store.getState());
  return findSearchResults(index, parseSearchTerms(query)).flatMap(({ entries }) => entries);
}

const EXAMPLES = [
  ['the last four digits find a receipt number', '7890', ['case-1']],
  ['a reference number finds its case', 'rio55501', ['case-1']],
  ['the title of a form finds its case', 'permanent residence', ['case-1']],
  ['a name and a form find the case of that profile', 'i485 ana', ['case-1']],
  ['an A-number finds its profile', '987-654-321', ['profile-1']],
  ['a location finds its milestone', 'fairfax', ['milestone-1']],
  ['a linked reminder is not a result beside its record', 'biometrics', ['milestone-1']],
  ['a term does not match across two fields', 'biometricsfairfax', []],
  ['a blank query has no results', '  ', []],
];

for (const [name, query, expectedIds] of EXAMPLES) {
  test(name, async () => {
    const { repository } = await seedRepository(records);

    const ids = findEntries(repository, query).map(({ record }) => record.id);

    assert.deepEqual(ids, expectedIds);
  });
}

test('an edited record is found by its new text', async () => {
  const { repository } = await seedRepository(records);
  findEntries(repository, 'visited');

  await repository.commit(saveNote, { ...records.notes[0], values: { text: 'Visited' } });

  assert.equal(findEntries(repository, 'visited').length, 1);
});

test('an edit reuses the entries of unchanged records', async () => {
  const { repository } = await seedRepository(records);
  const [entry] = findEntries(repository, 'lease');

  await repository.commit(saveNote, { ...records.notes[0], values: { text: 'Visited' } });

  assert.equal(findEntries(repository, 'lease')[0].fields, entry.fields);
});
