import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNewProfileValues } from '../../../lib/profiles/newProfileValues.js';
import { buildProfile } from '../../support/records.js';

test('the relation of the first profile defaults to self', () => {
  assert.equal(getNewProfileValues([]).relation, 'self');
});

test('the relation defaults to other once a profile is self', () => {
  const profiles = [buildProfile({ relation: 'self' })];

  assert.equal(getNewProfileValues(profiles).relation, 'other');
});

test('a sample profile does not change the default relation', () => {
  const profiles = [buildProfile({ relation: 'self', isSample: true })];

  assert.equal(getNewProfileValues(profiles).relation, 'self');
});
