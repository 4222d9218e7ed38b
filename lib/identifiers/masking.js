// A rule is `{ pattern, maskValue }`. The global `pattern` runs on the result of `foldText`. Its
// only capture group, if it has one, is a leading label, which is kept. `maskValue` receives the
// rest of the match and returns its replacement.
import sortBy from 'lodash/sortBy.js';
import { mapRangesToSource } from '../text/sourceRanges.js';
import { listBirthDateRules } from './birthDateRules.js';
import { foldText } from './foldText.js';
import { PERSONAL_NUMBER_RULES } from './personalNumberRules.js';
import { RECEIPT_NUMBER_RULES } from './receiptNumberRules.js';
import { listStoredNumberRules } from './storedNumberRules.js';

// The rules use these too, so defining them in this module would create an import cycle.
export {
  maskANumber,
  maskBirthDate,
  maskReceiptNumber,
  maskReferenceNumber,
} from './valueMasks.js';

function findRanges(foldedText, { pattern, maskValue }) {
  return Array.from(foldedText.matchAll(pattern), (match) => {
    const [matchedText, label = ''] = match;
    return {
      start: match.index + label.length,
      end: match.index + matchedText.length,
      replacement: maskValue(matchedText.slice(label.length)),
    };
  });
}

/** A range inside another is skipped. Of two equal ranges, the earlier element applies. */
function replaceRanges(text, ranges) {
  let result = '';
  let index = 0;
  for (const { start, end, replacement } of sortBy(ranges, ['start', (range) => -range.end])) {
    if (end > index) {
      result += text.slice(index, start) + replacement;
      index = end;
    }
  }
  return result + text.slice(index);
}

/**
 * Masks the receipt numbers, A-numbers and Social Security numbers in `text`, each `YYYY-MM-DD` date
 * of `birthDates`, and each of `storedNumbers`. Every other character is returned unchanged.
 * `getMaskOptions` derives both options from the records.
 */
export function maskText(text, { birthDates = [], storedNumbers = [] } = {}) {
  const foldedText = foldText(text);
  if (!/\d/.test(foldedText)) {
    return text;
  }
  const rules = [
    ...listBirthDateRules(birthDates, foldedText),
    ...RECEIPT_NUMBER_RULES,
    ...PERSONAL_NUMBER_RULES,
    ...listStoredNumberRules(storedNumbers, foldedText),
  ];
  const ranges = rules.flatMap((rule) => findRanges(foldedText, rule));
  if (ranges.length === 0) {
    return text;
  }
  return replaceRanges(text, mapRangesToSource(ranges, text, foldText));
}
