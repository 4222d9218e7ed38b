import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { CHUNK_BYTES } from '../../../lib/backup/chunks.js';
import { readStoredCode, storeConfirmedCode } from '../../../lib/backup/storedRecoveryCode.js';
import { writeEntitlement } from '../../../lib/premium/entitlement.js';
import { createDraft, createPage } from '../../../lib/scans/scanDrafts.js';
import { APP_LOCK_KEY, ENTITLEMENT_KEY } from '../../../lib/storage/secureKeys.js';
import { listRecords } from '../../../lib/storage/selectors.js';
import {
  backUpDevice,
  createBackupBytes,
  OTHER_RECOVERY_CODE,
  RECOVERY_CODE,
  restoreBytes,
  restoreOnNewDevice,
  seedLargeDocument,
} from '../../support/backups.js';
import { listScheduledTimes } from '../../support/notifications.js';
import { seedSchedule } from '../../support/notificationScheduler.js';
import { buildCase, buildDocument, buildLongNotes, buildReminder } from '../../support/records.js';
import { openRepository, seedRepository } from '../../support/repository.js';

const DOCUMENT = buildDocument();
const RECORDS = { cases: [buildCase()], documents: [DOCUMENT] };

for (const sizeBytes of [0, 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1]) {
  test(`a file of ${sizeBytes} bytes is restored unchanged`, async () => {
    const content = randomBytes(sizeBytes);
    const bytes = await backUpDevice(await seedLargeDocument(content));

    const { services, listCollection } = await restoreOnNewDevice(bytes);

    const [{ filePath }] = listCollection('documents');
    assert.ok(content.equals(await services.files.readBytes(services.files.getUri(filePath))));
  });
}

test('a document is written one chunk at a time', async ({ mock }) => {
  const bytes = await backUpDevice(await seedLargeDocument(new Uint8Array(CHUNK_BYTES + 5)));
  const device = await seedRepository();
  const { mock: appends } = mock.method(device.services.files, 'appendToFile');

  await restoreBytes(device, bytes);

  const lengths = appends.calls.map((call) => call.arguments[1].length);
  assert.deepEqual(lengths, [CHUNK_BYTES, 5]);
});

test('multibyte records that span several chunks survive a restore and a relaunch', async () => {
  const cases = ['a', 'b', 'c', 'd'].map((id) => buildCase({ id }));
  const notes = cases.flatMap(({ id }) => buildLongNotes(20, id));

  const { services } = await restoreOnNewDevice(await createBackupBytes({ cases, notes }));

  const repository = await openRepository(services);
  assert.deepEqual(listRecords(repository.store.getState().notes), notes);
});

test('records and files that are not in the backup are deleted', async () => {
  const cases = [buildCase({ id: 'restored' })];

  const device = await restoreOnNewDevice(await createBackupBytes({ cases }), RECORDS);

  assert.deepEqual(device.listCollection('cases'), cases);
  assert.deepEqual(device.listCollection('documents'), []);
  assert.deepEqual(await device.services.files.listPaths(), []);
});

test('a restore on the same device gives each file a new name', async () => {
  const device = await seedRepository(RECORDS);

  await restoreBytes(device, await backUpDevice(device));

  const [{ filePath }] = device.listCollection('documents');
  assert.notEqual(filePath, DOCUMENT.filePath);
  assert.deepEqual(await device.services.files.listPaths(), [filePath]);
});

test('a draft that edits a scan still shares its page file with that scan', async () => {
  const path = 'documents/page.jpg';
  const scan = buildDocument({
    caseId: null,
    mime: 'image/jpeg',
    filePath: path,
    pagePaths: [path],
  });
  const draft = createDraft({ id: scan.id, pages: [createPage('page', { path, sizeBytes: 1 })] });

  const device = await restoreOnNewDevice(
    await createBackupBytes({ documents: [scan], drafts: [draft] }),
  );

  const [{ filePath }] = device.listCollection('documents');
  const [page] = device.listCollection('drafts')[0].pages;
  assert.deepEqual([page.sourcePath, page.path], [filePath, filePath]);
});

test('a document whose file was missing is restored as a record without a file', async () => {
  const source = await seedRepository(RECORDS);
  await source.services.files.deleteFile(DOCUMENT.filePath);

  const device = await restoreOnNewDevice(await backUpDevice(source));

  assert.equal(device.listCollection('documents')[0].name, DOCUMENT.name);
  assert.deepEqual(await device.services.files.listPaths(), []);
});

test('a restore makes one commit', async ({ mock }) => {
  const device = await seedRepository(RECORDS);
  const listener = mock.fn();
  device.repository.subscribeToCommits(listener);

  await restoreBytes(device, await createBackupBytes(RECORDS));

  assert.equal(listener.mock.callCount(), 1);
});

test('notifications are rescheduled for the restored reminders', async () => {
  const reminders = [buildReminder({ id: 'restored', fireAt: '2027-05-01T08:00' })];
  const device = await seedSchedule({ reminders: [buildReminder()] });

  await restoreBytes(device, await createBackupBytes({ ...RECORDS, reminders }));
  await new Promise(setImmediate);

  assert.deepEqual(listScheduledTimes(device.services), ['2027-05-01T08:00']);
});

test('a restore sets lastBackupAt to the time of the backup', async () => {
  const source = await seedRepository();
  source.services.clock.setDateTime('2026-06-01T12:00');

  const device = await restoreOnNewDevice(await backUpDevice(source));

  const [{ lastBackupAt }] = device.listCollection('settings');
  assert.equal(lastBackupAt, source.services.clock.getCurrentInstant().toISOString());
});

test('a restore adopts the recovery code of the backup', async () => {
  const device = await seedRepository();
  await storeConfirmedCode(device.services, OTHER_RECOVERY_CODE);

  await restoreBytes(device, await createBackupBytes(RECORDS));

  assert.deepEqual(await readStoredCode(device.services), {
    recoveryCode: RECOVERY_CODE,
    isConfirmed: true,
  });
});

test('a failure to adopt the code is reported without failing the restore', async ({ mock }) => {
  const device = await seedRepository();
  mock.method(device.services.secureStorage, 'setItem', () => Promise.reject(new Error('EIO')));

  const result = await restoreBytes(device, await createBackupBytes(RECORDS));

  assert.deepEqual(result, { isCodeAdopted: false });
});

test('a restore carries neither the entitlement nor the lock flag', async () => {
  const source = await seedRepository(RECORDS);
  await writeEntitlement(source.services, 'test-purchase');
  await source.services.secureStorage.setItem(APP_LOCK_KEY, 'true');

  const { services } = await restoreOnNewDevice(await backUpDevice(source));

  assert.equal(await services.secureStorage.getItem(ENTITLEMENT_KEY), null);
  assert.equal(await services.secureStorage.getItem(APP_LOCK_KEY), null);
});
