import assert from 'node:assert/strict';
import { test } from 'node:test';
import seedrandom from 'seedrandom';
import { listReviewQuestions } from '../../../lib/civics/dailyReview.js';
import { getNextMemoryState } from '../../../lib/civics/memoryStates.js';
import { listTestQuestions } from '../../../lib/civics/questionBanks.js';
import { addCalendarDays } from '../../../lib/dates/calendarDates.js';
import { buildMemoryState, createInstant, TEST_2025 } from '../../support/civicsRecords.js';

const TODAY = '2027-01-07';

function buildEntry(id, isCorrectByDate) {
  return {
    question: { id },
    memoryState: isCorrectByDate && buildMemoryState(id, isCorrectByDate),
  };
}

function listReviewIds(entries, date = TODAY) {
  const options = { instant: createInstant(date), questionCount: 10 };
  return listReviewQuestions(entries, options).map(({ id }) => id);
}

/** Runs one review a day on the 2025 bank and returns how many different questions were asked. */
function countReachedQuestions(dayCount, isCorrectFor) {
  const entries = listTestQuestions(TEST_2025).map((question) => ({ question }));
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = addCalendarDays(TODAY, dayIndex);
    const timestamp = createInstant(date).toISOString();
    for (const id of listReviewIds(entries, date)) {
      const entry = entries.find(({ question }) => question.id === id);
      entry.memoryState = getNextMemoryState(entry.memoryState, {
        isCorrect: isCorrectFor(id),
        timestamp,
      });
    }
  }
  return entries.filter(({ memoryState }) => memoryState !== undefined).length;
}

test('a question missed yesterday comes before one answered correctly three times', () => {
  const entries = [
    buildEntry(1, { '2026-12-20': true, '2026-12-22': true, '2026-12-28': true }),
    buildEntry(2, { '2027-01-06': false }),
  ];

  assert.deepEqual(listReviewIds(entries), [2, 1]);
});

test('an unseen question comes between a forgotten and a remembered one', () => {
  const entries = [
    buildEntry(1, { '2027-01-06': true }),
    buildEntry(2),
    buildEntry(3, { '2026-12-01': false }),
  ];

  assert.deepEqual(listReviewIds(entries), [3, 2, 1]);
});

test('a review has 10 different questions', () => {
  const entries = listTestQuestions(TEST_2025).map(({ id }) => buildEntry(id));

  assert.equal(new Set(listReviewIds(entries)).size, 10);
});

test('steady practice without mistakes reaches every question in 13 days', () => {
  assert.equal(
    countReachedQuestions(13, () => true),
    128,
  );
});

test('steady practice with 60 percent correct reaches every question in 30 days', () => {
  const getRandomNumber = seedrandom('daily-review');

  assert.equal(
    countReachedQuestions(30, () => getRandomNumber() < 0.6),
    128,
  );
});

test('steady practice reaches every question even if every answer is incorrect', () => {
  assert.equal(
    countReachedQuestions(64, () => false),
    128,
  );
});
