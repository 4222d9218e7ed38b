import { millisecondsInHour } from 'date-fns/constants';
import { recoverInterruptedCapture } from '../scans/capture.js';
import { resumeDeletion } from './deleteAllData.js';
import { deleteOrphanedFiles, deleteReleasedFiles } from './fileCleanup.js';
import { startSnapshots } from './snapshots.js';

// An app that receives a shared file can read it long after the share sheet has closed.
const SHARED_COPY_LIFETIME_MS = millisecondsInHour;

/**
 * Loads the records and, if that succeeds, starts file cleanup and snapshots for the lifetime of
 * the process. Only a completed recovery may call it a second time.
 */
export async function launchRepository(repository, services) {
  const { appState, files, logger } = services;
  const deleteExpiredCopies = () =>
    files.deleteTemporaryFilesOlderThan(SHARED_COPY_LIFETIME_MS).catch(logger.logError);

  await repository.loadRecords();
  if (repository.statusStore.getState() !== 'ready') {
    return;
  }
  repository.subscribeToCommits((commit) => deleteReleasedFiles(files, commit));
  startSnapshots(repository, services);
  await resumeDeletion(repository, services).catch(logger.logError);
  await repository
    .runExclusiveTask(() => deleteOrphanedFiles(files, repository))
    .catch(logger.logError);
  // The photo of an interrupted capture is in a library's cache, so it is imported first.
  await recoverInterruptedCapture(services, repository).catch(logger.logError);
  await files.deleteLibraryCaches().catch(logger.logError);
  await deleteExpiredCopies();
  appState.subscribeToStatus(deleteExpiredCopies);
}
