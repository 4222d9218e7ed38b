import * as v from 'valibot';

export const FORMAT_VERSION = 1;
export const METADATA_KEY = 'metadata';
export const JOURNAL_KEY = 'journal';
export const RECOVERY_RESULT_PATH = 'recovery/result.json';
export const BYTES_PER_MEGABYTE = 1024 * 1024;

// Android accepts a larger value but cannot read one of about 2 MB back.
export const MAX_VALUE_BYTES = 1 * BYTES_PER_MEGABYTE;

// iOS gives a value its own atomically replaced file only when it exceeds 1,024 characters.
const MIN_VALUE_LENGTH = 1025;

// Loading checks only this shape. The schema of each record runs when it is written.
export const partitionSchema = v.custom(
  (value) =>
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((record) => typeof record?.id === 'string'),
);
export const stateSchema = v.record(v.string(), v.record(v.string(), partitionSchema));

export function formatPartitionKey({ collection, partitionId }) {
  return `${collection}:${partitionId}`;
}

export function parsePartitionKey(key) {
  const [collection, partitionId] = key.split(':');
  return { collection, partitionId };
}

export function serializeValue(value) {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

/** Metadata is not padded: writing a short value makes iOS save its list of keys. */
export function serializeMetadata(keyCount) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, keyCount });
}

export function exceedsValueLimit(serializedValue) {
  return new TextEncoder().encode(serializedValue).length > MAX_VALUE_BYTES;
}
