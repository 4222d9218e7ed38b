// A validation message is a translation key, optionally followed by ":" and a numeric limit.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const MAX_TITLE_LENGTH = 80;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]+$/));
export const optionalIdSchema = v.nullish(idSchema, null);
export const flagSchema = v.optional(v.boolean(), false);
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

// valibot's ISO actions check only the digit ranges, so they accept February 31.
const existingDateCheck = v.check((value) => isValid(parseISO(value)), 'validation.date');

export const dateSchema = v.pipe(
  v.string('validation.date'),
  v.isoDate('validation.date'),
  existingDateCheck,
);
export const optionalDateSchema = v.nullish(dateSchema, null);
export const timeSchema = v.pipe(v.string('validation.time'), v.isoTime('validation.time'));
export const dateTimeSchema = v.pipe(v.string(), v.isoDateTime(), existingDateCheck);

/** Trimmed text, which may be empty. */
export function createTextSchema(maxLength) {
  return v.pipe(v.string(), v.trim(), v.maxLength(maxLength, `validation.maxLength:${maxLength}`));
}

export function createRequiredTextSchema(maxLength) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty('validation.required'));
}

/** Trimmed text, stored as null when empty. */
export function createNullableTextSchema(maxLength) {
  return v.pipe(
    v.nullish(createTextSchema(maxLength), ''),
    v.transform((text) => text || null),
  );
}

export function translateValidationMessage(message, t) {
  const [messageKey, limit] = message.split(':');
  return t(messageKey, { limit: Number(limit) });
}
