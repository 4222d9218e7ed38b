import assert from 'node:assert/strict';
import { deleteCase } from '../../../lib/cases/caseOperations.js';
import { launchRepository } from '../../../lib/storage/launchRepository.js';
import { createRepository } from '../../../lib/storage/repository.js';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import {
  getComparableState,
  RELAUNCH_BY_DESCRIPTION,
  seedProcess,
  testEveryFault,
} from '../../support/faultSweep.js';
import { assertHealthyLaunch } from '../../support/integrity.js';
import { CRASH_AFTER_JOURNAL_WRITE } from '../../support/simulatedDevice.js';

async function crashAfterJournalWrite(device) {
  const { repository, setFault } = await seedProcess(device, FAMILY_RECORDS);
  setFault(CRASH_AFTER_JOURNAL_WRITE);
  await repository.commit(deleteCase, { id: 'case-1' });
}

const PREPARATION_BY_LAUNCH = {
  'the first launch': async () => undefined,
  'an ordinary launch': (device) => seedProcess(device, FAMILY_RECORDS),
  'a launch with a pending journal': crashAfterJournalWrite,
};

for (const [launchName, prepareDevice] of Object.entries(PREPARATION_BY_LAUNCH)) {
  const scenario = {
    async setUp(device) {
      await prepareDevice(device);
      const appProcess = device.startProcess();
      return { ...appProcess, repository: createRepository(appProcess.services) };
    },
    run: ({ repository, services }) => launchRepository(repository, services),
  };

  for (const [description, relaunch] of Object.entries(RELAUNCH_BY_DESCRIPTION)) {
    const testName = `${launchName} changes no record, with a relaunch ${description}`;
    testEveryFault(testName, scenario, async (result, faultlessResult) => {
      const { repository, services } = await relaunch(result);

      await assertHealthyLaunch(repository, services);
      assert.deepEqual(
        getComparableState(repository),
        getComparableState(faultlessResult.repository),
      );
    });
  }
}
