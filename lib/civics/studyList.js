import { matchesAllTerms, normalizeSearchText, parseSearchTerms } from '../search/textMatching.js';
import { listAcceptedAnswers } from './variableAnswers.js';

export const STATUS_FILTERS = ['all', 'missed', 'unseen'];

function matchesStatusFilter(memoryState, statusFilter) {
  switch (statusFilter) {
    case 'missed':
      return memoryState?.wasCorrect === false;
    case 'unseen':
      return memoryState === undefined;
    default:
      return true;
  }
}

function getSearchText(question, settings) {
  const parts = [question.id, question.question, ...listAcceptedAnswers(question, settings)];
  return normalizeSearchText(parts.join(' '));
}

/** Adds `searchText` to each of `entries` (see `joinMemoryStates`), once for all keystrokes. */
export function indexStudyEntries(entries, settings) {
  return entries.map((entry) => ({
    ...entry,
    searchText: getSearchText(entry.question, settings),
  }));
}

/** Filters the result of `indexStudyEntries`. A null `category` matches every question. */
export function filterStudyEntries(entries, { query, category, statusFilter }) {
  const terms = parseSearchTerms(query);
  return entries.filter(
    ({ question, memoryState, searchText }) =>
      (category === null || question.category === category) &&
      matchesStatusFilter(memoryState, statusFilter) &&
      matchesAllTerms(searchText, terms),
  );
}
