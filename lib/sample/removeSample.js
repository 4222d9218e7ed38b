import { updateSettings } from '../settings/settings.js';
import { removeRecord, replaceRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { listRecords } from '../storage/selectors.js';

const REFERENCE_FIELDS = ['caseId', 'profileId', 'documentId', 'checklistItemId'];

function detachRecord(collection, record, removedIds) {
  const danglingFields = REFERENCE_FIELDS.filter((field) => removedIds.has(record[field]));
  if (danglingFields.length === 0) {
    return [];
  }
  const clearedValues = Object.fromEntries(danglingFields.map((field) => [field, null]));
  return replaceRecord(collection, record, { ...record, ...clearedValues });
}

/** Deletes the sample records, and clears the references that other records hold to them. */
export function removeSample(state) {
  const entries = COLLECTION_NAMES.flatMap((collection) =>
    listRecords(state[collection]).map((record) => ({ collection, record })),
  );
  const removedIds = new Set(
    entries.filter(({ record }) => record.isSample).map(({ record }) => record.id),
  );
  const recordChanges = entries.flatMap(({ collection, record }) =>
    removedIds.has(record.id)
      ? [removeRecord(collection, record)]
      : detachRecord(collection, record, removedIds),
  );
  return [...recordChanges, ...updateSettings(state, { sampleLoaded: false })];
}
