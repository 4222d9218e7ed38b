import { useRef, useState } from 'react';
import { countLines, parseChecklistText } from '../../lib/checklists/checklistText.js';
import { useAddChecklistItems } from './useAddChecklistItems.js';

/** Holds the text of the new item input. A line that cannot be stored stays in the text. */
export function useNewItemText(caseId, onAdd) {
  const addItems = useAddChecklistItems(caseId);
  const [text, setText] = useState('');
  // A second tap can arrive before the render that clears `text`.
  const latestTextRef = useRef('');

  function replaceText(nextText) {
    latestTextRef.current = nextText;
    setText(nextText);
  }

  // The text clears before the commit, so that the next item can be typed at once.
  async function submitText() {
    const { itemTexts, overlongTexts } = parseChecklistText(latestTextRef.current);
    replaceText(overlongTexts.join('\n'));
    if (itemTexts.length === 0) {
      return;
    }
    onAdd();
    if (!(await addItems(itemTexts))) {
      replaceText([...itemTexts, latestTextRef.current].join('\n').trimEnd());
    }
  }

  // New lines come from a paste, or from a keyboard whose Return key inserts a line break.
  function changeText(nextText) {
    const hasNewLines = countLines(nextText) > countLines(latestTextRef.current);
    replaceText(nextText);
    if (hasNewLines) {
      submitText();
    }
  }

  const hasOverlongLine = parseChecklistText(text).overlongTexts.length > 0;
  return { text, hasOverlongLine, changeText, submitText };
}
