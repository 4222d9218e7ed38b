import pLimit from 'p-limit';
import { createDocumentPath } from '../documents/documentPaths.js';
import { UserFacingError } from '../errors/UserFacingError.js';
import { runWithFileRollback } from '../storage/fileRollback.js';
import { assertFreeSpace } from '../storage/freeSpace.js';
import { listRecords, selectRecords } from '../storage/selectors.js';
import { addSample, SAMPLE_FILE_NAMES } from './addSample.js';

const enqueueLoad = pLimit(1);

/** Reads the records, not the `sampleLoaded` setting, since the user can delete them one by one. */
export function hasSampleRecords(state) {
  const topLevelRecords = [
    ...listRecords(state.cases),
    ...selectRecords(state, 'profiles'),
    ...selectRecords(state, 'documents'),
  ];
  return topLevelRecords.some((record) => record.isSample);
}

async function storeSampleFile({ crypto, files, sampleFiles }, fileName) {
  const bytes = await files.readBytes(await sampleFiles.getUri(fileName));
  const path = createDocumentPath(crypto, fileName.split('.').at(-1));
  await assertFreeSpace(files, bytes.length);
  await files.writeFile(path, bytes).catch((cause) => {
    throw new UserFacingError(`Failed to write path=${path}`, {
      messageKey: 'errors.saveFailed',
      cause,
    });
  });
  return { path, sizeBytes: bytes.length };
}

async function storeSample(repository, services, settings) {
  if (hasSampleRecords(repository.store.getState())) {
    return;
  }
  await runWithFileRollback(services.files, async (trackFile) => {
    const storedFileByName = {};
    for (const fileName of SAMPLE_FILE_NAMES) {
      storedFileByName[fileName] = trackFile(await storeSampleFile(services, fileName));
    }
    await repository.commit(addSample, { storedFileByName, settings });
  });
}

/**
 * Stores the sample's files and records, with the optional `settings` values, unless it is already
 * loaded. If the promise rejects, nothing was stored.
 */
export function loadSample(repository, services, settings) {
  return enqueueLoad(storeSample, repository, services, settings);
}
