import { screen } from 'expo-router/testing-library';
import { buildCase } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const NOTICE_TITLE = 'Your records are only on this phone';

test('Home shows no backup notice for sample records', async () => {
  await renderApp({ records: { cases: [buildCase({ isSample: true })] } });

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('Home shows the backup notice once there is a real record', async () => {
  await renderApp({ records: { cases: [buildCase()] } });

  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test('a dismissed backup notice stays dismissed after a relaunch', async () => {
  const services = await renderApp({ records: { cases: [buildCase()] } });
  await pressButton('Dismiss');
  screen.unmount();

  await launchApp(services);

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('Settings shows when the last backup file was created', async () => {
  await renderApp({ url: '/settings' });
  await pressButton(/No backup file created yet/);
  await pressControl('checkbox', /I saved this code/);
  await pressButton('Continue');
  await pressButton('Create backup file');
  await pressButton('Done');

  expect(screen.getByText('Last backup file created Jan 7, 2027, 10:00 AM')).toBeOnTheScreen();
});

test('before the first backup, Settings says that there is no recovery code', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/Show recovery code/);

  expect(screen.getByText(/no recovery code yet/)).toBeOnTheScreen();
});
