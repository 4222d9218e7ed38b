// A form's template starts with the steps "I-485 filed" and "I-485 receipt notice". They state the
// same facts as the case's `filedDate`, `status` and `receiptNumber`, so each side follows the other.
import { parseReceiptNumber } from '../identifiers/receiptNumber.js';

const UNFILED_CASE = { filedDate: null, status: 'draft', receiptNumber: null };
const UNDATED_STEP = { date: null, state: 'planned' };

export function isFilingStep({ name }, { formType }) {
  return name === `${formType} filed`;
}

function isReceiptStep({ name }, { formType }) {
  return name === `${formType} receipt notice`;
}

/** Returns whether a case has a receipt number, or a `filedDate` that is not after `today`. */
export function hasFilingDetails({ filedDate, receiptNumber }, today) {
  const hasReceiptNumber = parseReceiptNumber(receiptNumber ?? '').value !== null;
  return hasReceiptNumber || (filedDate !== null && filedDate <= today);
}

/** A case can be closed before or after filing, so `closed` keeps the `state` of `step`. */
function getFilingStepState(step, status) {
  if (status === 'closed') {
    return step.state;
  }
  return status === 'draft' ? 'planned' : 'done';
}

/** Returns `milestone` with the changes that follow from `previousCase` becoming `caseRecord`. */
export function applyCaseToStep(milestone, caseRecord, previousCase = UNFILED_CASE) {
  const { filedDate, status, receiptNumber } = caseRecord;
  if (isFilingStep(milestone, caseRecord)) {
    const hasSameStatus = status === previousCase.status;
    return {
      ...milestone,
      date: filedDate === previousCase.filedDate ? milestone.date : filedDate,
      state: hasSameStatus ? milestone.state : getFilingStepState(milestone, status),
    };
  }
  if (isReceiptStep(milestone, caseRecord) && receiptNumber && !previousCase.receiptNumber) {
    return { ...milestone, state: 'done' };
  }
  return milestone;
}

/** The filing step switches only between `draft` and `filed`, and keeps any later `status`. */
function getCaseStatus(step, status) {
  if (status !== 'draft' && status !== 'filed') {
    return status;
  }
  return step.state === 'done' ? 'filed' : 'draft';
}

/**
 * Returns `caseRecord` with the changes that follow from its filing step `previousStep` becoming
 * `step`. A `filedDate` that differs from the date of `previousStep` is kept.
 */
export function applyStepToCase(caseRecord, step, previousStep = UNDATED_STEP) {
  const { filedDate, status } = caseRecord;
  return {
    ...caseRecord,
    filedDate: filedDate === previousStep.date ? step.date : filedDate,
    status: step.state === previousStep.state ? status : getCaseStatus(step, status),
  };
}
