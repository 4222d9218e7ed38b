import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmptyState } from '../../../lib/storage/collections.js';
import { deleteAllData } from '../../../lib/storage/deleteAllData.js';
import { SECURE_KEYS } from '../../../lib/storage/secureKeys.js';
import { buildCase, buildDocument } from '../../support/records.js';
import { enterBackground, openRepository, seedRepository } from '../../support/repository.js';

const RECORDS = {
  cases: [buildCase()],
  documents: [buildDocument()],
  settings: [{ id: 'settings', disclaimerAccepted: true }],
};

test('deleting all data leaves only the journal and metadata keys', async () => {
  const { repository, services } = await seedRepository(RECORDS);

  await deleteAllData(repository, services);

  assert.deepEqual(await services.keyValueStorage.getAllKeys(), ['journal', 'metadata']);
});

test('the launch after deleting all data is healthy and empty', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  await deleteAllData(repository, services);

  const relaunched = await openRepository(services);

  assert.equal(relaunched.statusStore.getState(), 'ready');
  assert.deepEqual(relaunched.store.getState(), createEmptyState());
});

test('deleting all data removes documents, snapshots and temporary files', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  await enterBackground(repository, services);
  await services.files.writeTemporaryFile('Passport.pdf', new Uint8Array(1));

  await deleteAllData(repository, services);

  assert.deepEqual(await services.files.listPaths(), []);
  assert.deepEqual(services.files.listTemporaryUris(), []);
});

test('entering the background during the deletion leaves no snapshot', async () => {
  const { repository, services } = await seedRepository(RECORDS);

  await Promise.all([deleteAllData(repository, services), enterBackground(repository, services)]);

  assert.deepEqual(await services.files.listPaths(), []);
});

for (const key of SECURE_KEYS) {
  test(`deleting all data removes the secure key ${key}`, async () => {
    const { repository, services } = await seedRepository(RECORDS);
    await services.secureStorage.setItem(key, 'value');

    await deleteAllData(repository, services);

    assert.equal(await services.secureStorage.getItem(key), null);
  });
}

test('a deletion that cannot be stored reports that the records remain', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  services.keyValueStorage.setDiskFull(true);

  await assert.rejects(deleteAllData(repository, services), {
    messageKey: 'storage.deletion.failed',
  });
});
