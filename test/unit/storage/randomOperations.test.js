import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  array,
  assert as assertProperty,
  asyncProperty,
  constantFrom,
  nat,
  option,
  record,
} from 'fast-check';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import { launchProcess, seedProcess } from '../../support/faultSweep.js';
import { assertHealthyLaunch } from '../../support/integrity.js';
import { runSteps, stepsArbitrary } from '../../support/randomOperations.js';
import { createSimulatedDevice, FAULT_MODES, PLATFORMS } from '../../support/simulatedDevice.js';

const faultArbitrary = record({ mode: constantFrom(...FAULT_MODES), accessIndex: nat(30) });
const processArbitrary = record({
  steps: stepsArbitrary,
  fault: option(faultArbitrary, { freq: 2 }),
});

function assertInjectedFailure(error) {
  assert.ok(
    error.messageKey === 'errors.saveFailed' || error.message.startsWith('Injected'),
    error,
  );
}

for (const platform of PLATFORMS) {
  test(`after random operations, faults and relaunches, storage equals memory (${platform})`, async () => {
    async function runProcesses(processes) {
      const device = createSimulatedDevice(platform);
      let appProcess = await seedProcess(device, FAMILY_RECORDS);
      for (const { steps, fault } of processes) {
        appProcess.setFault(fault);
        for (const step of steps) {
          await runSteps(appProcess, [step]).catch(fault ? assertInjectedFailure : assert.ifError);
        }
        const expectedState = appProcess.repository.store.getState();

        appProcess = await launchProcess(device);

        await assertHealthyLaunch(appProcess.repository, appProcess.services);
        assert.deepEqual(appProcess.repository.store.getState(), expectedState);
      }
    }

    await assertProperty(asyncProperty(array(processArbitrary), runProcesses), {
      seed: 1,
      numRuns: 60,
    });
  });
}
