// Every difference between the free tier and premium. None hides or locks an existing record.
import { listRecords } from '../storage/selectors.js';

export const FREE_CASE_LIMIT = 2;

export function canAddCase(state, isPremium) {
  const realCases = listRecords(state.cases).filter((caseRecord) => !caseRecord.isSample);
  return isPremium || realCases.length < FREE_CASE_LIMIT;
}

export function canPracticeQuestion(question, isPremium) {
  return isPremium || !question.premium;
}

export function canExportPdf(isPremium) {
  return isPremium;
}
