import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CancellationError } from '../../../lib/backup/backupErrors.js';
import { listIncompleteRecords } from '../../../lib/backup/backupSummary.js';
import { CHUNK_BYTES } from '../../../lib/backup/chunks.js';
import { createBackup, shareBackup } from '../../../lib/backup/createBackup.js';
import { selectSettings } from '../../../lib/settings/settings.js';
import { backUpDevice, RECOVERY_CODE, seedLargeDocument } from '../../support/backups.js';
import { buildCase, buildDocument } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

const DOCUMENT = buildDocument();
const RECORDS = { cases: [buildCase()], documents: [DOCUMENT] };

function runBackup({ services, repository }, options) {
  return createBackup(services, repository, { recoveryCode: RECOVERY_CODE, ...options });
}

function getLastBackupAt({ repository }) {
  return selectSettings(repository.store.getState()).lastBackupAt;
}

test('a backup file holds no record, document or code in plain text', async () => {
  const bytes = await backUpDevice(await seedRepository(RECORDS));

  const secrets = ['Green card', 'documents/', '%PDF-', RECOVERY_CODE];
  assert.deepEqual(
    secrets.filter((text) => Buffer.from(bytes).includes(text)),
    [],
  );
});

test('the file name holds the local date', async () => {
  const device = await seedRepository(RECORDS);
  device.services.clock.setDateTime('2027-03-04T23:30');

  const { fileName } = await runBackup(device);

  assert.equal(fileName, 'Casefold-backup-2027-03-04.casefold');
});

test('creating a backup sets lastBackupAt', async () => {
  const device = await seedRepository(RECORDS);

  await runBackup(device);

  assert.equal(getLastBackupAt(device), device.services.clock.getCurrentInstant().toISOString());
});

test('a device that cannot save lastBackupAt still gets its backup file', async () => {
  const device = await seedRepository(RECORDS);
  device.services.keyValueStorage.setDiskFull(true);

  const { uri, sizeBytes } = await runBackup(device);

  assert.equal(await device.services.files.getSize(uri), sizeBytes);
});

test('a document is read one chunk at a time', async ({ mock }) => {
  const device = await seedLargeDocument(new Uint8Array(2 * CHUNK_BYTES + 5));
  const { mock: reads } = mock.method(device.services.files, 'readByteRange');

  await runBackup(device);

  const lengths = reads.calls.map((call) => call.arguments[2]);
  assert.deepEqual(lengths, [CHUNK_BYTES, CHUNK_BYTES, 5]);
});

test('progress is reported after each chunk', async () => {
  const device = await seedLargeDocument(new Uint8Array(2 * CHUNK_BYTES));
  const fractions = [];

  await runBackup(device, { onProgress: (fraction) => fractions.push(fraction.toFixed(1)) });

  assert.deepEqual(fractions, ['0.0', '0.5', '1.0']);
});

test('a document whose file is missing is reported and does not stop the backup', async () => {
  const device = await seedRepository(RECORDS);
  await device.services.files.deleteFile(DOCUMENT.filePath);

  const { manifest } = await runBackup(device);

  assert.deepEqual(listIncompleteRecords(manifest), { documents: [DOCUMENT], drafts: [] });
});

test('too little space is refused before a file is written', async () => {
  const device = await seedRepository(RECORDS);
  device.services.files.setFreeBytes(CHUNK_BYTES);

  await assert.rejects(runBackup(device), { messageKey: 'errors.lowStorage' });

  assert.deepEqual(device.services.files.listTemporaryUris(), []);
});

const REASON_BY_FAILING_METHOD = {
  writeTemporaryFile: 'writeFailed',
  appendToTemporaryFile: 'writeFailed',
  readByteRange: 'documentReadFailed',
};

for (const [methodName, reason] of Object.entries(REASON_BY_FAILING_METHOD)) {
  test(`a failure of ${methodName} leaves no file and no lastBackupAt`, async ({ mock }) => {
    const device = await seedRepository(RECORDS);
    mock.method(device.services.files, methodName, () => Promise.reject(new Error('EIO')));

    await assert.rejects(runBackup(device), { messageKey: `backup.errors.${reason}` });

    assert.deepEqual(device.services.files.listTemporaryUris(), []);
    assert.equal(getLastBackupAt(device), null);
  });
}

test('a short read fails the backup instead of producing an unrestorable file', async ({
  mock,
}) => {
  const device = await seedRepository(RECORDS);
  mock.method(device.services.files, 'readByteRange', async () => Uint8Array.of(1));

  await assert.rejects(runBackup(device), { messageKey: 'backup.errors.writeFailed' });
});

test('a canceled backup leaves no file', async () => {
  const device = await seedRepository(RECORDS);

  await assert.rejects(runBackup(device, { signal: AbortSignal.abort() }), CancellationError);

  assert.deepEqual(device.services.files.listTemporaryUris(), []);
});

test('sharing a backup whose temporary file has expired names the cause', async () => {
  const device = await seedRepository(RECORDS);
  const backup = await runBackup(device);
  await device.services.files.deleteAllTemporaryFiles();

  await assert.rejects(shareBackup(device.services, backup), {
    messageKey: 'backup.errors.expired',
  });
});
