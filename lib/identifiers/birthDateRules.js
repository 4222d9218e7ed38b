import memoize from 'lodash/memoize.js';
import { maskBirthDate } from './valueMasks.js';

// English and Spanish.
const MONTH_NAMES = [
  'january|jan|enero|ene',
  'february|febrero|feb',
  'march|marzo|mar|mzo',
  'april|apr|abril|abr',
  'mayo|may',
  'june|junio|jun',
  'july|julio|jul',
  'august|aug|agosto|ago',
  'september|septiembre|setiembre|sept|sep|set',
  'october|octubre|oct',
  'november|noviembre|nov',
  'december|dec|diciembre|dic',
];

// A colon belongs to a time, and a dollar sign to an amount.
const SEPARATOR = String.raw`[^a-z\d:$]`;
const GAP = `${SEPARATOR}{1,4}`;
// Around a month name: "04MAR1952", "4th of March", "4 de marzo de 1952".
const WORD_GAP = `${SEPARATOR}{0,4}(?:(?:of|the|del?)${GAP})?`;
const ORDINAL_SUFFIX = String.raw`(?:st|nd|rd|th|e?ro|\.?o)?`;
// The "10" of "March 4, 10:30" and "March 4, 10 am" is not a year.
const TIME_SUFFIX = String.raw`(?::\d| ?[ap]\.?m\b)`;

function listSpellings(birthDate) {
  const [year, paddedMonth, paddedDay] = birthDate.split('-');
  const month = `0?${Number(paddedMonth)}`;
  const day = `0?${Number(paddedDay)}`;
  const ordinalDay = day + ORDINAL_SUFFIX;
  const shortYear = `${year.slice(2)}(?!${TIME_SUFFIX})`;
  const anyYear = `(?:${year}|${shortYear})`;
  // A passport prints the month in two languages: "04 MAR/MARS 1952", "04 MRT/MAR 1952".
  const monthName = `(?:${MONTH_NAMES[Number(paddedMonth) - 1]})`;
  const bilingualMonthName = `(?:[a-z]{3,4} ?/ ?)?${monthName}(?: ?/ ?[a-z]{3,4})?`;
  const joinMonthAndDay = (gap) => `(?:${month}${gap}${day}|${day}${gap}${month})${gap}`;

  const startingWithDigit = [
    // 1952年3月4日
    `${year} ?[年년] ?${month} ?[月월] ?${day} ?[日号일]`,
    // 1952-03-04
    `${year}${GAP}${month}${GAP}${day}`,
    // 1952 Mar 4
    `${year}${WORD_GAP}${monthName}${WORD_GAP}${ordinalDay}`,
    // 19520304
    `${year}${paddedMonth}${paddedDay}`,
    // 03041952
    `(?:${paddedMonth}${paddedDay}|${paddedDay}${paddedMonth})${year}`,
    // 3/4/1952
    `${joinMonthAndDay(GAP)}${year}`,
    // 3/4/52, but not the end of 2027-03-04-52
    String.raw`(?<!(?:19|20)\d\d[/.-])${joinMonthAndDay(String.raw` ?[/\\._-] ?`)}['’]?${shortYear}`,
    // 3 4 52
    `${joinMonthAndDay(' ')}${shortYear}`,
    // 4th of March, 1952
    `${ordinalDay}${WORD_GAP}${bilingualMonthName}${WORD_GAP}${anyYear}`,
  ];
  return [
    String.raw`(?=\d)(?<!\d)(?:${startingWithDigit.join('|')})`,
    // March 4th, 1952
    String.raw`(?<![a-z])${monthName}${WORD_GAP}${ordinalDay}(?!\d)${WORD_GAP}${anyYear}`,
    // Mar041952
    `${monthName}${day}${year}`,
  ];
}

const createBirthDateRule = memoize((birthDate) => ({
  pattern: new RegExp(String.raw`(?:${listSpellings(birthDate).join('|')})(?!\d)`, 'gi'),
  maskValue: () => maskBirthDate(birthDate),
}));

/** Returns a rule for each of `birthDates` whose two-digit year occurs in `foldedText`. */
export function listBirthDateRules(birthDates, foldedText) {
  return birthDates
    .filter((birthDate) => foldedText.includes(birthDate.slice(2, 4)))
    .map((birthDate) => createBirthDateRule(birthDate));
}
