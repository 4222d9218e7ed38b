import { useMemo } from 'react';
import {
  buildSearchIndex,
  findSearchResults,
  SEARCHED_COLLECTIONS,
} from '../../lib/search/searchIndex.js';
import { parseSearchTerms } from '../../lib/search/textMatching.js';
import { useFocusedState } from '../useFocusedRecords.js';

/** Returns the `terms` of `query` and the matching `groups`, each `{ collection, entries }`. */
export function useSearchResults(query) {
  const state = useFocusedState(SEARCHED_COLLECTIONS);
  const index = useMemo(() => buildSearchIndex(state), [state]);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const groups = useMemo(() => findSearchResults(index, terms), [index, terms]);
  return { terms, groups };
}
