// iOS has no atomic multi-key write. A commit is therefore one write to the journal key, which is
// then applied to the partitions and emptied.
import * as v from 'valibot';
import { COLLECTION_NAMES } from './collections.js';
import { exceedsValueLimit, JOURNAL_KEY, serializeValue } from './storageFormat.js';
import { parseStoredJson, readJsonFile } from './storedJson.js';

export const JOURNAL_DIRECTORY = 'journals';

const changesSchema = v.array(
  v.object({
    collection: v.picklist(COLLECTION_NAMES),
    partitionId: v.string(),
    id: v.string(),
    record: v.nullable(v.object({ id: v.string() })),
  }),
);

const journalSchema = v.union([
  v.null(),
  v.object({ keyCount: v.number(), journalPath: v.null(), changes: changesSchema }),
  v.object({ keyCount: v.number(), journalPath: v.pipe(v.string(), v.nonEmpty()) }),
]);

/** Returns the path of the file that holds `changes`, or null if they fit in the journal key. */
export async function writeJournal({ keyValueStorage, files, crypto }, { changes, keyCount }) {
  const inlineValue = serializeValue({ changes, keyCount, journalPath: null });
  if (!exceedsValueLimit(inlineValue)) {
    await keyValueStorage.multiSet([[JOURNAL_KEY, inlineValue]]);
    return null;
  }
  const journalPath = `${JOURNAL_DIRECTORY}/${crypto.createId()}.json`;
  await files.writeFile(journalPath, JSON.stringify(changes));
  try {
    await keyValueStorage.multiSet([[JOURNAL_KEY, serializeValue({ keyCount, journalPath })]]);
  } catch (error) {
    await files.deleteFile(journalPath);
    throw error;
  }
  return journalPath;
}

/**
 * Returns `{ changes, keyCount, journalPath }`, or null when the journal is empty. Returns undefined
 * when `serializedJournal`, or the file that it names, is missing or invalid.
 */
export async function readJournal(files, serializedJournal) {
  const journal = parseStoredJson(journalSchema, serializedJournal);
  if (!journal?.journalPath) {
    return journal;
  }
  const changes = await readJsonFile(files, journal.journalPath, changesSchema);
  return changes && { ...journal, changes };
}

/** Executes a write plan and empties the journal. It can be repeated after a failure. */
export async function applyJournal({ keyValueStorage, files, logger }, plan) {
  // AsyncStorage rejects an empty array.
  if (plan.removedKeys.length > 0) {
    await keyValueStorage.multiRemove(plan.removedKeys);
  }
  if (plan.entries.length > 0) {
    await keyValueStorage.multiSet(plan.entries);
  }
  await keyValueStorage.multiSet([[JOURNAL_KEY, serializeValue(null)]]);
  if (plan.journalPath !== null) {
    // Launch deletes a leftover file, so this failure must not block the next commit.
    await files.deleteFile(plan.journalPath).catch(logger.logError);
  }
}
