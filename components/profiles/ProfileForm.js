import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../hooks/profiles/useProfileForm.js';
import { useToday } from '../../providers/ClockProvider.js';
import { DateField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { Card } from '../ui/Card.js';
import { ProfileNameFields } from './ProfileNameFields.js';

/** Edits `profile`, or creates one when it is undefined. */
export function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const today = useToday();
  const { form, saveValues } = useProfileForm(profile);
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(profile ? 'profiles.edit' : 'profiles.new')}
      onSave={saveValues}
    >
      <Card title={t('profiles.groups.profile')}>
        <ProfileNameFields control={control} />
      </Card>
      <Card title={t('profiles.groups.details')}>
        <DateField
          control={control}
          name="dob"
          label={t('profiles.fields.dob')}
          maxDate={today}
          isOptional
        />
        <TextField
          control={control}
          name="countryOfBirth"
          label={t('profiles.fields.countryOfBirth')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="aNumber"
          label={t('profiles.fields.aNumber')}
          hint={t('profiles.aNumber.format')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField control={control} name="notes" label={t('profiles.fields.notes')} multiline />
      </Card>
    </FormScreen>
  );
}
