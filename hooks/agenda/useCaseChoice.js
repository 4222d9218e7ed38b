import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useAllRecords } from '../useRecords.js';

/**
 * `openInCase(getRoute)` opens `getRoute(caseId)` for the only case. With any other number of cases
 * it sets `sheetProps`, which are otherwise null, for a `CaseChoiceSheet`.
 */
export function useCaseChoice() {
  const router = useRouter();
  const cases = useAllRecords('cases');
  const [sheetProps, setSheetProps] = useState(null);

  function openInCase(getRoute) {
    const openRoute = (caseId) => router.push(getRoute(caseId));
    if (cases.length === 1) {
      openRoute(cases[0].id);
    } else {
      setSheetProps({ onSelect: openRoute, onClose: () => setSheetProps(null) });
    }
  }

  return { openInCase, sheetProps };
}
