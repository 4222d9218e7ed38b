import * as v from 'valibot';
import {
  countSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  MAX_LINE_LENGTH,
  optionalIdSchema,
} from '../storage/fieldSchemas.js';
import { documentPathSchema } from './documentSchema.js';

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** `path` is `sourcePath` after `rotation` and then `cropRect`, so every edit can be reversed. */
const pageSchema = v.object({
  id: idSchema,
  sourcePath: documentPathSchema,
  path: documentPathSchema,
  sizeBytes: countSchema,
  rotation: v.picklist([0, 90, 180, 270]),
  cropRect: v.object(v.entriesFromList(['left', 'top', 'right', 'bottom'], fractionSchema)),
});

const pdfSchema = v.object({
  path: documentPathSchema,
  sizeBytes: countSchema,
  pageCount: v.nullable(countSchema),
});

/**
 * The unsaved content of a document: `pages`, or one imported `pdf`. A draft has the `id` of the
 * document that it will create, or the `id` and `caseId` of the saved scan that it edits.
 * `pendingCapture` is set while a picker is open, since the process can be killed behind it.
 */
export const scanDraftSchema = v.object({
  id: idSchema,
  draftType: v.literal('scan'),
  caseId: optionalIdSchema,
  profileId: optionalIdSchema,
  checklistItemId: optionalIdSchema,
  suggestedName: v.optional(createTextSchema(MAX_LINE_LENGTH), ''),
  pages: v.optional(v.array(pageSchema), []),
  pdf: v.nullish(pdfSchema, null),
  pendingCapture: v.nullish(v.object({ replacedPageId: optionalIdSchema }), null),
  isSample: flagSchema,
});
