import { useCallback, useMemo } from 'react';
import { maskText } from '../../lib/identifiers/masking.js';
import { useRecords } from '../useRecords.js';

/** Returns a function that masks identifiers and the family's dates of birth in a text. */
export function useMaskText() {
  const profiles = useRecords('profiles');
  const birthDates = useMemo(() => profiles.map(({ dob }) => dob).filter(Boolean), [profiles]);
  return useCallback((text) => maskText(text, { birthDates }), [birthDates]);
}
