import * as v from 'valibot';
import {
  countSchema,
  createRequiredTextSchema,
  flagSchema,
  idSchema,
  MAX_LINE_LENGTH,
  optionalDateSchema,
  optionalIdSchema,
} from '../storage/fieldSchemas.js';

export const checklistItemSchema = v.object({
  id: idSchema,
  caseId: idSchema,
  text: createRequiredTextSchema(MAX_LINE_LENGTH),
  done: flagSchema,
  order: countSchema,
  dueDate: optionalDateSchema,
  documentId: optionalIdSchema,
  isSample: flagSchema,
});

export const newChecklistItemSchema = v.pick(checklistItemSchema, ['text']);
