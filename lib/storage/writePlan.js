// A write plan lists the storage calls that bring the stored partitions up to a state:
// `{ removedKeys, entries, keyCount, journalPath }`.
import uniqBy from 'lodash/uniqBy.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { selectRecords } from './selectors.js';
import {
  exceedsValueLimit,
  formatPartitionKey,
  JOURNAL_KEY,
  MAX_VALUE_BYTES,
  METADATA_KEY,
  serializeMetadata,
  serializeValue,
} from './storageFormat.js';

function hasRecords(state, { collection, partitionId }) {
  return selectRecords(state, collection, partitionId).length > 0;
}

export function serializePartition(state, partition) {
  const key = formatPartitionKey(partition);
  const value = serializeValue(selectRecords(state, partition.collection, partition.partitionId));
  if (exceedsValueLimit(value)) {
    throw new UserFacingError(`Value of key=${key} exceeds ${MAX_VALUE_BYTES} bytes`, {
      messageKey: 'errors.valueTooLarge',
    });
  }
  return [key, value];
}

function serializePartitions(state, partitions) {
  return {
    removedKeys: partitions
      .filter((partition) => !hasRecords(state, partition))
      .map(formatPartitionKey),
    entries: partitions
      .filter((partition) => hasRecords(state, partition))
      .map((partition) => serializePartition(state, partition)),
  };
}

function appendMetadata(plan) {
  return { ...plan, entries: [...plan.entries, [METADATA_KEY, serializeMetadata(plan.keyCount)]] };
}

/** Plans a commit. Throws if a resulting value is too large to store. */
export function planCommit({ previousState, previousKeyCount, state, changes }) {
  const partitions = uniqBy(changes, formatPartitionKey);
  const isAdded = (partition) =>
    !hasRecords(previousState, partition) && hasRecords(state, partition);
  const isRemoved = (partition) =>
    hasRecords(previousState, partition) && !hasRecords(state, partition);
  const addedKeyCount = partitions.filter(isAdded).length;
  const removedKeyCount = partitions.filter(isRemoved).length;
  const plan = {
    ...serializePartitions(state, partitions),
    keyCount: previousKeyCount + addedKeyCount - removedKeyCount,
    journalPath: null,
  };
  return addedKeyCount + removedKeyCount > 0 ? appendMetadata(plan) : plan;
}

/** Plans the completion of a journal found at launch, any part of which may be applied already. */
export function planReplay(state, { changes, keyCount, journalPath }) {
  const partitions = uniqBy(changes, formatPartitionKey);
  return appendMetadata({ ...serializePartitions(state, partitions), keyCount, journalPath });
}

/** Plans the creation of the journal key, so that a later journal write replaces only one file. */
export function planInitialization() {
  const entries = [[JOURNAL_KEY, serializeValue(null)]];
  return appendMetadata({ removedKeys: [], entries, keyCount: 0, journalPath: null });
}
