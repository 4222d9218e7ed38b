import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeAppState } from '../../../dev/fakes/appState.js';
import { saveCase } from '../../../lib/cases/caseOperations.js';
import { buildCase } from '../../support/records.js';
import { enterBackground, openRepository, seedRepository } from '../../support/repository.js';

const RECORDS = { cases: [buildCase({ title: 'First' })] };

const renameCase = (repository, title) =>
  repository.commit(saveCase, { id: 'case-1', values: { title } });

/** Returns the title of the case in each snapshot, oldest first. */
async function listSnapshotTitles({ files }) {
  const texts = await Promise.all((await files.listPaths()).map(files.readText));
  return texts.map((text) => JSON.parse(text).state.cases['case-1'][0].title);
}

async function relaunchAndEnterBackground(previousServices) {
  const services = { ...previousServices, appState: createFakeAppState() };
  await enterBackground(await openRepository(services), services);
}

test('no snapshot is written while the app is active', async () => {
  const { services } = await seedRepository(RECORDS);

  assert.deepEqual(await listSnapshotTitles(services), []);
});

test('entering the background twice after one change writes one snapshot', async () => {
  const { repository, services } = await seedRepository(RECORDS);

  await enterBackground(repository, services);
  await enterBackground(repository, services);

  assert.deepEqual(await listSnapshotTitles(services), ['First']);
});

test('only the last two snapshots are kept', async () => {
  const { repository, services } = await seedRepository(RECORDS);

  for (let number = 1; number <= 11; number += 1) {
    await renameCase(repository, `Title ${number}`);
    await enterBackground(repository, services);
  }

  assert.deepEqual(await listSnapshotTitles(services), ['Title 10', 'Title 11']);
});

test('a change that is saved in the background is written to a snapshot', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  services.appState.setStatus('background');

  await renameCase(repository, 'Second');
  await repository.runExclusiveTask(() => undefined);

  assert.deepEqual(await listSnapshotTitles(services), ['First', 'Second']);
});

test('a change that preceded a crash is written to a snapshot by the next process', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  await enterBackground(repository, services);
  await renameCase(repository, 'Second');

  await relaunchAndEnterBackground(services);

  assert.deepEqual(await listSnapshotTitles(services), ['First', 'Second']);
});

test('a process that changes nothing writes no snapshot', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  await enterBackground(repository, services);

  await relaunchAndEnterBackground(services);

  assert.deepEqual(await listSnapshotTitles(services), ['First']);
});

test('a process that found damage leaves the snapshots as they are', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  await enterBackground(repository, services);
  services.keyValueStorage.valueByKey.clear();

  await relaunchAndEnterBackground(services);

  assert.deepEqual(await listSnapshotTitles(services), ['First']);
});

test('a snapshot that failed on a full disk is written the next time', async () => {
  const { repository, services } = await seedRepository(RECORDS);
  services.files.setFreeBytes(0);
  await enterBackground(repository, services);
  services.files.setFreeBytes(Infinity);

  await enterBackground(repository, services);

  assert.deepEqual(await listSnapshotTitles(services), ['First']);
});
