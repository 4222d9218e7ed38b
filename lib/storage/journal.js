// iOS has no atomic multi-key write. A commit is therefore one write to the journal key, which is
// then applied to the partitions and emptied.
import { exceedsValueLimit, JOURNAL_KEY, serializeValue } from './storageFormat.js';

export const JOURNAL_DIRECTORY = 'journals';

/** Returns the path of the file that holds `changes`, or null if they fit in the journal key. */
export async function writeJournal({ keyValueStorage, files, crypto }, { changes, keyCount }) {
  const inlineValue = serializeValue({ changes, keyCount, journalPath: null });
  if (!exceedsValueLimit(inlineValue)) {
    await keyValueStorage.multiSet([[JOURNAL_KEY, inlineValue]]);
    return null;
  }
  const journalPath = `${JOURNAL_DIRECTORY}/${crypto.createId()}.json`;
  await files.writeFile(journalPath, JSON.stringify(changes));
  await keyValueStorage.multiSet([[JOURNAL_KEY, serializeValue({ keyCount, journalPath })]]);
  return journalPath;
}

/** Returns `{ changes, keyCount, journalPath }`, or null when the journal is empty. */
export async function readJournal({ files }, serializedJournal) {
  const journal = JSON.parse(serializedJournal);
  if (journal === null || journal.journalPath === null) {
    return journal;
  }
  return { ...journal, changes: JSON.parse(await files.readText(journal.journalPath)) };
}

/** Executes a write plan and empties the journal. It can be repeated after a failure. */
export async function applyJournal({ keyValueStorage, files }, plan) {
  // AsyncStorage rejects an empty array.
  if (plan.removedKeys.length > 0) {
    await keyValueStorage.multiRemove(plan.removedKeys);
  }
  if (plan.entries.length > 0) {
    await keyValueStorage.multiSet(plan.entries);
  }
  await keyValueStorage.multiSet([[JOURNAL_KEY, serializeValue(null)]]);
  if (plan.journalPath !== null) {
    await files.deleteFile(plan.journalPath);
  }
}
