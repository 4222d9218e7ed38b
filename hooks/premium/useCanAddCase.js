import { useState } from 'react';
import { canAddCase } from '../../lib/premium/tierLimits.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { useRepository } from '../../providers/RecordsProvider.js';

/** Counts the cases as of the first render, so that saving the last free one keeps its form open. */
export function useCanAddCase() {
  const { store } = useRepository();
  const { isPremium } = usePremium();
  const [initialState] = useState(store.getState);
  return canAddCase(initialState, isPremium);
}
