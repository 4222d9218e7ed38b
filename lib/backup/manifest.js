// A manifest is `{ createdAt, records, files }`. `files` lists `{ path, sizeBytes }` in the order of
// the entries, and omits a referenced file that was missing from the device.
import * as v from 'valibot';
import { listReferencedPaths } from '../documents/documentPaths.js';
import { documentPathSchema } from '../documents/documentSchema.js';
import { SCHEMA_BY_COLLECTION } from '../storage/collections.js';
import { countSchema, timestampSchema } from '../storage/fieldSchemas.js';
import { createBackupError } from './backupErrors.js';
import { BACKUP_COLLECTIONS, collectBackupRecords } from './backupRecords.js';

const PATH_FIELD_PATTERN = /paths?(\.\d+)?$/i;

// A backup from an earlier version lacks the collections added since.
const recordsSchema = v.strictObject(
  Object.fromEntries(
    BACKUP_COLLECTIONS.map((collection) => [
      collection,
      v.optional(v.array(SCHEMA_BY_COLLECTION[collection]), []),
    ]),
  ),
);

function hasEveryReferencedCase(records) {
  const caseIds = new Set(records.cases.map(({ id }) => id));
  return Object.values(records)
    .flat()
    .every(({ caseId }) => !caseId || caseIds.has(caseId));
}

// `Set.delete` returns false for an unreferenced path and for a duplicate.
function listsReferencedFilesOnce({ records, files }) {
  const remainingPaths = new Set(listReferencedPaths(records));
  return files.every(({ path }) => remainingPaths.delete(path));
}

const manifestSchema = v.pipe(
  v.object({
    createdAt: timestampSchema,
    records: v.pipe(recordsSchema, v.check(hasEveryReferencedCase)),
    files: v.array(v.object({ path: documentPathSchema, sizeBytes: countSchema })),
  }),
  v.forward(v.check(listsReferencedFilesOnce), ['files']),
);

function getFailureReason(issue) {
  const isUnknownCollection = issue.type === 'strict_object' && issue.expected === 'never';
  if (isUnknownCollection) {
    return 'newerFormat';
  }
  return PATH_FIELD_PATTERN.test(v.getDotPath(issue)) ? 'unsafePath' : 'invalidContent';
}

function validateManifest(value) {
  const { success, output, issues } = v.safeParse(manifestSchema, value, { abortEarly: true });
  if (!success) {
    // Field values are personal data, so the message holds only the field name.
    const [issue] = issues;
    throw createBackupError(getFailureReason(issue), `Invalid field=${v.getDotPath(issue)}`);
  }
  return output;
}

/** The result passes the checks of a restore, so no unrestorable backup is written. */
export async function createManifest({ clock, files }, state) {
  const createdAt = clock.getCurrentInstant().toISOString();
  const records = collectBackupRecords(state);
  const existingFiles = [];
  for (const path of listReferencedPaths(records)) {
    const sizeBytes = await files.getSize(files.getUri(path));
    if (sizeBytes !== null) {
      existingFiles.push({ path, sizeBytes });
    }
  }
  return validateManifest({ createdAt, records, files: existingFiles });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes decrypted text, so it is not kept as the cause.
    throw createBackupError('invalidContent', 'Manifest is not valid JSON');
  }
}

export function decodeManifest(bytes) {
  return validateManifest(parseJson(new TextDecoder().decode(bytes)));
}
