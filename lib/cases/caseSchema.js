import * as v from 'valibot';
import { parseReceiptNumber } from '../identifiers/receiptNumber.js';
import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  optionalDateSchema,
  optionalIdSchema,
  timestampSchema,
} from '../storage/fieldSchemas.js';
import { findForm } from './forms.js';

export const CASE_STATUSES = [
  'draft',
  'filed',
  'in_progress',
  'interview',
  'approved',
  'denied',
  'closed',
];

export const FINISHED_CASE_STATUSES = ['approved', 'denied', 'closed'];

const formTypeSchema = v.pipe(
  createTextSchema(MAX_TITLE_LENGTH),
  v.transform((text) => findForm(text)?.number ?? text),
);

const receiptNumberSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.check((text) => parseReceiptNumber(text).status !== 'invalid', 'cases.receipt.invalid'),
  v.transform((text) => parseReceiptNumber(text).value),
);

export const caseSchema = v.object({
  id: idSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  formType: formTypeSchema,
  receiptNumber: receiptNumberSchema,
  referenceNumber: createNullableTextSchema(MAX_TITLE_LENGTH),
  priorityDate: optionalDateSchema,
  filedDate: optionalDateSchema,
  status: v.picklist(CASE_STATUSES),
  profileId: optionalIdSchema,
  notes: createTextSchema(MAX_NOTE_LENGTH),
  isSample: flagSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const caseFormSchema = v.omit(caseSchema, ['id', 'isSample', 'createdAt', 'updatedAt']);
