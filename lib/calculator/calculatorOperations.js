import { getDefaultOffsetDays } from '../milestones/milestoneDefaults.js';
import { saveMilestone } from '../milestones/milestoneOperations.js';
import { getNextOrder, selectRecords } from '../storage/selectors.js';

/** USCIS rejects an early filing, so `startDate` is a step that notifies only on its day. */
function listBounds({ startDate, startName, endDate, endName }) {
  return [
    { type: 'step', name: startName, date: startDate, notificationOffsetDays: [] },
    {
      type: 'deadline',
      name: endName,
      date: endDate,
      notificationOffsetDays: getDefaultOffsetDays('deadline'),
    },
  ].filter(({ date }) => date !== null);
}

function listChangedBounds(milestones, estimate) {
  const isStored = (bound) =>
    milestones.some(({ name, date }) => name === bound.name && date === bound.date);
  return listBounds(estimate).filter((bound) => !isStored(bound));
}

/** A done milestone records an earlier filing, such as a previous move, and is not replaced. */
function findPlannedEstimate(milestones, bound) {
  return milestones.find(({ name, state }) => name === bound.name && state === 'planned');
}

/** Returns the dated `milestones` that `saveFilingWindow` would move for `estimate`. */
export function listReplacedEstimates(milestones, estimate) {
  return listChangedBounds(milestones, estimate)
    .map((bound) => findPlannedEstimate(milestones, bound))
    .filter((milestone) => milestone?.date);
}

/**
 * Stores the bounds of a filing window as milestones of the case `caseId`. An earlier estimate of
 * the same bound moves to the new date, with its reminder.
 */
export function saveFilingWindow(state, { caseId, ...estimate }, context) {
  const milestones = selectRecords(state, 'milestones', caseId);
  const firstOrder = getNextOrder(milestones);

  return listChangedBounds(milestones, estimate).flatMap((bound, index) => {
    const plannedEstimate = findPlannedEstimate(milestones, bound);
    const id = plannedEstimate?.id ?? context.createId();
    const values = plannedEstimate
      ? { date: bound.date }
      : { ...bound, state: 'planned', order: firstOrder + index };
    return saveMilestone(state, { id, caseId, values }, context);
  });
}
