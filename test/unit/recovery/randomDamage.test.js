import assert from 'node:assert/strict';
import { test } from 'node:test';
import { array, assert as assertProperty, asyncProperty, boolean, nat } from 'fast-check';
import { runSteps, stepsArbitrary } from '../../support/randomOperations.js';
import { corruptValues, recoverDevice, seedDevice } from '../../support/recovery.js';

async function damageAndRecover(hasSnapshot, steps, keyIndexes) {
  const { device, ...appProcess } = await seedDevice({ hasSnapshot });
  await runSteps(appProcess, steps);
  const keys = await appProcess.services.keyValueStorage.getAllKeys();
  const partitionKeys = keys.filter((key) => key.includes(':'));
  const damagedKeys = keyIndexes.map((index) => partitionKeys[index % partitionKeys.length]);
  corruptValues(device, damagedKeys);

  const { findRecord } = await recoverDevice(device);

  for (const key of partitionKeys.filter((partitionKey) => !damagedKeys.includes(partitionKey))) {
    const [collection, partitionId] = key.split(':');
    for (const { id } of appProcess.repository.store.getState()[collection][partitionId]) {
      assert.ok(findRecord(collection, id), `Lost id=${id} of key=${key}`);
    }
  }
}

test('recovery from random damage keeps every readable record in a consistent store', async () => {
  const keyIndexesArbitrary = array(nat(99), { minLength: 1 });

  await assertProperty(
    asyncProperty(boolean(), stepsArbitrary, keyIndexesArbitrary, damageAndRecover),
    {
      seed: 1,
      numRuns: 200,
    },
  );
});
