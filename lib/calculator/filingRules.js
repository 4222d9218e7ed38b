import * as v from 'valibot';
import { dateSchema } from '../storage/fieldSchemas.js';

/** `inputNames` are the keys of the rule's `inputDates`, and `url` is its official page. */
export const FILING_RULES = [
  {
    id: 'n400FiveYear',
    formNumber: 'N-400',
    inputNames: ['residentSinceDate'],
    url: 'https://www.uscis.gov/policy-manual/volume-12-part-d-chapter-6',
  },
  {
    id: 'n400ThreeYear',
    formNumber: 'N-400',
    inputNames: ['residentSinceDate', 'marriageDate', 'spouseCitizenshipDate'],
    url: 'https://www.uscis.gov/n-400',
  },
  {
    id: 'i751Joint',
    formNumber: 'I-751',
    inputNames: ['expiryDate'],
    url: 'https://www.uscis.gov/forms/when-to-file-your-petition-to-remove-conditions',
  },
  {
    id: 'i90Renewal',
    formNumber: 'I-90',
    inputNames: ['expiryDate'],
    url: 'https://www.uscis.gov/i-90',
  },
  {
    id: 'i765Renewal',
    formNumber: 'I-765',
    inputNames: ['expiryDate'],
    url: 'https://www.uscis.gov/i-765',
  },
  {
    id: 'ar11AddressChange',
    formNumber: 'AR-11',
    inputNames: ['moveDate'],
    url: 'https://www.uscis.gov/addresschange',
  },
];

export function createCalculatorFormSchema({ inputNames }) {
  return v.object({
    inputDates: v.object(v.entriesFromList(inputNames, dateSchema)),
    caseId: v.string('calculator.save.caseRequired'),
  });
}

/** Returns the id of the only real case for the form of `rule`, or null. */
export function findDefaultCaseId(rule, cases) {
  const matches = cases.filter(
    ({ formType, isSample }) => formType === rule.formNumber && !isSample,
  );
  return matches.length === 1 ? matches[0].id : null;
}
