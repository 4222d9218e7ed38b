import * as v from 'valibot';
import { idSchema } from '../storage/fieldSchemas.js';

export const noteDraftSchema = v.object({
  id: idSchema,
  draftType: v.literal('note'),
  caseId: idSchema,
  text: v.string(),
});
