// Each builder returns a valid record of the 2025 test, unless a test overrides its version or id.
import * as v from 'valibot';
import {
  CIVICS_SETTINGS_ID,
  civicsSettingsSchema,
  quizResultSchema,
} from '../../lib/civics/civicsSchemas.js';
import { formatMemoryStateId, getNextMemoryState } from '../../lib/civics/memoryStates.js';

export const TEST_2025 = { testVersion: '2025', isSeniorTest: false };
export const TEST_2008 = { testVersion: '2008', isSeniorTest: false };

/** Returns the instant of 10:00 local time, the time of the fake clock, on `date`. */
export function createInstant(date) {
  return new Date(`${date}T10:00`);
}

export function buildCivicsSettings(overrides) {
  return v.parse(civicsSettingsSchema, { id: CIVICS_SETTINGS_ID, ...overrides });
}

/** `isCorrectByDate` holds the answers that produce the memory state, in chronological order. */
export function buildMemoryState(questionId, isCorrectByDate, testVersion = '2025') {
  let memoryState;
  for (const [date, isCorrect] of Object.entries(isCorrectByDate)) {
    const timestamp = createInstant(date).toISOString();
    memoryState = getNextMemoryState(memoryState, { isCorrect, timestamp });
  }
  return { id: formatMemoryStateId(testVersion, questionId), ...memoryState };
}

export function buildQuizResult(overrides) {
  return v.parse(quizResultSchema, {
    id: 'result-1',
    takenAt: createInstant('2027-01-05').toISOString(),
    score: 8,
    total: 10,
    missedIds: [2, 7],
    testVersion: '2025',
    quizMode: 'quiz',
    availableQuestionCount: 30,
    ...overrides,
  });
}
