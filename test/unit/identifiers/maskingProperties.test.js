import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import * as fc from 'fast-check';
import receiptPrefixes from '../../../assets/data/receipt-prefixes.json' with { type: 'json' };
import { addCalendarDays } from '../../../lib/dates/calendarDates.js';
import { parseANumber } from '../../../lib/identifiers/aNumber.js';
import { maskReceiptNumber, maskText } from '../../../lib/identifiers/masking.js';
import { parseReceiptNumber } from '../../../lib/identifiers/receiptNumber.js';

const FULL_WIDTH_OFFSET = 0xfee0;
const DATE_FORMATS = ['yyyy-MM-dd', 'M/d/yyyy', 'dd.MM.yy', 'ddMMMyyyy', 'MMMM do, yyyy', 'PPP'];

const separator = fc.constantFrom('', '', '', ' ', '-', ' - ', '\u00A0', '\u2013', '\u200B');
const context = fc.constantFrom(['', ''], ['scan_', '_copy.pdf'], ['(', ').'], ['号码', '号']);

function createDigitsArbitrary(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength });
}

/** Varies the letter case and width of each character of `value`, and the separators between them. */
function createSpellingArbitrary(value) {
  const parts = [...value].flatMap((character) => {
    const fullWidth = String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET);
    return [separator, fc.constantFrom(character, character.toLowerCase(), fullWidth)];
  });
  return fc.tuple(...parts.slice(1)).map((characters) => characters.join(''));
}

function createWrittenDateArbitrary(firstDate, dayCount) {
  return fc
    .tuple(fc.nat(dayCount), fc.constantFrom(...DATE_FORMATS), fc.constantFrom(undefined, es))
    .map(([dayOffset, dateFormat, locale]) => {
      const date = addCalendarDays(firstDate, dayOffset);
      return { date, text: format(parseISO(date), dateFormat, { locale }) };
    });
}

function assertInEveryContext(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, context, assertValue), { seed: 20270107, numRuns: 1000 });
}

test('every accepted spelling of a receipt number is masked like its stored form', () => {
  const spelling = fc
    .tuple(fc.constantFrom(...receiptPrefixes), createDigitsArbitrary(10, 10))
    .chain(([prefix, digits]) => createSpellingArbitrary(prefix + digits));

  assertInEveryContext(spelling, (text, [prefix, suffix]) => {
    const expected = maskReceiptNumber(parseReceiptNumber(text).value);
    assert.equal(maskText(prefix + text + suffix), prefix + expected + suffix);
  });
});

// A ninth digit that stands alone is kept, like the "2" of "A12345678 2 copies".
test('every spelling of a labeled A-number shows at most four digits', () => {
  const spelling = fc
    .tuple(
      fc.constantFrom('A', 'a#', 'A-Number: ', 'A No. ', 'USCIS# ', 'USCIS number A'),
      createDigitsArbitrary(8, 9).chain(createSpellingArbitrary),
    )
    .map((parts) => parts.join(''));

  assertInEveryContext(spelling, (text, [prefix, suffix]) => {
    fc.pre(parseANumber(text).status === 'valid');
    assert.match(maskText(prefix + text + suffix).normalize('NFKC'), /^\D+(\d{3}\D*\d?)?\D*$/);
  });
});

test('every written date of birth shows only its year', () => {
  const birthDate = createWrittenDateArbitrary('1930-01-01', 35_000);

  assertInEveryContext(birthDate, ({ date, text }, [prefix, suffix]) => {
    const maskedText = maskText(prefix + text + suffix, { birthDates: [date] });
    assert.equal(maskedText, prefix + date.slice(0, 4) + suffix);
  });
});

test('a sentence of words, other dates, phone numbers, amounts and forms is unchanged', () => {
  const word = fc.constantFrom('a', 'USCIS', 'due', 'the', 'Ana', 'fax', 'call', 'José', '电话');
  const value = fc.oneof(
    createWrittenDateArbitrary('2020-01-01', 5000).map(({ text }) => text),
    fc.stringMatching(/^(1-)?[2-9]\d\d-[2-9]\d\d-\d{4}$/),
    fc.stringMatching(/^\$[1-9]\d?,\d{3}\.\d\d$/),
    fc.stringMatching(/^[IN]-\d{3}$/),
  );
  const sentence = fc.array(fc.tuple(word, value)).map((pairs) => pairs.flat().join(' '));

  assertInEveryContext(sentence, (text, [prefix, suffix]) => {
    const fullText = prefix + text + suffix;
    assert.equal(maskText(fullText, { birthDates: ['1952-03-04', '2010-09-01'] }), fullText);
  });
});
