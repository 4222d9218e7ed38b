import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { verifyBackup } from '../../../lib/backup/openBackup.js';
import { splitIntoLines } from '../../../lib/backup/recoveryCode.js';
import { storeConfirmedCode } from '../../../lib/backup/storedRecoveryCode.js';
import { RECOVERY_CODE } from '../../support/backups.js';
import { buildCase, buildDocument } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const DOCUMENT = buildDocument();
const RECORDS = { cases: [buildCase()], documents: [DOCUMENT] };
const [FIRST_LINE] = splitIntoLines(RECOVERY_CODE);

async function renderWithConfirmedCode() {
  const services = await renderApp({ url: '/settings', records: RECORDS });
  await storeConfirmedCode(services, RECOVERY_CODE);
  await act(async () => router.navigate('/backup'));
  return services;
}

test('the first backup requires confirming that the code is saved', async () => {
  await renderApp({ url: '/backup' });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl('checkbox', /I saved this code/);
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Create backup file' })).toBeOnTheScreen();
});

test('an unconfirmed code is the same after a relaunch', async () => {
  const services = await renderApp({ url: '/backup' });
  await pressButton('Copy code');
  screen.unmount();

  await launchApp(services, '/backup');
  await pressButton('Copy code');

  const [firstCode, secondCode] = services.clipboard.copiedTexts;
  expect(firstCode).toMatch(/^(\w{4}-){7}\w{4}$/);
  expect(secondCode).toBe(firstCode);
});

test('a later backup is shared under the stored code', async () => {
  const services = await renderWithConfirmedCode();

  await pressButton('Create backup file');

  const uri = services.files.writeLibraryCacheFile(services.sharing.sharedFiles[0].bytes);
  const { records } = await verifyBackup(services, { uri, recoveryCode: RECOVERY_CODE });
  expect(records).toMatchObject(RECORDS);
});

test('a double tap creates one file', async () => {
  const services = await renderWithConfirmedCode();
  const button = screen.getByRole('button', { name: 'Create backup file' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

test('the result appears although the share sheet never settles', async () => {
  const services = await renderWithConfirmedCode();
  services.sharing.shareFile = () => new Promise(() => undefined);

  await pressButton('Create backup file');

  expect(screen.getByText('Backup file created')).toBeOnTheScreen();
});

test('cancelling a backup in progress leaves no file', async () => {
  const services = await renderWithConfirmedCode();
  const documentBytes = await services.files.readBytes(services.files.getUri(DOCUMENT.filePath));
  let resolveRead;
  services.files.readByteRange = () => new Promise((resolve) => (resolveRead = resolve));
  await pressButton('Create backup file');
  expect(screen.getByRole('progressbar', { name: 'Creating the file' })).toBeOnTheScreen();

  await pressButton('Cancel');
  await act(async () => resolveRead(documentBytes));

  expect(services.files.listTemporaryUris()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Create backup file' })).toBeEnabled();
});

test('a document whose file is missing is named in the result', async () => {
  const services = await renderWithConfirmedCode();
  await services.files.deleteFile(DOCUMENT.filePath);

  await pressButton('Create backup file');

  expect(screen.getByText(/does not have them: Receipt notice/)).toBeOnTheScreen();
});

test('too little space is named', async () => {
  const services = await renderWithConfirmedCode();
  services.files.setFreeBytes(0);

  await pressButton('Create backup file');

  expect(screen.getByText(/low on space/)).toBeOnTheScreen();
});

test('the code is shown after device authentication', async () => {
  const services = await renderWithConfirmedCode();

  await pressButton(/Show recovery code/);

  expect(services.deviceAuthentication.promptMessages).toHaveLength(1);
  expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
});

test('the code stays hidden when device authentication fails', async () => {
  const services = await renderWithConfirmedCode();
  services.deviceAuthentication.setOutcome('failure');

  await pressButton(/Show recovery code/);

  expect(screen.getByText(/the code stays hidden/)).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_LINE)).toBeNull();
});

test('a device without a screen lock shows the code', async () => {
  const services = await renderWithConfirmedCode();
  services.deviceAuthentication.setOutcome('notEnrolled');

  await pressButton(/Show recovery code/);

  expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
});
