import assert from 'node:assert/strict';
import { finishRecovery, recoverRecords } from '../../lib/recovery/recoverRecords.js';
import { listRecords } from '../../lib/storage/selectors.js';
import { i18n } from '../../lib/text/i18n.js';
import { FAMILY_RECORDS } from './familyRecords.js';
import { launchProcess, seedProcess } from './faultSweep.js';
import { assertHealthyLaunch } from './integrity.js';
import { enterBackground } from './repository.js';
import { createSimulatedDevice } from './simulatedDevice.js';

/** Stores `FAMILY_RECORDS`, and returns the process with its `device`. */
export async function seedDevice({
  device = createSimulatedDevice('ios'),
  hasSnapshot = true,
} = {}) {
  const appProcess = await seedProcess(device, FAMILY_RECORDS);
  if (hasSnapshot) {
    await enterBackground(appProcess.repository, appProcess.services);
  }
  return { ...appProcess, device };
}

export function corruptValues(device, keys) {
  keys.forEach((key) => device.storedTextByName.set(key, '[{"id":'));
}

/** Runs both steps of recovery in a process that found damage, and returns the report. */
export async function runRecovery({ repository, services }) {
  const report = await recoverRecords(repository, services, i18n.t);
  await finishRecovery(repository, services);
  return report;
}

/** Recovers a damaged `device`, and asserts that its next launch is healthy. */
export async function recoverDevice(device) {
  const damagedProcess = await launchProcess(device);
  assert.equal(damagedProcess.repository.statusStore.getState(), 'damaged');
  const report = await runRecovery(damagedProcess);

  const { repository, services } = await launchProcess(device);
  await assertHealthyLaunch(repository, services);
  const state = repository.store.getState();
  const listCollection = (collection) => listRecords(state[collection]);
  const findRecord = (collection, id) =>
    listCollection(collection).find((record) => record.id === id);
  return { report, state, listCollection, findRecord };
}
