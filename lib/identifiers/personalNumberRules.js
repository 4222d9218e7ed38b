// A-numbers and Social Security numbers. Both have nine digits.
import { extractAlphanumerics } from './foldText.js';
import { maskANumberDigits } from './valueMasks.js';

// The last four digits serve as proof of identity, so none is shown.
const MASKED_SSN = '***-**-****';

const GAP = String.raw`[\s._-]*`;
const LABEL_GAP = String.raw`[\s._#:=/-]*`;
const LABEL_END = `${LABEL_GAP}(?:is ${LABEL_GAP})?`;
const SHORT_GAP = String.raw`[ \t._-]{1,3}`;

const A_NUMBER_NAME = '(?<![a-z])(?:a|uscisa?|alien|registration)';
const A_NUMBER_LABEL = `${A_NUMBER_NAME}${GAP}(?:#|number|num|no)${LABEL_END}`;
// The usual groups come first, so that the match in "A12345678 2 copies" ends before the "2".
const A_NUMBER_DIGITS = String.raw`(?:\d{2,3}${GAP}\d{3}${GAP}\d{3}|\d(?:${GAP}\d){7,8})(?!\d)`;
const OLD_A_NUMBER_DIGITS = String.raw`\d{7}(?!\d)`;
const PUNCTUATED_A_NUMBER_DIGITS = String.raw`\d{2,3}(?:[/,]\d{3}){2}(?!\d)`;
const SSN_NAME = '(?<![a-z])(?:ssn?|itin|social(?: security)?)';
const SSN_LABEL = `${SSN_NAME}(?: (?:number|no))?${LABEL_END}`;

// Values that can follow the word "a" or "USCIS" and have as many digits as an A-number.
const YEAR = String.raw`(?:19|20)\d\d`;
const DAY_OR_MONTH = String.raw`(?:[0-2]?\d|3[01])`;
const YEAR_FIRST_DATE = `${YEAR}[ ._-]${DAY_OR_MONTH}[ ._-]${DAY_OR_MONTH}`;
const YEAR_LAST_DATE = `${DAY_OR_MONTH}[ ._-]${DAY_OR_MONTH}[ ._-]${YEAR}`;
const SHORT_DATE_AND_TIME = String.raw`${DAY_OR_MONTH}[.-]${DAY_OR_MONTH}[.-]\d\d \d\d:\d\d`;
const YEAR_RANGE = `${YEAR}${SHORT_GAP}${YEAR}`;
const ZIP_CODE = String.raw`(?<=\s)\d{5}-\d{4}`;
const AMOUNT = String.raw`(?<=\s)\d{4,7}\.\d\d`;
const OTHER_VALUE = String.raw`(?:${YEAR_FIRST_DATE}|${YEAR_LAST_DATE}|${SHORT_DATE_AND_TIME}|${YEAR_RANGE}|${ZIP_CODE}|${AMOUNT})(?!\d)`;

// Digits without a label are not masked after a digit, a currency sign or a calling code ("+34 ").
const NUMBER_START = String.raw`(?=\d)(?<![\d$€£¥]|\B\+|\B\+\d{1,3}[ .-])`;
// The digits of "I-485" do not start a group.
const FIRST_GROUP = String.raw`${NUMBER_START}(?<!(?:^|[^a-z])[gin]-)\d{3}`;

const SSN_PATTERNS = [
  String.raw`(${SSN_LABEL})(?:\d(?:${GAP}\d){8}|\d{3}/\d{2}/\d{4})(?!\d)`,
  String.raw`${FIRST_GROUP}${SHORT_GAP}\d{2}${SHORT_GAP}\d{4}(?!\d)`,
];

const A_NUMBER_PATTERNS = [
  // "A12345678", "A# 123 456 789", "USCIS No. 123.456.789", "A123,456,789"
  `(${A_NUMBER_LABEL}a?|(?<![a-z])a)(?:${A_NUMBER_DIGITS}|${OLD_A_NUMBER_DIGITS}|${PUNCTUATED_A_NUMBER_DIGITS})`,
  // "a 12-345-678", but not "a 2025-2026 lease" or "I-864A 1040 1099"
  String.raw`(${A_NUMBER_NAME}(?<!\da)${LABEL_GAP})(?!${OTHER_VALUE})${A_NUMBER_DIGITS}`,
  // "123456789", but not the postal tracking number "EJ123456789US"
  String.raw`${NUMBER_START}\d{9}(?!\d|us\b)`,
  // "123-456-789"
  String.raw`${FIRST_GROUP}(?:(?:[._-]\d{3}){2}|(?: \d{3}){2})(?!\d)`,
  // "123 456-789", but not the first nine digits of "Suite 100 800-375-5283"
  String.raw`${FIRST_GROUP}(?<!\d${SHORT_GAP}\d{3})(?!\d{6})(?:(?:${SHORT_GAP})?\d{3}){2}(?![._-]?\d)`,
];

export const PERSONAL_NUMBER_RULES = [
  ...SSN_PATTERNS.map((source) => ({
    pattern: new RegExp(source, 'gi'),
    maskValue: () => MASKED_SSN,
  })),
  ...A_NUMBER_PATTERNS.map((source) => ({
    pattern: new RegExp(source, 'gi'),
    maskValue: (value) => maskANumberDigits(extractAlphanumerics(value)),
  })),
];
