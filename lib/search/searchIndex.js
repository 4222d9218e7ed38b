// An index is one `{ collection, entries }` group per searched collection. An entry is
// `{ collection, record, fields, normalizedText }`, and each field has its own `normalizedText` too.
import orderBy from 'lodash/orderBy.js';
import { listRecords, selectRecord } from '../storage/selectors.js';
import { listSearchFields } from './searchFields.js';
import { matchesAllTerms, normalizeSearchText } from './textMatching.js';

const SORT_ORDER_BY_COLLECTION = {
  cases: { updatedAt: 'desc' },
  profiles: { name: 'asc' },
  milestones: { state: 'desc', date: 'asc' },
  checklistItems: { done: 'asc', dueDate: 'asc' },
  notes: { date: 'desc' },
  documents: { isArchived: 'asc', createdAt: 'desc' },
  reminders: { done: 'asc', fireAt: 'asc' },
};

export const SEARCHED_COLLECTIONS = Object.keys(SORT_ORDER_BY_COLLECTION);

// A commit keeps the identity of unchanged records, so each version of a record is normalized once.
const entryByRecord = new WeakMap();

function getEntry(collection, record) {
  if (!entryByRecord.has(record)) {
    const fields = listSearchFields(collection, record).map((field) => ({
      ...field,
      normalizedText: normalizeSearchText(field.text),
    }));
    const normalizedText = fields.map((field) => field.normalizedText).join('\n');
    entryByRecord.set(record, { collection, record, fields, normalizedText });
  }
  return entryByRecord.get(record);
}

/** Lets "ana i485" match the case of that profile, and "ana passport" its document. */
function appendProfileName(state, entry) {
  const { profileId } = entry.record;
  const profile = profileId && selectRecord(state, 'profiles', { id: profileId });
  if (!profile) {
    return entry;
  }
  const [nameField] = getEntry('profiles', profile).fields;
  return { ...entry, normalizedText: `${entry.normalizedText}\n${nameField.normalizedText}` };
}

/** A linked reminder is left out, since it repeats the text of its record. */
export function buildSearchIndex(state) {
  return Object.entries(SORT_ORDER_BY_COLLECTION).map(([collection, sortOrder]) => {
    const records = listRecords(state[collection]).filter((record) => !record.linkedRecord);
    const entries = orderBy(records, Object.keys(sortOrder), Object.values(sortOrder)).map(
      (record) => appendProfileName(state, getEntry(collection, record)),
    );
    return { collection, entries };
  });
}

/** Returns the groups of `index` reduced to the entries that contain all `terms`, if any do. */
export function findSearchResults(index, terms) {
  if (terms.length === 0) {
    return [];
  }
  return index
    .map(({ collection, entries }) => ({
      collection,
      entries: entries.filter((entry) => matchesAllTerms(entry.normalizedText, terms)),
    }))
    .filter(({ entries }) => entries.length > 0);
}
