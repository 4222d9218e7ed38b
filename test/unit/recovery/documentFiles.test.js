import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { deleteDocument } from '../../../lib/documents/documentOperations.js';
import { UNKNOWN_PAGE_COUNT } from '../../../lib/documents/pageCount.js';
import { captureIntoDraft } from '../../../lib/scans/capture.js';
import { createDraft } from '../../../lib/scans/scanDrafts.js';
import { deleteDraft } from '../../../lib/storage/deleteDraft.js';
import { createJpegBytes, createPdfBytes } from '../../support/fileContents.js';
import { recoverDevice, seedDevice } from '../../support/recovery.js';
import { enterBackground } from '../../support/repository.js';
import { createPhotos } from '../../support/scans.js';
import { createSimulatedDevice } from '../../support/simulatedDevice.js';

/** Returns the documents that recovery makes on a device that has nothing but these files. */
async function recoverFiles(contentByPath) {
  const device = createSimulatedDevice('android');
  const { files } = device.startProcess().services;
  for (const [path, content] of Object.entries(contentByPath)) {
    await files.writeFile(path, content);
  }
  return (await recoverDevice(device)).listCollection('documents');
}

const listPagePaths = (documents) => documents.flatMap(({ pagePaths }) => pagePaths);

test('an unreferenced PDF becomes an unassigned document', async () => {
  const [{ name, caseId, profileId, pages }] = await recoverFiles({
    'documents/notice.pdf': await createPdfBytes({ pageCount: 3 }),
  });

  assert.deepEqual(
    { name, caseId, profileId, pages },
    { name: 'Recovered document 1', caseId: null, profileId: null, pages: UNKNOWN_PAGE_COUNT },
  );
});

test('the thumbnail of an unreferenced page does not become a document', async () => {
  const documents = await recoverFiles({
    'documents/page.jpg': createJpegBytes({ width: 60, height: 800 }),
    'documents/thumbnail.jpg': createJpegBytes({ width: 30, height: 400 }),
  });

  assert.deepEqual(listPagePaths(documents), ['documents/page.jpg']);
});

test('an image of thumbnail size is kept when no page has its proportions', async () => {
  const documents = await recoverFiles({
    'documents/page.jpg': createJpegBytes({ width: 60, height: 800 }),
    'documents/small.jpg': createJpegBytes({ width: 60, height: 400 }),
  });

  assert.deepEqual(listPagePaths(documents), ['documents/page.jpg', 'documents/small.jpg']);
});

test('files that cannot be parsed are kept', async () => {
  const documents = await recoverFiles({
    'documents/a.jpg': 'invalid',
    'documents/b.pdf': 'invalid',
  });

  assert.equal(documents.length, 2);
});

test('more pages than one partition could list as documents are all kept', async () => {
  const bytes = createJpegBytes();
  const paths = range(4000).map((index) => `documents/page-${index}.jpg`);

  const documents = await recoverFiles(Object.fromEntries(paths.map((path) => [path, bytes])));

  assert.deepEqual(listPagePaths(documents), paths);
});

test('a scan that lacks one page file keeps its other pages', async () => {
  const { device, services } = await seedDevice();
  await services.files.deleteFile('documents/page-0.jpg');
  device.storedTextByName.clear();

  const { findRecord } = await recoverDevice(device);

  assert.deepEqual(findRecord('documents', 'document-1').pagePaths, ['documents/page-1.jpg']);
});

test('a document of the snapshot whose files are gone is reported, not recovered', async () => {
  const { device, repository } = await seedDevice();
  await repository.commit(deleteDocument, { id: 'document-1', caseId: 'case-1' });
  device.storedTextByName.clear();

  const { findRecord, report } = await recoverDevice(device);

  assert.equal(findRecord('documents', 'document-1'), undefined);
  assert.equal(report.incompleteDocumentCount, 1);
});

test('a scan draft that was discarded after the snapshot is not recovered', async () => {
  const { device, repository, services } = await seedDevice();
  const draft = createDraft({ id: 'scan-1' });
  services.pickers.queueSelection(createPhotos(1));
  await captureIntoDraft(services, repository, { draft, source: 'photos' });
  await enterBackground(repository, services);
  await repository.commit(deleteDraft, draft);
  device.storedTextByName.clear();

  const { listCollection } = await recoverDevice(device);

  assert.deepEqual(listCollection('drafts'), []);
});
