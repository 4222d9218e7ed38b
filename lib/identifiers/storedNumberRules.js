// Some numbers cannot be recognized by their format: a court's case number, or an eight-digit
// A-number without a label. They are masked because a case or a profile stores them.
import memoize from 'lodash/memoize.js';
import receiptPrefixes from '../../assets/data/receipt-prefixes.json' with { type: 'json' };
import { extractAlphanumerics, foldText } from './foldText.js';
import { maskANumberDigits, maskReceiptNumber, maskReferenceNumber } from './valueMasks.js';

// `referenceNumber` is free text. With fewer digits it may be a word or a year, as in "Pending 2027".
const MIN_DIGIT_COUNT = 5;

function createStoredNumber(text, maskValue) {
  return { value: extractAlphanumerics(foldText(text)), maskedValue: maskValue(text) };
}

/** Returns `{ value, maskedValue }` for the numbers of `cases` and `profiles`. */
export function listStoredNumbers(cases, profiles) {
  const unknownReceiptNumbers = cases
    .map(({ receiptNumber }) => receiptNumber)
    .filter((number) => number && !receiptPrefixes.includes(number.slice(0, 3)));
  const referenceNumbers = cases.map(({ referenceNumber }) => referenceNumber).filter(Boolean);
  const aNumberDigits = profiles.map(({ aNumber }) => aNumber?.replace(/^A0*/, '')).filter(Boolean);

  return [
    ...unknownReceiptNumbers.map((number) => createStoredNumber(number, maskReceiptNumber)),
    ...aNumberDigits.map((digits) => createStoredNumber(digits, maskANumberDigits)),
    ...referenceNumbers.map((number) => createStoredNumber(number, maskReferenceNumber)),
  ].filter(({ value }) => value.replace(/\D/g, '').length >= MIN_DIGIT_COUNT);
}

const createNumberPattern = memoize((value) => {
  const spacedValue = [...value].join(String.raw`[\s.,_:/#-]*`);
  return new RegExp(String.raw`(?<!\d)0{0,2}${spacedValue}(?!\d)`, 'gi');
});

/** Returns a rule for each of `storedNumbers` whose letters and digits occur in `foldedText`. */
export function listStoredNumberRules(storedNumbers, foldedText) {
  const alphanumerics = extractAlphanumerics(foldedText);
  return storedNumbers
    .filter(({ value }) => alphanumerics.includes(value))
    .map(({ value, maskedValue }) => ({
      pattern: createNumberPattern(value),
      maskValue: () => maskedValue,
    }));
}
