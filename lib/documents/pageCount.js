/** The page count of a PDF until the viewer reports it. That of a locked PDF is null. */
export const UNKNOWN_PAGE_COUNT = 0;

/** Returns a text such as "3 pages" or "Locked", or null if `pageCount` is unknown. */
export function formatPageCount(pageCount, t) {
  if (pageCount === UNKNOWN_PAGE_COUNT) {
    return null;
  }
  return pageCount === null
    ? t('documents.locked')
    : t('documents.pageCount', { count: pageCount });
}
