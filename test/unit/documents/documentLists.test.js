import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  filterDocuments,
  sortByRelevance,
  sortDocuments,
} from '../../../lib/documents/documentLists.js';
import { buildCase, buildDocument, buildProfile, listIds } from '../../support/records.js';

const STATE = {
  cases: {
    'case-1': [buildCase({ profileId: 'profile-1' })],
    'case-2': [buildCase({ id: 'case-2' })],
  },
  profiles: { none: [buildProfile(), buildProfile({ id: 'profile-2', name: 'José' })] },
};
const DOCUMENTS = [
  buildDocument({ id: 'other-case', caseId: 'case-2' }),
  buildDocument({ id: 'other-profile', name: 'Passport', caseId: null, profileId: 'profile-2' }),
  buildDocument({ id: 'own-profile', name: 'Passport', caseId: null, profileId: 'profile-1' }),
  buildDocument({ id: 'own-case' }),
];

test('the profile filter includes the documents of that profile’s cases', () => {
  const matches = filterDocuments(STATE, DOCUMENTS, { profileId: 'profile-1' });

  assert.deepEqual(listIds(matches), ['own-profile', 'own-case']);
});

test('a query matches the name and the owner without accents', () => {
  const matches = filterDocuments(STATE, DOCUMENTS, { query: ' jose PASS' });

  assert.deepEqual(listIds(matches), ['other-profile']);
});

test('relevance orders the case, its profile, other profiles, then other cases', () => {
  const documents = sortByRelevance(STATE, DOCUMENTS, 'case-1');

  assert.deepEqual(listIds(documents), ['own-case', 'own-profile', 'other-profile', 'other-case']);
});

test('an archived document sorts after an older current document', () => {
  const archivedDocument = buildDocument({
    id: 'archived',
    isArchived: true,
    createdAt: '2027-01-01T00:00:00.000Z',
  });

  const documents = sortDocuments([archivedDocument, buildDocument({ id: 'current' })]);

  assert.deepEqual(listIds(documents), ['current', 'archived']);
});
