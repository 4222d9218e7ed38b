import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createServicesWithPermission } from '../../support/notifications.js';
import { buildCase } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { seedSample } from '../../support/sample.js';
import { pressButton, setSwitch } from '../../support/userActions.js';

test('acceptance check 6: Remove sample deletes only the badged rows', async () => {
  const { services } = await seedSample({ cases: [buildCase({ title: 'My own case' })] });
  await launchApp(services, '/cases');
  expect(screen.getAllByText('Sample')).toHaveLength(3);

  await act(async () => router.navigate('/settings'));
  await setSwitch('Sample data', false);
  await pressButton('Remove sample');
  await pressButton('Back');

  expect(screen.queryByText('Sample')).toBeNull();
  expect(screen.getByText('My own case')).toBeOnTheScreen();
});

test('exploring from first launch accepts the disclaimer and opens Home', async () => {
  await launchApp(createFakeServices());
  expect(screen.getByText('By exploring, you accept the points above.')).toBeOnTheScreen();

  await pressButton('Explore with sample data');

  expect(await screen.findByText('Citizenship interview')).toBeOnTheScreen();
});

test('a failed load stays on first launch and names the cause', async () => {
  const services = createFakeServices();
  await launchApp(services);
  services.files.setFreeBytes(1_000_000);

  await pressButton('Explore with sample data');

  expect(screen.getByRole('alert')).toHaveTextContent(/low on space/);
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('the empty Home loads the sample', async () => {
  await renderApp();

  await pressButton('Explore sample');

  expect(await screen.findByText('Citizenship interview')).toBeOnTheScreen();
});

test('the sample reminders schedule no notification', async () => {
  const services = createServicesWithPermission('granted');
  await renderApp({ url: '/settings', services });

  await setSwitch('Sample data', true);

  expect(readStoredRecords(services, 'reminders')).not.toEqual([]);
  expect(services.notifications.listScheduled()).toEqual([]);
});
