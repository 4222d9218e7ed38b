import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  array,
  assert as assertProperty,
  boolean,
  constantFrom,
  nat,
  property,
  record,
} from 'fast-check';
import { applyChanges, putRecord, removeRecord } from '../../../lib/storage/changeSet.js';
import { createEmptyState } from '../../../lib/storage/collections.js';

test('applying a change set twice equals applying it once', () => {
  const changeArbitrary = record({
    id: constantFrom('a', 'b', 'c'),
    value: nat(3),
    isRemoval: boolean(),
  }).map(({ isRemoval, ...fields }) =>
    isRemoval ? removeRecord('profiles', fields) : putRecord('profiles', fields),
  );

  assertProperty(
    property(array(changeArbitrary), array(changeArbitrary), (initialChanges, changes) => {
      const state = applyChanges(applyChanges(createEmptyState(), initialChanges), changes);

      assert.deepEqual(applyChanges(state, changes), state);
    }),
    { seed: 1, numRuns: 500 },
  );
});
