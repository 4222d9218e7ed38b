import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { setSwitch } from '../../support/userActions.js';

test('crash reports are off by default', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByRole('switch', { name: 'Crash reports' })).not.toBeChecked();
});

test('opting in to crash reports is stored', async () => {
  const services = await renderApp({ url: '/settings' });

  await setSwitch('Crash reports', true);

  expect(readStoredRecords(services, 'settings')).toMatchObject([{ crashReports: true }]);
});
