import assert from 'node:assert/strict';
import { deleteAllData } from '../../../lib/storage/deleteAllData.js';
import { APP_LOCK_KEY, SECURE_KEYS } from '../../../lib/storage/secureKeys.js';
import { isStateEmpty } from '../../../lib/storage/selectors.js';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import {
  launchProcess,
  seedProcess,
  testAtomicity,
  testEveryFault,
} from '../../support/faultSweep.js';
import { enterBackground } from '../../support/repository.js';

const SCENARIO = {
  async setUp(device) {
    const context = await seedProcess(device, FAMILY_RECORDS);
    const { repository, services } = context;
    await enterBackground(repository, services);
    await services.files.writeTemporaryFile('Passport.pdf', new Uint8Array(1));
    await Promise.all(SECURE_KEYS.map((key) => services.secureStorage.setItem(key, 'value')));
    return context;
  },
  run: ({ repository, services }) => deleteAllData(repository, services),
};

const hasRecords = (repository) => !isStateEmpty(repository.store.getState());

testAtomicity('deleting all data', SCENARIO);

testEveryFault('no snapshot outlives the records', SCENARIO, async ({ device, repository }) => {
  const paths = await device.startProcess().services.files.listPaths();

  const hasSnapshot = paths.some((path) => path.startsWith('snapshots/'));
  assert.ok(hasRecords(repository) || !hasSnapshot);
});

testEveryFault('the app lock lasts as long as the records', SCENARIO, async ({ device }) => {
  const { repository, services } = await launchProcess(device);

  const hasAppLock = (await services.secureStorage.getItem(APP_LOCK_KEY)) !== null;
  assert.equal(hasAppLock, hasRecords(repository));
});

testEveryFault(
  'launch completes a deletion that removed the records',
  SCENARIO,
  async ({ device }) => {
    const { repository, services } = await launchProcess(device);

    const { files, secureStorage } = services;
    const secureValues = await Promise.all(SECURE_KEYS.map((key) => secureStorage.getItem(key)));
    const remainingData = [
      ...(await files.listPaths()),
      ...files.listTemporaryUris(),
      ...secureValues,
    ];
    assert.equal(remainingData.some(Boolean), hasRecords(repository));
  },
);
