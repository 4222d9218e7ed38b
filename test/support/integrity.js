import assert from 'node:assert/strict';
import { toLocalDateTime } from '../../lib/dates/calendarDates.js';
import { listDocumentPaths, listDraftPaths } from '../../lib/documents/documentPaths.js';
import { COLLECTION_BY_TYPE, getDatedFields } from '../../lib/reminders/linkedReminders.js';
import { planNotifications } from '../../lib/reminders/notificationPlan.js';
import { listRecords, selectRecord } from '../../lib/storage/selectors.js';
import { launchScheduler } from './notificationScheduler.js';

const COLLECTION_BY_REFERENCE_FIELD = {
  caseId: 'cases',
  profileId: 'profiles',
  documentId: 'documents',
};

function assertReferencesResolve(state) {
  const records = Object.values(state).flatMap(listRecords);
  for (const [field, collection] of Object.entries(COLLECTION_BY_REFERENCE_FIELD)) {
    const ids = listRecords(state[collection]).map(({ id }) => id);
    const danglingRecords = records.filter(
      (record) => record[field] && !ids.includes(record[field]),
    );
    assert.deepEqual(danglingRecords, []);
  }
}

function assertUniqueIds(state) {
  for (const partitions of Object.values(state)) {
    const ids = listRecords(partitions).map(({ id }) => id);
    assert.deepEqual(ids, [...new Set(ids)]);
  }
}

function assertRemindersMatchRecords(state) {
  const linkedReminders = listRecords(state.reminders).filter(({ linkedRecord }) => linkedRecord);
  for (const { linkedRecord, caseId, fireAt, done } of linkedReminders) {
    const { type, id } = linkedRecord;
    const record = selectRecord(state, COLLECTION_BY_TYPE[type], { id, caseId });
    assert.ok(record, `No ${type} with id=${id} in caseId=${caseId}`);
    const fields = getDatedFields(type, record);
    assert.deepEqual([fireAt, done], [`${fields.date}T${fields.time ?? '09:00'}`, fields.done]);
  }
}

export function assertNoDanglingReference(state) {
  assertReferencesResolve(state);
  assertUniqueIds(state);
  assertRemindersMatchRecords(state);
}

/** Asserts that every referenced file exists, and that every document file is referenced. */
export async function assertFilesMatchRecords(state, { files }) {
  const referencedPaths = [
    ...listRecords(state.documents).flatMap(listDocumentPaths),
    ...listRecords(state.drafts).flatMap(listDraftPaths),
  ];
  const storedPaths = (await files.listPaths()).filter((path) => path.startsWith('documents/'));
  assert.deepEqual(new Set(storedPaths), new Set(referencedPaths));
}

async function assertNotificationsMatchRecords(repository, services) {
  await launchScheduler({ repository, services });
  const { expectedNotifications } = planNotifications(
    repository.store.getState(),
    toLocalDateTime(services.clock.getCurrentInstant()),
    (translationKey) => translationKey,
  );
  const describeAll = (notifications) =>
    notifications.map(({ instant, data }) => `${instant.toISOString()} ${data.reminderId}`).sort();
  assert.deepEqual(
    describeAll(services.notifications.listScheduled()),
    describeAll(expectedNotifications),
  );
}

/** Asserts what must hold after every launch of an undamaged store. */
export async function assertHealthyLaunch(repository, services) {
  assert.equal(repository.statusStore.getState(), 'ready');
  assertNoDanglingReference(repository.store.getState());
  await assertFilesMatchRecords(repository.store.getState(), services);
  await assertNotificationsMatchRecords(repository, services);
}
