import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseChecklistText } from '../../../lib/checklists/checklistText.js';

const LINE_BREAK_BY_NAME = { LF: '\n', CRLF: '\r\n', CR: '\r', 'U+2028': '\u2028' };

const BULLET_MARKERS = ['• ', '•', '◦ ', '· ', '- ', '-', '– ', '* ', '*', '+ ', '\uF0B7\t', 'o\t'];
const CHECK_MARKERS = ['☐ ', '☑️ ', '✅', '✔️ ', '[ ] ', '[] ', '[x] ', '( ) ', '- [ ] ', '👉🏽 '];
const NUMBER_MARKERS = ['1. ', '12) ', '(3) ', '1.- ', '1.) ', '1️⃣ ', '\t1.\t☐\u00A0'];
const LETTER_MARKERS = ['(a) ', 'b) ', 'iv. ', '(iii) '];

const UNMARKED_LINES = [
  '2 passport photos',
  'I-94',
  '1099 forms',
  '3.5 cm photo',
  '2x2 photos',
  '2-year green card',
  '10 - 12 photos',
  '401(k) statement',
  '(c)(9) category',
  '(800) 375-5283',
  '+1 800 375 5283',
  '1-800-375-5283',
  '2024. Tax return',
  '1.2.2027 letter',
  'U.S. passport',
  'A. Silva birth certificate',
  '1 - month lease',
  'e.g. bank statements',
  '*Original* passport',
  '$85 fee',
  '护照',
];

/** Returns the item text of `line` when it is part of a pasted list. */
function parseListLine(line) {
  return parseChecklistText(`${line}\nLease`).itemTexts[0];
}

for (const [name, lineBreak] of Object.entries(LINE_BREAK_BY_NAME)) {
  test(`${name} separates items`, () => {
    const { itemTexts } = parseChecklistText(`Passport${lineBreak}Lease`);

    assert.deepEqual(itemTexts, ['Passport', 'Lease']);
  });
}

for (const marker of [...BULLET_MARKERS, ...CHECK_MARKERS, ...NUMBER_MARKERS, ...LETTER_MARKERS]) {
  test(`the marker ${JSON.stringify(marker)} is removed and the quantity after it is kept`, () => {
    assert.equal(parseListLine(`${marker}2 passport photos`), '2 passport photos');
  });
}

for (const text of [
  '1.Passport\n2.Lease',
  '1)Passport\n2)Lease',
  '1 - Passport\n2 - Lease',
  '1- Passport\n2- Lease',
  'A. Passport\nB. Lease',
  '  a. Passport\n  b. Lease',
]) {
  test(`the numbering of ${JSON.stringify(text)} is removed`, () => {
    assert.deepEqual(parseChecklistText(text).itemTexts, ['Passport', 'Lease']);
  });
}

for (const line of UNMARKED_LINES) {
  test(`"${line}" is unchanged in a list`, () => {
    assert.equal(parseListLine(line), line);
  });
}

for (const line of ['A. Silva birth certificate', '1 - month lease', '15. March letter']) {
  test(`the single line "${line}" is unchanged`, () => {
    assert.deepEqual(parseChecklistText(`${line}\n`).itemTexts, [line]);
  });
}

test('the bullet of a single line is removed', () => {
  assert.deepEqual(parseChecklistText('• Passport').itemTexts, ['Passport']);
});

test('invisible characters around a marker are removed', () => {
  assert.deepEqual(parseChecklistText('\u200E•\u2060  \u2060Passport').itemTexts, ['Passport']);
});

test('blank lines, separators and markers without text make no items', () => {
  assert.deepEqual(parseChecklistText('\n  \n-----\n___\n•\n3.\n- [ ]\n').itemTexts, []);
});

test('a run of white space becomes one space', () => {
  assert.deepEqual(parseChecklistText('  Tax\t\treturn  ').itemTexts, ['Tax return']);
});

test('a line of 201 characters is reported at its full length', () => {
  const overlongText = 'x'.repeat(201);

  assert.deepEqual(parseChecklistText(`Passport\n${overlongText}`), {
    itemTexts: ['Passport'],
    overlongTexts: [overlongText],
  });
});

test('a marker does not count toward the length limit', () => {
  const text = 'x'.repeat(200);

  assert.equal(parseListLine(`10. ${text}`), text);
});
