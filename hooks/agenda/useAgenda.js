import { useFocusEffect } from 'expo-router';
import pick from 'lodash/pick.js';
import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listAgendaEntries } from '../../lib/agenda/agendaEntries.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useRecordsSelector, useRepository } from '../../providers/RecordsProvider.js';

const COLLECTIONS = ['cases', 'profiles', 'milestones', 'checklistItems', 'documents', 'reminders'];

/** Returns the state from when the screen lost focus, or null while it has focus. */
function useStateAtBlur() {
  const { store } = useRepository();
  const [stateAtBlur, setStateAtBlur] = useState(null);
  useFocusEffect(
    useCallback(() => {
      setStateAtBlur(null);
      return () => setStateAtBlur(store.getState());
    }, [store]),
  );
  return stateAtBlur;
}

/**
 * Returns the agenda entries of the case `caseId`, or of every record when it is omitted. The latter
 * is not rebuilt while its screen is hidden, since each edit would then read every case.
 */
export function useAgenda(caseId) {
  const stateAtBlur = useStateAtBlur();
  const isPaused = !caseId && stateAtBlur !== null;
  const state = useRecordsSelector(
    useShallow((currentState) => pick(isPaused ? stateAtBlur : currentState, COLLECTIONS)),
  );
  const currentDateTime = useCurrentDateTime();
  return useMemo(
    () => listAgendaEntries(state, { currentDateTime, caseId }),
    [caseId, currentDateTime, state],
  );
}
