import { useState } from 'react';
import { listTemplateLines } from '../../lib/templates/templateLines.js';
import { useLineSelection } from './useLineSelection.js';

/**
 * Holds the user's answer to the offer of `template`, which is undefined when there is none.
 * `acceptedLines` are the lines to save with the case.
 */
export function useTemplateOffer(template) {
  const [isAccepted, setIsAccepted] = useState(true);
  const lines = template ? listTemplateLines(template) : [];
  const { selectedLines, toggleLine } = useLineSelection(lines);
  const acceptedLines = isAccepted ? selectedLines : [];
  return { lines, acceptedLines, isAccepted, setIsAccepted, toggleLine };
}
