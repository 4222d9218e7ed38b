import { normalizeIdentifier } from './normalizeIdentifier.js';

// Cards and notices label the number "A", "A#", "A-Number:", "A No." or "USCIS#".
const LABELED_DIGITS_PATTERN = /^(?:(?:A|USCIS)(?:NUMBER|NO)?)?[#:.]*A?([\d.]+)$/;

// A date or a Social Security number also has 8 or 9 digits, but in other groups.
const OTHER_NUMBER_PATTERN = /^(\d{4}\W\d{2}\W\d{2}|\d{2,3}\W\d{2}\W\d{4})$/;

function extractDigits(text) {
  if (OTHER_NUMBER_PATTERN.test(text.trim())) {
    return '';
  }
  const match = LABELED_DIGITS_PATTERN.exec(normalizeIdentifier(text));
  return match === null ? '' : match[1].replaceAll('.', '');
}

/**
 * Returns `{ status, value }`. `status` is `empty`, `valid` or `invalid`; `value` is "A" and nine
 * digits, or null.
 */
export function parseANumber(text) {
  if (normalizeIdentifier(text) === '') {
    return { status: 'empty', value: null };
  }
  const digits = extractDigits(text);
  if (digits.length !== 8 && digits.length !== 9) {
    return { status: 'invalid', value: null };
  }
  return { status: 'valid', value: `A${digits.padStart(9, '0')}` };
}

/** Old cards print seven digits. They are not padded silently, since a digit may be missing. */
export function isSevenDigitANumber(text) {
  return extractDigits(text).length === 7;
}
