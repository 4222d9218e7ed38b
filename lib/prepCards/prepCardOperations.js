import { putRecord, removeRecord } from '../storage/changeSet.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';

/** Creates or updates the card `id`. A new card of a sample case is a sample too. */
export function savePrepCard(state, { id, caseId, values }) {
  const { isSample } = requireRecord(state, 'cases', { id: caseId });
  const baseRecord = selectRecord(state, 'prepCards', { id, caseId }) ?? { id, caseId, isSample };
  return [putRecord('prepCards', { ...baseRecord, ...values })];
}

export function incrementPractisedCount(state, reference) {
  const card = requireRecord(state, 'prepCards', reference);
  return [putRecord('prepCards', { ...card, practisedCount: card.practisedCount + 1 })];
}

export function deletePrepCard(state, reference) {
  return [removeRecord('prepCards', reference)];
}
