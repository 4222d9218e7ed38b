// docs/storage.md specifies the layout. Every format keeps the signature, the version and the
// checksum at these offsets, so that an altered version field is not reported as a newer format.
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createBackupError, rethrowAs } from './backupErrors.js';
import { decodeSecret } from './recoveryCode.js';

export const HEADER_BYTES = 88;

const FORMAT_VERSION = 1;
const SIGNATURE = utf8ToBytes('CASEFOLD');
const KEY_DERIVATION_INFO = utf8ToBytes('Casefold backup 1');
const OFFSETS = {
  version: 8,
  manifestBytes: 12,
  totalBytes: 16,
  salt: 24,
  keyCheck: 40,
  checksum: 56,
};
const SALT_BYTES = 16;
const KEY_BYTES = 32;
const KEY_CHECK_BYTES = 16;

function hasBytesAt(bytes, offset, expectedBytes) {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

function deriveKey(recoveryCode, salt) {
  const secret = decodeSecret(recoveryCode);
  const output = hkdf(sha256, secret, salt, KEY_DERIVATION_INFO, KEY_BYTES + KEY_CHECK_BYTES);
  return { key: output.slice(0, KEY_BYTES), keyCheck: output.slice(KEY_BYTES) };
}

function calculateChecksum(headerBytes) {
  return sha256(headerBytes.slice(0, OFFSETS.checksum));
}

/** Returns `{ bytes, manifestBytes, totalBytes }`, as `readHeader` does. */
export function createHeader(crypto, { recoveryCode, manifestBytes, totalBytes }) {
  const salt = crypto.createRandomBytes(SALT_BYTES);
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  view.setUint32(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.manifestBytes, manifestBytes);
  view.setBigUint64(OFFSETS.totalBytes, BigInt(totalBytes));
  bytes.set(salt, OFFSETS.salt);
  bytes.set(deriveKey(recoveryCode, salt).keyCheck, OFFSETS.keyCheck);
  bytes.set(calculateChecksum(bytes), OFFSETS.checksum);
  return { bytes, manifestBytes, totalBytes };
}

function parseHeader(bytes) {
  if (!hasBytesAt(bytes, 0, SIGNATURE.slice(0, bytes.length))) {
    throw createBackupError('notBackup', 'File does not start with the backup signature');
  }
  if (bytes.length < HEADER_BYTES) {
    throw createBackupError('truncated', `Header has length=${bytes.length}`);
  }
  if (!hasBytesAt(bytes, OFFSETS.checksum, calculateChecksum(bytes))) {
    throw createBackupError('altered', 'Header checksum does not match');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const version = view.getUint32(OFFSETS.version);
  if (version > FORMAT_VERSION) {
    throw createBackupError('newerFormat', `version=${version} exceeds ${FORMAT_VERSION}`);
  }
  return {
    bytes,
    manifestBytes: view.getUint32(OFFSETS.manifestBytes),
    totalBytes: Number(view.getBigUint64(OFFSETS.totalBytes)),
  };
}

/** Reads the header of the file `uri` and makes every check that needs no recovery code. */
export async function readHeader(files, uri) {
  const sizeBytes = await files.getSize(uri);
  if (sizeBytes === 0) {
    throw createBackupError('empty', 'File has sizeBytes=0');
  }
  const bytes = await files
    .readByteRange(uri, 0, HEADER_BYTES)
    .catch(rethrowAs('readFailed', 'Failed to read the header'));
  const header = parseHeader(bytes);
  if (sizeBytes !== header.totalBytes) {
    const reason = sizeBytes < header.totalBytes ? 'truncated' : 'altered';
    throw createBackupError(reason, `sizeBytes=${sizeBytes}, expected ${header.totalBytes}`);
  }
  return header;
}

/** Returns the AES key of the backup. Throws if `recoveryCode` is not the code of `header`. */
export function requireKey(header, recoveryCode) {
  const salt = header.bytes.slice(OFFSETS.salt, OFFSETS.salt + SALT_BYTES);
  const { key, keyCheck } = deriveKey(recoveryCode, salt);
  if (!hasBytesAt(header.bytes, OFFSETS.keyCheck, keyCheck)) {
    throw createBackupError('wrongCode', 'recoveryCode does not match the key check value');
  }
  return key;
}
