import { useFocusEffect } from 'expo-router';
import pick from 'lodash/pick.js';
import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listRecords } from '../lib/storage/selectors.js';
import { useRecordsSelector, useRepository } from '../providers/RecordsProvider.js';

/**
 * Returns the state of `collections`, which follows commits only while the screen has focus. A
 * hidden screen stays mounted, so one that reads every case would slow every edit.
 */
export function useFocusedState(collections) {
  const { store } = useRepository();
  const [stateAtBlur, setStateAtBlur] = useState(null);

  useFocusEffect(
    useCallback(() => {
      setStateAtBlur(null);
      return () => setStateAtBlur(store.getState());
    }, [store]),
  );

  return useRecordsSelector(useShallow((state) => pick(stateAtBlur ?? state, collections)));
}

/** Like `useAllRecords`, but the result changes only while the screen has focus. */
export function useFocusedRecords(collection) {
  const partitions = useFocusedState([collection])[collection];
  return useMemo(() => listRecords(partitions), [partitions]);
}
