import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveMilestone } from '../../../lib/milestones/milestoneOperations.js';
import { corruptValues, recoverDevice, seedDevice } from '../../support/recovery.js';

const REMINDER_ID = 'reminder-milestone-1';

function editMilestone(repository, values) {
  return repository.commit(saveMilestone, { id: 'milestone-1', caseId: 'case-1', values });
}

async function recoverWithoutSnapshot(lostKey) {
  const { device } = await seedDevice({ hasSnapshot: false });
  corruptValues(device, [lostKey]);
  return recoverDevice(device);
}

test('the records of a lost case are kept in a new case', async () => {
  const { findRecord } = await recoverWithoutSnapshot('cases:case-1');

  const { caseId } = findRecord('milestones', 'milestone-1');
  assert.equal(findRecord('cases', caseId).title, 'Recovered case 1');
});

test('the document of a lost profile becomes unassigned', async () => {
  const { findRecord } = await recoverWithoutSnapshot('profiles:none');

  assert.equal(findRecord('documents', 'passport').profileId, null);
});

test('a link to a lost document is cleared', async () => {
  const { findRecord } = await recoverWithoutSnapshot('documents:case-1');

  assert.equal(findRecord('checklistItems', 'item-2').documentId, null);
});

test('the reminder of a lost milestone keeps its date as a standalone reminder', async () => {
  const { findRecord } = await recoverWithoutSnapshot('milestones:case-1');

  const { fireAt, linkedRecord } = findRecord('reminders', REMINDER_ID);
  assert.deepEqual({ fireAt, linkedRecord }, { fireAt: '2027-03-04T09:00', linkedRecord: null });
});

test('a reminder from the snapshot takes the newer date of its milestone', async () => {
  const { device, repository } = await seedDevice();
  await editMilestone(repository, { date: '2027-02-15' });
  corruptValues(device, ['reminders:case-1']);

  const { findRecord } = await recoverDevice(device);

  assert.equal(findRecord('reminders', REMINDER_ID).fireAt, '2027-02-15T09:00');
});

test('a milestone from the snapshot takes the newer date of its reminder', async () => {
  const { device, repository } = await seedDevice();
  await editMilestone(repository, { date: '2027-02-15' });
  corruptValues(device, ['milestones:case-1']);

  const { findRecord } = await recoverDevice(device);

  assert.equal(findRecord('milestones', 'milestone-1').date, '2027-02-15');
});

test('a milestone from the snapshot takes a start time that only its reminder holds', async () => {
  const { device, repository } = await seedDevice();
  await editMilestone(repository, { type: 'appointment', startTime: '07:30' });
  corruptValues(device, ['milestones:case-1']);

  const { findRecord } = await recoverDevice(device);

  assert.equal(findRecord('milestones', 'milestone-1').startTime, '07:30');
});

test('a reminder from the snapshot is dropped when its milestone no longer has a date', async () => {
  const { device, repository } = await seedDevice();
  await editMilestone(repository, { date: null });
  corruptValues(device, ['reminders:case-1']);

  const { findRecord } = await recoverDevice(device);

  assert.equal(findRecord('reminders', REMINDER_ID), undefined);
});
