import once from 'lodash/once.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { listDocumentPaths } from '../../lib/documents/documentPaths.js';
import { putRecord } from '../../lib/storage/changeSet.js';
import { launchRepository } from '../../lib/storage/launchRepository.js';
import { createRepository } from '../../lib/storage/repository.js';
import { listRecords } from '../../lib/storage/selectors.js';
import { createJpegBytes, createPdfBytes } from './fileContents.js';

const getPdfBytes = once(createPdfBytes);
const getJpegBytes = once(createJpegBytes);

function insertRecords(state, recordsByCollection) {
  return Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map((record) => putRecord(collection, record)),
  );
}

/** Starts a repository on `services`, as a launch of the app does. */
export async function openRepository(services) {
  const repository = createRepository(services);
  await launchRepository(repository, services);
  return repository;
}

/**
 * Stores `recordsByCollection`, with the files of its documents, and returns
 * `{ services, repository, listCollection }`.
 */
export async function seedRepository(recordsByCollection = {}, services = createFakeServices()) {
  const repository = await openRepository(services);
  for (const path of (recordsByCollection.documents ?? []).flatMap(listDocumentPaths)) {
    await services.files.writeFile(
      path,
      path.endsWith('.pdf') ? await getPdfBytes() : getJpegBytes(),
    );
  }
  await repository.commit(insertRecords, recordsByCollection);
  const listCollection = (collection) => listRecords(repository.store.getState()[collection]);
  return { services, repository, listCollection };
}

/** Reads one collection from the fake key-value storage, without the app's in-memory state. */
export function readStoredRecords({ keyValueStorage }, collection) {
  return [...keyValueStorage.valueByKey]
    .filter(([key]) => key.startsWith(`${collection}:`))
    .flatMap(([, value]) => JSON.parse(value));
}

/** Leaves the app, waits for the snapshot that this starts, and returns to the app. */
export async function enterBackground(repository, { appState }) {
  appState.setStatus('background');
  await repository.runExclusiveTask(() => undefined);
  appState.setStatus('active');
}
