// From newest to oldest, the sources of a record are the journal, its partition and the snapshot.
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { applyChanges, putRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES, SCHEMA_BY_COLLECTION } from '../storage/collections.js';
import { listPartitions, listRecords } from '../storage/selectors.js';
import { formatPartitionKey } from '../storage/storageFormat.js';

const getRecordKey = ({ collection, id }) => `${collection}:${id}`;

/** Returns a change that puts each valid record of `state`, and the keys that hold an invalid one. */
function validateRecords(state) {
  const changes = [];
  const invalidKeys = [];
  for (const collection of COLLECTION_NAMES) {
    // An older snapshot can lack a collection.
    for (const record of listRecords(state[collection] ?? {})) {
      const { success, output } = v.safeParse(SCHEMA_BY_COLLECTION[collection], record);
      if (success) {
        changes.push(putRecord(collection, output));
      } else {
        invalidKeys.push(formatPartitionKey(putRecord(collection, record)));
      }
    }
  }
  return { changes, invalidKeys };
}

/** A key without a value is not damaged if the journal was removing it. */
function listLostValueKeys(valuelessKeys, journalChanges) {
  const [puts, removals] = partition(journalChanges, 'record');
  const removedKeys = difference(removals.map(formatPartitionKey), puts.map(formatPartitionKey));
  return difference(valuelessKeys, removedKeys);
}

/**
 * Returns the records that can be trusted as two change sets: `storedChanges`, which are current, and
 * `snapshotChanges`, which fill the damaged partitions. `hasLostRecords` is false only if every
 * partition is known to be intact.
 */
export function mergeSources(contents, snapshot) {
  const { metadata, journal } = contents;
  const journalChanges = journal?.changes ?? [];
  const storedState = applyChanges(contents.state, journalChanges);
  const stored = validateRecords(storedState);

  const damagedKeys = new Set([
    ...contents.invalidKeys,
    ...stored.invalidKeys,
    ...listLostValueKeys(contents.valuelessKeys, journalChanges),
  ]);
  const knownKeys = new Set([
    ...listPartitions(storedState).map(formatPartitionKey),
    ...damagedKeys,
  ]);
  // While every key is accounted for, a partition that only the snapshot has was deleted by the user.
  const hasUnknownKeys = knownKeys.size !== (journal ?? metadata)?.keyCount;
  const isKeyLost = (key) => damagedKeys.has(key) || (hasUnknownKeys && !knownKeys.has(key));

  const supersededRecordKeys = new Set([...stored.changes, ...journalChanges].map(getRecordKey));
  const snapshotChanges = validateRecords(snapshot?.state ?? {}).changes.filter(
    (change) =>
      isKeyLost(formatPartitionKey(change)) && !supersededRecordKeys.has(getRecordKey(change)),
  );

  return {
    // Without its journal, a partly applied move leaves one record in two partitions.
    storedChanges: uniqBy(stored.changes, getRecordKey),
    snapshotChanges,
    hasLostRecords: hasUnknownKeys || damagedKeys.size > 0,
  };
}
