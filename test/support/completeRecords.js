import { createDraft, createPage } from '../../lib/scans/scanDrafts.js';
import { buildMemoryState, buildQuizResult } from './civicsRecords.js';
import { FAMILY_RECORDS } from './familyRecords.js';
import { buildPrepCard } from './records.js';

const DRAFT_PAGE = createPage('page-1', { path: 'documents/page-1.jpg', sizeBytes: 1000 });

/** At least one record of each kind that a screen shows. */
export const COMPLETE_RECORDS = {
  ...FAMILY_RECORDS,
  prepCards: [buildPrepCard()],
  drafts: [createDraft({ id: 'draft-1', pages: [DRAFT_PAGE] })],
  quizResults: [buildQuizResult()],
  memoryStates: [buildMemoryState(2, { '2027-01-05': false })],
};
