// A memory state is the FSRS model of one question of one test version. An unseen question has none.
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import keyBy from 'lodash/keyBy.js';
import { fsrs, Rating } from 'ts-fsrs';

const scheduler = fsrs();

export function formatMemoryStateId(testVersion, questionId) {
  return `${testVersion}-${questionId}`;
}

/** Returns a `{ question, memoryState }` entry for each of `questions`. */
export function joinMemoryStates(questions, memoryStates, testVersion) {
  const memoryStateById = keyBy(memoryStates, 'id');
  return questions.map((question) => ({
    question,
    memoryState: memoryStateById[formatMemoryStateId(testVersion, question.id)],
  }));
}

/** Returns the fields that follow `memoryState`, which is undefined before the first answer. */
export function getNextMemoryState(memoryState, { isCorrect, timestamp }) {
  const dayCount = memoryState ? differenceInCalendarDays(timestamp, memoryState.answeredAt) : 0;
  // `dayCount` is negative after the device's clock is set back, and ts-fsrs throws on that.
  const { stability, difficulty } = scheduler.next_state(
    memoryState ?? null,
    Math.max(dayCount, 0),
    isCorrect ? Rating.Good : Rating.Again,
  );
  return { stability, difficulty, answeredAt: timestamp, wasCorrect: isCorrect };
}

/** Returns the probability, from 0 to 1, of a correct answer at `instant`. */
export function estimateRecall({ stability, answeredAt }, instant) {
  // Whole days would give every question answered today the same recall.
  const elapsedDays = differenceInMilliseconds(instant, answeredAt) / millisecondsInDay;
  return scheduler.forgetting_curve(Math.max(elapsedDays, 0), stability);
}
