import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { saveMark, saveQuizMark } from '../../../lib/civics/markOperations.js';
import { MAX_RESULT_COUNT } from '../../../lib/civics/quizResults.js';
import { createQuiz } from '../../../lib/civics/quizzes.js';
import { addCalendarDays } from '../../../lib/dates/calendarDates.js';
import { applyChanges } from '../../../lib/storage/changeSet.js';
import { MAX_VALUE_BYTES } from '../../../lib/storage/storageFormat.js';
import { invertChanges } from '../../../lib/storage/undo.js';
import {
  buildMemoryState,
  buildQuizResult,
  createInstant,
  TEST_2025,
} from '../../support/civicsRecords.js';
import { seedRepository } from '../../support/repository.js';

const CORRECT_MARK = { testVersion: '2025', questionId: 2, isCorrect: true };

/** Returns a quiz of questions 2 and 7. */
function buildQuiz(quizMode, marks) {
  const options = { civicsTest: TEST_2025, isPremium: false, questionIds: [2, 7] };
  return { ...createQuiz({ ...options, quizMode: 'practice' }), quizMode, marks };
}

function buildFullHistory(testVersion) {
  return range(MAX_RESULT_COUNT).map((index) =>
    buildQuizResult({
      id: `result-${testVersion}-${index}`,
      takenAt: createInstant(addCalendarDays('2026-01-01', index)).toISOString(),
      missedIds: range(100, 110),
      testVersion,
    }),
  );
}

test('repeated marks of a question update one memory state', async () => {
  const { repository, listCollection } = await seedRepository();

  await repository.commit(saveMark, CORRECT_MARK);
  await repository.commit(saveMark, { ...CORRECT_MARK, isCorrect: false });

  assert.deepEqual(
    listCollection('memoryStates').map(({ wasCorrect }) => wasCorrect),
    [false],
  );
});

test('each test version has its own memory states', async () => {
  const { repository, listCollection } = await seedRepository();

  await repository.commit(saveMark, CORRECT_MARK);
  await repository.commit(saveMark, { ...CORRECT_MARK, testVersion: '2008' });

  assert.deepEqual(
    listCollection('memoryStates').map(({ id }) => id),
    ['2025-2', '2008-2'],
  );
});

test('a mark is stored after the clock is set back', async () => {
  const { repository, listCollection } = await seedRepository({
    memoryStates: [buildMemoryState(2, { '2027-06-01': false })],
  });

  await repository.commit(saveMark, CORRECT_MARK);

  assert.equal(listCollection('memoryStates')[0].wasCorrect, true);
});

test('a mark is stored after 50 consecutive misses', async () => {
  const { repository, listCollection } = await seedRepository();
  await Promise.all(
    range(50).map(() => repository.commit(saveMark, { ...CORRECT_MARK, isCorrect: false })),
  );

  await repository.commit(saveMark, CORRECT_MARK);

  assert.equal(listCollection('memoryStates')[0].wasCorrect, true);
});

test('an unfinished quiz stores no result', async () => {
  const { repository, listCollection } = await seedRepository();

  await repository.commit(saveQuizMark, buildQuiz('quiz', [true]));

  assert.deepEqual(listCollection('quizResults'), []);
});

test('practicing missed questions stores no result', async () => {
  const { repository, listCollection } = await seedRepository();

  await repository.commit(saveQuizMark, buildQuiz('practice', [true, true]));

  assert.deepEqual(listCollection('quizResults'), []);
});

test('a result beyond the limit removes only the oldest result of its test version', async () => {
  const quizResults = [...buildFullHistory('2008'), ...buildFullHistory('2025')];
  const { repository, listCollection } = await seedRepository({ quizResults });

  await repository.commit(saveQuizMark, buildQuiz('quiz', [true, false]));

  const storedIds = new Set(listCollection('quizResults').map(({ id }) => id));
  const removedIds = quizResults.map(({ id }) => id).filter((id) => !storedIds.has(id));
  assert.deepEqual(removedIds, ['result-2025-0']);
});

test('the longest history uses under a quarter of the storage value limit', () => {
  const quizResults = [...buildFullHistory('2008'), ...buildFullHistory('2025')];

  assert.ok(JSON.stringify(quizResults).length < MAX_VALUE_BYTES / 4);
});

test('inverting a final mark restores the memory state and removes the result', async () => {
  const { repository } = await seedRepository({
    memoryStates: [buildMemoryState(7, { '2027-01-01': true })],
  });
  const state = repository.store.getState();
  const context = { timestamp: '2027-01-07T10:00:00.000Z', createId: () => 'result-1' };
  const changes = saveQuizMark(state, buildQuiz('quiz', [true, false]), context);

  const restoredState = applyChanges(applyChanges(state, changes), invertChanges(state, changes));

  assert.deepEqual(restoredState, state);
});
