import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateSettings } from '../../../lib/settings/settings.js';
import { buildCase, buildDocument } from '../../support/records.js';
import { openRepository, seedRepository } from '../../support/repository.js';

const RECORDS = { cases: [buildCase()], documents: [buildDocument()] };

const DAMAGE_BY_DESCRIPTION = {
  'a missing key': (valueByKey) => valueByKey.delete('documents:case-1'),
  'an unparsable value': (valueByKey) => valueByKey.set('cases:case-1', '[{'),
  'an empty store beside stored files': (valueByKey) => valueByKey.clear(),
};

for (const [description, applyDamage] of Object.entries(DAMAGE_BY_DESCRIPTION)) {
  test(`${description} is reported as damage`, async () => {
    const { services } = await seedRepository(RECORDS);
    applyDamage(services.keyValueStorage.valueByKey);

    const repository = await openRepository(services);

    assert.equal(repository.statusStore.getState(), 'damaged');
  });

  test(`after ${description}, launch deletes no file`, async () => {
    const { services } = await seedRepository(RECORDS);
    applyDamage(services.keyValueStorage.valueByKey);

    await openRepository(services);

    assert.deepEqual(await services.files.listPaths(), ['documents/file-1.pdf']);
  });
}

test('a newer format version is reported', async () => {
  const { services } = await seedRepository(RECORDS);
  services.keyValueStorage.valueByKey.set('metadata', '{"formatVersion":2}');

  const repository = await openRepository(services);

  assert.equal(repository.statusStore.getState(), 'newerFormat');
});

test('after a failed read, a commit is refused', async (context) => {
  const { services } = await seedRepository(RECORDS);
  context.mock.method(services.keyValueStorage, 'multiGet', () =>
    Promise.reject(new Error('Read failed')),
  );
  const repository = await openRepository(services);

  await assert.rejects(repository.commit(updateSettings, { theme: 'dark' }), /status=readFailed/);
});

test('a healthy launch deletes a file that no record references', async () => {
  const { services } = await seedRepository(RECORDS);
  await services.files.writeFile('documents/orphan.jpg', 'content');

  await openRepository(services);

  assert.deepEqual(await services.files.listPaths(), ['documents/file-1.pdf']);
});
