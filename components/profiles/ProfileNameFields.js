import { useTranslation } from 'react-i18next';
import { RELATIONS } from '../../lib/profiles/profileSchema.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { TextField } from '../forms/TextField.js';

export function ProfileNameFields({ control }) {
  const { t } = useTranslation();
  const relationOptions = RELATIONS.map((value) => ({
    value,
    label: t(`profiles.relations.${value}`),
  }));
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('profiles.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="relation"
        label={t('profiles.fields.relation')}
        options={relationOptions}
      />
    </>
  );
}
