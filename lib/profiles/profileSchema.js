import * as v from 'valibot';
import { isSevenDigitANumber, parseANumber } from '../identifiers/aNumber.js';
import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  optionalDateSchema,
} from '../storage/fieldSchemas.js';

export const RELATIONS = ['self', 'spouse', 'child', 'parent', 'sibling', 'other'];

const aNumberSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.check((text) => !isSevenDigitANumber(text), 'profiles.aNumber.sevenDigits'),
  v.check((text) => parseANumber(text).status !== 'invalid', 'profiles.aNumber.invalid'),
  v.transform((text) => parseANumber(text).value),
);

export const profileSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_TITLE_LENGTH),
  relation: v.picklist(RELATIONS),
  dob: optionalDateSchema,
  countryOfBirth: createNullableTextSchema(MAX_TITLE_LENGTH),
  aNumber: aNumberSchema,
  notes: createTextSchema(MAX_NOTE_LENGTH),
  isSample: flagSchema,
});

export const profileFormSchema = v.omit(profileSchema, ['id', 'isSample']);
