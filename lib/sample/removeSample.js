import { updateSettings } from '../settings/settings.js';
import { removeRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { clearReferences } from '../storage/references.js';
import { listRecords } from '../storage/selectors.js';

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
      : clearReferences(collection, record, (id) => removedIds.has(id)),
  );
  return [...recordChanges, ...updateSettings(state, { sampleLoaded: false })];
}
