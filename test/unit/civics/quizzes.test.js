import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMark, createQuiz, isQuizFinished, summarizeQuiz } from '../../../lib/civics/quizzes.js';
import { createInstant, TEST_2008, TEST_2025 } from '../../support/civicsRecords.js';

const SENIOR_TEST = { testVersion: '2025', isSeniorTest: true };

function startQuiz(options) {
  const instant = createInstant('2027-01-07');
  return createQuiz({
    civicsTest: TEST_2025,
    isPremium: false,
    memoryStates: [],
    instant,
    ...options,
  });
}

/** Marks each question by `isCorrectAt(index)` until the interview ends. */
function completeInterview(civicsTest, isCorrectAt) {
  let quiz = startQuiz({ quizMode: 'interview', civicsTest });
  while (!isQuizFinished(quiz)) {
    quiz = addMark(quiz, isCorrectAt(quiz.marks.length));
  }
  const { score, total } = summarizeQuiz(quiz);
  return { score, total };
}

test('a quick quiz has 10 different questions', () => {
  const { questions } = startQuiz({ quizMode: 'quiz' });

  assert.equal(questions.length, 10);
  assert.equal(new Set(questions).size, 10);
});

for (const quizMode of ['quiz', 'interview', 'review', 'practice']) {
  test(`the ${quizMode} mode asks no premium question on the free tier`, () => {
    const { questions } = startQuiz({ quizMode, questionIds: [1, 2, 3] });

    assert.deepEqual(new Set(questions.map(({ premium }) => premium)), new Set([false]));
  });
}

test('the practice mode ignores repeated and unknown ids', () => {
  const { questions } = startQuiz({ quizMode: 'practice', questionIds: [7, 999, 2, 7] });

  assert.deepEqual(
    questions.map(({ id }) => id),
    [7, 2],
  );
});

for (const { name, civicsTest, passCount, failCount, maxCount } of [
  { name: '2025', civicsTest: TEST_2025, passCount: 12, failCount: 9, maxCount: 20 },
  { name: '2008', civicsTest: TEST_2008, passCount: 6, failCount: 5, maxCount: 10 },
  { name: '65/20', civicsTest: SENIOR_TEST, passCount: 6, failCount: 5, maxCount: 10 },
]) {
  test(`a ${name} interview samples ${maxCount} different questions`, () => {
    const { questions } = startQuiz({ quizMode: 'interview', civicsTest });

    assert.equal(new Set(questions).size, maxCount);
  });

  test(`a ${name} interview ends at ${passCount} correct answers`, () => {
    const result = completeInterview(civicsTest, () => true);

    assert.deepEqual(result, { score: passCount, total: passCount });
  });

  test(`a ${name} interview ends at ${failCount} incorrect answers`, () => {
    const result = completeInterview(civicsTest, () => false);

    assert.deepEqual(result, { score: 0, total: failCount });
  });

  test(`a ${name} interview can reach the pass mark on question ${maxCount}`, () => {
    const result = completeInterview(civicsTest, (index) => index >= failCount - 1);

    assert.deepEqual(result, { score: passCount, total: maxCount });
  });
}
