import { millisecondsInMinute } from 'date-fns/constants';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { writeLockFlag } from '../../lib/appLock/lockFlag.js';
import { leaveAndReturn } from './foreground.js';
import { renderApp } from './renderApp.js';
import { pressButton } from './userActions.js';

/** Like `renderApp`, with the app lock on. `outcome` answers the prompt at launch. */
export async function renderAppWithLock({
  outcome = 'success',
  services = createFakeServices(),
  ...options
} = {}) {
  await writeLockFlag(services, true);
  services.deviceAuthentication.setOutcome(outcome);
  return renderApp({ ...options, services });
}

/** Returns from `minuteCount` minutes in the background, and cancels any prompt. */
export function returnAfterMinutes(services, minuteCount) {
  services.deviceAuthentication.setOutcome('failure');
  return leaveAndReturn(services, () =>
    services.clock.advanceTime(minuteCount * millisecondsInMinute),
  );
}

export function unlockApp({ deviceAuthentication }) {
  deviceAuthentication.setOutcome('success');
  return pressButton('Unlock');
}
