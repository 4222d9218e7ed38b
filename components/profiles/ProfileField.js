import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useRecords } from '../../hooks/useRecords.js';
import { SelectField } from '../forms/SelectField.js';
import { NewProfileSheet } from './NewProfileSheet.js';

/** Edits the `profileId` of a form, and can create the profile. */
export function ProfileField({ control, label, placeholder }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const { field } = useController({ control, name: 'profileId' });
  const [isCreating, setIsCreating] = useState(false);
  const profileOptions = useRecords('profiles').map(({ id, name, relation }) => ({
    value: id,
    label: maskText(name),
    description: t(`profiles.relations.${relation}`),
  }));

  return (
    <>
      <SelectField
        control={control}
        name="profileId"
        label={label}
        placeholder={placeholder}
        icon="user"
        options={[{ value: null, label: t('profiles.none') }, ...profileOptions]}
        extraActions={[
          { icon: 'user-plus', title: t('profiles.add'), onPress: () => setIsCreating(true) },
        ]}
      />
      {isCreating && (
        <NewProfileSheet onCreate={field.onChange} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
