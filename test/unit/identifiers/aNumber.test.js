import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseANumber } from '../../../lib/identifiers/aNumber.js';

const SPELLINGS = [
  'a 123-456-789',
  'A# 123456789',
  '123456789',
  'A-Number: A123456789',
  'USCIS# 123-456-789',
  'A No. 123.456.789',
  'Ａ１２３４５６７８９',
];

for (const text of SPELLINGS) {
  test(`"${text}" is stored as A123456789`, () => {
    assert.deepEqual(parseANumber(text), { status: 'valid', value: 'A123456789' });
  });
}

for (const text of [
  'A1234567',
  'A1234567890',
  'B123456789',
  'A',
  '04.03.1990',
  '1990-03-04',
  '123-45-6789',
]) {
  test(`"${text}" is invalid`, () => {
    assert.deepEqual(parseANumber(text), { status: 'invalid', value: null });
  });
}

test('eight digits are padded with a zero', () => {
  assert.equal(parseANumber('A# 12345678').value, 'A012345678');
});

test('an empty A-number has no value', () => {
  assert.deepEqual(parseANumber(''), { status: 'empty', value: null });
});
