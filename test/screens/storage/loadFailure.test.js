import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { splitIntoLines } from '../../../lib/backup/recoveryCode.js';
import { storeConfirmedCode } from '../../../lib/backup/storedRecoveryCode.js';
import { RECOVERY_CODE } from '../../support/backups.js';
import { launchApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

async function launchWithUnreadableStore() {
  const services = createFakeServices();
  await storeConfirmedCode(services, RECOVERY_CODE);
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
  await launchApp(services, '/');
}

test('an unreadable store explains how to restore a backup after reinstalling', async () => {
  await launchWithUnreadableStore();

  expect(screen.getByText(/install it again and choose “Restore a backup”/)).toBeOnTheScreen();
});

test('the recovery code can be shown while the store is unreadable', async () => {
  await launchWithUnreadableStore();

  await pressButton(/Show recovery code/);

  expect(screen.getByText(splitIntoLines(RECOVERY_CODE)[0])).toBeOnTheScreen();
});

test('a store of a newer format asks for an update, not a reinstall', async () => {
  const services = createFakeServices();
  services.keyValueStorage.valueByKey.set('metadata', '{"formatVersion":2}');

  await launchApp(services, '/');

  expect(screen.getByRole('heading', { name: 'Please update Casefold' })).toBeOnTheScreen();
  expect(screen.queryByText(/install it again/)).toBeNull();
});
