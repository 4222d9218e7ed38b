import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { millisecondsInMinute } from 'date-fns/constants';
import noop from 'lodash/noop.js';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createAppLock } from '../../../lib/appLock/appLock.js';
import { writeLockFlag } from '../../../lib/appLock/lockFlag.js';

const rejectCall = () => Promise.reject(new Error('The native module is unavailable'));

/** Launches with the lock on, where the first prompt has `outcome`. */
async function launchLock(outcome, services = createFakeServices()) {
  await writeLockFlag(services, true);
  services.deviceAuthentication.setOutcome(outcome);
  const appLock = createAppLock({ services, t: (key) => key, onPasscodeRemoved: noop });
  appLock.subscribeToAppStatus();
  await appLock.loadLock();
  await flushPromises();
  return { ...services, appLock, isLocked: () => appLock.store.getState().isLocked };
}

test('time spent inactive in the foreground does not lock', async () => {
  const { appState, clock, isLocked } = await launchLock('success');

  appState.setStatus('inactive');
  clock.advanceTime(3 * millisecondsInMinute);
  appState.setStatus('active');

  assert.equal(isLocked(), false);
});

test('a second background event does not restart the timeout', async () => {
  const { appState, clock, isLocked } = await launchLock('success');

  appState.setStatus('background');
  clock.advanceTime(3 * millisecondsInMinute);
  ['inactive', 'background', 'active'].forEach(appState.setStatus);

  assert.equal(isLocked(), true);
});

test('a short time in the background does not unlock a locked app', async () => {
  const { appState, isLocked } = await launchLock('failure');

  ['background', 'active'].forEach(appState.setStatus);
  await flushPromises();

  assert.equal(isLocked(), true);
});

for (const status of ['inactive', 'background']) {
  test(`canceling a prompt that made the app ${status} does not prompt again`, async () => {
    const { appState, deviceAuthentication } = await launchLock('pending');

    appState.setStatus(status);
    deviceAuthentication.setOutcome('failure');
    await flushPromises();
    appState.setStatus('active');
    await flushPromises();

    assert.equal(deviceAuthentication.promptMessages.length, 1);
  });
}

test('returning to a locked app prompts again', async () => {
  const { appState, deviceAuthentication } = await launchLock('failure');

  ['background', 'active'].forEach(appState.setStatus);
  await flushPromises();

  assert.equal(deviceAuthentication.promptMessages.length, 2);
});

test('a launch outside the foreground prompts once the app is active', async () => {
  const services = createFakeServices();
  services.appState.setStatus('inactive');
  const { appState, deviceAuthentication } = await launchLock('success', services);
  assert.equal(deviceAuthentication.promptMessages.length, 0);

  appState.setStatus('active');
  await flushPromises();

  assert.equal(deviceAuthentication.promptMessages.length, 1);
});

test('only one prompt is open at a time', async () => {
  const { appLock, deviceAuthentication } = await launchLock('pending');

  await appLock.unlockApp();

  assert.equal(deviceAuthentication.promptMessages.length, 1);
});

test('leaving during the prompt that turns the lock off still locks', async () => {
  const { appLock, appState, clock, deviceAuthentication, isLocked } = await launchLock('success');
  deviceAuthentication.setOutcome('pending');
  appLock.setEnabled(false);
  await flushPromises();

  appState.setStatus('background');
  clock.advanceTime(3 * millisecondsInMinute);
  appState.setStatus('active');

  assert.equal(isLocked(), true);
});

test('an unreadable lock flag keeps the app locked', async () => {
  const services = createFakeServices();
  services.secureStorage.getItem = rejectCall;

  const { isLocked } = await launchLock('failure', services);

  assert.equal(isLocked(), true);
});

test('without a passcode the app opens even if the lock flag cannot be deleted', async () => {
  const services = createFakeServices();
  services.secureStorage.deleteItem = rejectCall;

  const { isLocked } = await launchLock('notEnrolled', services);

  assert.equal(isLocked(), false);
});
