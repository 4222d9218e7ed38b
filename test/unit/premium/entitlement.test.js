import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { hasValidEntitlement, writeEntitlement } from '../../../lib/premium/entitlement.js';

async function createEntitledServices() {
  const services = createFakeServices();
  await writeEntitlement(services, 'purchase-1');
  return services;
}

test('a written entitlement is valid', async () => {
  assert.equal(await hasValidEntitlement(await createEntitledServices()), true);
});

test('an altered entitlement is invalid', async () => {
  const services = await createEntitledServices();
  const storedValue = await services.secureStorage.getItem('entitlement');

  await services.secureStorage.setItem(
    'entitlement',
    storedValue.replace('purchase-1', 'purchase-2'),
  );

  assert.equal(await hasValidEntitlement(services), false);
});

test('an entitlement that is not JSON is invalid', async () => {
  const services = await createEntitledServices();

  await services.secureStorage.setItem('entitlement', 'premium');

  assert.equal(await hasValidEntitlement(services), false);
});

test('an entitlement signed on another device is invalid', async () => {
  const services = await createEntitledServices();
  const otherServices = await createEntitledServices();

  await services.secureStorage.setItem(
    'entitlement',
    await otherServices.secureStorage.getItem('entitlement'),
  );

  assert.equal(await hasValidEntitlement(services), false);
});
