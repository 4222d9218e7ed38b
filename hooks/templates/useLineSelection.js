import xor from 'lodash/xor.js';
import { useState } from 'react';

/** Returns `{ selectedLines, toggleLine }`. Each of the template `lines` is selected at first. */
export function useLineSelection(lines) {
  const [excludedIds, setExcludedIds] = useState([]);
  return {
    selectedLines: lines.filter((line) => !excludedIds.includes(line.id)),
    toggleLine: (line) => setExcludedIds((ids) => xor(ids, [line.id])),
  };
}
