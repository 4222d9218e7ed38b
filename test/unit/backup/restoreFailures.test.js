import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { CancellationError } from '../../../lib/backup/backupErrors.js';
import { CHUNK_BYTES } from '../../../lib/backup/chunks.js';
import { writeBackupFile } from '../../../lib/backup/createBackup.js';
import english from '../../../locales/en.json' with { type: 'json' };
import {
  backUpDevice,
  captureStorage,
  createBackupBytes,
  OTHER_RECOVERY_CODE,
  RECOVERY_CODE,
  restoreBytes,
  seedLargeDocument,
} from '../../support/backups.js';
import { createPdfBytes } from '../../support/fileContents.js';
import { buildCase, buildDocument, buildNote } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const RECORDS = { cases: [buildCase()], documents: [buildDocument()] };
const BACKUP_BYTES = await createBackupBytes(RECORDS);
const SEALED_CHUNK_BYTES = CHUNK_BYTES + 28;
const LAST_VERSION_BYTE_OFFSET = 11;
const CHECKSUM_OFFSET = 56;

async function assertRejectsUnchanged(device, runRestore, expectedError) {
  const expectedStorage = await captureStorage(device);
  await assert.rejects(runRestore, expectedError);
  assert.deepEqual(await captureStorage(device), expectedStorage);
}

async function assertRefused(bytes, reason, options) {
  const device = await seedRepository(RECORDS);
  await assertRejectsUnchanged(device, () => restoreBytes(device, bytes, options), {
    messageKey: `backup.errors.${reason}`,
  });
  assert.match(english.backup.errors[reason], /Nothing was changed/);
}

/** Returns a correctly encrypted backup of a manifest that has not been validated. */
async function encryptManifest(records, files = []) {
  const services = createFakeServices();
  const manifest = { createdAt: '2027-01-01T00:00:00.000Z', records, files };
  const { uri } = await writeBackupFile(services, manifest, { recoveryCode: RECOVERY_CODE });
  return services.files.readBytes(uri);
}

test('the code of another backup is refused as a wrong code', async () => {
  await assertRefused(BACKUP_BYTES, 'wrongCode', { recoveryCode: OTHER_RECOVERY_CODE });
});

test('an empty file is refused as empty', async () => {
  await assertRefused(new Uint8Array(), 'empty');
});

test('a PDF is refused as another kind of file', async () => {
  await assertRefused(await createPdfBytes(), 'notBackup');
});

test('a JSON snapshot of the records is refused as another kind of file', async () => {
  await assertRefused(JSON.stringify({ formatVersion: 1, ...RECORDS }), 'notBackup');
});

test('a file that ends within the header is refused as truncated', async () => {
  await assertRefused(BACKUP_BYTES.slice(0, 5), 'truncated');
});

test('a file without its last chunk is refused as truncated', async () => {
  const bytes = await backUpDevice(await seedLargeDocument(new Uint8Array(CHUNK_BYTES)));

  await assertRefused(bytes.slice(0, -SEALED_CHUNK_BYTES), 'truncated');
});

test('a file with an appended byte is refused as altered', async () => {
  await assertRefused(concatBytes(BACKUP_BYTES, Uint8Array.of(0)), 'altered');
});

const OFFSET_BY_FIELD = {
  version: LAST_VERSION_BYTE_OFFSET,
  'manifest length': 15,
  'file length': 23,
  salt: 24,
  'key check value': 40,
  checksum: CHECKSUM_OFFSET,
  manifest: 120,
  'last chunk': -1,
};

for (const [field, offset] of Object.entries(OFFSET_BY_FIELD)) {
  test(`a flipped bit in the ${field} is refused as altered`, async () => {
    await assertRefused(BACKUP_BYTES.with(offset, BACKUP_BYTES.at(offset) ^ 2), 'altered');
  });
}

