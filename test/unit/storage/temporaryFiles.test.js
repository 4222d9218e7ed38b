import assert from 'node:assert/strict';
import { test } from 'node:test';
import { millisecondsInHour } from 'date-fns/constants';
import { openRepository, seedRepository } from '../../support/repository.js';

const BYTES = new Uint8Array(1);

test('launch deletes the copy that a picker left behind', async () => {
  const { services } = await seedRepository();
  services.files.writeLibraryCacheFile(BYTES);

  await openRepository(services);

  assert.deepEqual(services.files.listTemporaryUris(), []);
});

test('a recently shared copy survives the return to the app', async () => {
  const { services } = await seedRepository();
  const uri = await services.files.writeTemporaryFile('Passport.pdf', BYTES);

  services.appState.setStatus('active');

  assert.deepEqual(services.files.listTemporaryUris(), [uri]);
});

test('a shared copy is deleted on the first return to the app after an hour', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const { services } = await seedRepository();
  await services.files.writeTemporaryFile('Passport.pdf', BYTES);
  context.mock.timers.tick(millisecondsInHour + 1);

  services.appState.setStatus('active');

  assert.deepEqual(services.files.listTemporaryUris(), []);
});
