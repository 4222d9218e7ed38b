import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { selectRecord } from '../storage/selectors.js';
import { unlinkDocuments } from './documentLinks.js';

/** Creates or updates a document whose files are stored. `values.caseId` moves it from `caseId`. */
export function saveDocument(state, { id, caseId, values }, context) {
  const { notificationOffsetDays, ...fields } = values;
  const previousRecord = selectRecord(state, 'documents', { id, caseId });
  const record = { id, caseId, createdAt: context.timestamp, ...previousRecord, ...fields };
  return putDatedRecord(
    state,
    { type: 'document', previousRecord, record, notificationOffsetDays },
    context,
  );
}

export function deleteDocument(state, reference) {
  return [
    ...removeDatedRecord(state, 'document', reference),
    ...unlinkDocuments(state, [reference]),
  ];
}
