import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
import { getComparableState, launchProcess, testEveryFault } from '../../support/faultSweep.js';
import { assertHealthyLaunch } from '../../support/integrity.js';
import { corruptValues, runRecovery, seedDevice } from '../../support/recovery.js';
import { createSimulatedDevice } from '../../support/simulatedDevice.js';

// A recovery that started over without the key count in `metadata` would bring `case-2` back.
async function launchDamagedProcess(device) {
  const { repository } = await seedDevice({ device });
  await repository.commit(deleteCase, { id: 'case-2' });
  corruptValues(device, ['documents:case-1', 'milestones:case-1']);
  return { ...(await launchProcess(device)), expectedState: getComparableState(repository) };
}

const SCENARIO = { setUp: launchDamagedProcess, run: runRecovery };

async function assertRecoverable(appProcess, { device, expectedState }) {
  if (appProcess.repository.statusStore.getState() === 'damaged') {
    await runRecovery(appProcess);
  }
  const { repository, services } = await launchProcess(device);
  await assertHealthyLaunch(repository, services);
  assert.deepEqual(getComparableState(repository), expectedState);
}

testEveryFault('an interrupted recovery loses nothing after a relaunch', SCENARIO, async (result) =>
  assertRecoverable(await launchProcess(result.device), result),
);

testEveryFault('a failed recovery loses nothing when it is retried', SCENARIO, async (result) => {
  result.setFault(null);
  await assertRecoverable(result, result);
});

test('recovery writes the metadata last', async (context) => {
  const appProcess = await launchDamagedProcess(createSimulatedDevice('ios'));
  const multiSet = context.mock.method(appProcess.services.keyValueStorage, 'multiSet');

  await runRecovery(appProcess);

  const writtenKeys = multiSet.mock.calls.flatMap((call) => call.arguments[0].map(([key]) => key));
  assert.equal(writtenKeys.indexOf('metadata'), writtenKeys.length - 1);
});

test('the process that ran a recovery can commit', async () => {
  const appProcess = await launchDamagedProcess(createSimulatedDevice('ios'));
  await runRecovery(appProcess);

  await appProcess.repository.commit(deleteCase, { id: 'case-1' });

  await assertHealthyLaunch(appProcess.repository, appProcess.services);
});

test('recovery is refused for a healthy store', async () => {
  await assert.rejects(runRecovery(await seedDevice()), /status=ready/);
});
