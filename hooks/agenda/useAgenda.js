import pick from 'lodash/pick.js';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listAgendaEntries } from '../../lib/agenda/agendaEntries.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

const COLLECTIONS = ['cases', 'profiles', 'milestones', 'checklistItems', 'documents', 'reminders'];

/** Returns the agenda entries of the case `caseId`, or of every record when it is omitted. */
export function useAgenda(caseId) {
  const state = useRecordsSelector(useShallow((fullState) => pick(fullState, COLLECTIONS)));
  const currentDateTime = useCurrentDateTime();
  return useMemo(
    () => listAgendaEntries(state, { currentDateTime, caseId }),
    [caseId, currentDateTime, state],
  );
}
