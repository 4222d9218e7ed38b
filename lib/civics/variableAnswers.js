// A variable answer depends on where the learner lives or on who holds an office.
import civicsLinks from '../../assets/data/civics-links.json' with { type: 'json' };
import jurisdictions from '../../assets/data/jurisdictions.json' with { type: 'json' };
import { TYPED_ANSWER_TYPES } from './civicsSchemas.js';
import { listTestQuestions } from './questionBanks.js';

export function findBundledAnswer(answerType, jurisdictionCode) {
  return jurisdictions.find(({ code }) => code === jurisdictionCode)?.answers[answerType];
}

// USCIS accepts the name of a territory's Delegate as well as "no voting representatives".
function acceptsTypedAnswer(answerType, jurisdictionCode) {
  return answerType === 'representative' || !findBundledAnswer(answerType, jurisdictionCode);
}

/** Returns the answer types that the learner has to type for `civicsTest`. */
export function listTypedAnswerTypes(civicsTest, jurisdictionCode) {
  const askedTypes = listTestQuestions(civicsTest).map((question) => question.variableAnswerType);
  return TYPED_ANSWER_TYPES.filter(
    (type) => askedTypes.includes(type) && acceptsTypedAnswer(type, jurisdictionCode),
  );
}

/** Returns the learner's own answer to `question`, or undefined. */
export function findTypedAnswer({ variableAnswerType }, { jurisdictionCode, typedAnswers }) {
  const answer = typedAnswers[variableAnswerType];
  return answer && acceptsTypedAnswer(variableAnswerType, jurisdictionCode) ? answer : undefined;
}

/** The result is empty for a variable answer that the civics `settings` do not provide yet. */
export function listAcceptedAnswers(question, settings) {
  if (question.variableAnswerType === null) {
    return question.answers;
  }
  return [
    findTypedAnswer(question, settings),
    findBundledAnswer(question.variableAnswerType, settings.jurisdictionCode),
  ].filter(Boolean);
}

export function countMissingAnswers(questions, settings) {
  return questions.filter((question) => listAcceptedAnswers(question, settings).length === 0)
    .length;
}

export function isLocalOffice(answerType) {
  return Object.hasOwn(civicsLinks.directories, answerType);
}

/** Returns the `{ url, site }` of the official page that has the current answer of `answerType`. */
export function getLookupPage(answerType) {
  const url = civicsLinks.directories[answerType] ?? civicsLinks.testUpdates;
  return { url, site: new URL(url).hostname.replace('www.', '') };
}
