import { removeSample } from '../sample/removeSample.js';
import { applyChanges } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { listRecords } from '../storage/selectors.js';

/** Caches that the app can fetch again. Every other collection is backed up. */
const EXCLUDED_COLLECTIONS = ['rulesFeedCache'];

export const BACKUP_COLLECTIONS = COLLECTION_NAMES.filter(
  (collection) => !EXCLUDED_COLLECTIONS.includes(collection),
);

/** Returns an array of records for each of `BACKUP_COLLECTIONS`, without the sample. */
export function collectBackupRecords(state) {
  const realState = applyChanges(state, removeSample(state));
  return Object.fromEntries(
    BACKUP_COLLECTIONS.map((collection) => [collection, listRecords(realState[collection])]),
  );
}
