import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectUnfinishedDraft } from '../../../lib/scans/scanDrafts.js';
import { openRepository, readStoredRecords } from '../../support/repository.js';
import { createPhotos, createScanFixture } from '../../support/scans.js';

/** Resolves once the camera is open. The camera never returns, as when the process is killed. */
function openCameraWithoutReturn({ services, captureFiles }, options) {
  return new Promise((resolve) => {
    services.pickers.takePhoto = () => new Promise(() => resolve());
    captureFiles([], { source: 'camera', ...options });
  });
}

async function relaunchAndGetDraft(services) {
  const repository = await openRepository(services);
  return selectUnfinishedDraft(repository.store.getState());
}

test('canceling the first capture leaves no draft', async () => {
  const { captureFiles, getDraft } = await createScanFixture();

  await captureFiles([], { source: 'camera' });

  assert.equal(getDraft(), undefined);
});

test('a retake takes the index of the page that it replaces', async () => {
  const { captureFiles, getDraft } = await createScanFixture();
  await captureFiles(createPhotos(3));
  const previousIds = getDraft().pages.map((page) => page.id);

  await captureFiles(createPhotos(1), { source: 'camera', replacedPageId: previousIds[1] });

  assert.deepEqual(
    getDraft().pages.map((page) => previousIds.indexOf(page.id)),
    [0, -1, 2],
  );
});

test('a canceled retake keeps the page', async () => {
  const { captureFiles, getDraft } = await createScanFixture();
  await captureFiles(createPhotos(1));
  const { pages } = getDraft();

  await captureFiles([], { source: 'camera', replacedPageId: pages[0].id });

  assert.deepEqual(getDraft().pages, pages);
});

test('page files survive a process that is killed behind the camera', async () => {
  const fixture = await createScanFixture();
  await fixture.captureFiles(createPhotos(2));
  await openCameraWithoutReturn(fixture);

  const draft = await relaunchAndGetDraft(fixture.services);

  assert.equal(draft.pages.length, 2);
  assert.deepEqual(
    await fixture.listAllFiles(),
    draft.pages.map((page) => page.path),
  );
});

test('the photo that Android holds for a killed process joins the scan at launch', async () => {
  const fixture = await createScanFixture();
  await openCameraWithoutReturn(fixture);
  fixture.services.pickers.setPendingSelection(createPhotos(1));

  const draft = await relaunchAndGetDraft(fixture.services);

  assert.equal(draft.pages.length, 1);
});

test('a recovered retake replaces its page', async () => {
  const fixture = await createScanFixture();
  await fixture.captureFiles(createPhotos(1));
  const replacedPageId = fixture.getDraft().pages[0].id;
  await openCameraWithoutReturn(fixture, { replacedPageId });
  fixture.services.pickers.setPendingSelection(createPhotos(1));

  const draft = await relaunchAndGetDraft(fixture.services);

  assert.deepEqual(
    draft.pages.map((page) => page.id === replacedPageId),
    [false],
  );
});

test('launch removes a draft whose first capture returned nothing', async () => {
  const fixture = await createScanFixture();
  await openCameraWithoutReturn(fixture);

  await openRepository(fixture.services);

  assert.deepEqual(readStoredRecords(fixture.services, 'drafts'), []);
});
