import { screen } from 'expo-router/testing-library';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import { createServicesWithPermission, listScheduledTimes } from '../../support/notifications.js';
import { launchApp } from '../../support/renderApp.js';
import { enterBackground, seedRepository } from '../../support/repository.js';
import { pressButton } from '../../support/userActions.js';

async function launchDamagedApp({ damagedKey, hasSnapshot = true }) {
  const { repository, services } = await seedRepository(
    FAMILY_RECORDS,
    createServicesWithPermission('granted'),
  );
  if (hasSnapshot) {
    await enterBackground(repository, services);
  }
  services.clock.setDateTime('2027-01-09T18:00');
  services.keyValueStorage.valueByKey.set(damagedKey, '[{');
  await launchApp(services, '/cases');
  return services;
}

test('a damaged store is reported in place of the first-launch screen', async () => {
  await launchDamagedApp({ damagedKey: 'metadata' });

  expect(screen.getByRole('heading', { name: 'Your records are damaged' })).toBeOnTheScreen();
});

test('the report gives the time of the snapshot', async () => {
  await launchDamagedApp({ damagedKey: 'cases:case-1' });

  await pressButton('Recover my records');

  expect(await screen.findByText(/safety copy is from Jan 7, 2027, 10:00 AM/)).toBeOnTheScreen();
});

test('the report says so when there was no snapshot', async () => {
  await launchDamagedApp({ damagedKey: 'cases:case-1', hasSnapshot: false });

  await pressButton('Recover my records');

  expect(await screen.findByText(/There was no safety copy/)).toBeOnTheScreen();
});

test('the report says where the files without a record are', async () => {
  await launchDamagedApp({ damagedKey: 'documents:none', hasSnapshot: false });

  await pressButton('Recover my records');

  expect(await screen.findByText(/1 page or file lost its name/)).toBeOnTheScreen();
});

test('after an unparsable journal, the report warns only about the last change', async () => {
  await launchDamagedApp({ damagedKey: 'journal' });

  await pressButton('Recover my records');

  expect(await screen.findByText(/Only the last change/)).toBeOnTheScreen();
});

test('continuing from the report opens the recovered records', async () => {
  await launchDamagedApp({ damagedKey: 'cases:case-1' });
  await pressButton('Recover my records');

  await pressButton('Continue');

  expect(await screen.findByText('Green card')).toBeOnTheScreen();
});

test('recovered reminders are scheduled', async () => {
  const services = await launchDamagedApp({ damagedKey: 'reminders:case-2' });
  await pressButton('Recover my records');

  await pressButton('Continue');

  expect(listScheduledTimes(services)).toContain('2027-02-01T09:00');
});

test('recovery on a full disk shows the cause and can be retried', async () => {
  const services = await launchDamagedApp({ damagedKey: 'cases:case-1' });
  services.keyValueStorage.setDiskFull(true);
  await pressButton('Recover my records');
  expect(await screen.findByText(/Recovery did not finish/)).toBeOnTheScreen();
  services.keyValueStorage.setDiskFull(false);

  await pressButton('Recover my records');

  expect(await screen.findByRole('heading', { name: 'Recovery finished' })).toBeOnTheScreen();
});

test('a damaged store does not suggest reinstalling before recovery is tried', async () => {
  await launchDamagedApp({ damagedKey: 'cases:case-1' });

  expect(screen.queryByText(/install it again/)).toBeNull();
});

test('a failed recovery explains how to restore a backup after reinstalling', async () => {
  const services = await launchDamagedApp({ damagedKey: 'cases:case-1' });
  services.keyValueStorage.setDiskFull(true);

  await pressButton('Recover my records');

  expect(await screen.findByText(/install it again/)).toBeOnTheScreen();
});
