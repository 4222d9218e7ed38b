import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { countDaysBetween } from '../dates/calendarDates.js';

/** Dated milestones come first, in chronological order; undated ones follow in `order`. */
function sortMilestones(milestones) {
  return sortBy(milestones, ['date', 'startTime', 'order']);
}

export function listUpcomingMilestones(milestones, today) {
  return sortMilestones(
    milestones.filter(({ state, date }) => state === 'planned' && date !== null && date >= today),
  );
}

function countElapsedDays(previousMilestone, milestone) {
  return previousMilestone?.date && milestone.date
    ? countDaysBetween(previousMilestone.date, milestone.date)
    : null;
}

/**
 * Returns `{ milestone, elapsedDays, isNext }` for the done milestones, then for the planned ones.
 * `elapsedDays` counts from the previous done milestone, and is null without both dates.
 */
export function listTimelineRows(milestones, today) {
  const [done, planned] = partition(sortMilestones(milestones), ({ state }) => state === 'done');
  const nextMilestone = planned.find(({ date }) => date === null || date >= today);
  return [
    ...done.map((milestone, index) => ({
      milestone,
      elapsedDays: countElapsedDays(done[index - 1], milestone),
      isNext: false,
    })),
    ...planned.map((milestone) => ({
      milestone,
      elapsedDays: null,
      isNext: milestone === nextMilestone,
    })),
  ];
}

/** Returns `rowCount` consecutive rows that include the next and, if it fits, the last done. */
export function sliceCurrentRows(rows, rowCount) {
  const lastDoneIndex = rows.findLastIndex(({ milestone }) => milestone.state === 'done');
  const nextIndex = rows.findIndex(({ isNext }) => isNext);
  const endIndex = Math.max(rowCount, lastDoneIndex + rowCount, nextIndex + 1);
  return rows.slice(0, endIndex).slice(-rowCount);
}
