import * as v from 'valibot';
import { joinDateTime } from '../dates/calendarDates.js';
import {
  countSchema,
  createRequiredTextSchema,
  dateSchema,
  dateTimeSchema,
  flagSchema,
  idSchema,
  MAX_LINE_LENGTH,
  optionalIdSchema,
  timeSchema,
} from '../storage/fieldSchemas.js';

export const REPEAT_INTERVALS = ['none', 'weekly', 'monthly'];

export const notificationOffsetDaysSchema = v.array(countSchema);

const linkedRecordSchema = v.object({
  type: v.picklist(['milestone', 'checklistItem', 'document']),
  id: idSchema,
});

export const reminderSchema = v.object({
  id: idSchema,
  caseId: optionalIdSchema,
  title: createRequiredTextSchema(MAX_LINE_LENGTH),
  fireAt: dateTimeSchema,
  repeat: v.optional(v.picklist(REPEAT_INTERVALS), 'none'),
  done: flagSchema,
  linkedRecord: v.nullish(linkedRecordSchema, null),
  notificationOffsetDays: v.optional(notificationOffsetDaysSchema, []),
  completedThrough: v.nullish(dateTimeSchema, null),
  snoozedUntil: v.nullish(dateTimeSchema, null),
  isSample: flagSchema,
});

/**
 * The form edits `fireAt` as `date` and `time`. It rejects a past value only when that differs from
 * `savedFireAt`, so that an overdue reminder can be renamed.
 */
export function createReminderFormSchema({ savedFireAt, getCurrentDateTime }) {
  function isAllowedDateTime({ date, time }) {
    const fireAt = joinDateTime(date, time);
    return fireAt === savedFireAt || fireAt > getCurrentDateTime();
  }

  return v.pipe(
    v.object({
      ...v.pick(reminderSchema, ['title', 'caseId']).entries,
      date: dateSchema,
      time: timeSchema,
    }),
    v.forward(v.partialCheck([['date'], ['time']], isAllowedDateTime, 'reminders.pastTime'), [
      'time',
    ]),
    v.transform(({ date, time, ...fields }) => ({ ...fields, fireAt: joinDateTime(date, time) })),
  );
}
