import assert from 'node:assert/strict';
import { test } from 'node:test';
import jpeg from 'jpeg-js';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
import { deleteDocument, saveDocument } from '../../../lib/documents/documentOperations.js';
import { listDocumentPaths } from '../../../lib/documents/documentPaths.js';
import { FULL_CROP_RECT, rotateLeft } from '../../../lib/scans/cropRect.js';
import { openScanAsDraft, transformPage } from '../../../lib/scans/draftEditing.js';
import { deletePage } from '../../../lib/scans/scanOperations.js';
import { deleteDraft } from '../../../lib/storage/deleteDraft.js';
import { buildChecklistItem, buildProfile } from '../../support/records.js';
import { createPhotos, createScanFixture } from '../../support/scans.js';

function transformFirstPage({ services, repository, getDraft }, transform) {
  const draft = getDraft();
  return transformPage(services, repository, { draft, page: draft.pages[0], transform });
}

/** Saves a scan of two pages, reopens it, rotates its first page and deletes its second. */
async function createEditedScan() {
  const fixture = await createScanFixture();
  const { services, repository, getDraft } = fixture;
  await fixture.captureFiles(createPhotos(2));
  const savedDocument = await fixture.saveAsDocument();
  await openScanAsDraft(services, repository, savedDocument);
  await transformFirstPage(fixture, rotateLeft(getDraft().pages[0]));
  await repository.commit(deletePage, { ...getDraft(), pageId: getDraft().pages[1].id });
  return { ...fixture, savedDocument };
}

test('discarding an edit leaves the saved scan unchanged', async () => {
  const { repository, savedDocument, listAllFiles, listCollection } = await createEditedScan();

  await repository.commit(deleteDraft, savedDocument);

  assert.deepEqual(listCollection('documents'), [savedDocument]);
  assert.deepEqual(new Set(await listAllFiles()), new Set(listDocumentPaths(savedDocument)));
});

test('saving an edit deletes the files that it replaced', async () => {
  const { saveAsDocument, listAllFiles } = await createEditedScan();

  const { filePath, thumbnailPath } = await saveAsDocument({});

  assert.deepEqual(await listAllFiles(), [filePath, thumbnailPath]);
});

test('reopening a scan continues its unfinished edit', async () => {
  const { services, repository, savedDocument, getDraft } = await createEditedScan();

  await openScanAsDraft(services, repository, savedDocument);

  assert.equal(getDraft().pages.length, 1);
});

test('deleting a document deletes the files of its unfinished edit', async () => {
  const { repository, savedDocument, listAllFiles } = await createEditedScan();

  await repository.commit(deleteDocument, savedDocument);

  assert.deepEqual(await listAllFiles(), []);
});

test('acceptance check 9: deleting a case removes its pages, thumbnails and unfinished scans', async () => {
  const { repository, listAllFiles } = await createEditedScan();

  await repository.commit(deleteCase, { id: 'case-1' });

  assert.deepEqual(await listAllFiles(), []);
});

test('an unfinished edit moves with its document', async () => {
  const { repository, savedDocument, listCollection } = await createEditedScan();

  await repository.commit(saveDocument, { ...savedDocument, values: { caseId: null } });

  assert.deepEqual(
    listCollection('drafts').map((draft) => draft.caseId),
    [null],
  );
});

test('a crop can be widened again before the scan is saved', async () => {
  const fixture = await createScanFixture();
  const { files } = fixture.services;
  await fixture.captureFiles(createPhotos(1));
  await transformFirstPage(fixture, { rotation: 0, cropRect: { ...FULL_CROP_RECT, bottom: 0.5 } });

  await transformFirstPage(fixture, { rotation: 0, cropRect: FULL_CROP_RECT });

  const pageBytes = await files.readBytes(files.getUri(fixture.getDraft().pages[0].path));
  assert.equal(jpeg.decode(pageBytes).height, 80);
});

test('a failed save keeps the draft and no thumbnail', async () => {
  const { services, captureFiles, saveAsDocument, getDraft, listAllFiles } =
    await createScanFixture();
  await captureFiles(createPhotos(1));
  services.keyValueStorage.setDiskFull(true);

  await saveAsDocument();

  assert.deepEqual(await listAllFiles(), [getDraft().pages[0].path]);
});

test('a document saved to a profile still completes the checklist item of its draft', async () => {
  const { captureFiles, saveAsDocument, listCollection } = await createScanFixture({
    records: { checklistItems: [buildChecklistItem()], profiles: [buildProfile()] },
    draftFields: { checklistItemId: 'item-1' },
  });
  await captureFiles(createPhotos(1));

  const { id } = await saveAsDocument({
    name: 'Passport',
    type: 'id',
    caseId: null,
    profileId: 'profile-1',
  });

  assert.deepEqual(listCollection('checklistItems'), [
    buildChecklistItem({ done: true, documentId: id }),
  ]);
});
