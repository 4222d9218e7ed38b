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
 * The form edits an occurrence as `date` and `time`. `savedSchedule` is the `{ occurrence, repeat }`
 * that it opened with, or undefined for a new reminder. A past time is rejected only when it was
 * changed, so that an overdue reminder can be renamed. An unchanged schedule outputs no `fireAt`.
 */
export function createReminderFormSchema({ savedSchedule, getCurrentDateTime }) {
  function isAllowedDateTime({ date, time }) {
    const fireAt = joinDateTime(date, time);
    return fireAt === savedSchedule?.occurrence || fireAt > getCurrentDateTime();
  }

  function toReminderFields({ date, time, ...fields }) {
    const fireAt = joinDateTime(date, time);
    const isUnchanged =
      fireAt === savedSchedule?.occurrence && fields.repeat === savedSchedule.repeat;
    return isUnchanged ? fields : { ...fields, fireAt };
  }

  return v.pipe(
    v.object({
      ...v.pick(reminderSchema, ['title', 'caseId', 'repeat']).entries,
      date: dateSchema,
      time: timeSchema,
    }),
    v.forward(v.partialCheck([['date'], ['time']], isAllowedDateTime, 'reminders.pastTime'), [
      'time',
    ]),
    v.transform(toReminderFields),
  );
}
