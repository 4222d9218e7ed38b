import * as v from 'valibot';
import { dateSchema } from '../storage/fieldSchemas.js';
import { MAX_PICKER_DATE, MIN_PICKER_DATE } from './calendarDates.js';

const dateParameterSchema = v.fallback(
  v.pipe(dateSchema, v.minValue(MIN_PICKER_DATE), v.maxValue(MAX_PICKER_DATE)),
  null,
);

/** Returns the date in the untrusted route parameter `value`, or null. */
export function parseDateParameter(value) {
  return v.parse(dateParameterSchema, value);
}
