import { useCallback } from 'react';
import { maskText } from '../../lib/identifiers/masking.js';
import { createMaskOptionsSelector } from '../../lib/identifiers/maskOptions.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

// Every row shares one selector, so the options are computed once per commit.
const selectMaskOptions = createMaskOptionsSelector();

/** Returns a function that masks identifiers and the family's dates of birth in a text. */
export function useMaskText() {
  const options = useRecordsSelector(selectMaskOptions);
  return useCallback((text) => maskText(text, options), [options]);
}
