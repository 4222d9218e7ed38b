import { toLocalDate } from '../dates/calendarDates.js';
import { updateSettings } from '../settings/settings.js';
import { assertFreeSpace } from '../storage/freeSpace.js';
import { createBackupError, rethrowAs } from './backupErrors.js';
import { calculateTotalBytes, createChunkWriter, listChunkRanges } from './chunks.js';
import { createHeader, requireKey } from './header.js';
import { createManifest } from './manifest.js';

async function writeEntries(files, { manifest, encodedManifest, writeChunk }) {
  for (const { offset, length } of listChunkRanges(encodedManifest.length)) {
    await writeChunk(encodedManifest.slice(offset, offset + length));
  }
  for (const { path, sizeBytes } of manifest.files) {
    for (const { offset, length } of listChunkRanges(sizeBytes)) {
      const plaintext = await files
        .readByteRange(files.getUri(path), offset, length)
        .catch(rethrowAs('documentReadFailed', `Failed to read path=${path}`));
      await writeChunk(plaintext);
    }
  }
}

async function assertFileSize(files, uri, expectedBytes) {
  const sizeBytes = await files.getSize(uri);
  if (sizeBytes !== expectedBytes) {
    throw createBackupError('writeFailed', `sizeBytes=${sizeBytes}, expected ${expectedBytes}`);
  }
}

/** Encrypts `manifest` and its files into a temporary file. Returns `{ uri, fileName, sizeBytes }`. */
export async function writeBackupFile(services, manifest, { recoveryCode, signal, onProgress }) {
  const { crypto, files } = services;
  const encodedManifest = new TextEncoder().encode(JSON.stringify(manifest));
  const manifestBytes = encodedManifest.length;
  const totalBytes = calculateTotalBytes(manifestBytes, manifest.files);
  await assertFreeSpace(files, totalBytes);

  const header = createHeader(crypto, { recoveryCode, manifestBytes, totalBytes });
  const key = requireKey(header, recoveryCode);
  const fileName = `Casefold-backup-${toLocalDate(new Date(manifest.createdAt))}.casefold`;
  const uri = await files
    .writeTemporaryFile(fileName, header.bytes)
    .catch(rethrowAs('writeFailed', `Failed to create fileName=${fileName}`));
  try {
    const writeChunk = createChunkWriter(services, { uri, header, key, signal, onProgress });
    await writeEntries(files, { manifest, encodedManifest, writeChunk });
    await assertFileSize(files, uri, totalBytes);
  } catch (error) {
    await files.deleteTemporaryFile(uri);
    throw error;
  }
  return { uri, fileName, sizeBytes: totalBytes };
}

/**
 * Writes a backup of the current records and sets `lastBackupAt`. `options` is
 * `{ recoveryCode, signal, onProgress }`. Returns `{ uri, fileName, sizeBytes, manifest }`. A failure
 * or a cancellation leaves no file.
 */
export async function createBackup(services, repository, options) {
  const manifest = await createManifest(services, repository.store.getState());
  const file = await writeBackupFile(services, manifest, options);
  try {
    await repository.commit(updateSettings, { lastBackupAt: manifest.createdAt });
  } catch (error) {
    // The file is complete, and a device that can no longer save records needs it most.
    services.logger.logError(error);
  }
  return { ...file, manifest };
}

/** Opens the share sheet. The promise may never settle; see services/sharing.js. */
export async function shareBackup({ files, sharing }, { uri }) {
  if ((await files.getSize(uri)) === null) {
    throw createBackupError('expired', 'The temporary backup file was deleted');
  }
  await sharing.shareFile(uri, 'application/octet-stream');
}
