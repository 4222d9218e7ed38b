import isEqual from 'lodash/isEqual.js';
import * as v from 'valibot';
import { scanDraftSchema } from '../documents/scanDraftSchema.js';
import { listRecords, selectRecord } from '../storage/selectors.js';
import { FULL_CROP_RECT } from './cropRect.js';

export function createDraft(fields) {
  return v.parse(scanDraftSchema, { draftType: 'scan', ...fields });
}

export function createPage(id, { path, sizeBytes }) {
  return { id, sourcePath: path, path, sizeBytes, rotation: 0, cropRect: FULL_CROP_RECT };
}

/** Puts `newPages` at the index of the page `replacedPageId`, or at the end without such a page. */
export function insertPages(pages, newPages, replacedPageId) {
  const index = pages.findIndex((page) => page.id === replacedPageId);
  const isReplacement = index !== -1 && newPages.length > 0;
  return isReplacement ? pages.toSpliced(index, 1, ...newPages) : [...pages, ...newPages];
}

export function isDraftEmpty({ pages, pdf }) {
  return pages.length === 0 && pdf === null;
}

export function listScanDrafts(state) {
  return listRecords(state.drafts).filter((draft) => draft.draftType === 'scan');
}

export function hasUnsavedChanges(state, draft) {
  const savedPaths = selectRecord(state, 'documents', draft)?.pagePaths ?? [];
  const draftPaths = draft.pages.map((page) => page.path);
  return !isDraftEmpty(draft) && (draft.pdf !== null || !isEqual(savedPaths, draftPaths));
}

/** Returns a draft that the user has neither saved nor discarded, or undefined. */
export function selectUnfinishedDraft(state) {
  return listScanDrafts(state).findLast((draft) => hasUnsavedChanges(state, draft));
}

/** Returns the draft `id` if it has content, or undefined. */
export function selectReviewableDraft(state, id) {
  return listScanDrafts(state).find((draft) => draft.id === id && !isDraftEmpty(draft));
}

/** A draft for a checklist item returns directly to its checklist. */
export function shouldOfferDate(draft, { type }) {
  return type === 'notice' && draft.checklistItemId === null;
}
