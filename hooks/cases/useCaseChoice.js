import { useRouter } from 'expo-router';
import { useState } from 'react';
import { listRecords } from '../../lib/storage/selectors.js';
import { useRepository } from '../../providers/RecordsProvider.js';

/**
 * `openInCase(getRoute)` opens `getRoute(caseId)` for the only case. With any other number of cases
 * it sets `sheetProps`, which are otherwise null, for a `CaseChoiceSheet`.
 */
export function useCaseChoice() {
  const router = useRouter();
  const { store } = useRepository();
  const [sheetProps, setSheetProps] = useState(null);

  function openInCase(getRoute) {
    const cases = listRecords(store.getState().cases);
    const openRoute = (caseId) => router.navigate(getRoute(caseId));
    if (cases.length === 1) {
      openRoute(cases[0].id);
    } else {
      setSheetProps({ onSelect: openRoute, onClose: () => setSheetProps(null) });
    }
  }

  return { openInCase, sheetProps };
}
