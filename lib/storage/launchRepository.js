import { deleteOrphanedFiles, deleteReleasedFiles } from './fileCleanup.js';

/** Loads the records and keeps the stored files in step with them for the life of the process. */
export async function launchRepository(repository, { files, logger }) {
  repository.subscribeToCommits((commit) => deleteReleasedFiles(files, commit));
  await repository.loadRecords();
  if (repository.statusStore.getState() === 'ready') {
    await deleteOrphanedFiles(files, repository).catch(logger.logError);
  }
}
