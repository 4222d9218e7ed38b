import sortBy from 'lodash/sortBy.js';
import { toLocalDate } from '../dates/calendarDates.js';
import { listTestQuestions } from './questionBanks.js';

// All results share one storage key. This limit per test version keeps its value near 100 KB.
export const MAX_RESULT_COUNT = 200;

export const MAX_CHART_RESULT_COUNT = 6;

/** Returns the results of `testVersion`, newest first. */
export function listVersionResults(results, testVersion) {
  const versionResults = results.filter((result) => result.testVersion === testVersion);
  return sortBy(versionResults, 'takenAt').reverse();
}

/**
 * Returns the latest of `sortedResults` to compare with the pass mark, oldest first. A review is
 * left out because its questions are not a random sample.
 */
export function listChartResults(sortedResults) {
  return sortedResults
    .filter(({ quizMode }) => quizMode !== 'review')
    .slice(0, MAX_CHART_RESULT_COUNT)
    .reverse();
}

export function hasReviewOnDate(results, date) {
  return results.some(
    ({ quizMode, takenAt }) => quizMode === 'review' && toLocalDate(takenAt) === date,
  );
}

/** Returns text such as "from 30 of 128 questions", or null if `result` drew on the whole bank. */
export function formatResultScope({ testVersion, isSeniorTest, availableQuestionCount }, t) {
  if (isSeniorTest) {
    return t('civics.result.seniorScope');
  }
  const total = listTestQuestions({ testVersion, isSeniorTest }).length;
  return availableQuestionCount < total
    ? t('civics.result.partialScope', { availableQuestionCount, total })
    : null;
}
