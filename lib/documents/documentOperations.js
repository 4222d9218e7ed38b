import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { remainsSample } from '../sample/remainsSample.js';
import { removeRecordIfExists, replaceRecord } from '../storage/changeSet.js';
import { selectRecord } from '../storage/selectors.js';
import { unlinkDocuments } from './documentLinks.js';
import { UNKNOWN_PAGE_COUNT } from './pageCount.js';

/** A draft has the `caseId` and `isSample` of the scan that it edits, so both are deleted together. */
function updateEditDraft(state, previousRecord, { caseId, isSample }) {
  const draft = previousRecord && selectRecord(state, 'drafts', previousRecord);
  return draft ? replaceRecord('drafts', draft, { ...draft, caseId, isSample }) : [];
}

/** Creates or updates a document whose files are stored. `values.caseId` moves it from `caseId`. */
export function saveDocument(state, { id, caseId, values }, context) {
  const { notificationOffsetDays, ...fields } = values;
  const previousRecord = selectRecord(state, 'documents', { id, caseId });
  const record = { id, caseId, createdAt: context.timestamp, ...previousRecord, ...fields };
  record.isSample = fields.isSample ?? remainsSample(state, previousRecord, record);
  const datedRecord = { type: 'document', previousRecord, record, notificationOffsetDays };
  return [
    ...putDatedRecord(state, datedRecord, context),
    ...updateEditDraft(state, previousRecord, record),
  ];
}

/** Stores the `pageCount` that the viewer reports, if the PDF was not counted at import. */
export function saveMissingPageCount(state, { id, caseId, pageCount }, context) {
  const isMissing = selectRecord(state, 'documents', { id, caseId })?.pages === UNKNOWN_PAGE_COUNT;
  return isMissing
    ? saveDocument(state, { id, caseId, values: { pages: pageCount } }, context)
    : [];
}

export function deleteDocument(state, reference) {
  return [
    ...removeDatedRecord(state, 'document', reference),
    ...unlinkDocuments(state, [reference]),
    ...removeRecordIfExists(state, 'drafts', reference),
  ];
}