test('swapped chunks are refused as altered', async () => {
  const bytes = await backUpDevice(await seedLargeDocument(new Uint8Array(2 * CHUNK_BYTES)));
  const prefix = bytes.slice(0, -2 * SEALED_CHUNK_BYTES);
  const firstChunk = bytes.slice(prefix.length, -SEALED_CHUNK_BYTES);
  const secondChunk = bytes.slice(-SEALED_CHUNK_BYTES);

  await assertRefused(concatBytes(prefix, secondChunk, firstChunk), 'altered');
});

test('a chunk from another backup with the same code is refused as altered', async () => {
  const content = new Uint8Array(CHUNK_BYTES);
  const bytes = await backUpDevice(await seedLargeDocument(content));
  const otherBytes = await backUpDevice(await seedLargeDocument(content));
  bytes.set(otherBytes.slice(-SEALED_CHUNK_BYTES), bytes.length - SEALED_CHUNK_BYTES);

  await assertRefused(bytes, 'altered');
});

test('an intact header with version 2 is refused as a newer format', async () => {
  const bytes = BACKUP_BYTES.with(LAST_VERSION_BYTE_OFFSET, 2);
  bytes.set(sha256(bytes.slice(0, CHECKSUM_OFFSET)), CHECKSUM_OFFSET);

  await assertRefused(bytes, 'newerFormat');
});

test('an unknown collection is refused as a newer format', async () => {
  await assertRefused(await encryptManifest({ trips: [{ id: 'trip-1' }] }), 'newerFormat');
});

for (const path of ['../a.pdf', 'documents/../../a.pdf', '/a.pdf', 'journals/a.json']) {
  test(`a file entry with the path ${path} is refused`, async () => {
    await assertRefused(await encryptManifest({}, [{ path, sizeBytes: 0 }]), 'unsafePath');
  });
}

test('a record with a path outside the documents directory is refused', async () => {
  const documents = [{ ...buildDocument(), pagePaths: ['../a.jpg'] }];

  await assertRefused(await encryptManifest({ ...RECORDS, documents }), 'unsafePath');
});

test('a record that fails its schema is refused', async () => {
  const cases = [{ ...buildCase(), status: 'unknown' }];

  await assertRefused(await encryptManifest({ cases }), 'invalidContent');
});

test('a record whose case is not in the backup is refused', async () => {
  await assertRefused(await encryptManifest({ notes: [buildNote()] }), 'invalidContent');
});

test('a file entry that no record references is refused', async () => {
  const files = [{ path: 'documents/a.pdf', sizeBytes: 0 }];

  await assertRefused(await encryptManifest({}, files), 'invalidContent');
});

test('too little space changes nothing', async () => {
  const device = await seedRepository(RECORDS);
  device.services.files.setFreeBytes(CHUNK_BYTES);

  await assertRejectsUnchanged(device, () => restoreBytes(device, BACKUP_BYTES), {
    messageKey: 'errors.lowStorage',
  });
});

test('a disk that fills during extraction changes nothing', async ({ mock }) => {
  const device = await seedRepository(RECORDS);
  mock.method(device.services.files, 'appendToFile', () => Promise.reject(new Error('ENOSPC')));

  await assertRejectsUnchanged(device, () => restoreBytes(device, BACKUP_BYTES), {
    messageKey: 'backup.errors.writeFailed',
  });
});

test('a failed commit deletes the extracted files', async () => {
  const device = await seedRepository(RECORDS);
  device.services.keyValueStorage.setDiskFull(true);

  await assertRejectsUnchanged(device, () => restoreBytes(device, BACKUP_BYTES), {
    messageKey: 'errors.saveFailed',
  });
});

test('canceling at the last chunk changes nothing', async () => {
  const device = await seedRepository(RECORDS);
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction) => fraction === 1 && controller.abort(),
  };

  await assertRejectsUnchanged(
    device,
    () => restoreBytes(device, BACKUP_BYTES, options),
    CancellationError,
  );
});
