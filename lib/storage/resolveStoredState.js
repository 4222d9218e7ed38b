import intersection from 'lodash/intersection.js';
import { applyChanges } from './changeSet.js';
import { isStateEmpty, listPartitions } from './selectors.js';
import { FORMAT_VERSION, formatPartitionKey, RECOVERY_RESULT_PATH } from './storageFormat.js';
import { hasStoredFile } from './storedJson.js';
import { planInitialization, planReplay } from './writePlan.js';

class DamagedStorageError extends Error {}
class NewerFormatError extends Error {}

/** An interrupted first launch can leave either of the metadata and journal keys without the other. */
async function isUninitialized(contents, files) {
  const { state, invalidKeys, valuelessKeys, metadata, journal } = contents;
  const lacksInitialKey = metadata === undefined || journal === undefined;
  const hasPartitions = !isStateEmpty(state) || invalidKeys.length + valuelessKeys.length > 0;
  const hasCommits = hasPartitions || Boolean(journal) || metadata?.keyCount > 0;
  return lacksInitialKey && !hasCommits && (await files.listPaths()).length === 0;
}

function assertValuesReadable({ invalidKeys, metadata, journal }) {
  if (metadata?.formatVersion !== FORMAT_VERSION) {
    throw new DamagedStorageError(`Invalid metadata: formatVersion=${metadata?.formatVersion}`);
  }
  if (journal === undefined) {
    throw new DamagedStorageError('The journal key or its file is missing or invalid');
  }
  if (invalidKeys.length > 0) {
    throw new DamagedStorageError(`Invalid values in keys=${invalidKeys.join(',')}`);
  }
}

/**
 * Returns `{ state, keyCount, pendingPlan }` for a result of `readStoredContents`, with a pending
 * journal applied in memory. `pendingPlan` is null when storage is up to date. Writes nothing.
 */
export async function resolveStoredState(contents, files) {
  const { metadata, journal } = contents;
  if (metadata?.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion=${metadata.formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  if (await hasStoredFile(files, RECOVERY_RESULT_PATH)) {
    throw new DamagedStorageError(`An unfinished recovery left path=${RECOVERY_RESULT_PATH}`);
  }
  if (await isUninitialized(contents, files)) {
    return { state: contents.state, keyCount: 0, pendingPlan: planInitialization() };
  }
  assertValuesReadable(contents);

  const state = applyChanges(contents.state, journal?.changes ?? []);
  const keys = listPartitions(state).map(formatPartitionKey);
  // The journal's own records would otherwise hide the loss of the rest of their partition.
  const lostKeys = intersection(keys, contents.valuelessKeys);
  if (lostKeys.length > 0) {
    throw new DamagedStorageError(`No values for keys=${lostKeys.join(',')}`);
  }
  const keyCount = keys.length;
  const expectedKeyCount = (journal ?? metadata).keyCount;
  if (keyCount !== expectedKeyCount) {
    throw new DamagedStorageError(`Found keyCount=${keyCount}, expected ${expectedKeyCount}`);
  }
  return { state, keyCount, pendingPlan: journal && planReplay(state, journal) };
}

/** Maps an error of `readStoredContents` or `resolveStoredState` to a load status. */
export function getLoadFailureStatus(error) {
  if (error instanceof NewerFormatError) {
    return 'newerFormat';
  }
  return error instanceof DamagedStorageError ? 'damaged' : 'readFailed';
}
