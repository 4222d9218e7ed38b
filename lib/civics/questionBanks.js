// A `civicsTest` is `{ testVersion, isSeniorTest }`. The senior test is the 65/20 test.
import uniq from 'lodash/uniq.js';
import bank2008 from '../../assets/data/civics-2008.json' with { type: 'json' };
import bank2025 from '../../assets/data/civics-2025.json' with { type: 'json' };
import { canPracticeQuestion } from '../premium/tierLimits.js';

const BANK_BY_TEST_VERSION = { 2008: bank2008, 2025: bank2025 };

/** Returns every question that an officer may ask in the test, on either tier. */
export function listTestQuestions({ testVersion, isSeniorTest }) {
  const { questions } = BANK_BY_TEST_VERSION[testVersion];
  return isSeniorTest ? questions.filter((question) => question.isSeniorQuestion) : questions;
}

/** Returns the questions of `civicsTest` that the user's tier includes. */
export function listPracticeQuestions(civicsTest, isPremium) {
  return listTestQuestions(civicsTest).filter((question) =>
    canPracticeQuestion(question, isPremium),
  );
}

/** Returns the elements of `questions` that `ids` names, once each and in the order of `ids`. */
export function findQuestions(questions, ids) {
  const questionById = new Map(questions.map((question) => [question.id, question]));
  return uniq(ids)
    .filter((id) => questionById.has(id))
    .map((id) => questionById.get(id));
}
