import sortBy from 'lodash/sortBy.js';

/** Dated milestones come first, in chronological order; undated ones follow in `order`. */
export function sortMilestones(milestones) {
  return sortBy(milestones, ['date', 'startTime', 'order']);
}

export function listUpcomingMilestones(milestones, today) {
  return sortMilestones(
    milestones.filter(({ state, date }) => state === 'planned' && date !== null && date >= today),
  );
}
