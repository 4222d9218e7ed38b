import isEqual from 'lodash/isEqual.js';
import { unlinkDocuments } from '../documents/documentLinks.js';
import { putDatedRecord } from '../reminders/linkedReminders.js';
import { putRecord, removeRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { selectRecord, selectRecords } from '../storage/selectors.js';
import { addTemplateLines } from '../templates/templateOperations.js';
import { listSharedDocuments } from './caseDeletion.js';
import { applyCaseToStep } from './filingSteps.js';

function updateFilingSteps(state, { caseRecord, previousCase }, context) {
  return selectRecords(state, 'milestones', caseRecord.id).flatMap((previousRecord) => {
    const record = applyCaseToStep(previousRecord, caseRecord, previousCase);
    return isEqual(record, previousRecord)
      ? []
      : putDatedRecord(state, { type: 'milestone', previousRecord, record }, context);
  });
}

/** Creates or updates the case `id`, and adds the records of `templateLines` to it. */
export function saveCase(state, { id, values, templateLines = [] }, context) {
  const previousCase = selectRecord(state, 'cases', { id });
  const baseRecord = previousCase ?? { id, createdAt: context.timestamp };
  const caseRecord = { ...baseRecord, ...values, updatedAt: context.timestamp };
  return [
    putRecord('cases', caseRecord),
    ...updateFilingSteps(state, { caseRecord, previousCase }, context),
    ...addTemplateLines(state, { caseRecord, lines: templateLines }, context),
  ];
}

function unassignSharedDocuments(state, caseId, context) {
  return listSharedDocuments(state, caseId).flatMap(({ documentRecord: previousRecord }) => {
    const record = { ...previousRecord, caseId: null };
    return putDatedRecord(state, { type: 'document', previousRecord, record }, context);
  });
}

function unlinkSharedDocuments(state, caseId) {
  const linkChanges = unlinkDocuments(state, selectRecords(state, 'documents', caseId));
  return linkChanges.filter((change) => change.partitionId !== caseId);
}

/**
 * Deletes the case `id` and its records. With `keepsSharedDocuments`, the documents to which other
 * cases link remain, without a case; otherwise they are deleted and those links are cleared.
 */
export function deleteCase(state, { id, keepsSharedDocuments = false }, context) {
  const removals = COLLECTION_NAMES.flatMap((collection) =>
    selectRecords(state, collection, id).map((record) => removeRecord(collection, record)),
  );
  const sharedDocumentChanges = keepsSharedDocuments
    ? unassignSharedDocuments(state, id, context)
    : unlinkSharedDocuments(state, id);
  return [...removals, ...sharedDocumentChanges];
}
