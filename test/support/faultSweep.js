// A scenario is `{ setUp(device), run(context) }`. `setUp` returns the context, which includes the
// result of `device.startProcess()`, and `run` is the operation into which faults are injected.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { selectSettings, updateSettings } from '../../lib/settings/settings.js';
import { assertHealthyLaunch } from './integrity.js';
import { launchScheduler } from './notificationScheduler.js';
import { openRepository, seedRepository } from './repository.js';
import { createSimulatedDevice, FAULT_MODES, PLATFORMS } from './simulatedDevice.js';

/** Returns the result of `device.startProcess(fault)` with its launched `repository`. */
export async function launchProcess(device, fault) {
  const appProcess = device.startProcess(fault);
  return { ...appProcess, repository: await openRepository(appProcess.services) };
}

/** Like `launchProcess`, and also stores `records` and schedules their notifications. */
export async function seedProcess(device, records) {
  const appProcess = device.startProcess();
  const { repository, services } = await seedRepository(records, appProcess.services);
  await launchScheduler({ repository, services });
  return { ...appProcess, repository };
}

async function runScenario(scenario, platform, fault) {
  const device = createSimulatedDevice(platform);
  const context = await scenario.setUp(device);
  context.setFault(fault);
  const [{ status, reason }] = await Promise.allSettled([scenario.run(context)]);
  return { ...context, device, hasSucceeded: status === 'fulfilled', error: reason };
}

/**
 * Declares one test per platform and fault mode. Each fails the Nth disk access of the scenario, for
 * every N, and calls `verify(result, faultlessResult)`. A result is the scenario's context with
 * `device` and `hasSucceeded`.
 */
export function testEveryFault(name, scenario, verify) {
  async function sweepFaults(platform, mode) {
    const faultlessResult = await runScenario(scenario, platform, null);
    assert.ifError(faultlessResult.error);
    const accessCount = faultlessResult.getAccessCount();
    assert.ok(accessCount > 0);

    for (let accessIndex = 0; accessIndex < accessCount; accessIndex += 1) {
      const result = await runScenario(scenario, platform, { mode, accessIndex });
      await verify({ ...result, mode }, faultlessResult).catch((cause) => {
        throw new Error(`Fault at accessIndex=${accessIndex}: ${cause.message}`, { cause });
      });
    }
    return accessCount;
  }

  for (const platform of PLATFORMS) {
    for (const mode of FAULT_MODES) {
      test(`${name} (${platform}, ${mode})`, async (context) => {
        context.diagnostic(`faultCount=${await sweepFaults(platform, mode)}`);
      });
    }
  }
}

async function commitAndRelaunch({ device, mode, ...faultyProcess }) {
  const canCommit = mode !== 'crash' && faultyProcess.repository.statusStore.getState() === 'ready';
  const appProcess = canCommit ? faultyProcess : await launchProcess(device);
  appProcess.setFault(null);
  await appProcess.repository.commit(updateSettings, { theme: 'dark' });
  const relaunched = await launchProcess(device);
  assert.equal(selectSettings(relaunched.repository.store.getState()).theme, 'dark');
  return relaunched;
}

export const RELAUNCH_BY_DESCRIPTION = {
  'at once': ({ device }) => launchProcess(device),
  'on a full disk': ({ device }) => launchProcess(device, { mode: 'full disk', accessIndex: 0 }),
  'after one more commit': commitAndRelaunch,
};

/** Omits the settings, which the further commit changes, and file names, which are random. */
export function getComparableState(repository) {
  const state = { ...repository.store.getState(), settings: null };
  return JSON.parse(
    JSON.stringify(state).replaceAll(/documents\/[\da-f-]{36}/g, 'documents/random'),
  );
}

/** Declares the tests that every fault leaves wholly the old state or wholly the new state. */
export function testAtomicity(name, scenario) {
  async function setUp(device) {
    const context = await scenario.setUp(device);
    return { ...context, oldState: getComparableState(context.repository) };
  }

  for (const [description, relaunch] of Object.entries(RELAUNCH_BY_DESCRIPTION)) {
    const testName = `${name} is atomic, with a relaunch ${description}`;
    testEveryFault(testName, { ...scenario, setUp }, async (result, faultlessResult) => {
      const newState = getComparableState(faultlessResult.repository);
      const displayedState = getComparableState(result.repository);
      const allowedStates = result.hasSucceeded ? [newState] : [result.oldState, newState];

      const { repository, services } = await relaunch(result);

      await assertHealthyLaunch(repository, services);
      assert.deepEqual(getComparableState(repository), displayedState);
      assert.ok(allowedStates.some((state) => isDeepStrictEqual(state, displayedState)));
    });
  }
}
