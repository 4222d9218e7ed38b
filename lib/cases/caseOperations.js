import { unlinkDocuments } from '../documents/documentLinks.js';
import { putRecord, removeRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { selectRecord, selectRecords } from '../storage/selectors.js';

/** Creates or updates the case `id`. */
export function saveCase(state, { id, values }, { timestamp }) {
  const baseRecord = selectRecord(state, 'cases', { id }) ?? { id, createdAt: timestamp };
  return [putRecord('cases', { ...baseRecord, ...values, updatedAt: timestamp })];
}

/** Deletes the case `id`, its records, and the links from other cases to its documents. */
export function deleteCase(state, { id }) {
  const removals = COLLECTION_NAMES.flatMap((collection) =>
    selectRecords(state, collection, id).map((record) => removeRecord(collection, record)),
  );
  const linkChanges = unlinkDocuments(state, selectRecords(state, 'documents', id));
  return [...removals, ...linkChanges.filter((change) => change.partitionId !== id)];
}
