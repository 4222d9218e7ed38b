import sortBy from 'lodash/sortBy.js';
import { NOTE_TYPES } from './noteSchema.js';

/** Pinned notes come first, then the latest date; within a date, the last one added. */
export function sortNotes(notes) {
  return sortBy(notes, ['isPinned', 'date']).reverse();
}

/** Returns the types that occur in `notes`, in the order of `NOTE_TYPES`. */
export function listNoteTypes(notes) {
  return NOTE_TYPES.filter((type) => notes.some((note) => note.type === type));
}
