import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { selectLinkedReminder } from '../reminders/linkedReminders.js';
import { listRecords, selectRecord, selectRecords } from '../storage/selectors.js';
import { countCaseContent } from './caseLists.js';

/**
 * Returns `{ documentRecord, linkingCases }` for each document of the case `caseId` to which a
 * milestone or checklist item of another case links.
 */
export function listSharedDocuments(state, caseId) {
  const linkingRecords = [
    ...listRecords(state.milestones),
    ...listRecords(state.checklistItems),
  ].filter((record) => record.documentId !== null && record.caseId !== caseId);
  const recordsByDocumentId = groupBy(linkingRecords, 'documentId');

  return selectRecords(state, 'documents', caseId)
    .filter(({ id }) => Object.hasOwn(recordsByDocumentId, id))
    .map((documentRecord) => ({
      documentRecord,
      linkingCases: uniqBy(recordsByDocumentId[documentRecord.id], 'caseId').map((record) =>
        selectRecord(state, 'cases', { id: record.caseId }),
      ),
    }));
}

/** Returns `{ collection, count }` for the content that `deleteCase` deletes for the same input. */
export function countDeletedContent(state, { id, keepsSharedDocuments }) {
  const keptDocuments = keepsSharedDocuments ? listSharedDocuments(state, id) : [];
  const keptCountByCollection = {
    documents: keptDocuments.length,
    reminders: keptDocuments.filter(({ documentRecord }) =>
      selectLinkedReminder(state, documentRecord),
    ).length,
  };
  return countCaseContent(state, id)
    .map(({ collection, count }) => ({
      collection,
      count: count - (keptCountByCollection[collection] ?? 0),
    }))
    .filter(({ count }) => count > 0);
}
