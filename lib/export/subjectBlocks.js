import union from 'lodash/union.js';
import { sortCases } from '../cases/caseLists.js';
import { findForm } from '../cases/forms.js';
import { formatCalendarDate } from '../dates/dateText.js';
import {
  maskANumber,
  maskBirthDate,
  maskReceiptNumber,
  maskReferenceNumber,
} from '../identifiers/masking.js';
import { listRecords, selectRecord, selectRecords } from '../storage/selectors.js';
import { joinDetails } from '../text/joinDetails.js';
import { excludeSamples } from './exportSubjects.js';
import { listSectionBlocks } from './sectionBlocks.js';

/** `fields` are `[labelKey, text]` pairs. A field without a text is omitted. */
function createFieldBlocks(fields, t) {
  return fields
    .filter(([, text]) => text)
    .map(([labelKey, text]) => ({ type: 'field', label: t(labelKey), text }));
}

function formatIdentifier(value, maskValue, { isMasked }) {
  return value && isMasked ? maskValue(value) : value;
}

function listIdentityFields({ dob, countryOfBirth, aNumber }, options) {
  const birthField = options.isMasked
    ? ['export.fields.birthYear', dob && maskBirthDate(dob)]
    : ['profiles.fields.dob', dob && formatCalendarDate(dob)];
  return [
    ['profiles.fields.aNumber', formatIdentifier(aNumber, maskANumber, options)],
    birthField,
    ['profiles.fields.countryOfBirth', countryOfBirth],
  ];
}

function listBeneficiaryFields(state, { profileId }, options) {
  const profile = selectRecord(state, 'profiles', { id: profileId });
  if (profile === undefined || profile.isSample) {
    return [];
  }
  return [['cases.fields.profile', profile.name], ...listIdentityFields(profile, options)];
}

/** Includes each document to which a milestone or checklist item links, such as a passport. */
function listCaseDocuments(state, caseId, documentById) {
  const linkedDocuments = ['milestones', 'checklistItems']
    .flatMap((collection) => selectRecords(state, collection, caseId))
    .map((record) => documentById.get(record.documentId))
    .filter(Boolean);
  return union(selectRecords(state, 'documents', caseId), linkedDocuments);
}

export function listCaseBlocks(state, caseRecord, context) {
  const { t, options, documentById } = context;
  const { formType, receiptNumber, referenceNumber, filedDate, priorityDate } = caseRecord;
  const fields = [
    ['cases.fields.status', t(`cases.statuses.${caseRecord.status}`)],
    ['cases.fields.receiptNumber', formatIdentifier(receiptNumber, maskReceiptNumber, options)],
    [
      'cases.fields.referenceNumber',
      formatIdentifier(referenceNumber, maskReferenceNumber, options),
    ],
    ['cases.fields.filedDate', filedDate && formatCalendarDate(filedDate)],
    ['cases.fields.priorityDate', priorityDate && formatCalendarDate(priorityDate)],
    ...listBeneficiaryFields(state, caseRecord, options),
  ];
  const listOwnRecords = (collection) =>
    collection === 'documents'
      ? listCaseDocuments(state, caseRecord.id, documentById)
      : selectRecords(state, collection, caseRecord.id);

  return [
    {
      type: 'title',
      label: t('export.titles.cases'),
      text: caseRecord.title,
      details: joinDetails([formType, findForm(formType)?.title]),
    },
    ...createFieldBlocks(fields, t),
    ...listSectionBlocks(caseRecord, listOwnRecords, context),
  ];
}

/** The profile's own details, documents and notes come first, then each of its cases. */
export function listProfileBlocks(state, profile, context) {
  const { t, options } = context;
  const belongsToProfile = (record) => record.profileId === profile.id;
  const listOwnRecords = (collection) => selectRecords(state, collection).filter(belongsToProfile);
  const cases = sortCases(excludeSamples(listRecords(state.cases)).filter(belongsToProfile));
  const relationText = profile.relation !== 'self' && t(`profiles.relations.${profile.relation}`);
  const fields = [
    ...listIdentityFields(profile, options),
    ['export.fields.relation', relationText],
  ];

  return [
    { type: 'title', label: t('export.titles.profiles'), text: profile.name },
    ...createFieldBlocks(fields, t),
    ...listSectionBlocks(profile, listOwnRecords, context),
    // Without its `profileId`, a case does not repeat the fields above.
    ...cases.flatMap((record) => listCaseBlocks(state, { ...record, profileId: null }, context)),
  ];
}
