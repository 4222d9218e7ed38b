import { applyStepToCase, isFilingStep } from '../cases/filingSteps.js';
import { splitDateTime } from '../dates/calendarDates.js';
import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { putRecord } from '../storage/changeSet.js';
import { getNextOrder, requireRecord, selectRecord, selectRecords } from '../storage/selectors.js';

function createMilestone(state, { id, caseId }) {
  const { isSample } = requireRecord(state, 'cases', { id: caseId });
  return { id, caseId, isSample, order: getNextOrder(selectRecords(state, 'milestones', caseId)) };
}

function updateCaseFiling(state, { previousRecord, record }, { timestamp }) {
  const caseRecord = requireRecord(state, 'cases', { id: record.caseId });
  if (!isFilingStep(record, caseRecord)) {
    return [];
  }
  const updatedCase = applyStepToCase(caseRecord, record, previousRecord);
  return [putRecord('cases', { ...updatedCase, updatedAt: timestamp })];
}

/** Creates or updates a milestone. See `putDatedRecord` for `values.notificationOffsetDays`. */
export function saveMilestone(state, { id, caseId, values }, context) {
  const { notificationOffsetDays, ...fields } = values;
  const previousRecord = selectRecord(state, 'milestones', { id, caseId });
  const record = { ...(previousRecord ?? createMilestone(state, { id, caseId })), ...fields };
  const input = { type: 'milestone', previousRecord, record, notificationOffsetDays };
  return [...putDatedRecord(state, input, context), ...updateCaseFiling(state, input, context)];
}

/**
 * Marks a milestone done. An undated step takes the current date. Other types stay undated, since
 * that date would make them overdue once they are reopened.
 */
export function completeMilestone(state, { id, caseId }, context) {
  const { type, date } = requireRecord(state, 'milestones', { id, caseId });
  const defaultDate = type === 'step' ? splitDateTime(context.currentDateTime).date : null;
  const values = { state: 'done', date: date ?? defaultDate };
  return saveMilestone(state, { id, caseId, values }, context);
}

/** Marks a milestone planned for `date`, which may be null. */
export function reopenMilestone(state, { id, caseId, date }, context) {
  requireRecord(state, 'milestones', { id, caseId });
  return saveMilestone(state, { id, caseId, values: { state: 'planned', date } }, context);
}

export function deleteMilestone(state, reference) {
  return removeDatedRecord(state, 'milestone', reference);
}
