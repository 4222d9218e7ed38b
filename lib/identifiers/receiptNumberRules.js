import receiptPrefixes from '../../assets/data/receipt-prefixes.json' with { type: 'json' };
import { extractAlphanumerics } from './foldText.js';
import { maskReceiptNumber } from './valueMasks.js';

const SEPARATOR = String.raw`[\s._-]`;
const WORD_START = '(?<![a-z])';
const KNOWN_PREFIX = `(?:${receiptPrefixes.join('|')})`;
const SPACED_PREFIXES = receiptPrefixes.map((prefix) => [...prefix].join(`${SEPARATOR}*`));
const SPACED_KNOWN_PREFIX = `(?:${SPACED_PREFIXES.join('|')})`;
const TEN_DIGITS = String.raw`\d(?:${SEPARATOR}*\d){9}(?!\d)`;

// Ungrouped, or in groups of 3-3-4 or 2-3-5. Other groups are dates and times: "due 2027-03-04 10:00".
const USUALLY_GROUPED_DIGITS = String.raw`(?:\d{3}${SEPARATOR}*\d{3}${SEPARATOR}*\d{4}|\d{2}${SEPARATOR}*\d{3}${SEPARATOR}*\d{5})(?!\d)`;

const PHONE_LABEL = '(?:tel|fax|cel|mob|tlf)';
const GROUPED_PHONE_NUMBER = String.raw`[2-9]\d\d${SEPARATOR}+\d{3}${SEPARATOR}*\d{4}`;
// In North America neither the area code nor the exchange starts with 0 or 1.
const UNGROUPED_PHONE_NUMBER = String.raw`[2-9]\d\d[2-9]\d\d${SEPARATOR}*\d{4}`;
const PHONE_NUMBER = `(?:${GROUPED_PHONE_NUMBER}|${UNGROUPED_PHONE_NUMBER})`;

const PATTERNS = [
  // "eac 123-456-7890"
  new RegExp(String.raw`${WORD_START}${SPACED_KNOWN_PREFIX}[\s._#:-]*${TEN_DIGITS}`, 'gi'),
  // "abc12345 67890", "noticeeac1234567890"
  new RegExp(`(?:${WORD_START}[a-z]{3}|${KNOWN_PREFIX})${TEN_DIGITS}`, 'gi'),
  // "abc 123-456-7890", but not "Ana 202-555-0123"
  new RegExp(
    `${WORD_START}(?!${PHONE_LABEL})[a-z]{3}${SEPARATOR}+(?!${PHONE_NUMBER})${USUALLY_GROUPED_DIGITS}`,
    'gi',
  ),
  // Upper case marks a prefix even before a possible phone number: "CDJ 2027123456".
  new RegExp(
    String.raw`(?<![A-Z])(?!${PHONE_LABEL.toUpperCase()})[A-Z]{3}${SEPARATOR}*\d{10}(?!\d)`,
    'g',
  ),
];

export const RECEIPT_NUMBER_RULES = PATTERNS.map((pattern) => ({
  pattern,
  maskValue: (value) => maskReceiptNumber(extractAlphanumerics(value)),
}));
