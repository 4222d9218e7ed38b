import { getNewProfileValues } from '../../lib/profiles/newProfileValues.js';
import { saveProfile } from '../../lib/profiles/profileOperations.js';
import { profileFormSchema } from '../../lib/profiles/profileSchema.js';
import { useCommit } from '../useCommit.js';
import { useRecordId } from '../useRecordId.js';
import { useRecords } from '../useRecords.js';
import { useSchemaForm } from '../useSchemaForm.js';

/** Returns `{ id, form, saveValues }` for `profile`, or for a new profile when it is undefined. */
export function useProfileForm(profile) {
  const commit = useCommit();
  const id = useRecordId(profile);
  const newValues = getNewProfileValues(useRecords('profiles'));
  const form = useSchemaForm(profileFormSchema, profile ?? newValues);
  return { id, form, saveValues: (values) => commit(saveProfile, { id, values }) };
}
