// No result moves for a weekend or a holiday: USCIS extends a last day for paper filings only.
import max from 'lodash/max.js';
import { addCalendarDays, addCalendarMonths } from './calendarDates.js';

const EARLY_FILING_DAYS = 90;

/** A day that the resulting month lacks becomes the 1st of the next, so no window opens early. */
function addMonthsRoundingUp(date, monthCount) {
  const clampedDate = addCalendarMonths(date, monthCount);
  const isClamped = addCalendarMonths(clampedDate, -monthCount) !== date;
  return isClamped ? addCalendarDays(clampedDate, 1) : clampedDate;
}

const ADD_BY_UNIT = {
  days: addCalendarDays,
  months: addMonthsRoundingUp,
  years: (date, yearCount) => addMonthsRoundingUp(date, 12 * yearCount),
};

function calculateStep(name, inputDate, amount, unit) {
  return { name, inputDate, amount, unit, resultDate: ADD_BY_UNIT[unit](inputDate, amount) };
}

// 8 CFR 334.2(b)
function explainN400FiveYear({ residentSinceDate }) {
  const residence = calculateStep('residence', residentSinceDate, 5, 'years');
  const opening = calculateStep('earlyFiling', residence.resultDate, -EARLY_FILING_DAYS, 'days');
  return { startDate: opening.resultDate, endDate: null, steps: [residence, opening] };
}

// 12 USCIS-PM G.3(E): the 90 days apply to the residence period only.
function explainN400ThreeYear({ residentSinceDate, marriageDate, spouseCitizenshipDate }) {
  const residence = calculateStep('residence', residentSinceDate, 3, 'years');
  const conditions = [
    calculateStep('earlyFiling', residence.resultDate, -EARLY_FILING_DAYS, 'days'),
    calculateStep('marriage', marriageDate, 3, 'years'),
    calculateStep('spouseCitizenship', spouseCitizenshipDate, 3, 'years'),
  ];
  const startDate = max(conditions.map((step) => step.resultDate));
  return { startDate, endDate: null, steps: [residence, ...conditions] };
}

// 8 CFR 216.4(a)(1) does not say whether the expiry day is timely, so the window excludes it.
function explainI751Joint({ expiryDate }) {
  const opening = calculateStep('firstDay', expiryDate, -EARLY_FILING_DAYS, 'days');
  const closing = calculateStep('lastDay', expiryDate, -1, 'days');
  return { startDate: opening.resultDate, endDate: closing.resultDate, steps: [opening, closing] };
}

// 8 CFR 264.5(b)(2)
function explainI90Renewal({ expiryDate }) {
  const opening = calculateStep('firstDay', expiryDate, -6, 'months');
  return { startDate: opening.resultDate, endDate: null, steps: [opening] };
}

// FR Doc. 2026-20955: the earliest date that USCIS recommends.
function explainI765Renewal({ expiryDate }) {
  const opening = calculateStep('firstDay', expiryDate, -180, 'days');
  return { startDate: opening.resultDate, endDate: null, steps: [opening] };
}

// 8 CFR 265.1
function explainAr11AddressChange({ moveDate }) {
  const closing = calculateStep('lastDay', moveDate, 10, 'days');
  return { startDate: null, endDate: closing.resultDate, steps: [closing] };
}

const EXPLAIN_BY_RULE_ID = {
  n400FiveYear: explainN400FiveYear,
  n400ThreeYear: explainN400ThreeYear,
  i751Joint: explainI751Joint,
  i90Renewal: explainI90Renewal,
  i765Renewal: explainI765Renewal,
  ar11AddressChange: explainAr11AddressChange,
};

/**
 * Returns the result of `calculateFilingWindow` with its arithmetic as `steps`, each
 * `{ name, inputDate, amount, unit, resultDate }`.
 */
export function explainFilingWindow(ruleId, inputDates) {
  if (!Object.hasOwn(EXPLAIN_BY_RULE_ID, ruleId)) {
    throw new Error(`Unknown ruleId=${ruleId}`);
  }
  return EXPLAIN_BY_RULE_ID[ruleId](inputDates);
}

/** Returns `{ startDate, endDate }`, each null where the rule has no such bound. */
export function calculateFilingWindow(ruleId, inputDates) {
  const { startDate, endDate } = explainFilingWindow(ruleId, inputDates);
  return { startDate, endDate };
}
