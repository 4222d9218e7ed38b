import * as v from 'valibot';
import { notificationOffsetDaysSchema } from '../reminders/reminderSchema.js';
import {
  countSchema,
  createNullableTextSchema,
  createRequiredTextSchema,
  flagSchema,
  idSchema,
  MAX_LINE_LENGTH,
  optionalDateSchema,
  optionalIdSchema,
  timeSchema,
} from '../storage/fieldSchemas.js';

export const MILESTONE_TYPES = ['step', 'appointment', 'interview', 'deadline'];
export const MILESTONE_STATES = ['planned', 'done'];

export const milestoneSchema = v.object({
  id: idSchema,
  caseId: idSchema,
  name: createRequiredTextSchema(MAX_LINE_LENGTH),
  type: v.picklist(MILESTONE_TYPES),
  date: optionalDateSchema,
  startTime: v.nullish(timeSchema, null),
  location: createNullableTextSchema(MAX_LINE_LENGTH),
  documentId: optionalIdSchema,
  state: v.picklist(MILESTONE_STATES),
  order: countSchema,
  isSample: flagSchema,
});

/** Only these types have a `startTime` and a `location`. */
export function isAppointmentType(type) {
  return type === 'appointment' || type === 'interview';
}

export const milestoneFormSchema = v.pipe(
  v.object({
    ...v.omit(milestoneSchema, ['id', 'caseId', 'order', 'isSample']).entries,
    notificationOffsetDays: v.nullable(notificationOffsetDaysSchema),
  }),
  v.transform((values) =>
    isAppointmentType(values.type) ? values : { ...values, startTime: null, location: null },
  ),
);
