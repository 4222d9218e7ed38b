import { putRecord, removeRecord } from '../storage/changeSet.js';
import { selectRecord, selectRecords } from '../storage/selectors.js';
import { SAVED_QUIZ_MODES } from './civicsSchemas.js';
import { formatMemoryStateId, getNextMemoryState } from './memoryStates.js';
import { listVersionResults, MAX_RESULT_COUNT } from './quizResults.js';
import { isQuizFinished, summarizeQuiz } from './quizzes.js';

export function saveMark(state, { testVersion, questionId, isCorrect }, { timestamp }) {
  const id = formatMemoryStateId(testVersion, questionId);
  const previousMemoryState = selectRecord(state, 'memoryStates', { id });
  const memoryState = getNextMemoryState(previousMemoryState, { isCorrect, timestamp });
  return [putRecord('memoryStates', { id, ...memoryState })];
}

function addQuizResult(state, quiz, { timestamp, createId }) {
  const result = { ...summarizeQuiz(quiz), id: createId(), takenAt: timestamp };
  const storedResults = listVersionResults(selectRecords(state, 'quizResults'), result.testVersion);
  const excessResults = storedResults.slice(MAX_RESULT_COUNT - 1);
  return [
    ...excessResults.map((excessResult) => removeRecord('quizResults', excessResult)),
    putRecord('quizResults', result),
  ];
}

/** Saves the last mark of `quiz`, and the result if that mark finishes the quiz. */
export function saveQuizMark(state, quiz, context) {
  const index = quiz.marks.length - 1;
  const mark = {
    testVersion: quiz.civicsTest.testVersion,
    questionId: quiz.questions[index].id,
    isCorrect: quiz.marks[index],
  };
  const hasResult = isQuizFinished(quiz) && SAVED_QUIZ_MODES.includes(quiz.quizMode);
  const resultChanges = hasResult ? addQuizResult(state, quiz, context) : [];
  return [...saveMark(state, mark, context), ...resultChanges];
}
