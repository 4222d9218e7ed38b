import sortBy from 'lodash/sortBy.js';
import { estimateRecall } from './memoryStates.js';

const UNSEEN_RECALL = 0.6;

// By recall alone, ten questions that the learner always misses would fill every review.
const LEAST_RECENT_COUNT = 2;

/**
 * Returns `questionCount` questions from `entries` (see `joinMemoryStates`): those with the lowest
 * estimated recall at `instant`, lowest first, and then the least recently answered of the rest.
 */
export function listReviewQuestions(entries, { instant, questionCount }) {
  const entriesByRecall = sortBy(entries, ({ memoryState }) =>
    memoryState ? estimateRecall(memoryState, instant) : UNSEEN_RECALL,
  );
  const lowestRecallCount = questionCount - LEAST_RECENT_COUNT;
  const lowestRecallEntries = entriesByRecall.slice(0, lowestRecallCount);
  const leastRecentEntries = sortBy(entriesByRecall.slice(lowestRecallCount), ({ memoryState }) =>
    memoryState ? Date.parse(memoryState.answeredAt) : -Infinity,
  ).slice(0, LEAST_RECENT_COUNT);
  return [...lowestRecallEntries, ...leastRecentEntries].map(({ question }) => question);
}
