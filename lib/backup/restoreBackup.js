import max from 'lodash/max.js';
import { selectSettings } from '../settings/settings.js';
import { putRecord, removeAllRecords } from '../storage/changeSet.js';
import { runWithFileRollback } from '../storage/fileRollback.js';
import { assertFreeSpace } from '../storage/freeSpace.js';
import { rethrowAs } from './backupErrors.js';
import { BACKUP_COLLECTIONS } from './backupRecords.js';
import { listChunkRanges } from './chunks.js';
import { openBackup } from './openBackup.js';
import { createPathRenamer, renameRecordPaths } from './recordPaths.js';
import { storeConfirmedCode } from './storedRecoveryCode.js';

/** `disclaimerAccepted` is true because the user accepted it on the device that made the backup. */
function mergeSettings(state, { records, createdAt }) {
  const currentSettings = selectSettings(state);
  const [backupSettings] = records.settings;
  return {
    ...currentSettings,
    ...backupSettings,
    disclaimerAccepted: true,
    lastBackupAt: max([currentSettings.lastBackupAt, createdAt]),
  };
}

function replaceAllRecords(state, { records, createdAt }) {
  const newRecords = { ...records, settings: [mergeSettings(state, { records, createdAt })] };
  const insertions = BACKUP_COLLECTIONS.flatMap((collection) =>
    newRecords[collection].map((record) => putRecord(collection, record)),
  );
  return [...removeAllRecords(state, BACKUP_COLLECTIONS), ...insertions];
}

async function extractFile(files, { path, sizeBytes }, readChunk) {
  const rethrowWriteError = rethrowAs('writeFailed', `Failed to write path=${path}`);
  await files.writeFile(path, '').catch(rethrowWriteError);
  for (const { length } of listChunkRanges(sizeBytes)) {
    await files.appendToFile(path, await readChunk(length)).catch(rethrowWriteError);
  }
}

/** Runs after the commit, so that a failed restore cannot change the code of later backups. */
async function adoptRecoveryCode(services, recoveryCode) {
  try {
    await storeConfirmedCode(services, recoveryCode);
    return true;
  } catch (error) {
    services.logger.logError(error);
    return false;
  }
}

/**
 * Replaces the records with those of a backup; `options` is `{ uri, recoveryCode, signal,
 * onProgress }`. Files are written under new paths before the one commit, so if the promise rejects,
 * nothing has changed. Returns `{ isCodeAdopted }`.
 */
export async function restoreBackup(services, repository, options) {
  const { crypto, files } = services;
  const { manifest, totalBytes, readChunk } = await openBackup(services, options);
  await assertFreeSpace(files, totalBytes);
  const getNewPath = createPathRenamer(crypto);
  const records = renameRecordPaths(manifest.records, getNewPath);

  await runWithFileRollback(files, async (trackFile) => {
    for (const { path, sizeBytes } of manifest.files) {
      await extractFile(files, trackFile({ path: getNewPath(path), sizeBytes }), readChunk);
    }
    await repository.commit(replaceAllRecords, { records, createdAt: manifest.createdAt });
  });
  return { isCodeAdopted: await adoptRecoveryCode(services, options.recoveryCode) };
}
