import sortBy from 'lodash/sortBy.js';

/** Pinned notes come first, then the latest date; within a date, the last one added. */
export function sortNotes(notes) {
  return sortBy(notes, ['isPinned', 'date']).reverse();
}
