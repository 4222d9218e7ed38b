// In the input of these operations, `id` and `caseId` name a draft.
import { completeItemWithDocument } from '../checklists/checklistOperations.js';
import { saveDocument } from '../documents/documentOperations.js';
import { createSizeLimitError, exceedsSizeLimit } from '../documents/documentSize.js';
import { putRecord, removeRecord } from '../storage/changeSet.js';
import { requireRecord, selectRecord } from '../storage/selectors.js';
import { insertPages, isDraftEmpty } from './scanDrafts.js';

function updatePages(state, reference, getPages) {
  const draft = requireRecord(state, 'drafts', reference);
  return [putRecord('drafts', { ...draft, pages: getPages(draft.pages) })];
}

/** Stores `draft`, unless a draft with its id is already stored. */
export function ensureDraft(state, draft) {
  return selectRecord(state, 'drafts', draft) ? [] : [putRecord('drafts', draft)];
}

/** Marks `draft`, which may be new, as the destination of the picker that is about to open. */
export function beginCapture(state, { draft, replacedPageId }) {
  const currentDraft = selectRecord(state, 'drafts', draft) ?? draft;
  return [putRecord('drafts', { ...currentDraft, pendingCapture: { replacedPageId } })];
}

/** Applies the captured `content` (draft fields), if any. A draft that stays empty is removed. */
export function endCapture(state, { id, caseId, content }) {
  const previousDraft = requireRecord(state, 'drafts', { id, caseId });
  const draft = { ...previousDraft, ...content, pendingCapture: null };
  return [isDraftEmpty(draft) ? removeRecord('drafts', draft) : putRecord('drafts', draft)];
}

export function replacePage(state, { id, caseId, page }) {
  return updatePages(state, { id, caseId }, (previousPages) => {
    const pages = insertPages(previousPages, [page], page.id);
    if (exceedsSizeLimit(pages)) {
      throw createSizeLimitError(1);
    }
    return pages;
  });
}

export function movePage(state, { id, caseId, pageId, toIndex }) {
  return updatePages(state, { id, caseId }, (pages) => {
    const movedPage = pages.find((page) => page.id === pageId);
    return pages.filter((page) => page !== movedPage).toSpliced(toIndex, 0, movedPage);
  });
}

export function deletePage(state, { id, caseId, pageId }) {
  return updatePages(state, { id, caseId }, (pages) => pages.filter((page) => page.id !== pageId));
}

/** Replaces the draft with its document, and completes the checklist item that it was made for. */
export function convertDraftToDocument(state, { id, caseId, values }, context) {
  const draft = requireRecord(state, 'drafts', { id, caseId });
  const itemLink = { id: draft.checklistItemId, caseId, documentId: id };
  return [
    ...saveDocument(state, { id, caseId, values }, context),
    ...(draft.checklistItemId ? completeItemWithDocument(state, itemLink, context) : []),
    removeRecord('drafts', draft),
  ];
}
