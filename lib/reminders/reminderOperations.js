import { removeRecord, replaceRecord } from '../storage/changeSet.js';
import { selectRecord } from '../storage/selectors.js';

/** Creates or updates a standalone reminder. `values.caseId` moves it from the case `caseId`. */
export function saveReminder(state, { id, caseId, values }) {
  const previousRecord = selectRecord(state, 'reminders', { id, caseId });
  return replaceRecord('reminders', previousRecord, { id, caseId, ...previousRecord, ...values });
}

export function deleteReminder(state, reference) {
  return [removeRecord('reminders', reference)];
}
