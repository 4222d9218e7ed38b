import * as v from 'valibot';
import {
  countSchema,
  createRequiredTextSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  MAX_NOTE_LENGTH,
} from '../storage/fieldSchemas.js';

const MAX_QUESTION_LENGTH = 1000;

export const prepCardSchema = v.object({
  id: idSchema,
  caseId: idSchema,
  question: createRequiredTextSchema(MAX_QUESTION_LENGTH),
  answer: createTextSchema(MAX_NOTE_LENGTH),
  practisedCount: v.optional(countSchema, 0),
  isSample: flagSchema,
});

export const prepCardFormSchema = v.pick(prepCardSchema, ['question', 'answer']);
