import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTestQuestions } from '../../../lib/civics/questionBanks.js';
import { formatSpokenAnswers, formatSpokenText } from '../../../lib/civics/spokenText.js';
import { TEST_2008, TEST_2025 } from '../../support/civicsRecords.js';

for (const [text, expected] of [
  ['Six (6) years', 'Six years'],
  ['(Thomas) Jefferson', 'Thomas Jefferson'],
  ['(U.S.) Constitution', 'U S Constitution'],
  ['(Battle of) Yorktown (British surrender at Yorktown)', 'Battle of Yorktown'],
  ['After World War I', 'After World War One'],
  ['World War II', 'World War Two'],
  ['Martin Luther King, Jr. Day', 'Martin Luther King Junior Day'],
  ['Antietam/Sharpsburg', 'Antietam or Sharpsburg'],
]) {
  test(`"${text}" is spoken as "${expected}"`, () => {
    assert.equal(formatSpokenText(text), expected);
  });
}

test('each answer is spoken as one sentence', () => {
  assert.equal(
    formatSpokenAnswers(['Liberty', 'No one is above the law.']),
    'Liberty.\nNo one is above the law.',
  );
});

test('every bundled answer has spoken text without parentheses', () => {
  const answers = [TEST_2008, TEST_2025]
    .flatMap(listTestQuestions)
    .flatMap((question) => question.answers);

  for (const answer of answers) {
    assert.match(formatSpokenText(answer), /^[^()]+$/);
  }
});
