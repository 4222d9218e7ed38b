import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../hooks/profiles/useProfileForm.js';
import { FormSheet } from '../forms/FormSheet.js';
import { ProfileNameFields } from './ProfileNameFields.js';

/** Creates a profile from inside another form and passes its id to `onCreate`. */
export function NewProfileSheet({ onCreate, onClose }) {
  const { t } = useTranslation();
  const { id, form, saveValues } = useProfileForm();

  async function createProfile(values) {
    if (await saveValues(values)) {
      onCreate(id);
      onClose();
    }
  }

  return (
    <FormSheet form={form} title={t('profiles.new')} onSubmit={createProfile} onClose={onClose}>
      <ProfileNameFields control={form.control} />
    </FormSheet>
  );
}
