import { useMemo } from 'react';
import { listAgendaEntries } from '../../lib/agenda/agendaEntries.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useFocusedState } from '../useFocusedRecords.js';

const COLLECTIONS = ['cases', 'profiles', 'milestones', 'checklistItems', 'documents', 'reminders'];

/** Returns the agenda entries of the case `caseId`, or of every record when it is omitted. */
export function useAgenda(caseId) {
  const state = useFocusedState(COLLECTIONS);
  const currentDateTime = useCurrentDateTime();
  return useMemo(
    () => listAgendaEntries(state, { currentDateTime, caseId }),
    [caseId, currentDateTime, state],
  );
}
