import * as v from 'valibot';
import { putRecord } from './changeSet.js';
import { CASE_CONTENT_COLLECTIONS, SCHEMA_BY_COLLECTION } from './collections.js';
import { requireRecord, selectRecord } from './selectors.js';

function validateChange(change) {
  if (change.record === null) {
    return change;
  }
  const result = v.safeParse(SCHEMA_BY_COLLECTION[change.collection], change.record);
  if (!result.success) {
    // Field values are personal data, so the message holds only field names.
    const fieldNames = result.issues.map(v.getDotPath).join(', ');
    throw new Error(
      `Invalid fields in collection=${change.collection}, id=${change.id}: ${fieldNames}`,
    );
  }
  return { ...change, record: result.output };
}

function assertCasesExist(state, changes) {
  for (const { record } of changes) {
    if (record?.caseId) {
      requireRecord(state, 'cases', { id: record.caseId });
    }
  }
}

function updateCaseTimestamps(state, changes, timestamp) {
  const partitionIds = changes
    .filter((change) => CASE_CONTENT_COLLECTIONS.includes(change.collection))
    .map((change) => change.partitionId);
  return [...new Set(partitionIds)]
    .map((id) => selectRecord(state, 'cases', { id }))
    .filter((caseRecord) => caseRecord !== undefined)
    .map((caseRecord) => putRecord('cases', { ...caseRecord, updatedAt: timestamp }));
}

/**
 * Applies the rules that hold for every operation: each record passes its schema, its case exists,
 * and a change to the content of a case sets that case's `updatedAt` to `timestamp`.
 */
export function prepareChanges(state, changes, timestamp) {
  const validChanges = changes.map(validateChange);
  const changedCaseIds = new Set(
    validChanges.filter((change) => change.collection === 'cases').map((change) => change.id),
  );
  const changesInOtherCases = validChanges.filter(
    (change) => !changedCaseIds.has(change.partitionId),
  );
  assertCasesExist(state, changesInOtherCases);
  return [...validChanges, ...updateCaseTimestamps(state, changesInOtherCases, timestamp)];
}
