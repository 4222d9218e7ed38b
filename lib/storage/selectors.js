// The state is nested as `state[collection][partitionId]`, each an array of records. A `select`
// function returns a value that is held in the state, so its identity is stable between commits.
import { UserFacingError } from '../errors/UserFacingError.js';

const NO_CASE_PARTITION_ID = 'none';
const NO_RECORDS = Object.freeze([]);

export function getPartitionId(collection, record) {
  const caseId = collection === 'cases' ? record.id : record.caseId;
  return caseId ?? NO_CASE_PARTITION_ID;
}

/** Returns the records of one case, or the records without a case when `caseId` is null. */
export function selectRecords(state, collection, caseId = null) {
  const partitions = state[collection];
  const partitionId = caseId ?? NO_CASE_PARTITION_ID;
  return Object.hasOwn(partitions, partitionId) ? partitions[partitionId] : NO_RECORDS;
}

/** `reference` is `{ id, caseId }`. Returns undefined when there is no such record. */
export function selectRecord(state, collection, reference) {
  const records = selectRecords(state, collection, getPartitionId(collection, reference));
  return records.find((record) => record.id === reference.id);
}

/** Like `selectRecord`, but throws when there is no such record. */
export function requireRecord(state, collection, reference) {
  const record = selectRecord(state, collection, reference);
  if (record === undefined) {
    throw new UserFacingError(`No record with id=${reference.id} in collection=${collection}`, {
      messageKey: 'errors.recordMissing',
    });
  }
  return record;
}

/** Returns a new array of every record in `partitions`, which is `state[collection]`. */
export function listRecords(partitions) {
  return Object.values(partitions).flat();
}

/** Returns an `order` value that sorts after every one of `records`. */
export function getNextOrder(records) {
  return records.reduce((nextOrder, record) => Math.max(nextOrder, record.order + 1), 0);
}

/** Returns `{ collection, partitionId }` for each partition of `state`. */
export function listPartitions(state) {
  return Object.entries(state).flatMap(([collection, partitions]) =>
    Object.keys(partitions).map((partitionId) => ({ collection, partitionId })),
  );
}

export function isStateEmpty(state) {
  return Object.values(state).every((partitions) => Object.keys(partitions).length === 0);
}
