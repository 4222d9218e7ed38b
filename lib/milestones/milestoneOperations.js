import { putDatedRecord, removeDatedRecord } from '../reminders/linkedReminders.js';
import { getNextOrder, requireRecord, selectRecord, selectRecords } from '../storage/selectors.js';

function createMilestone(state, { id, caseId }) {
  const { isSample } = requireRecord(state, 'cases', { id: caseId });
  return { id, caseId, isSample, order: getNextOrder(selectRecords(state, 'milestones', caseId)) };
}

/** Creates or updates a milestone. See `putDatedRecord` for `values.notificationOffsetDays`. */
export function saveMilestone(state, { id, caseId, values }, context) {
  const { notificationOffsetDays, ...fields } = values;
  const previousRecord = selectRecord(state, 'milestones', { id, caseId });
  const record = { ...(previousRecord ?? createMilestone(state, { id, caseId })), ...fields };
  return putDatedRecord(
    state,
    { type: 'milestone', previousRecord, record, notificationOffsetDays },
    context,
  );
}

export function deleteMilestone(state, reference) {
  return removeDatedRecord(state, 'milestone', reference);
}
