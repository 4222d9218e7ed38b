import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  matchesAllTerms,
  normalizeSearchText,
  parseSearchTerms,
} from '../../../lib/search/textMatching.js';

function matchesQuery(text, query) {
  return matchesAllTerms(normalizeSearchText(text), parseSearchTerms(query));
}

const MATCHING_TEXT_BY_QUERY = {
  'jose nguyen': 'Nguyễn, José',
  'NGUYỄN, JOSE\u0301': 'Jose Nguyen',
  'nguyen,jose': 'Nguyễn, José',
  'garcia-lopez': 'García López',
  dang: 'Đặng',
  i485: 'I-485',
  'I\u2013485': 'Form i 485',
  ｉ１３０: 'scan_I_130.pdf',
  'eac 123': 'EAC1234567890',
  eac1234567890: 'EAC 123 456 7890',
  'A# 123-456-789': 'A123456789',
  "o'brien": 'O’Brien',
  $1440: '$1,440.00',
  '(copy': 'Passport (copy)',
  '\u200B lease\u00A0': 'Lease',
  护照: '李明的护照复印件',
  ПАСПОРТ: 'паспорт',
  محمد: 'مُحَمَّد',
};

for (const [query, text] of Object.entries(MATCHING_TEXT_BY_QUERY)) {
  test(`"${query}" finds "${text}"`, () => {
    assert.equal(matchesQuery(text, query), true);
  });
}

for (const query of ['.*', 'p.ssport', '[a-z]', '^pass', 'pass|x', '\\', '(']) {
  test(`"${query}" is not read as a regular expression`, () => {
    assert.equal(matchesQuery('Passport', query), false);
  });
}

test('every term must occur', () => {
  assert.equal(matchesQuery('José Silva', 'jose nguyen'), false);
});
