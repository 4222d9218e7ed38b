import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

const LAST_DATE = '9999-12-31';

export function sortChecklistItems(items) {
  return sortBy(items, 'order');
}

/** Cases are in the order of their titles, and the items of each in checklist order. */
export function sortItemsByCase(items, cases) {
  const itemsByCaseId = groupBy(items, 'caseId');
  const sortedCases = sortBy(cases, ({ title }) => title.toLowerCase());
  return sortedCases.flatMap(({ id }) => sortChecklistItems(itemsByCaseId[id]));
}

export function countDoneItems(items) {
  return items.filter((item) => item.done).length;
}

/** Returns the open items, and the done items whose id is in `retainedIds`. */
export function listOpenItems(items, retainedIds = []) {
  return items.filter((item) => !item.done || retainedIds.includes(item.id));
}

function compareByDueDate(left, right) {
  if (left.dueDate === right.dueDate) {
    return left.order - right.order;
  }
  return (left.dueDate ?? LAST_DATE) < (right.dueDate ?? LAST_DATE) ? -1 : 1;
}

/**
 * Returns the first of `items`, a result of `listOpenItems`: by due date, then in checklist order.
 * Each retained done item adds a row, so that the next open item appears below it. One pass replaces
 * a full sort, because Home calls this on the items of every case after each toggle.
 */
export function listPreviewItems(items, maxOpenCount) {
  const maxCount = maxOpenCount + countDoneItems(items);
  let previewItems = [];
  for (const item of items) {
    if (previewItems.length < maxCount || compareByDueDate(item, previewItems.at(-1)) < 0) {
      previewItems = [...previewItems, item].sort(compareByDueDate).slice(0, maxCount);
    }
  }
  return previewItems;
}
