import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/fakes/billing.js';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { unavailableBilling } from '../../../services/billing.js';
import { buildCase } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const TWO_CASES = [buildCase(), buildCase({ id: 'case-2', title: 'Work permit' })];

function renderPurchaseScreen(billing) {
  return renderApp({ url: '/premium', services: { ...createFakeServices(), billing } });
}

test('acceptance check 5: adding a third case on the free tier opens the Purchase screen', async () => {
  await renderApp({ url: '/cases', records: { cases: TWO_CASES } });

  await pressButton('Add case');

  expect(screen.getByRole('heading', { name: 'Casefold Premium' })).toBeOnTheScreen();
});

test('a deep link does not bypass the case limit', async () => {
  await renderApp({ url: '/cases/new', records: { cases: TWO_CASES } });

  expect(screen.getByRole('heading', { name: 'Casefold Premium' })).toBeOnTheScreen();
});

test('sample cases do not count toward the limit', async () => {
  const cases = TWO_CASES.map((caseRecord) => ({ ...caseRecord, isSample: true }));

  await renderApp({ url: '/cases/new', records: { cases } });

  expect(screen.getByRole('heading', { name: 'New case' })).toBeOnTheScreen();
});

test('buying at the case limit continues to the new case', async () => {
  await renderApp({ url: '/cases/new', records: { cases: TWO_CASES } });

  await pressButton('Buy premium');

  expect(screen.getByRole('heading', { name: 'New case' })).toBeOnTheScreen();
});

test('a purchase survives a relaunch', async () => {
  const services = await renderPurchaseScreen(createFakeBilling());
  await pressButton('Buy premium');
  screen.unmount();

  await launchApp(services, '/premium');

  expect(screen.getByText('You have premium')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /was canceled/],
  ['failed', /try again later/],
  ['pending', /waiting for approval/],
])('a %s purchase is reported and unlocks nothing', async (buyStatus, expectedMessage) => {
  await renderPurchaseScreen(createFakeBilling({ buyStatus }));

  await pressButton('Buy premium');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.queryByText('You have premium')).toBeNull();
});

test('an owned purchase is restored', async () => {
  await renderPurchaseScreen(createFakeBilling({ isOwned: true }));

  await pressButton('Restore purchase');

  expect(screen.getByText('You have premium')).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await renderPurchaseScreen(createFakeBilling());

  await pressButton('Restore purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(/has not bought premium/);
});

test('without a billing adapter the store is unavailable', async () => {
  await renderPurchaseScreen(unavailableBilling);

  expect(screen.getByText('The store is not available')).toBeOnTheScreen();
});

test('Try again shows the price once the store is available', async () => {
  const billing = createFakeBilling();
  jest.spyOn(billing, 'getProduct').mockResolvedValueOnce(null);
  await renderPurchaseScreen(billing);

  await pressButton('Try again');

  expect(screen.getByText('$9.99, paid once')).toBeOnTheScreen();
});

test('a purchase whose entitlement cannot be stored points to Restore', async () => {
  const { secureStorage } = await renderPurchaseScreen(createFakeBilling());
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('The keychain is unavailable'));

  await pressButton('Buy premium');

  expect(screen.getByRole('alert')).toHaveTextContent(/went through.*Tap Restore purchase/);
});

test('a case above the free limit stays editable', async () => {
  const cases = [...TWO_CASES, buildCase({ id: 'case-3', title: 'Travel permit' })];

  await renderApp({ url: '/cases/case-3/edit', records: { cases } });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Travel permit');
});
