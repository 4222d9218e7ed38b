import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectPreviousDocument } from '../../../lib/documents/previousDocument.js';
import { buildDocument } from '../../support/records.js';

const NEW_PERMIT = buildDocument({
  name: 'Work permit',
  caseId: null,
  profileId: 'profile-1',
  expiryDate: '2029-02-10',
});
const PREVIOUS_PERMIT = { ...NEW_PERMIT, id: 'previous', expiryDate: '2027-02-10' };

function findPreviousId(otherDocuments) {
  const state = { documents: { none: [...otherDocuments, NEW_PERMIT] } };
  return selectPreviousDocument(state, NEW_PERMIT)?.id;
}

test('the previous document is the last to expire before the new one', () => {
  const oldestPermit = { ...NEW_PERMIT, id: 'oldest', expiryDate: '2025-02-10' };

  assert.equal(findPreviousId([oldestPermit, PREVIOUS_PERMIT]), 'previous');
});

test('names are compared without regard to case', () => {
  assert.equal(findPreviousId([{ ...PREVIOUS_PERMIT, name: 'work PERMIT' }]), 'previous');
});

for (const [description, fields] of [
  ['of another profile', { profileId: 'profile-2' }],
  ['with another name', { name: 'Passport' }],
  ['that expires later', { expiryDate: '2030-01-01' }],
  ['without an expiry date', { expiryDate: null }],
  ['that is archived', { isArchived: true }],
]) {
  test(`a document ${description} is not the previous document`, () => {
    assert.equal(findPreviousId([{ ...PREVIOUS_PERMIT, ...fields }]), undefined);
  });
}
