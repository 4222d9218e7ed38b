// A fixture is a store as a released version wrote it, with a pending journal. Its `snapshot` holds
// the state that the store must open to. See "Fixtures" in docs/storage.md.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import isMatch from 'lodash/isMatch.js';
import * as v from 'valibot';
import {
  COLLECTION_NAMES,
  createEmptyState,
  SCHEMA_BY_COLLECTION,
} from '../../../lib/storage/collections.js';
import { listPartitions, listRecords } from '../../../lib/storage/selectors.js';
import { launchProcess } from '../../support/faultSweep.js';
import { assertHealthyLaunch } from '../../support/integrity.js';
import { recoverDevice } from '../../support/recovery.js';
import { createSimulatedDevice } from '../../support/simulatedDevice.js';

const FIXTURES = readdirSync('test/fixtures')
  .filter((fileName) => fileName.startsWith('storeFormat'))
  .map((fileName) => ({
    fileName,
    ...JSON.parse(readFileSync(`test/fixtures/${fileName}`, 'utf8')),
  }));

async function installFixture({ valueByKey, base64ByPath, snapshotPath, snapshot }) {
  const device = createSimulatedDevice('android');
  const { files, keyValueStorage } = device.startProcess().services;
  await keyValueStorage.multiSet(Object.entries(valueByKey));
  await files.writeFile(snapshotPath, JSON.stringify(snapshot));
  for (const [path, base64] of Object.entries(base64ByPath)) {
    await files.writeFile(path, Buffer.from(base64, 'base64'));
  }
  return device;
}

for (const fixture of FIXTURES) {
  const { fileName, snapshot } = fixture;

  test(`${fileName} opens with every record and file`, async () => {
    const { repository, services } = await launchProcess(await installFixture(fixture));

    await assertHealthyLaunch(repository, services);
    assert.deepEqual(repository.store.getState(), { ...createEmptyState(), ...snapshot.state });
  });

  test(`every record of ${fileName} passes its schema with no field lost`, () => {
    for (const [collection, partitions] of Object.entries(snapshot.state)) {
      for (const record of listRecords(partitions)) {
        assert.ok(
          isMatch(v.parse(SCHEMA_BY_COLLECTION[collection], record), record),
          `id=${record.id}`,
        );
      }
    }
  });

  test(`the snapshot of ${fileName} recovers every record`, async () => {
    const device = await installFixture(fixture);
    device.storedTextByName.clear();

    const { state } = await recoverDevice(device);

    assert.ok(isMatch(state, snapshot.state));
  });
}

test('every collection has a record in a store fixture', () => {
  const partitions = FIXTURES.flatMap(({ snapshot }) => listPartitions(snapshot.state));

  assert.deepEqual(
    new Set(partitions.map(({ collection }) => collection)),
    new Set(COLLECTION_NAMES),
  );
});
