import sortBy from 'lodash/sortBy.js';
import { toLocalDate } from '../dates/calendarDates.js';
import { listTestQuestions } from './questionBanks.js';

// All results share one storage key. This limit per test version keeps its value near 100 KB.
export const MAX_RESULT_COUNT = 200;

// Five "100%" labels fit a screen width of 320 at their maximum font scale.
export const MAX_CHART_RESULT_COUNT = 5;

/** Returns the results of `testVersion`, newest first. */
export function listVersionResults(results, testVersion) {
  const versionResults = results.filter((result) => result.testVersion === testVersion);
  return sortBy(versionResults, 'takenAt').reverse();
}

/**
 * Returns the latest of `sortedResults` to compare with the pass mark, oldest first. It excludes
 * reviews, which are not random samples, and results whose `availableQuestionCount` differs from
 * that of the newest.
 */
export function listChartResults(sortedResults) {
  const results = sortedResults.filter(({ quizMode }) => quizMode !== 'review');
  return results
    .filter((result) => result.availableQuestionCount === results[0].availableQuestionCount)
    .slice(0, MAX_CHART_RESULT_COUNT)
    .reverse();
}

export function hasReviewOnDate(results, date) {
  return results.some(
    ({ quizMode, takenAt }) => quizMode === 'review' && toLocalDate(takenAt) === date,
  );
}

/** Returns text such as "From 30 of 128 questions", or null if `result` sampled the whole bank. */
export function formatResultScope({ testVersion, isSeniorTest, availableQuestionCount }, t) {
  if (isSeniorTest) {
    return t('civics.result.seniorScope');
  }
  const total = listTestQuestions({ testVersion, isSeniorTest }).length;
  return availableQuestionCount < total
    ? t('civics.result.partialScope', { availableQuestionCount, total })
    : null;
}
