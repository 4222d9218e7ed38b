import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskText } from '../../../lib/identifiers/masking.js';

const birthDates = ['1952-03-04', '2010-09-01'];

const SPELLINGS_BY_YEAR = {
  1952: [
    '1952-03-04',
    '1952/3/4',
    '19520304',
    '03041952',
    '3/4/1952',
    '04.03.1952',
    '03 – 04 – 1952',
    '3/4/52',
    '04-03-52',
    '3 4 52',
    'March 4, 1952',
    'Mar. 4th 1952',
    'March the 4th, ’52',
    '4th of March, 1952',
    '4-Mar-52',
    '04MAR1952',
    'Mar041952',
    '04 MAR/MARS 1952',
    '1952 Mar 4',
    '4 de marzo de 1952',
    'marzo 4 del 1952',
    '1952年3月4日',
    '０３／０４／１９５２',
    '3/\u200B4/19\u200B52',
  ],
  2010: ['Sept. 1st, 2010', '1º de septiembre de 2010', '1ro de setiembre 2010', '9/1/10'],
};

for (const [year, spellings] of Object.entries(SPELLINGS_BY_YEAR)) {
  for (const spelling of spellings) {
    test(`the date of birth "${spelling}" shows only its year`, () => {
      assert.equal(maskText(`Born ${spelling}.`, { birthDates }), `Born ${year}.`);
    });
  }
}

const OTHER_TEXTS = [
  '3/4/2027',
  '3/14/1952',
  '13/4/1952',
  'March 1952',
  'March 24, 1952',
  '3:04:52',
  'pages 3, 4, 52',
  'Sep 1, 10:30',
  'Sep 1, 10 am',
  '2027-09-01 10:00',
  '2027-09-01-10.pdf',
  'Sep 110',
];

for (const text of OTHER_TEXTS) {
  test(`"${text}" is not a listed date of birth`, () => {
    assert.equal(maskText(text, { birthDates }), text);
  });
}

test('a date of birth in a file name is masked', () => {
  assert.equal(maskText('ana_1952_03_04_birth.pdf', { birthDates }), 'ana_1952_birth.pdf');
});

test('a date of birth after an A-number label shows its year, not its last digits', () => {
  assert.equal(maskText('USCIS 19520304', { birthDates }), 'USCIS 1952');
});
