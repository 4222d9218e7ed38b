// After its header, a backup is a sequence of entries: the manifest, then each file that it lists.
// An entry is split into chunks, each encrypted separately, so memory use does not depend on size.
import { concatBytes } from '@noble/hashes/utils.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { throwIfAborted, rethrowAs } from './backupErrors.js';
import { HEADER_BYTES } from './header.js';

export const CHUNK_BYTES = 1024 * 1024;

// The nonce and the tag of AES-GCM.
const CHUNK_OVERHEAD_BYTES = 12 + 16;

/** Returns `{ offset, length }` for each chunk of an entry's plaintext. */
export function listChunkRanges(entryBytes) {
  return range(0, entryBytes, CHUNK_BYTES).map((offset) => ({
    offset,
    length: Math.min(CHUNK_BYTES, entryBytes - offset),
  }));
}

function getEncryptedSize(entryBytes) {
  return entryBytes + Math.ceil(entryBytes / CHUNK_BYTES) * CHUNK_OVERHEAD_BYTES;
}

/** Returns the size of the backup of a manifest of `manifestBytes` that lists `manifestFiles`. */
export function calculateTotalBytes(manifestBytes, manifestFiles) {
  const fileBytes = sumBy(manifestFiles, ({ sizeBytes }) => getEncryptedSize(sizeBytes));
  return HEADER_BYTES + getEncryptedSize(manifestBytes) + fileBytes;
}

// Binds a chunk to its backup and its position. The header holds the length of the whole file.
function createAdditionalData(header, chunkIndex) {
  const indexBytes = new Uint8Array(4);
  new DataView(indexBytes.buffer).setUint32(0, chunkIndex);
  return concatBytes(header.bytes, indexBytes);
}

function createCursor({ header, key, signal, onProgress }) {
  let chunkIndex = 0;
  let offset = HEADER_BYTES;

  return {
    getOffset: () => offset,
    getCipherOptions: () => ({ key, additionalData: createAdditionalData(header, chunkIndex) }),

    completeChunk(sealedLength) {
      chunkIndex += 1;
      offset += sealedLength;
      onProgress?.(offset / header.totalBytes);
      throwIfAborted(signal);
    },
  };
}

/**
 * Returns `writeChunk(plaintext)`, which appends the next chunk to the file `options.uri`. The other
 * options are `header`, `key`, an optional AbortSignal `signal` and `onProgress(fraction)`.
 */
export function createChunkWriter({ crypto, files }, options) {
  const cursor = createCursor(options);
  return async (plaintext) => {
    const sealedBytes = await crypto.encryptBytes(plaintext, cursor.getCipherOptions());
    await files
      .appendToTemporaryFile(options.uri, sealedBytes)
      .catch(rethrowAs('writeFailed', `Failed to write at offset=${cursor.getOffset()}`));
    cursor.completeChunk(sealedBytes.length);
  };
}

/** Returns `readChunk(plaintextLength)`, which decrypts the next chunk. Options are the writer's. */
export function createChunkReader({ crypto, files }, options) {
  const cursor = createCursor(options);
  return async (plaintextLength) => {
    const offset = cursor.getOffset();
    const sealedBytes = await files
      .readByteRange(options.uri, offset, plaintextLength + CHUNK_OVERHEAD_BYTES)
      .catch(rethrowAs('readFailed', `Failed to read at offset=${offset}`));
    const plaintext = await crypto
      .decryptBytes(sealedBytes, cursor.getCipherOptions())
      .catch(rethrowAs('altered', `Chunk at offset=${offset} failed authentication`));
    cursor.completeChunk(sealedBytes.length);
    return plaintext;
  };
}
