import { clearMissingDocumentLink } from '../documents/clearMissingDocumentLink.js';
import { putRecord, selectPreviousRecord } from './changeSet.js';
import { selectRecord } from './selectors.js';

/** Returns `{ collection, record }` for each record of `state` that `changes` removes. */
export function listRemovedRecords(state, changes) {
  return changes
    .filter((change) => change.record === null)
    .map((change) => ({
      collection: change.collection,
      record: selectPreviousRecord(state, change),
    }))
    .filter(({ record }) => record !== undefined);
}

/** Reinserts the result of `listRemovedRecords`, except the records whose case is gone. */
export function reinsertRecords(state, removedRecords) {
  return removedRecords
    .filter(({ record }) => !record.caseId || selectRecord(state, 'cases', { id: record.caseId }))
    .map(({ collection, record }) =>
      putRecord(collection, clearMissingDocumentLink(state, record)),
    );
}

/** Returns the change set that restores `state` after `changes` are applied to it. */
export function invertChanges(state, changes) {
  return changes.map((change) => ({
    ...change,
    record: selectPreviousRecord(state, change) ?? null,
  }));
}
