import { replaceRecord } from './changeSet.js';

/** Each field that holds the id of another record, with the collection of that record. */
export const COLLECTION_BY_REFERENCE_FIELD = {
  caseId: 'cases',
  sourceCaseId: 'cases',
  profileId: 'profiles',
  documentId: 'documents',
  checklistItemId: 'checklistItems',
};

const REFERENCE_FIELDS = Object.keys(COLLECTION_BY_REFERENCE_FIELD);

/** Returns the changes that clear each reference of `record` for which `isDangling(id, field)`. */
export function clearReferences(collection, record, isDangling) {
  const danglingFields = REFERENCE_FIELDS.filter(
    (field) => record[field] && isDangling(record[field], field),
  );
  if (danglingFields.length === 0) {
    return [];
  }
  const clearedValues = Object.fromEntries(danglingFields.map((field) => [field, null]));
  return replaceRecord(collection, record, { ...record, ...clearedValues });
}
