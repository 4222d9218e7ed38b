import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../hooks/profiles/useProfileForm.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { Sheet } from '../ui/Sheet.js';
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
    <Sheet
      title={t('profiles.new')}
      footer={<SubmitButton form={form} onSubmit={createProfile} />}
      onClose={onClose}
    >
      <ProfileNameFields control={form.control} />
    </Sheet>
  );
}
