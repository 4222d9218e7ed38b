import sortBy from 'lodash/sortBy.js';
import { FINISHED_CASE_STATUSES } from '../cases/caseSchema.js';
import { addCalendarMonths } from '../dates/calendarDates.js';
import { listUpcomingMilestones } from '../milestones/milestoneLists.js';
import { listRecords, selectRecord, selectRecords } from '../storage/selectors.js';
import { selectCivicsSettings } from './civicsSettings.js';

// FR Doc. 2025-18050.
const FIRST_2025_TEST_FILING_DATE = '2025-10-20';

const SENIOR_AGE_MONTHS = 65 * 12;

/** `filedDate` is null for an N-400 that is not yet filed. */
export function getTestVersion(filedDate) {
  return filedDate !== null && filedDate < FIRST_2025_TEST_FILING_DATE ? '2008' : '2025';
}

/** Returns the open N-400 cases, oldest first. Sample cases count only if no real N-400 exists. */
export function listNaturalizationCases(cases) {
  const n400Cases = cases.filter(({ formType }) => formType === 'N-400');
  const realCases = n400Cases.filter(({ isSample }) => !isSample);
  const candidates = realCases.length > 0 ? realCases : n400Cases;
  const openCases = candidates.filter(({ status }) => !FINISHED_CASE_STATUSES.includes(status));
  return sortBy(openCases, 'createdAt');
}

/**
 * Returns the case whose filing date determines the test version, or undefined. The default is the
 * oldest case, so that adding a relative's N-400 does not change the version.
 */
export function selectSourceCase(state) {
  const { testVersion, sourceCaseId } = selectCivicsSettings(state);
  if (testVersion !== null) {
    return undefined;
  }
  const cases = listNaturalizationCases(listRecords(state.cases));
  return cases.find(({ id }) => id === sourceCaseId) ?? cases[0];
}

export function selectTestVersion(state) {
  const filedDate = selectSourceCase(state)?.filedDate ?? null;
  return selectCivicsSettings(state).testVersion ?? getTestVersion(filedDate);
}

/** Returns the source case or, without one, every open N-400. */
export function listLearnerCases(state) {
  const sourceCase = selectSourceCase(state);
  return sourceCase ? [sourceCase] : listNaturalizationCases(listRecords(state.cases));
}

export function selectNextInterview(state, today) {
  const cases = listLearnerCases(state);
  const milestones = cases.flatMap(({ id }) => selectRecords(state, 'milestones', id));
  const interviews = milestones.filter(({ type }) => type === 'interview');
  return listUpcomingMilestones(interviews, today)[0];
}

/** Returns whether the source case's profile has a `dob` that is under 65 years before filing. */
export function isBelowSeniorAge(state, today) {
  const sourceCase = selectSourceCase(state);
  const dob = selectRecord(state, 'profiles', { id: sourceCase?.profileId })?.dob;
  return (
    Boolean(dob) && addCalendarMonths(dob, SENIOR_AGE_MONTHS) > (sourceCase.filedDate ?? today)
  );
}
