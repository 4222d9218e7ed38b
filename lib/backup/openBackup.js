import { concatBytes } from '@noble/hashes/utils.js';
import { assertFreeSpace } from '../storage/freeSpace.js';
import { throwIfAborted, createBackupError, rethrowAs } from './backupErrors.js';
import { calculateTotalBytes, createChunkReader, listChunkRanges } from './chunks.js';
import { readHeader, requireKey } from './header.js';
import { decodeManifest } from './manifest.js';

/**
 * Returns `{ uri, name }` of a temporary copy of the backup that the user picks, which the caller
 * deletes, or null if the user cancels. Throws if the header or the size is invalid.
 */
export async function pickBackupFile({ files, pickers }, { signal } = {}) {
  const [pickedFile] = await pickers.pickLargeFile();
  if (pickedFile === undefined) {
    return null;
  }
  const uri = await files
    .resolvePickedUri(pickedFile.uri)
    .catch(rethrowAs('copyFailed', 'Failed to copy the picked file'));
  try {
    const header = await readHeader(files, uri);
    await assertFreeSpace(files, header.totalBytes);
    throwIfAborted(signal);
  } catch (error) {
    await files.deleteTemporaryFile(uri);
    throw error;
  }
  return { uri, name: pickedFile.name };
}

/** Returns `{ manifest, totalBytes, readChunk }`, with `readChunk` at the first file's first chunk. */
export async function openBackup(services, { uri, recoveryCode, signal, onProgress }) {
  const header = await readHeader(services.files, uri);
  const key = requireKey(header, recoveryCode);
  const readChunk = createChunkReader(services, { uri, header, key, signal, onProgress });
  const manifestChunks = [];
  for (const { length } of listChunkRanges(header.manifestBytes)) {
    manifestChunks.push(await readChunk(length));
  }
  const manifest = decodeManifest(concatBytes(...manifestChunks));
  const totalBytes = calculateTotalBytes(header.manifestBytes, manifest.files);
  if (totalBytes !== header.totalBytes) {
    const message = `Entries have totalBytes=${totalBytes}, expected ${header.totalBytes}`;
    throw createBackupError('invalidContent', message);
  }
  return { manifest, totalBytes, readChunk };
}

/**
 * Authenticates every chunk, writes nothing and returns the manifest. `options` is
 * `{ uri, recoveryCode, signal, onProgress }`.
 */
export async function verifyBackup(services, options) {
  const { manifest, readChunk } = await openBackup(services, options);
  for (const { sizeBytes } of manifest.files) {
    for (const { length } of listChunkRanges(sizeBytes)) {
      await readChunk(length);
    }
  }
  return manifest;
}
