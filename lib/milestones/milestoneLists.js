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

export function listPlannedMilestones(milestones, type) {
  return sortMilestones(
    milestones.filter((milestone) => milestone.state === 'planned' && milestone.type === type),
  );
}

/** An undated done milestone follows the dated one that precedes it in `order`. */
function sortPastMilestones(milestones) {
  const sortDateByMilestone = new Map();
  let sortDate = '';
  for (const milestone of sortBy(milestones, 'order')) {
    sortDate = milestone.date ?? sortDate;
    sortDateByMilestone.set(milestone, sortDate);
  }
  return sortBy(milestones, [
    (milestone) => sortDateByMilestone.get(milestone),
    'date',
    'startTime',
    'order',
  ]);
}

/** Maps each of the sorted `milestones` that follows a dated one to the days between them. */
function countElapsedDays(milestones) {
  const dated = milestones.filter(({ date }) => date !== null);
  return new Map(
    dated
      .slice(1)
      .map((milestone, index) => [milestone, countDaysBetween(dated[index].date, milestone.date)]),
  );
}

/** A step is never overdue, so a planned one with a `date` before `today` counts as past. */
function isPastMilestone({ type, state, date }, today) {
  return state === 'done' || (type === 'step' && date !== null && date < today);
}

/**
 * Returns `{ milestone, elapsedDays, isNext }` for the past milestones, then for the remaining ones.
 * `elapsedDays` counts from the previous dated done milestone, and is null without both dates.
 */
export function listTimelineRows(milestones, today) {
  const past = sortPastMilestones(
    milestones.filter((milestone) => isPastMilestone(milestone, today)),
  );
  const remaining = sortMilestones(
    milestones.filter((milestone) => !isPastMilestone(milestone, today)),
  );
  const elapsedDaysByMilestone = countElapsedDays(past.filter(({ state }) => state === 'done'));
  const nextMilestone = remaining.find(({ date }) => date === null || date >= today);
  return [...past, ...remaining].map((milestone) => ({
    milestone,
    elapsedDays: elapsedDaysByMilestone.get(milestone) ?? null,
    isNext: milestone === nextMilestone,
  }));
}

/** Returns `rowCount` consecutive rows that include the next and, if it fits, the last done. */
export function sliceCurrentRows(rows, rowCount) {
  const lastDoneIndex = rows.findLastIndex(({ milestone }) => milestone.state === 'done');
  const nextIndex = rows.findIndex(({ isNext }) => isNext);
  const endIndex = Math.max(rowCount, lastDoneIndex + rowCount, nextIndex + 1);
  return rows.slice(0, endIndex).slice(-rowCount);
}
