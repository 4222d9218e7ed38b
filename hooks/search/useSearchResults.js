import pick from 'lodash/pick.js';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  buildSearchIndex,
  findSearchResults,
  SEARCHED_COLLECTIONS,
} from '../../lib/search/searchIndex.js';
import { parseSearchTerms } from '../../lib/search/textMatching.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the `terms` of `query` and the matching `groups`, each `{ collection, entries }`. */
export function useSearchResults(query) {
  const collections = useRecordsSelector(useShallow((state) => pick(state, SEARCHED_COLLECTIONS)));
  const index = useMemo(() => buildSearchIndex(collections), [collections]);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const groups = useMemo(() => findSearchResults(index, terms), [index, terms]);
  return { terms, groups };
}
