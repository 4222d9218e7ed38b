import { getDefaultOffsetDays } from '../milestones/milestoneDefaults.js';
import { saveMilestone } from '../milestones/milestoneOperations.js';
import { getNextOrder, selectRecords } from '../storage/selectors.js';

/**
 * Stores the bounds of a filing window as milestones of the case `caseId`, except those that it
 * already has. USCIS rejects an early filing, so `startDate` is a step that notifies only on its
 * day and is never overdue.
 */
export function saveFilingWindow(state, input, context) {
  const { caseId, startDate, startName, endDate, endName } = input;
  const milestones = selectRecords(state, 'milestones', caseId);
  const firstOrder = getNextOrder(milestones);
  const isStored = ({ name, date }) =>
    milestones.some((milestone) => milestone.name === name && milestone.date === date);
  const bounds = [
    { type: 'step', name: startName, date: startDate, notificationOffsetDays: [] },
    {
      type: 'deadline',
      name: endName,
      date: endDate,
      notificationOffsetDays: getDefaultOffsetDays('deadline'),
    },
  ];

  return bounds
    .filter((bound) => bound.date !== null && !isStored(bound))
    .flatMap((bound, index) => {
      const values = { ...bound, state: 'planned', order: firstOrder + index };
      return saveMilestone(state, { id: context.createId(), caseId, values }, context);
    });
}
