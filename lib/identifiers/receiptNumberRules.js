import receiptPrefixes from '../../assets/data/receipt-prefixes.json' with { type: 'json' };
import { extractAlphanumerics } from './foldText.js';
import { maskReceiptNumber } from './valueMasks.js';

const SEPARATOR = String.raw`[\s._-]`;
const GAP = `${SEPARATOR}*`;
const WORD_START = '(?<![a-z])';

const KNOWN_PREFIX = `(?:${receiptPrefixes.join('|')})`;
const SPACED_PREFIXES = receiptPrefixes.map((prefix) => [...prefix].join(GAP));
const SPACED_KNOWN_PREFIX = `(?:${SPACED_PREFIXES.join('|')})`;

// A date and an hour have ten digits too: "NBC 2027-03-04 10:00".
const END_OF_HOUR = String.raw`(?<=\s\d\d?)(?::\d\d| ?[ap]m\b)`;
const TEN_DIGITS = String.raw`\d(?:${GAP}\d){9}(?!\d|${END_OF_HOUR})`;
// Ungrouped, or in groups of 3-3-4 or 2-3-5.
const USUAL_DIGIT_GROUPS = String.raw`(?:\d{3}${GAP}\d{3}${GAP}\d{4}|\d{2}${GAP}\d{3}${GAP}\d{5})(?!\d)`;
// Slashes and commas count only in these groups, since dates have them: "NBC 03/04/2027, 12 pages".
const PUNCTUATED_DIGIT_GROUPS = String.raw`(?:\d{10}|\d{3}[/,]\d{3}[/,]\d{4}|\d{2}[/,]\d{3}[/,]\d{5})(?!\d)`;

// Three-letter words that precede phone numbers.
const PHONE_LABEL = '(?:tel|tlf|fax|cel|mob|mom|dad|try|irs|ssa|ice|cbp|dmv)';
// In North America neither the area code nor the exchange starts with 0 or 1.
const PHONE_CODE = '[2-9][0-9]{2}';
const DOMESTIC_PHONE_NUMBER = String.raw`${PHONE_CODE}${GAP}${PHONE_CODE}${GAP}\d{4}`;
const GROUPED_PHONE_NUMBER = String.raw`${PHONE_CODE}${SEPARATOR}+\d{3}${GAP}\d{4}`;
const PHONE_NUMBER = `(?:${DOMESTIC_PHONE_NUMBER}|${GROUPED_PHONE_NUMBER})`;

const UNKNOWN_PREFIX = `${WORD_START}(?!${PHONE_LABEL})[a-z]{3}`;
const UPPER_CASE_PREFIX = `(?<![A-Z])(?!${PHONE_LABEL.toUpperCase()})[A-Z]{3}`;

const PATTERNS = [
  // "eac 123-456-7890"
  new RegExp(String.raw`${WORD_START}${SPACED_KNOWN_PREFIX}[\s._#:-]*${TEN_DIGITS}`, 'gi'),
  // "EAC/123/456/7890", "EAC, 1234567890"
  new RegExp(String.raw`${WORD_START}${KNOWN_PREFIX}[\s/,-]*${PUNCTUATED_DIGIT_GROUPS}`, 'gi'),
  // "abc12345 67890", "noticeeac1234567890"
  new RegExp(`(?:${WORD_START}[a-z]{3}|${KNOWN_PREFIX})${TEN_DIGITS}`, 'gi'),
  // "abc 123-456-7890", but not "Ana 202-555-0123"
  new RegExp(`${UNKNOWN_PREFIX}${SEPARATOR}+(?!${PHONE_NUMBER})${USUAL_DIGIT_GROUPS}`, 'gi'),
  // "CDJ 2027123456" and "XYZ 219-001-2345", but not "NVC 603-334-0700"
  new RegExp(
    String.raw`${UPPER_CASE_PREFIX}${GAP}(?:\d{10}(?!\d)|(?!${DOMESTIC_PHONE_NUMBER})${USUAL_DIGIT_GROUPS})`,
    'g',
  ),
];

export const RECEIPT_NUMBER_RULES = PATTERNS.map((pattern) => ({
  pattern,
  maskValue: (value) => maskReceiptNumber(extractAlphanumerics(value)),
}));
