import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

test('acceptance check 1: accepting the disclaimer opens the empty Home', async () => {
  await launchApp(createFakeServices());
  expect(screen.getByText('Not legal advice')).toBeOnTheScreen();

  await pressButton('I understand');

  expect(screen.getByRole('button', { name: 'Add case' })).toBeOnTheScreen();
});

test.each(['/cases/new', '/settings', '/no/such/route'])(
  'the link %s shows the disclaimer first',
  async (url) => {
    await launchApp(createFakeServices(), url);

    expect(screen.getByRole('heading')).toHaveTextContent('Welcome to Casefold');
  },
);

test('a link to a deleted case says that it is gone', async () => {
  await renderApp({ url: '/cases/case-9' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

test('Back from restoring a backup returns to the disclaimer', async () => {
  await launchApp(createFakeServices());
  await pressButton('Restore a backup');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
