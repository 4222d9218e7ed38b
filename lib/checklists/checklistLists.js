import sortBy from 'lodash/sortBy.js';

export function sortChecklistItems(items) {
  return sortBy(items, 'order');
}

/** Items with a due date come first, the soonest at the top. */
export function listOpenChecklistItems(items) {
  const openItems = items.filter((item) => !item.done);
  return sortBy(openItems, ['dueDate', 'order']);
}
