import { UserFacingError } from '../errors/UserFacingError.js';
import { removeAllRecords } from './changeSet.js';
import { COLLECTION_NAMES } from './collections.js';
import { SECURE_KEYS } from './secureKeys.js';
import { isStateEmpty } from './selectors.js';
import { deleteSnapshots } from './snapshots.js';
import { hasStoredFile } from './storedJson.js';

// This file exists from the start of a deletion to its end.
const MARKER_PATH = 'deletion/pending.json';

async function deleteRemainingData({ files, secureStorage }, { flushJournal }) {
  // Until the journal is applied, the partitions hold the records and its file is needed.
  await flushJournal();
  for (const key of SECURE_KEYS) {
    await secureStorage.deleteItem(key);
  }
  const paths = (await files.listPaths()).filter((path) => path !== MARKER_PATH);
  for (const path of paths) {
    await files.deleteFile(path);
  }
  await files.deleteAllTemporaryFiles();
  await files.deleteFile(MARKER_PATH);
}

/**
 * Deletes every record, stored file, snapshot, temporary file and secure key. The order is snapshots,
 * records, secure keys: an interruption then leaves no snapshot of deleted records, and no records
 * without their app lock.
 */
export function deleteAllData(repository, services) {
  const { files } = services;
  return repository.runExclusiveTask(async (writer) => {
    try {
      await deleteSnapshots(files);
      if (!(await hasStoredFile(files, MARKER_PATH))) {
        await files.writeFile(MARKER_PATH, '{}');
      }
      await writer.commit(removeAllRecords, COLLECTION_NAMES);
      await deleteRemainingData(services, writer);
    } catch (cause) {
      const hasRecords = !isStateEmpty(repository.store.getState());
      throw new UserFacingError(`Failed to delete all data, with hasRecords=${hasRecords}`, {
        messageKey: hasRecords ? 'storage.deletion.failed' : 'storage.deletion.incomplete',
        cause,
      });
    }
  });
}

/** Completes a deletion interrupted after its commit, and cancels one interrupted before it. */
export function resumeDeletion(repository, services) {
  return repository.runExclusiveTask(async (writer) => {
    if (!(await hasStoredFile(services.files, MARKER_PATH))) {
      return;
    }
    if (isStateEmpty(repository.store.getState())) {
      await deleteRemainingData(services, writer);
    } else {
      await services.files.deleteFile(MARKER_PATH);
    }
  });
}
