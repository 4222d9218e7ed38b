// A change set is an array of `{ collection, partitionId, id, record }`, where a null `record` is a
// removal. Applying one is idempotent, which lets launch replay a partly applied journal.
import groupBy from 'lodash/groupBy.js';
import { getPartitionId, listRecords, selectRecord, selectRecords } from './selectors.js';

export function putRecord(collection, record) {
  return { collection, partitionId: getPartitionId(collection, record), id: record.id, record };
}

export function removeRecord(collection, record) {
  return { ...putRecord(collection, record), record: null };
}

/** Returns the change that removes the record `reference`, or no change if it does not exist. */
export function removeRecordIfExists(state, collection, reference) {
  return selectRecord(state, collection, reference) ? [removeRecord(collection, reference)] : [];
}

/** Returns the changes that remove every record of `collections`. */
export function removeAllRecords(state, collections) {
  return collections.flatMap((collection) =>
    listRecords(state[collection]).map((record) => removeRecord(collection, record)),
  );
}

/**
 * Returns the changes that store `record` when its `caseId` may differ from that of
 * `previousRecord`, which is undefined for a new record.
 */
export function replaceRecord(collection, previousRecord, record) {
  const hasMoved = previousRecord !== undefined && previousRecord.caseId !== record.caseId;
  const removals = hasMoved ? [removeRecord(collection, previousRecord)] : [];
  return [...removals, putRecord(collection, record)];
}

/** Returns the record of `state` that a change replaces or removes, or undefined. */
export function selectPreviousRecord(state, { collection, partitionId, id }) {
  return selectRecord(state, collection, { id, caseId: partitionId });
}

/** Returns whether `changes` both removes and puts one record, as a restore does. */
function hasReinsertion(changes) {
  const removedIds = new Set(changes.filter(({ record }) => record === null).map(({ id }) => id));
  return changes.some(({ id, record }) => record !== null && removedIds.has(id));
}

function applyToPartition(records, changes) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  // A reinserted record moves to the end. Unless the other changed records move with it, a replay
  // would order them differently.
  const shouldAppendAll = hasReinsertion(changes);
  for (const { id, record } of changes) {
    if (record === null || shouldAppendAll) {
      recordsById.delete(id);
    }
    if (record !== null) {
      recordsById.set(id, record);
    }
  }
  return [...recordsById.values()];
}

function applyToCollection(state, collection, changes) {
  const partitions = { ...state[collection] };
  for (const [partitionId, partitionChanges] of Object.entries(groupBy(changes, 'partitionId'))) {
    const previousRecords = selectRecords(state, collection, partitionId);
    const records = applyToPartition(previousRecords, partitionChanges);
    if (records.length === 0) {
      delete partitions[partitionId];
    } else {
      partitions[partitionId] = records;
    }
  }
  return partitions;
}

/** Returns the next state. Unchanged collections, partitions and records keep their identity. */
export function applyChanges(state, changes) {
  const nextState = { ...state };
  for (const [collection, collectionChanges] of Object.entries(groupBy(changes, 'collection'))) {
    nextState[collection] = applyToCollection(state, collection, collectionChanges);
  }
  return nextState;
}
