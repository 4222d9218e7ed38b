import { putRecord } from '../storage/changeSet.js';
import { listRecords } from '../storage/selectors.js';

/** Returns the changes that clear `documentId` wherever it names one of `documents`. */
export function unlinkDocuments(state, documents) {
  const documentIds = new Set(documents.map(({ id }) => id));
  return ['milestones', 'checklistItems'].flatMap((collection) =>
    listRecords(state[collection])
      .filter((record) => documentIds.has(record.documentId))
      .map((record) => putRecord(collection, { ...record, documentId: null })),
  );
}
