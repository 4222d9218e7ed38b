import * as v from 'valibot';
import { createEmptyState } from './collections.js';
import { readJournal } from './journal.js';
import { JOURNAL_KEY, METADATA_KEY, parsePartitionKey, partitionSchema } from './storageFormat.js';
import { parseStoredJson } from './storedJson.js';

const metadataSchema = v.object({ formatVersion: v.number() });

function parsePartitions(valueByKey) {
  const state = createEmptyState();
  const invalidKeys = [];
  const valuelessKeys = [];
  for (const [key, value] of valueByKey) {
    const { collection, partitionId } = parsePartitionKey(key);
    if (!Object.hasOwn(state, collection)) {
      continue;
    }
    const records = parseStoredJson(partitionSchema, value);
    if (records) {
      state[collection][partitionId] = records;
    } else if (value === null) {
      valuelessKeys.push(key);
    } else {
      invalidKeys.push(key);
    }
  }
  return { state, invalidKeys, valuelessKeys };
}

/**
 * Reads whatever AsyncStorage holds, damaged or not, and rejects only if a read fails. Returns:
 * - `state`: the readable partitions, without the journal applied
 * - `invalidKeys`: the partitions whose value is not an array of records
 * - `valuelessKeys`: the partitions that iOS lists without a file, as after an interrupted removal
 * - `metadata`: undefined if it is missing or invalid
 * - `journal`: null if it is empty, and undefined if it is missing or invalid
 */
export async function readStoredContents({ keyValueStorage, files }) {
  const keys = await keyValueStorage.getAllKeys();
  const valueByKey = new Map(keys.length === 0 ? [] : await keyValueStorage.multiGet(keys));
  return {
    ...parsePartitions(valueByKey),
    metadata: parseStoredJson(metadataSchema, valueByKey.get(METADATA_KEY)),
    journal: await readJournal(files, valueByKey.get(JOURNAL_KEY)),
  };
}
