// `entries` are results of `joinMemoryStates`.
import { addDays } from 'date-fns/addDays';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import { estimateRecall } from './memoryStates.js';

const MIN_KNOWN_RECALL = 0.8;

/** Returns `unseen`, `missed`, `learning` or `known`. */
export function getQuestionStatus(memoryState, instant) {
  if (memoryState === undefined) {
    return 'unseen';
  }
  if (!memoryState.wasCorrect) {
    return 'missed';
  }
  // Recall is 1 right after any answer, so the estimate is for the next day.
  const recall = estimateRecall(memoryState, addDays(instant, 1));
  return recall >= MIN_KNOWN_RECALL ? 'known' : 'learning';
}

/** Returns the question counts `{ known, learning, unseen, total }`. Missed counts as learning. */
export function countProgress(entries, instant) {
  const counts = countBy(entries, ({ memoryState }) => getQuestionStatus(memoryState, instant));
  const { known = 0, learning = 0, missed = 0, unseen = 0 } = counts;
  return { known, learning: learning + missed, unseen, total: entries.length };
}

/** Returns `{ category, progress }` for each category, in the order of the bank. */
export function countProgressByCategory(entries, instant) {
  return Object.entries(groupBy(entries, 'question.category')).map(
    ([category, categoryEntries]) => ({
      category,
      progress: countProgress(categoryEntries, instant),
    }),
  );
}
