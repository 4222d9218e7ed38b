import * as v from 'valibot';
import { notificationOffsetDaysSchema } from '../reminders/reminderSchema.js';
import { listRecords } from '../storage/selectors.js';
import { selectRelatedProfileId } from './documentLists.js';
import { documentSchema } from './documentSchema.js';
import { EXPIRY_OFFSET_DAYS } from './expiry.js';

export const OWNER_TYPES = ['case', 'profile'];

// Unlike null, which the user can choose to mean no owner, this value fails validation.
const UNSELECTED_ID = '';

/** Common documents, by the type of their owner. Choosing one sets the name, type and owner type. */
export const NAME_SUGGESTIONS = {
  profile: [
    { id: 'passport', type: 'id' },
    { id: 'i94', type: 'id' },
    { id: 'workPermit', type: 'id' },
    { id: 'greenCard', type: 'id' },
    { id: 'visa', type: 'id' },
    { id: 'birthCertificate', type: 'certificate' },
    { id: 'marriageCertificate', type: 'certificate' },
  ],
  case: [
    { id: 'receiptNotice', type: 'notice' },
    { id: 'biometricsNotice', type: 'notice' },
    { id: 'interviewNotice', type: 'notice' },
    { id: 'evidenceRequest', type: 'notice' },
    { id: 'approvalNotice', type: 'notice' },
  ],
};

function createOwnerCheck(ownerType, fieldName) {
  const isValid = (values) => values.ownerType !== ownerType || values[fieldName] !== UNSELECTED_ID;
  const message = `documents.ownerRequired.${ownerType}`;
  return v.forward(v.partialCheck([['ownerType'], [fieldName]], isValid, message), [fieldName]);
}

/** The form holds both a `caseId` and a `profileId`; `ownerType` selects the one that is saved. */
export const documentFormSchema = v.pipe(
  v.object({
    name: documentSchema.entries.name,
    type: documentSchema.entries.type,
    caseId: v.nullable(v.string()),
    profileId: v.nullable(v.string()),
    expiryDate: documentSchema.entries.expiryDate,
    ownerType: v.picklist(OWNER_TYPES),
    notificationOffsetDays: v.nullable(notificationOffsetDaysSchema),
  }),
  createOwnerCheck('case', 'caseId'),
  createOwnerCheck('profile', 'profileId'),
  v.transform(({ ownerType, caseId, profileId, ...fields }) => ({
    ...fields,
    caseId: ownerType === 'case' ? caseId : null,
    profileId: ownerType === 'profile' ? profileId : null,
  })),
);

/** Returns `preferredId` if that record exists, or else the id of the only real record. */
function chooseDefaultId(partitions, preferredId) {
  const records = listRecords(partitions);
  if (records.some(({ id }) => id === preferredId)) {
    return preferredId;
  }
  const realRecords = records.filter((record) => !record.isSample);
  return realRecords.length > 1 ? UNSELECTED_ID : (realRecords[0]?.id ?? null);
}

function getDefaultType({ profileId, checklistItemId }) {
  if (profileId) {
    return 'id';
  }
  return checklistItemId ? 'other' : 'notice';
}

export function getDraftFormValues(state, draft) {
  return {
    name: draft.suggestedName,
    type: getDefaultType(draft),
    ownerType: draft.profileId ? 'profile' : 'case',
    caseId: chooseDefaultId(state.cases, draft.caseId),
    profileId: chooseDefaultId(state.profiles, selectRelatedProfileId(state, draft)),
    expiryDate: null,
    notificationOffsetDays: EXPIRY_OFFSET_DAYS,
  };
}

/** `savedOffsetDays` are those of the document's reminder, or null. */
export function getDocumentFormValues(state, documentRecord, savedOffsetDays) {
  const { name, type, caseId, profileId, expiryDate } = documentRecord;
  return {
    name,
    type,
    ownerType: profileId ? 'profile' : 'case',
    caseId,
    profileId: selectRelatedProfileId(state, documentRecord),
    expiryDate,
    notificationOffsetDays: expiryDate ? savedOffsetDays : EXPIRY_OFFSET_DAYS,
  };
}
