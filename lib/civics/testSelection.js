import orderBy from 'lodash/orderBy.js';
import { FINISHED_CASE_STATUSES } from '../cases/caseSchema.js';
import { listUpcomingMilestones } from '../milestones/milestoneLists.js';
import { listRecords, selectRecords } from '../storage/selectors.js';
import { selectCivicsSettings } from './civicsSettings.js';

// FR Doc. 2025-18050.
const FIRST_2025_TEST_FILING_DATE = '2025-10-20';

/** `filedDate` is null for an N-400 that is not yet filed. */
export function getTestVersion(filedDate) {
  return filedDate !== null && filedDate < FIRST_2025_TEST_FILING_DATE ? '2008' : '2025';
}

/** Returns the open N-400 cases, newest first. Sample cases count only if no real N-400 exists. */
export function listNaturalizationCases(cases) {
  const n400Cases = cases.filter(({ formType }) => formType === 'N-400');
  const realCases = n400Cases.filter(({ isSample }) => !isSample);
  const candidates = realCases.length > 0 ? realCases : n400Cases;
  const openCases = candidates.filter(({ status }) => !FINISHED_CASE_STATUSES.includes(status));
  return orderBy(openCases, 'createdAt', 'desc');
}

/** Returns the case that the learner chose, or without a choice every case that could be theirs. */
function listLearnerCases(state) {
  const cases = listNaturalizationCases(listRecords(state.cases));
  const { sourceCaseId } = selectCivicsSettings(state);
  const chosenCase = cases.find(({ id }) => id === sourceCaseId);
  return chosenCase ? [chosenCase] : cases;
}

/** Returns the case whose filing date decides the test version, or undefined. */
export function selectSourceCase(state) {
  const isChosenManually = selectCivicsSettings(state).testVersion !== null;
  return isChosenManually ? undefined : listLearnerCases(state)[0];
}

export function selectTestVersion(state) {
  const filedDate = selectSourceCase(state)?.filedDate ?? null;
  return selectCivicsSettings(state).testVersion ?? getTestVersion(filedDate);
}

/** Returns the milestone of the next naturalization interview, or undefined. */
export function selectNextInterview(state, today) {
  const cases = listLearnerCases(state);
  const milestones = cases.flatMap(({ id }) => selectRecords(state, 'milestones', id));
  const interviews = milestones.filter(({ type }) => type === 'interview');
  return listUpcomingMilestones(interviews, today)[0];
}
