// Recovery saves its result to a file before it changes a key. While that file exists, launch reports
// damage and recovery reuses the file, so an interruption changes neither the result nor the report.
import * as v from 'valibot';
import { UserFacingError } from '../errors/UserFacingError.js';
import { launchRepository } from '../storage/launchRepository.js';
import { listPartitions } from '../storage/selectors.js';
import {
  JOURNAL_KEY,
  METADATA_KEY,
  RECOVERY_RESULT_PATH,
  serializeMetadata,
  serializeValue,
  stateSchema,
} from '../storage/storageFormat.js';
import { readJsonFile } from '../storage/storedJson.js';
import { serializePartition } from '../storage/writePlan.js';
import { rebuildState } from './rebuildState.js';

const resultSchema = v.object({ state: stateSchema, report: v.object({}) });

function serializeState(state) {
  return listPartitions(state).map((partition) => serializePartition(state, partition));
}

async function readOrCreateResult(contents, services, t) {
  const { files } = services;
  const savedResult = await readJsonFile(files, RECOVERY_RESULT_PATH, resultSchema);
  if (savedResult) {
    return savedResult;
  }
  const result = await rebuildState(contents, services, t);
  await files.deleteFile(RECOVERY_RESULT_PATH);
  await files.writeFile(RECOVERY_RESULT_PATH, JSON.stringify(result));
  return result;
}

async function replaceStoredState(keyValueStorage, state) {
  const partitionEntries = serializeState(state);
  const valueByKey = new Map([...partitionEntries, [JOURNAL_KEY, serializeValue(null)]]);
  // These include the metadata key, so the store stays marked as damaged until the last write.
  const removedKeys = (await keyValueStorage.getAllKeys()).filter((key) => !valueByKey.has(key));
  if (removedKeys.length > 0) {
    await keyValueStorage.multiRemove(removedKeys);
  }
  await keyValueStorage.multiSet([...valueByKey]);
  await keyValueStorage.multiSet([[METADATA_KEY, serializeMetadata(partitionEntries.length)]]);
}

/** Rewrites a store whose load status is `damaged`, and returns the report of `rebuildState`. */
export function recoverRecords(repository, services, t) {
  return repository.runExclusiveTask(async () => {
    const contents = repository.requireDamagedContents();
    try {
      const { state, report } = await readOrCreateResult(contents, services, t);
      await replaceStoredState(services.keyValueStorage, state);
      return report;
    } catch (cause) {
      throw new UserFacingError('Failed to recover a damaged store', {
        messageKey: 'storage.recovery.failed',
        cause,
      });
    }
  });
}

/** Opens the store that `recoverRecords` wrote. Call it once the user has seen the report. */
export async function finishRecovery(repository, services) {
  await services.files.deleteFile(RECOVERY_RESULT_PATH);
  await launchRepository(repository, services);
}
