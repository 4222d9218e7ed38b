import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildCase } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { buildScan, createPhotos } from '../../support/scans.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const SAVED_SCAN = buildScan(3);
const [FIRST_PATH, SECOND_PATH, THIRD_PATH] = SAVED_SCAN.pagePaths;

const readDraftPages = (services) => readStoredRecords(services, 'drafts')[0].pages;
const readSavedPaths = (services) => readStoredRecords(services, 'documents')[0].pagePaths;

async function reviewNewScan() {
  const services = await renderApp({ url: '/documents' });
  services.pickers.queueSelection(createPhotos(1));
  await pressButton('Add document');
  await pressButton('Scan');
  return services;
}

async function reviewSavedScan() {
  const services = await renderApp({
    url: '/documents/document-1',
    records: { cases: [buildCase()], documents: [SAVED_SCAN] },
  });
  await pressButton('More actions');
  await pressButton('Edit pages');
  return services;
}

test('scanning the next page shows it', async () => {
  const { pickers } = await reviewNewScan();
  pickers.queueSelection(createPhotos(1));

  await pressButton('Scan next page');

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

test('with the camera denied, a retake can come from the photo library', async () => {
  const services = await reviewSavedScan();
  services.pickers.setCameraAllowed(false);
  services.pickers.queueSelection(createPhotos(1));

  await pressButton('Retake');
  await pressButton('Photo library');
  await pressButton('Save');

  expect(readSavedPaths(services)).toEqual([
    expect.not.stringContaining(FIRST_PATH),
    SECOND_PATH,
    THIRD_PATH,
  ]);
});

test('two right turns rotate a page by 180 degrees', async () => {
  const services = await reviewNewScan();

  await pressButton('Rotate right');
  await pressButton('Rotate right');

  expect(readDraftPages(services)).toMatchObject([{ rotation: 180 }]);
});

test('a page can be cropped with buttons alone', async () => {
  const services = await reviewNewScan();
  await pressButton('Crop');

  await pressControl('radio', 'Bottom right corner');
  await pressButton('Move corner up');
  await pressButton('Apply crop');

  expect(readDraftPages(services)[0].cropRect).toEqual({
    left: 0,
    top: 0,
    right: 1,
    bottom: 0.975,
  });
});

test('the page strip decodes its images at their displayed size', async () => {
  await reviewSavedScan();

  const image = within(screen.getByRole('radio', { name: 'Page 1' })).UNSAFE_getByType(Image);

  expect(image.props.enforceEarlyResizing).toBe(true);
});

test('a saved scan can be reordered', async () => {
  const services = await reviewSavedScan();

  await pressButton('Move later');
  await pressButton('Move later');
  await pressButton('Save');

  expect(readSavedPaths(services)).toEqual([SECOND_PATH, THIRD_PATH, FIRST_PATH]);
});

test('the selected page of a saved scan can be deleted', async () => {
  const services = await reviewSavedScan();

  await pressControl('radio', 'Page 3');
  await pressButton('Delete page');
  await pressButton('Delete');
  await pressButton('Save');

  expect(readSavedPaths(services)).toEqual([FIRST_PATH, SECOND_PATH]);
});

test('leaving an unchanged saved scan returns to the viewer without a draft', async () => {
  const services = await reviewSavedScan();

  await pressButton('Back');

  expect(screen).toHavePathname('/documents/document-1');
  expect(readStoredRecords(services, 'drafts')).toEqual([]);
});

test('discarding a new scan deletes its files', async () => {
  const { files } = await reviewNewScan();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen).toHavePathname('/documents');
  expect(await files.listPaths()).toEqual([]);
});

test('deleting the only page of a new scan closes the review', async () => {
  await reviewNewScan();

  await pressButton('Delete page');
  await pressButton('Delete');

  expect(screen).toHavePathname('/documents');
});

test('a scan kept for later is offered again', async () => {
  await reviewNewScan();

  await pressButton('Back');
  await pressButton('Finish later');

  expect(screen.getByText('Your scan of 1 page is not saved yet.')).toBeOnTheScreen();
});

test('an unfinished scan reopens after the app is killed', async () => {
  const services = await reviewNewScan();
  screen.unmount();
  await launchApp(services, '/documents');

  await pressButton('Finish now');

  expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
});

test('a link to a draft that does not exist opens no review', async () => {
  await renderApp({ url: '/scans/unknown' });

  expect(screen.getByRole('button', { name: /Home/ })).toBeOnTheScreen();
});
