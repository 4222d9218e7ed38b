import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UNKNOWN_PAGE_COUNT } from '../../../lib/documents/pageCount.js';
import { buildCase, buildDocument, buildProfile } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { buildScan } from '../../support/scans.js';
import { enterText, pressButton, pressControl } from '../../support/userActions.js';

async function openViewer(documentRecord, missingPaths = []) {
  const services = await renderApp({
    url: '/documents',
    records: { cases: [buildCase()], profiles: [buildProfile()], documents: [documentRecord] },
  });
  await Promise.all(missingPaths.map(services.files.deleteFile));
  await pressButton(/Receipt notice/);
  return services;
}

function firePdfEvent(eventName, payload) {
  return act(async () => fireEvent(screen.getByLabelText('PDF'), eventName, payload));
}

async function submitPassword(password) {
  await firePdfEvent('passwordError');
  await enterText('Password', password);
  await pressButton('Open PDF');
}

test('a button turns to the next page of a scan', async () => {
  await openViewer(buildScan(3));

  await pressButton('Next page');

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('a 30-page scan mounts only the current page and its neighbor', async () => {
  await openViewer(buildScan(30));

  expect(screen.getAllByLabelText(/^Page \d+ of 30$/)).toHaveLength(2);
});

test('the free tier shares a scan as one PDF named after the document', async () => {
  const { sharing } = await openViewer(buildScan(2));

  await pressButton('Share');

  await waitFor(() =>
    expect(sharing.sharedFiles).toMatchObject([
      { fileName: 'Receipt notice.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('a share sheet that never settles leaves Share usable', async () => {
  const { sharing } = await openViewer(buildDocument());
  jest.spyOn(sharing, 'shareFile').mockReturnValue(new Promise(jest.fn()));

  await pressButton('Share');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled(), {
    timeout: 5000,
  });
});

test('a second tap while the share sheet opens shares nothing more', async () => {
  const { sharing } = await openViewer(buildDocument());
  const shareFile = jest.spyOn(sharing, 'shareFile').mockReturnValue(new Promise(jest.fn()));

  await pressButton('Share');
  await pressButton('Share');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('a locked PDF opens with the password that the user enters', async () => {
  await openViewer(buildDocument({ pages: null }));

  await submitPassword('secret');

  expect(screen.getByLabelText('PDF')).toHaveProp('password', 'secret');
});

test('an incorrect password is reported', async () => {
  await openViewer(buildDocument({ pages: null }));
  await submitPassword('incorrect');

  await firePdfEvent('passwordError');

  expect(screen.getByText(/That password did not work/)).toBeOnTheScreen();
});

test('a PDF with an unknown page count shows the count on its tile after it is viewed', async () => {
  await openViewer(buildDocument({ pages: UNKNOWN_PAGE_COUNT }));

  await firePdfEvent('load', 12);
  await pressButton('Back');

  expect(screen.getByText('12 pages')).toBeOnTheScreen();
});

test('a locked PDF is still labeled as locked after it is viewed', async () => {
  await openViewer(buildDocument({ pages: null }));
  await submitPassword('secret');

  await firePdfEvent('load', 12);
  await pressButton('Back');

  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('storing the page count changes no prop of the PDF view, which Android would reload', async () => {
  await openViewer(buildDocument({ pages: UNKNOWN_PAGE_COUNT }));
  const previousProps = screen.getByLabelText('PDF').props;

  await firePdfEvent('load', 12);

  expect(screen.getByLabelText('PDF').props).toEqual(previousProps);
});

test('a PDF that the viewer cannot render is explained', async () => {
  await openViewer(buildDocument());

  await firePdfEvent('error', new Error('Load pdf failed'));

  expect(screen.getByText('This PDF did not open')).toBeOnTheScreen();
});

test('a record whose file is missing says so and can be deleted', async () => {
  const services = await openViewer(buildDocument(), [buildDocument().filePath]);
  expect(screen.getByText('The file is missing')).toBeOnTheScreen();

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(readStoredRecords(services, 'documents')).toEqual([]);
});

test('a scan with one missing page still shows the others', async () => {
  await openViewer(buildScan(3), [buildScan(3).pagePaths[1]]);

  expect(screen.getByText(/1 page is no longer on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
});

test('a document opens after the container path of the app changes', async () => {
  const services = await openViewer(buildDocument());
  screen.unmount();
  services.files.relocateStorage('file:///new-container/');

  await launchApp(services, '/documents/document-1');

  expect(screen.getByLabelText('PDF')).toHaveProp(
    'uri',
    'file:///new-container/documents/file-1.pdf',
  );
});

test('Edit details moves a document from its case to a profile', async () => {
  await openViewer(buildDocument());
  await pressButton('More actions');
  await pressButton('Edit details');

  await pressControl('radio', 'A person');
  await pressButton('Person');
  await pressControl('radio', /Ana Silva/);
  await pressButton('Save');

  expect(screen.getByText('Notice · Ana Silva')).toBeOnTheScreen();
});

test('an expired card can be archived from the viewer', async () => {
  await openViewer(buildDocument({ expiryDate: '2026-05-01' }));

  await pressButton('Archive');

  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.queryByText('Expired')).toBeNull();
});

test('the menu of a notice without a case offers a reminder', async () => {
  await openViewer(buildDocument({ caseId: null }));
  await pressButton('More actions');
  await pressButton('Add a date');

  await pressButton('Add reminder');

  expect(screen).toHavePathname('/reminders/new');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Receipt notice');
});

test('deleting a scan deletes its files', async () => {
  const { files } = await openViewer(buildScan(2));
  await pressButton('More actions');

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(await files.listPaths()).toEqual([]);
});
