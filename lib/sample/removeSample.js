import { updateSettings } from '../settings/settings.js';
import { removeRecord, replaceRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { listRecords, selectRecord } from '../storage/selectors.js';
import { isBundledRecord } from './sampleIds.js';

const REFERENCE_FIELDS = ['caseId', 'profileId', 'documentId', 'checklistItemId'];

/** The user's own documents, scans and reminders outlive the sample case that holds them. */
function isRemoved(state, collection, record) {
  if (record.linkedRecord?.type === 'document') {
    return record.isSample && isBundledRecord(record.linkedRecord);
  }
  const isStandaloneReminder = collection === 'reminders' && record.linkedRecord === null;
  if (collection === 'documents' || record.draftType === 'scan' || isStandaloneReminder) {
    return record.isSample && isBundledRecord(record);
  }
  return record.isSample || selectRecord(state, 'cases', { id: record.caseId })?.isSample;
}

function detachRecord(collection, record, removedIds) {
  const danglingFields = REFERENCE_FIELDS.filter((field) => removedIds.has(record[field]));
  if (danglingFields.length === 0 && !record.isSample) {
    return [];
  }
  const clearedValues = Object.fromEntries(danglingFields.map((field) => [field, null]));
  return replaceRecord(collection, record, { ...record, ...clearedValues, isSample: false });
}

/** Deletes the sample records, and clears the references that other records hold to them. */
export function removeSample(state) {
  const entries = COLLECTION_NAMES.flatMap((collection) =>
    listRecords(state[collection]).map((record) => ({ collection, record })),
  );
  const removedIds = new Set(
    entries
      .filter(({ collection, record }) => isRemoved(state, collection, record))
      .map(({ record }) => record.id),
  );
  const recordChanges = entries.flatMap(({ collection, record }) =>
    removedIds.has(record.id)
      ? [removeRecord(collection, record)]
      : detachRecord(collection, record, removedIds),
  );
  return [...recordChanges, ...updateSettings(state, { sampleLoaded: false })];
}
