import * as v from 'valibot';
import {
  createRequiredTextSchema,
  dateSchema,
  flagSchema,
  idSchema,
  MAX_NOTE_LENGTH,
} from '../storage/fieldSchemas.js';

export const NOTE_TYPES = ['general', 'call', 'letter', 'lawyer'];

export const noteSchema = v.object({
  id: idSchema,
  caseId: idSchema,
  date: dateSchema,
  type: v.picklist(NOTE_TYPES),
  text: createRequiredTextSchema(MAX_NOTE_LENGTH),
  isPinned: flagSchema,
  isSample: flagSchema,
});

export const noteFormSchema = v.omit(noteSchema, ['id', 'caseId', 'isSample']);

/** Returns the fields of a note or a note draft that the form edits. */
export function getNoteValues({ text, type, date, isPinned }) {
  return { text, type, date, isPinned };
}
