import { useFocusEffect } from 'expo-router';
import union from 'lodash/union.js';
import { useCallback, useState } from 'react';

const NO_IDS = [];

/**
 * Returns `{ retainedIds, retainItem }` for a list of open items. A retained item stays in the list
 * until the screen loses focus, so a second tap reopens it and never hits the next item.
 */
export function useRetainedItemIds() {
  const [retainedIds, setRetainedIds] = useState(NO_IDS);
  useFocusEffect(useCallback(() => () => setRetainedIds(NO_IDS), []));
  const retainItem = useCallback((item) => setRetainedIds((ids) => union(ids, [item.id])), []);
  return { retainedIds, retainItem };
}
