import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseReceiptNumber } from '../../../lib/identifiers/receiptNumber.js';

const SPELLINGS = {
  'lower case, spaces and hyphens': 'eac 123-456-7890',
  'en dashes, em dashes and minus signs': 'EAC\u2013123\u2014456\u22127890',
  'non-breaking spaces and hyphens': 'EAC\u00A0123\u2011456\u202F7890',
  'zero-width and directional characters': '\uFEFF\u202AEAC\u200B1234567890\u202C',
  'full-width characters': 'ＥＡＣ１２３４５６７８９０',
  'surrounding white space': '\tEAC1234567890\r\n',
};

for (const [description, text] of Object.entries(SPELLINGS)) {
  test(`a receipt number with ${description} is normalized`, () => {
    assert.deepEqual(parseReceiptNumber(text), { status: 'valid', value: 'EAC1234567890' });
  });
}

for (const text of [
  'AB12345',
  'EAC123456789',
  'EAC12345678901',
  'EAC12345678O0',
  '1231234567890',
]) {
  test(`${text} is invalid`, () => {
    assert.deepEqual(parseReceiptNumber(text), { status: 'invalid', value: null });
  });
}

test('an unknown prefix keeps the value', () => {
  assert.deepEqual(parseReceiptNumber('abc1234567890'), {
    status: 'unknownPrefix',
    value: 'ABC1234567890',
  });
});

test('white space alone is empty', () => {
  assert.deepEqual(parseReceiptNumber('  '), { status: 'empty', value: null });
});
