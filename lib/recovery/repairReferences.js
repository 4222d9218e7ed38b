// Each function returns the change set that resolves one kind of dangling reference in `state`.
import mapValues from 'lodash/mapValues.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { caseSchema } from '../cases/caseSchema.js';
import { putRecord } from '../storage/changeSet.js';
import { COLLECTION_NAMES } from '../storage/collections.js';
import { clearReferences, COLLECTION_BY_REFERENCE_FIELD } from '../storage/references.js';
import { listRecords, selectRecord } from '../storage/selectors.js';

/** Gives the records of a lost case a new case with its id, so that their dates stay visible. */
export function recreateMissingCases(state, { timestamp, t }) {
  const recordsWithoutCase = Object.values(state)
    .flatMap(listRecords)
    .filter(({ caseId }) => caseId && !selectRecord(state, 'cases', { id: caseId }));

  return uniqBy(recordsWithoutCase, 'caseId').map(({ caseId }, index) => {
    const caseRecord = v.parse(caseSchema, {
      id: caseId,
      title: t('storage.recovery.caseTitle', { number: index + 1 }),
      formType: '',
      status: 'in_progress',
      notes: '',
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    return putRecord('cases', caseRecord);
  });
}

export function clearDanglingFields(state) {
  const idsByField = mapValues(
    COLLECTION_BY_REFERENCE_FIELD,
    (collection) => new Set(listRecords(state[collection]).map(({ id }) => id)),
  );
  const isDangling = (id, field) => !idsByField[field].has(id);
  return COLLECTION_NAMES.flatMap((collection) =>
    listRecords(state[collection]).flatMap((record) =>
      clearReferences(collection, record, isDangling),
    ),
  );
}
