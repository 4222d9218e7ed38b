import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { pickBackupFile, verifyBackup } from '../../../lib/backup/openBackup.js';
import { createBackupBytes, RECOVERY_CODE } from '../../support/backups.js';
import { buildDocument } from '../../support/records.js';

const BACKUP_BYTES = await createBackupBytes({ documents: [buildDocument({ caseId: null })] });

test('a canceled picker gives no file', async () => {
  assert.equal(await pickBackupFile(createFakeServices()), null);
});

test('the copy of a refused file is deleted', async () => {
  const services = createFakeServices();
  services.pickers.queueSelection([{ bytes: BACKUP_BYTES.slice(0, -1) }]);

  await assert.rejects(pickBackupFile(services), { messageKey: 'backup.errors.truncated' });

  assert.deepEqual(services.files.listTemporaryUris(), []);
});

test('too little space is reported when the file is picked', async () => {
  const services = createFakeServices();
  services.pickers.queueSelection([{ bytes: BACKUP_BYTES }]);
  services.files.setFreeBytes(BACKUP_BYTES.length);

  await assert.rejects(pickBackupFile(services), { messageKey: 'errors.lowStorage' });
});

test('a failure to copy the picked file names the cause', async ({ mock }) => {
  const services = createFakeServices();
  services.pickers.queueSelection([{ bytes: BACKUP_BYTES }]);
  mock.method(services.files, 'resolvePickedUri', () => Promise.reject(new Error('ENOSPC')));

  await assert.rejects(pickBackupFile(services), { messageKey: 'backup.errors.copyFailed' });
});

test('verification reads to the last byte of the file', async () => {
  const services = createFakeServices();
  const uri = services.files.writeLibraryCacheFile(BACKUP_BYTES.with(-1, BACKUP_BYTES.at(-1) ^ 1));

  await assert.rejects(verifyBackup(services, { uri, recoveryCode: RECOVERY_CODE }), {
    messageKey: 'backup.errors.altered',
  });
});
