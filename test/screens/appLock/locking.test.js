import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { readLockFlag, writeLockFlag } from '../../../lib/appLock/lockFlag.js';
import { renderAppWithLock, returnAfterMinutes, unlockApp } from '../../support/appLock.js';
import { leaveAndReturn } from '../../support/foreground.js';
import { buildCase } from '../../support/records.js';
import { launchApp, renderApp } from '../../support/renderApp.js';
import { pressButton, setSwitch } from '../../support/userActions.js';

const CASE_LIST = { url: '/cases', records: { cases: [buildCase()] } };
const THREE_MINUTES_MS = 180_000;

test('acceptance check 12: after 3 minutes in the background the prompt precedes any content', async () => {
  const services = await renderAppWithLock(CASE_LIST);
  const { clock, deviceAuthentication } = services;
  deviceAuthentication.setOutcome('pending');

  await leaveAndReturn(services, () => clock.advanceTime(THREE_MINUTES_MS));

  expect(deviceAuthentication.promptMessages).toEqual(['Unlock Casefold', 'Unlock Casefold']);
  expect(screen.queryByText('Green card')).toBeNull();
  await act(async () => deviceAuthentication.setOutcome('success'));
  expect(screen.getByText('Green card')).toBeOnTheScreen();
});

test('one minute in the background does not lock', async () => {
  await returnAfterMinutes(await renderAppWithLock(CASE_LIST), 1);

  expect(screen.getByText('Green card')).toBeOnTheScreen();
});

test('the lock is off by default', async () => {
  await returnAfterMinutes(await renderApp(CASE_LIST), 3);

  expect(screen.getByText('Green card')).toBeOnTheScreen();
});

test('setting the clock back does not avoid the lock', async () => {
  const services = await renderAppWithLock(CASE_LIST);
  services.deviceAuthentication.setOutcome('failure');

  await leaveAndReturn(services, () => {
    services.clock.advanceTime(THREE_MINUTES_MS);
    services.clock.setDateTime('2027-01-07T10:00');
  });

  expect(screen.getByRole('heading')).toHaveTextContent('Casefold is locked');
});

test('a deep link at launch renders no content while locked', async () => {
  await renderAppWithLock({ ...CASE_LIST, url: '/cases/case-1', outcome: 'failure' });

  expect(screen.queryByText('Green card', { includeHiddenElements: true })).toBeNull();
});

test('a deep link at launch opens after unlocking', async () => {
  await unlockApp(
    await renderAppWithLock({ ...CASE_LIST, url: '/cases/case-1', outcome: 'failure' }),
  );

  expect(screen.getByRole('heading', { name: 'Green card' })).toBeOnTheScreen();
});

test('a prompt that cannot open says so', async () => {
  const { deviceAuthentication } = await renderAppWithLock({ outcome: 'failure' });
  jest.spyOn(deviceAuthentication, 'authenticateUser').mockRejectedValue(new Error('No activity'));

  await pressButton('Unlock');

  expect(screen.getByText(/could not check that it is you/)).toBeOnTheScreen();
});

test('without a device passcode the app opens with a notice', async () => {
  await renderAppWithLock({ ...CASE_LIST, outcome: 'notEnrolled' });

  expect(screen.getByText('Green card')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/App lock is now off/);
});

test('a new installation clears the lock flag of an earlier one', async () => {
  const services = createFakeServices();
  await writeLockFlag(services, true);

  await launchApp(services);

  expect(await readLockFlag(services)).toBe(false);
});

describe('the App lock switch', () => {
  test.each([
    ['success', true],
    ['failure', false],
  ])('turned on with authentication %s stores isEnabled=%s', async (outcome, expected) => {
    const services = await renderApp({ url: '/settings' });
    services.deviceAuthentication.setOutcome(outcome);

    await setSwitch('App lock', true);

    expect(await readLockFlag(services)).toBe(expected);
  });

  test.each([
    ['success', false],
    ['failure', true],
  ])('turned off with authentication %s stores isEnabled=%s', async (outcome, expected) => {
    const services = await renderAppWithLock({ url: '/settings' });
    services.deviceAuthentication.setOutcome(outcome);

    await setSwitch('App lock', false);

    expect(await readLockFlag(services)).toBe(expected);
  });

  test('says that it needs a device passcode', async () => {
    const { deviceAuthentication } = await renderApp({ url: '/settings' });
    deviceAuthentication.setOutcome('notEnrolled');

    await setSwitch('App lock', true);

    expect(screen.getByRole('alert')).toHaveTextContent(/Set one in your phone’s settings/);
  });

  test('controls the protection of the app switcher', async () => {
    const { screenPrivacy } = await renderAppWithLock({ url: '/settings' });
    expect(screenPrivacy.isEnabled()).toBe(true);

    await setSwitch('App lock', false);

    expect(screenPrivacy.isEnabled()).toBe(false);
  });
});
