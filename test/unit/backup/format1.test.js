// Users keep format 1 files for years. If a test here fails, fix the reader; never regenerate the fixture.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import pick from 'lodash/pick.js';
import fixture from '../../fixtures/backupFormat1.json' with { type: 'json' };
import { restoreBytes } from '../../support/backups.js';
import { seedRepository } from '../../support/repository.js';

const BACKUP_BYTES = readFileSync(
  new URL('../../fixtures/backupFormat1.casefold', import.meta.url),
);

async function hashStoredFiles(files) {
  const sha256ByPath = new Map();
  for (const path of await files.listPaths()) {
    sha256ByPath.set(path, `sha256:${hash('sha256', await files.readBytes(files.getUri(path)))}`);
  }
  return sha256ByPath;
}

/** Returns the restored records of `collection`, with each path replaced by its file's hash. */
async function restoreCollection(collection) {
  const device = await seedRepository();
  await restoreBytes(device, BACKUP_BYTES, { recoveryCode: fixture.recoveryCode });
  const sha256ByPath = await hashStoredFiles(device.services.files);
  return cloneDeepWith(device.listCollection(collection), (value) => sha256ByPath.get(value));
}

for (const [collection, expectedRecords] of Object.entries(fixture.expectedRecords)) {
  test(`the format 1 fixture restores its ${collection}`, async () => {
    const records = await restoreCollection(collection);

    // A later version may add fields.
    const format1Records = records.map((record, index) =>
      pick(record, Object.keys(expectedRecords[index])),
    );
    assert.deepEqual(format1Records, expectedRecords);
  });
}
