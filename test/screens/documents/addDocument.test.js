import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPdfBytes, WORD_FILE_BYTES } from '../../support/fileContents.js';
import { buildCase, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { createPhotos } from '../../support/scans.js';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../../support/userActions.js';

const LIST_URL = '/cases/case-1/documents';
const records = {
  cases: [buildCase({ profileId: 'profile-1' })],
  profiles: [buildProfile({ id: 'profile-2', name: 'Luis Silva' }), buildProfile()],
};

async function openAddSheet(url = LIST_URL) {
  const services = await renderApp({ url, records });
  await pressButton('Add document');
  return services;
}

async function scanAndOpenDetails(url) {
  const services = await openAddSheet(url);
  services.pickers.queueSelection(createPhotos(1));
  await pressButton('Scan');
  await pressButton('Continue');
  return services;
}

test('acceptance check 8: with the camera denied, Scan explains and offers the library and files', async () => {
  const { pickers } = await openAddSheet();
  pickers.setCameraAllowed(false);

  await pressButton('Scan');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo library' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'File' })).toBeOnTheScreen();
});

test('the camera explanation links to the system settings', async () => {
  const { links, pickers } = await openAddSheet();
  pickers.setCameraAllowed(false);
  await pressButton('Scan');

  await pressButton('Open phone settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('a double tap opens one picker', async () => {
  const { pickers } = await openAddSheet();
  const pickFiles = jest.spyOn(pickers, 'pickFiles');
  const button = screen.getByRole('button', { name: 'File' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

test('importing several photos shows progress', async () => {
  const { images, pickers } = await openAddSheet();
  pickers.queueSelection(createPhotos(3));
  jest.spyOn(images, 'encodeJpeg').mockReturnValue(new Promise(jest.fn()));

  await pressButton('Photo library');

  expect(screen.getByText('Preparing page 1 of 3')).toBeOnTheScreen();
});

test('a rejected file is explained on the screen that the user came from', async () => {
  const { pickers } = await openAddSheet();
  pickers.queueSelection([{ name: 'letter.pdf', bytes: WORD_FILE_BYTES }]);

  await pressButton('File');

  expect(screen.getByText(/not a PDF or a photo/)).toBeOnTheScreen();
  expect(screen).toHavePathname(LIST_URL);
});

test('a PDF goes straight to its details, named after its file', async () => {
  const { pickers } = await openAddSheet();
  pickers.queueSelection([{ name: 'Tax return.pdf', bytes: await createPdfBytes() }]);

  await pressButton('File');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tax return');
});

test('a document cannot be saved without a name', async () => {
  await scanAndOpenDetails();

  await pressButton('Save');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

test('a typed name survives a return to the pages', async () => {
  await scanAndOpenDetails();
  await enterText('Name', 'Lease');

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lease');
});

test('the Passport suggestion saves an ID that belongs to the profile of the case', async () => {
  const services = await scanAndOpenDetails();

  await pressControl('radio', 'Passport');
  await pressButton('Save');

  expect(readStoredRecords(services, 'documents')).toMatchObject([
    { name: 'Passport', type: 'id', caseId: null, profileId: 'profile-1' },
  ]);
});

test('with several profiles and no case, a passport is not saved until its profile is chosen', async () => {
  await scanAndOpenDetails('/documents');
  await pressControl('radio', 'Passport');

  await pressButton('Save');

  expect(screen.getByText(/Choose the person/)).toBeOnTheScreen();
});

test('switching to a case clears the error about the profile', async () => {
  await scanAndOpenDetails('/documents');
  await pressControl('radio', 'Passport');
  await pressButton('Save');

  await pressControl('radio', 'A case');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('an expiry date turns on reminders at 180, 90 and 30 days', async () => {
  const services = await scanAndOpenDetails();
  await pressControl('radio', 'Work permit');

  await pickDateOrTime('Expiration date', '2028-06-30');
  await pressButton('Save');

  expect(readStoredRecords(services, 'reminders')).toMatchObject([
    { notificationOffsetDays: [180, 90, 30] },
  ]);
});

test('a saved expiry date notifies on each offset day and on the day itself', async () => {
  const { notifications } = await scanAndOpenDetails();
  await pressControl('radio', 'Work permit');
  await pickDateOrTime('Expiration date', '2028-06-30');

  await pressButton('Save');

  expect(notifications.listScheduled()).toHaveLength(4);
});

test('with notifications denied, saving an expiry date says that they are off', async () => {
  const { notifications } = await scanAndOpenDetails();
  notifications.setPermission('denied');
  await pressControl('radio', 'Work permit');
  await pickDateOrTime('Expiration date', '2028-06-30');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/alerts.*off/i);
});

test('saving a document that is not a notice returns to the screen that the user came from', async () => {
  await scanAndOpenDetails();
  await pressControl('radio', 'Passport');

  await pressButton('Save');

  expect(screen).toHavePathname(LIST_URL);
});

test('a save that succeeds after a failed one is confirmed', async () => {
  const { keyValueStorage } = await scanAndOpenDetails();
  await pressControl('radio', 'Passport');
  keyValueStorage.setDiskFull(true);
  await pressButton('Save');
  keyValueStorage.setDiskFull(false);

  await pressButton('Save');

  expect(screen.getByText('Document saved.')).toBeOnTheScreen();
});

test('a saved notice offers a milestone that links to it', async () => {
  const services = await scanAndOpenDetails();
  await pressControl('radio', 'Biometrics notice');
  await pressButton('Save');

  await pressButton('Add appointment');

  const [{ id }] = readStoredRecords(services, 'documents');
  expect(screen).toHavePathname('/cases/case-1/milestones/new');
  expect(screen).toHaveSearchParams({ caseId: 'case-1', type: 'appointment', documentId: id });
});

test('a notice saved without a case offers a reminder', async () => {
  const { pickers } = await renderApp({ url: '/documents' });
  pickers.queueSelection([{ name: 'Biometrics notice.pdf', bytes: await createPdfBytes() }]);
  await pressButton('Add document');
  await pressButton('File');
  await pressButton('Save');

  await pressButton('Add reminder');

  expect(screen).toHavePathname('/reminders/new');
});

test('declining the milestone returns to a list that shows the notice', async () => {
  await scanAndOpenDetails();
  await pressControl('radio', 'Receipt notice');
  await pressButton('Save');

  await pressButton('Not now');

  expect(screen).toHavePathname(LIST_URL);
  expect(screen.getByRole('button', { name: /Receipt notice/ })).toBeOnTheScreen();
});

test('on the day of its appointment, a scanned notice opens from Home with one tap', async () => {
  const services = await scanAndOpenDetails('/');
  await pressControl('radio', 'Biometrics notice');
  await pressButton('Save');
  await pressButton('Add appointment');
  await enterText('Name', 'Biometrics');
  await pickDateOrTime('Date', '2027-01-07');
  await pressButton('Save');

  await pressButton(/^Open.*notice/i);

  const [{ id }] = readStoredRecords(services, 'documents');
  expect(screen).toHavePathname(`/documents/${id}`);
});
