import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OWNER_TYPES } from '../../lib/documents/documentForm.js';
import { DOCUMENT_TYPES } from '../../lib/documents/documentSchema.js';
import { EXPIRY_OFFSET_DAYS } from '../../lib/documents/expiry.js';
import { CaseField } from '../cases/CaseField.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { DateField } from '../forms/DateTimeFields.js';
import { TextField } from '../forms/TextField.js';
import { ProfileField } from '../profiles/ProfileField.js';
import { RemindMeField } from '../reminders/RemindMeField.js';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/Layout.js';
import { NameSuggestions } from './NameSuggestions.js';

/** The fields of a `form` that `documentFormSchema` validates. */
export function DocumentFields({ form }) {
  const { t } = useTranslation();
  const { clearErrors, control } = form;
  const ownerType = useWatch({ control, name: 'ownerType' });
  const typeOptions = DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`documents.types.${value}`),
  }));
  const ownerTypeOptions = OWNER_TYPES.map((value) => ({
    value,
    label: t(`documents.ownerTypes.${value}`),
  }));

  // An error on the hidden owner field would keep the Save button disabled.
  useEffect(() => {
    clearErrors(['caseId', 'profileId']);
  }, [clearErrors, ownerType]);

  return (
    <>
      <Card>
        <Column gap="xs">
          <TextField
            control={control}
            name="name"
            label={t('documents.fields.name')}
            placeholder={t('documents.fields.namePlaceholder')}
          />
          <NameSuggestions form={form} />
        </Column>
        <ChoiceField
          control={control}
          name="type"
          label={t('documents.fields.type')}
          options={typeOptions}
        />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="ownerType"
          label={t('documents.fields.ownerType')}
          hint={t(`documents.ownerHints.${ownerType}`)}
          options={ownerTypeOptions}
        />
        {ownerType === 'case' ? (
          <CaseField control={control} isOptional />
        ) : (
          <ProfileField
            control={control}
            label={t('documents.fields.profile')}
            placeholder={t('documents.fields.profilePlaceholder')}
          />
        )}
      </Card>
      <Card>
        <DateField
          control={control}
          name="expiryDate"
          label={t('documents.fields.expiryDate')}
          placeholder={t('documents.fields.expiryPlaceholder')}
          isOptional
        />
        <RemindMeField
          control={control}
          dateName="expiryDate"
          defaultOffsetDays={EXPIRY_OFFSET_DAYS}
        />
      </Card>
    </>
  );
}
