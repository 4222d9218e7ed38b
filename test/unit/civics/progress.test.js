import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinMemoryStates } from '../../../lib/civics/memoryStates.js';
import { countProgressByCategory, getQuestionStatus } from '../../../lib/civics/progress.js';
import { listTestQuestions } from '../../../lib/civics/questionBanks.js';
import { buildMemoryState, createInstant, TEST_2025 } from '../../support/civicsRecords.js';

const INSTANT = createInstant('2027-01-07');

function getStatusAfter(isCorrectByDate) {
  return getQuestionStatus(buildMemoryState(1, isCorrectByDate), INSTANT);
}

test('a question answered correctly yesterday is known', () => {
  assert.equal(getStatusAfter({ '2027-01-06': true }), 'known');
});

test('a question answered correctly once, a month ago, is being learned', () => {
  assert.equal(getStatusAfter({ '2026-12-07': true }), 'learning');
});

test('a known question is missed after one incorrect answer', () => {
  assert.equal(getStatusAfter({ '2027-01-01': true, '2027-01-07': false }), 'missed');
});

test('a category counts its known, learning and unseen questions', () => {
  const memoryStates = [
    buildMemoryState(125, { '2027-01-06': true }),
    buildMemoryState(126, { '2027-01-06': false }),
  ];
  const entries = joinMemoryStates(listTestQuestions(TEST_2025), memoryStates, '2025');

  assert.deepEqual(countProgressByCategory(entries, INSTANT).at(-1), {
    category: 'holidays',
    progress: { known: 1, learning: 1, unseen: 2, total: 4 },
  });
});
