import { screen } from 'expo-router/testing-library';
import { createBackupBytes, OTHER_RECOVERY_CODE, RECOVERY_CODE } from '../../support/backups.js';
import { listScheduledTimes } from '../../support/notifications.js';
import { buildCase, buildDocument, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton } from '../../support/userActions.js';

const SETTINGS = { id: 'settings', disclaimerAccepted: true };
const BACKUP_RECORDS = { cases: [buildCase()], documents: [buildDocument()] };
const EXISTING_RECORDS = { cases: [buildCase({ id: 'existing', title: 'Work permit' })] };

async function chooseBackup({ backupRecords = BACKUP_RECORDS, records } = {}) {
  const bytes = await createBackupBytes({ settings: [SETTINGS], ...backupRecords });
  const services = await renderApp({ url: '/backup/restore', records });
  services.pickers.queueSelection([{ name: 'Family.casefold', bytes }]);
  await pressButton('Choose backup file');
  return services;
}

async function submitCode(text = RECOVERY_CODE) {
  await enterText('Recovery code', text);
  await pressButton('Check backup');
}

function readCaseTitles(services) {
  return readStoredRecords(services, 'cases').map(({ title }) => title);
}

test('the contents of a backup are shown before anything is stored', async () => {
  const services = await chooseBackup();
  await submitCode();

  expect(screen.getByText('1 case, 1 document')).toBeOnTheScreen();
  expect(readCaseTitles(services)).toEqual([]);
});

test('a restore onto a device without records asks no question', async () => {
  const services = await chooseBackup();
  await submitCode();
  await pressButton('Restore');

  expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
  expect(readCaseTitles(services)).toEqual(['Green card']);
});

test('declining the question keeps the existing records', async () => {
  const services = await chooseBackup({ records: EXISTING_RECORDS });
  await submitCode();
  await pressButton('Restore');
  expect(screen.getByText(/holds now: 1 case\./)).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(readCaseTitles(services)).toEqual(['Work permit']);
});

test('confirming the question replaces the existing records', async () => {
  const services = await chooseBackup({ records: EXISTING_RECORDS });
  await submitCode();
  await pressButton('Restore');
  await pressButton('Replace');

  expect(readCaseTitles(services)).toEqual(['Green card']);
});

test('the free tier restores more than 2 cases', async () => {
  const cases = ['a', 'b', 'c'].map((id) => buildCase({ id, title: id }));
  const services = await chooseBackup({ backupRecords: { cases } });
  await submitCode();
  await pressButton('Restore');

  expect(readCaseTitles(services)).toEqual(['a', 'b', 'c']);
});

test('a device that has never asked for notification permission schedules the restored reminders', async () => {
  const reminders = [buildReminder({ caseId: null, fireAt: '2027-02-01T09:00' })];
  const services = await chooseBackup({ backupRecords: { reminders } });
  await submitCode();
  await pressButton('Restore');

  expect(listScheduledTimes(services)).toEqual(['2027-02-01T09:00']);
});

test('a backup without reminders asks for no notification permission', async () => {
  const { notifications } = await chooseBackup();
  const requestPermission = jest.spyOn(notifications, 'requestPermission');
  await submitCode();
  await pressButton('Restore');

  expect(requestPermission).not.toHaveBeenCalled();
});

test('a wrong code is named and stays in the field', async () => {
  await chooseBackup();
  await submitCode(OTHER_RECOVERY_CODE);

  expect(screen.getByText(/made with a different recovery code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(OTHER_RECOVERY_CODE);
});

test('a mistyped code is reported beside the field', async () => {
  await chooseBackup();
  await submitCode(`X${RECOVERY_CODE.slice(1)}`);

  expect(screen.getByRole('alert')).toHaveTextContent(/This code has a mistake/);
});

test('a partly typed code shows no error', async () => {
  await chooseBackup();
  await enterText('Recovery code', RECOVERY_CODE.slice(0, 5));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('another kind of file is refused before the code is requested', async () => {
  const services = await renderApp({ url: '/backup/restore' });
  services.pickers.queueSelection([{ name: 'Notice.pdf', bytes: '%PDF-1.7' }]);
  await pressButton('Choose backup file');

  expect(screen.getByText(/not a Casefold backup file/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Recovery code')).toBeNull();
});

test('a backup older than the last one is marked as older', async () => {
  const settings = [{ ...SETTINGS, lastBackupAt: '2030-01-01T12:00:00.000Z' }];
  await chooseBackup({ records: { settings } });
  await submitCode();

  expect(screen.getByText('This is an older backup')).toBeOnTheScreen();
});

test('leaving the screen deletes the copy of the picked file', async () => {
  const services = await chooseBackup();
  await pressButton('Back');

  expect(services.files.listTemporaryUris()).toEqual([]);
});
