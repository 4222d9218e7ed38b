// Each builder returns a valid record. Records belong to `case-1` unless a test overrides `caseId`.
import * as v from 'valibot';
import { SCHEMA_BY_COLLECTION } from '../../lib/storage/collections.js';

const CASE_ID = 'case-1';
const TIMESTAMP = '2026-12-01T12:00:00.000Z';

function createBuilder(collection, defaults) {
  return (overrides) => v.parse(SCHEMA_BY_COLLECTION[collection], { ...defaults, ...overrides });
}

export const buildCase = createBuilder('cases', {
  id: CASE_ID,
  title: 'Green card',
  formType: 'I-485',
  status: 'filed',
  notes: '',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const buildProfile = createBuilder('profiles', {
  id: 'profile-1',
  name: 'Ana Silva',
  relation: 'spouse',
  notes: '',
});

export const buildMilestone = createBuilder('milestones', {
  id: 'milestone-1',
  caseId: CASE_ID,
  name: 'Biometrics',
  type: 'step',
  date: '2027-03-04',
  state: 'planned',
  order: 0,
});

export const buildChecklistItem = createBuilder('checklistItems', {
  id: 'item-1',
  caseId: CASE_ID,
  text: 'Birth certificate',
  order: 0,
});

export const buildNote = createBuilder('notes', {
  id: 'note-1',
  caseId: CASE_ID,
  date: '2027-01-05',
  type: 'general',
  text: 'Called the contact center',
});

export const buildPrepCard = createBuilder('prepCards', {
  id: 'card-1',
  caseId: CASE_ID,
  question: 'Where did you meet?',
  answer: 'At a wedding in Austin',
});

export const buildReminder = createBuilder('reminders', {
  id: 'reminder-1',
  caseId: CASE_ID,
  title: 'Check the mail',
  fireAt: '2027-02-01T09:00',
});

export const buildDocument = createBuilder('documents', {
  id: 'document-1',
  caseId: CASE_ID,
  name: 'Receipt notice',
  type: 'notice',
  filePath: 'documents/file-1.pdf',
  pagePaths: [],
  thumbnailPath: null,
  mime: 'application/pdf',
  pages: 1,
  sizeBytes: 1000,
  createdAt: TIMESTAMP,
});

export function listIds(records) {
  return records.map(({ id }) => id);
}

/** Each note has 30,000 bytes of UTF-8 text, so 35 exceed the limit of one stored value. */
export function buildLongNotes(count, caseId) {
  return Array.from({ length: count }, (_, index) =>
    buildNote({ id: `${caseId}-note-${index}`, caseId, text: '王'.repeat(10_000) }),
  );
}
