import * as v from 'valibot';
import { flagSchema } from '../storage/fieldSchemas.js';
import { noteSchema } from './noteSchema.js';

/**
 * A draft has the id of the note that it edits or, with `isNewNote`, will create. Its `text` is
 * neither trimmed nor limited, so that text the form refuses is kept too.
 */
export const noteDraftSchema = v.object({
  ...noteSchema.entries,
  draftType: v.literal('note'),
  text: v.string(),
  isNewNote: flagSchema,
});
