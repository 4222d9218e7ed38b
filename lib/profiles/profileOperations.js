import { putRecord, removeRecord } from '../storage/changeSet.js';
import { listRecords, selectRecord } from '../storage/selectors.js';

/** Creates or updates the profile `id`. */
export function saveProfile(state, { id, values }) {
  return [putRecord('profiles', { ...selectRecord(state, 'profiles', { id }), ...values, id })];
}

/** Deletes the profile `id`. Its cases, documents and drafts remain, without a profile. */
export function deleteProfile(state, { id }) {
  const linkChanges = ['cases', 'documents', 'drafts'].flatMap((collection) =>
    listRecords(state[collection])
      .filter((record) => record.profileId === id)
      .map((record) => putRecord(collection, { ...record, profileId: null })),
  );
  return [removeRecord('profiles', { id }), ...linkChanges];
}
