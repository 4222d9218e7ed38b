import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { buildSearchIndex, findSearchResults } from '../../lib/search/searchIndex.js';
import { parseSearchTerms } from '../../lib/search/textMatching.js';
import { useRepository } from '../../providers/RecordsProvider.js';

/** The screen stays mounted below an opened record, so it follows commits only while focused. */
function useSearchIndex() {
  const { store } = useRepository();
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((nextState) => setState(nextState));
    }, [store]),
  );
  return useMemo(() => buildSearchIndex(state), [state]);
}

/** Returns the `terms` of `query` and the matching `groups`, each `{ collection, entries }`. */
export function useSearchResults(query) {
  const index = useSearchIndex();
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const groups = useMemo(() => findSearchResults(index, terms), [index, terms]);
  return { terms, groups };
}
