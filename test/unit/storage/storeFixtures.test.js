// A fixture is a store as a released version wrote it, with a pending journal. Its `snapshot` holds
// the state that the store must open to. See "Fixtures" in docs/storage.md.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import isMatch from 'lodash/isMatch.js';
import * as v from 'valibot';
import { COLLECTION_NAMES, SCHEMA_BY_COLLECTION } from '../../../lib/storage/collections.js';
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
    assert.ok(isMatch(repository.store.getState(), snapshot.state));
  });

  // Launch runs no schema, so the default of a new field does not reach a stored record.
  test(`every record loaded from ${fileName} equals the output of its schema`, async () => {
    const { repository } = await launchProcess(await installFixture(fixture));

    for (const [collection, partitions] of Object.entries(repository.store.getState())) {
      for (const record of listRecords(partitions)) {
        assert.deepEqual(record, v.parse(SCHEMA_BY_COLLECTION[collection], record));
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
