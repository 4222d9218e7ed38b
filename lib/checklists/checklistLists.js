import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

export function sortChecklistItems(items) {
  return sortBy(items, 'order');
}

/** Items with a due date come first, the soonest at the top. */
export function sortItemsByDueDate(items) {
  return sortBy(items, ['dueDate', 'order']);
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

/** Returns the first of `items`. Done items do not count toward `maxOpenCount`. */
export function listPreviewItems(items, maxOpenCount) {
  return items.slice(0, maxOpenCount + countDoneItems(items));
}
