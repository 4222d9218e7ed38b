import { applyChanges } from './changeSet.js';
import { COLLECTION_NAMES, createEmptyState } from './collections.js';
import { readJournal } from './journal.js';
import { FORMAT_VERSION, JOURNAL_KEY, METADATA_KEY, parsePartitionKey } from './storageFormat.js';
import { planInitialization, planReplay } from './writePlan.js';

class DamagedStorageError extends Error {}
class NewerFormatError extends Error {}

async function readValues(keyValueStorage) {
  const keys = await keyValueStorage.getAllKeys();
  const entries = keys.length === 0 ? [] : await keyValueStorage.multiGet(keys);
  // After an interrupted removal, iOS lists a key whose value is null.
  return new Map(entries.filter(([, value]) => value !== null));
}

async function readMetadata(values, files) {
  if (!values.has(METADATA_KEY)) {
    const keyCount = [...values.keys()].filter((key) => key !== JOURNAL_KEY).length;
    const fileCount = (await files.listPaths()).length;
    if (keyCount + fileCount > 0) {
      throw new DamagedStorageError(
        `No metadata, but keyCount=${keyCount}, fileCount=${fileCount}`,
      );
    }
    return { keyCount: 0 };
  }
  const metadata = JSON.parse(values.get(METADATA_KEY));
  const formatVersion = metadata?.formatVersion;
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion=${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  if (formatVersion !== FORMAT_VERSION) {
    throw new DamagedStorageError(`Invalid formatVersion=${formatVersion}`);
  }
  return metadata;
}

function parsePartitions(values) {
  const state = createEmptyState();
  for (const [key, value] of values) {
    const { collection, partitionId } = parsePartitionKey(key);
    if (Object.hasOwn(state, collection)) {
      const records = JSON.parse(value);
      if (!Array.isArray(records)) {
        throw new DamagedStorageError(`Value of key=${key} is not an array`);
      }
      state[collection][partitionId] = records;
    }
  }
  return state;
}

function assertKeyCount(state, expectedKeyCount) {
  const keyCount = COLLECTION_NAMES.flatMap((collection) => Object.keys(state[collection])).length;
  if (keyCount !== expectedKeyCount) {
    throw new DamagedStorageError(`Found keyCount=${keyCount}, expected ${expectedKeyCount}`);
  }
}

/**
 * Reads every record, with a pending journal applied in memory, and writes nothing. Returns
 * `{ state, keyCount, pendingPlan }`; `pendingPlan` is null when storage is up to date.
 */
export async function readStoredState(services) {
  const values = await readValues(services.keyValueStorage);
  const metadata = await readMetadata(values, services.files);
  const storedState = parsePartitions(values);
  const hasJournalKey = values.has(JOURNAL_KEY);
  const journal = hasJournalKey ? await readJournal(services, values.get(JOURNAL_KEY)) : null;

  if (journal === null) {
    assertKeyCount(storedState, metadata.keyCount);
    const pendingPlan = hasJournalKey ? null : planInitialization(metadata.keyCount);
    return { state: storedState, keyCount: metadata.keyCount, pendingPlan };
  }
  const state = applyChanges(storedState, journal.changes);
  assertKeyCount(state, journal.keyCount);
  return { state, keyCount: journal.keyCount, pendingPlan: planReplay(state, journal) };
}

/** Maps an error thrown by `readStoredState` to a load status. */
export function getLoadFailureStatus(error) {
  if (error instanceof NewerFormatError) {
    return 'newerFormat';
  }
  const isDamaged = error instanceof DamagedStorageError || error instanceof SyntaxError;
  return isDamaged ? 'damaged' : 'readFailed';
}
