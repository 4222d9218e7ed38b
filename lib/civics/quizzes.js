// A quiz is one run through some questions. Its `marks` hold one boolean per answered question,
// true for a correct answer. `quizMode` is `quiz`, `interview`, `review` or `practice`.
import sampleSize from 'lodash/sampleSize.js';
import { listReviewQuestions } from './dailyReview.js';
import { joinMemoryStates } from './memoryStates.js';
import { findQuestions, listPracticeQuestions } from './questionBanks.js';

const QUIZ_QUESTION_COUNT = 10;

// FR Doc. 2025-18050. Both pass marks are 60 percent.
const LONG_INTERVIEW_RULES = { maxQuestionCount: 20, passCount: 12, failCount: 9 };
const SHORT_INTERVIEW_RULES = { maxQuestionCount: 10, passCount: 6, failCount: 5 };

export function getInterviewRules({ testVersion, isSeniorTest }) {
  return testVersion === '2025' && !isSeniorTest ? LONG_INTERVIEW_RULES : SHORT_INTERVIEW_RULES;
}

function chooseQuestions(questions, { quizMode, civicsTest, memoryStates, instant, questionIds }) {
  switch (quizMode) {
    case 'quiz':
      return sampleSize(questions, QUIZ_QUESTION_COUNT);
    case 'interview':
      return sampleSize(questions, getInterviewRules(civicsTest).maxQuestionCount);
    case 'review': {
      const entries = joinMemoryStates(questions, memoryStates, civicsTest.testVersion);
      return listReviewQuestions(entries, { instant, questionCount: QUIZ_QUESTION_COUNT });
    }
    case 'practice':
      return findQuestions(questions, questionIds);
    default:
      throw new Error(`Unknown quizMode=${quizMode}`);
  }
}

/**
 * `options` is `{ quizMode, civicsTest, isPremium }`, with `memoryStates` and `instant` for the
 * `review` mode and `questionIds` for the `practice` mode.
 */
export function createQuiz(options) {
  const { quizMode, civicsTest, isPremium } = options;
  const availableQuestions = listPracticeQuestions(civicsTest, isPremium);
  return {
    quizMode,
    civicsTest,
    availableQuestionCount: availableQuestions.length,
    questions: chooseQuestions(availableQuestions, options),
    marks: [],
  };
}

export function addMark(quiz, isCorrect) {
  return { ...quiz, marks: [...quiz.marks, isCorrect] };
}

export function removeLastMark(quiz) {
  return { ...quiz, marks: quiz.marks.slice(0, -1) };
}

export function countMarks({ marks }) {
  const correctCount = marks.filter(Boolean).length;
  return { correctCount, incorrectCount: marks.length - correctCount };
}

export function isQuizFinished(quiz) {
  if (quiz.quizMode !== 'interview') {
    return quiz.marks.length === quiz.questions.length;
  }
  const { passCount, failCount } = getInterviewRules(quiz.civicsTest);
  const { correctCount, incorrectCount } = countMarks(quiz);
  return correctCount >= passCount || incorrectCount >= failCount;
}

/** Returns the fields of a quiz result, except `id` and `takenAt`. */
export function summarizeQuiz(quiz) {
  const { quizMode, civicsTest, availableQuestionCount, questions, marks } = quiz;
  return {
    ...civicsTest,
    quizMode,
    availableQuestionCount,
    score: countMarks(quiz).correctCount,
    total: marks.length,
    missedIds: questions.filter((_, index) => marks[index] === false).map(({ id }) => id),
  };
}
