import { screen } from 'expo-router/testing-library';
import { renderAppWithLock, returnAfterMinutes } from '../../support/appLock.js';
import { createServicesWithPermission } from '../../support/notifications.js';
import { buildCase, buildDocument, buildReminder } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { pressButton } from '../../support/userActions.js';

const RECORDS = {
  cases: [buildCase()],
  documents: [buildDocument()],
  reminders: [buildReminder()],
};
const SETTINGS_SCREEN = { url: '/settings', records: RECORDS };

async function deleteAllData() {
  await pressButton(/Delete all data/);
  await pressButton('Delete everything');
}

test('canceling the confirmation deletes nothing', async () => {
  const services = await renderApp(SETTINGS_SCREEN);

  await pressButton(/Delete all data/);
  await pressButton('Cancel');

  expect(readStoredRecords(services, 'cases')).toHaveLength(1);
});

test('deletion removes the records and their files', async () => {
  const services = await renderApp(SETTINGS_SCREEN);

  await deleteAllData();

  expect(Object.keys(RECORDS).flatMap((name) => readStoredRecords(services, name))).toEqual([]);
  expect(await services.files.listPaths()).toEqual([]);
});

test('deletion cancels every notification', async () => {
  const services = createServicesWithPermission('granted');
  await renderApp({ ...SETTINGS_SCREEN, services });
  expect(services.notifications.listScheduled()).not.toEqual([]);

  await deleteAllData();

  expect(services.notifications.listScheduled()).toEqual([]);
});

test('deletion returns to first launch, and then to the empty Home', async () => {
  await renderApp({ records: RECORDS });
  await pressButton('Settings');

  await deleteAllData();
  await pressButton('I understand');

  expect(screen.getByRole('button', { name: 'Explore sample' })).toBeOnTheScreen();
});

test('deletion after a deep link to Settings also leads to Home', async () => {
  await renderApp(SETTINGS_SCREEN);

  await deleteAllData();
  await pressButton('I understand');

  expect(screen).toHavePathname('/');
});

test('deletion turns the app lock off', async () => {
  const services = await renderAppWithLock(SETTINGS_SCREEN);

  await deleteAllData();
  await returnAfterMinutes(services, 3);

  expect(screen.getByRole('heading')).toHaveTextContent('Welcome to Casefold');
});

test('a failed deletion keeps the app lock on', async () => {
  const services = await renderAppWithLock(SETTINGS_SCREEN);
  services.keyValueStorage.setDiskFull(true);

  await deleteAllData();
  await returnAfterMinutes(services, 3);

  expect(screen.getByRole('heading')).toHaveTextContent('Casefold is locked');
});

test('after deletion the tier is free until the purchase is restored', async () => {
  const { billing } = await renderApp({ ...SETTINGS_SCREEN, isPremium: true });
  await billing.buy();
  await deleteAllData();
  await pressButton('I understand');
  await pressButton('Settings');
  expect(screen.queryByText('You have premium')).toBeNull();

  await pressButton(/Restore purchase/);

  expect(screen.getByText('You have premium')).toBeOnTheScreen();
});
