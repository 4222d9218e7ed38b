import * as v from 'valibot';
import { notificationOffsetDaysSchema } from '../reminders/reminderSchema.js';
import {
  createRequiredTextSchema,
  flagSchema,
  idSchema,
  MAX_LINE_LENGTH,
  optionalDateSchema,
  optionalIdSchema,
} from '../storage/fieldSchemas.js';
import { collapseWhitespace } from '../text/collapseWhitespace.js';

export const checklistItemSchema = v.object({
  id: idSchema,
  caseId: idSchema,
  text: createRequiredTextSchema(MAX_LINE_LENGTH),
  done: flagSchema,
  // A moved item takes a value between those of its neighbors, so it can be fractional or negative.
  order: v.pipe(v.number(), v.finite()),
  dueDate: optionalDateSchema,
  documentId: optionalIdSchema,
  isSample: flagSchema,
});

export const checklistItemFormSchema = v.object({
  text: v.pipe(v.string(), v.transform(collapseWhitespace), checklistItemSchema.entries.text),
  ...v.pick(checklistItemSchema, ['done', 'dueDate', 'documentId']).entries,
  notificationOffsetDays: v.nullable(notificationOffsetDaysSchema),
});
