import * as v from 'valibot';
import {
  countSchema,
  createRequiredTextSchema,
  flagSchema,
  idSchema,
  MAX_LINE_LENGTH,
  optionalDateSchema,
  optionalIdSchema,
  timestampSchema,
} from '../storage/fieldSchemas.js';
import { DOCUMENT_DIRECTORY } from './documentPaths.js';

export const DOCUMENT_TYPES = ['notice', 'id', 'certificate', 'photo', 'other'];
export const JPEG_MIME_TYPE = 'image/jpeg';
export const PDF_MIME_TYPE = 'application/pdf';

export const documentPathSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${DOCUMENT_DIRECTORY}/[A-Za-z0-9-]+\\.(jpg|pdf)$`)),
);

/** An image document lists every page in `pagePaths`, and its `filePath` is the first of them. */
export const documentSchema = v.pipe(
  v.object({
    id: idSchema,
    caseId: optionalIdSchema,
    profileId: optionalIdSchema,
    name: createRequiredTextSchema(MAX_LINE_LENGTH),
    type: v.picklist(DOCUMENT_TYPES),
    filePath: documentPathSchema,
    pagePaths: v.array(documentPathSchema),
    thumbnailPath: v.nullable(documentPathSchema),
    mime: v.picklist([JPEG_MIME_TYPE, PDF_MIME_TYPE]),
    pages: v.nullable(countSchema),
    sizeBytes: countSchema,
    expiryDate: optionalDateSchema,
    isArchived: flagSchema,
    isSample: flagSchema,
    createdAt: timestampSchema,
  }),
  // A document belongs to a case, to a profile or to neither.
  v.forward(
    v.check(({ caseId, profileId }) => caseId === null || profileId === null),
    ['profileId'],
  ),
);
