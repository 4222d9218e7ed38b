import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetFiledStatus } from '../../hooks/cases/useSetFiledStatus.js';
import { useTemplateOffer } from '../../hooks/templates/useTemplateOffer.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordId } from '../../hooks/useRecordId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { saveCase } from '../../lib/cases/caseOperations.js';
import { CASE_STATUSES, caseFormSchema } from '../../lib/cases/caseSchema.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { findFormTemplate } from '../../lib/templates/templates.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { DateField } from '../forms/DateTimeFields.js';
import { FormScreen } from '../forms/FormScreen.js';
import { TextField } from '../forms/TextField.js';
import { ProfileField } from '../profiles/ProfileField.js';
import { SampleCaseBanner } from '../sample/SampleCaseBanner.js';
import { TemplateOfferCard } from '../templates/TemplateOfferCard.js';
import { Card } from '../ui/Card.js';
import { FormTypeField } from './FormTypeField.js';
import { ReceiptNumberField } from './ReceiptNumberField.js';

const NEW_CASE_VALUES = {
  title: '',
  formType: '',
  receiptNumber: '',
  referenceNumber: '',
  priorityDate: null,
  filedDate: null,
  status: 'draft',
  profileId: null,
  notes: '',
};

/**
 * Edits `caseRecord`, or without one creates a case from `presetValues`. Saving goes back, or with
 * `opensSavedCase` to Case detail.
 */
export function CaseForm({ caseRecord, presetValues, opensSavedCase = false }) {
  const { t } = useTranslation();
  const router = useRouter();
  const commit = useCommit();
  const id = useRecordId(caseRecord);
  const initialValues = caseRecord ?? { ...NEW_CASE_VALUES, ...presetValues };
  const form = useSchemaForm(caseFormSchema, initialValues);
  useSetFiledStatus(form, initialValues);
  const { control } = form;
  const formType = useWatch({ control, name: 'formType' });
  const template = caseRecord ? undefined : findFormTemplate(formType);
  const offer = useTemplateOffer(template);
  const statusOptions = CASE_STATUSES.map((value) => ({
    value,
    label: t(`cases.statuses.${value}`),
  }));
  const openSavedCase = () => router.replace(getRecordRoute('cases', { id }));

  return (
    <FormScreen
      form={form}
      title={t(caseRecord ? 'cases.edit' : 'cases.new')}
      onSave={(values) => commit(saveCase, { id, values, templateLines: offer.acceptedLines })}
      onSaved={opensSavedCase ? openSavedCase : undefined}
    >
      <SampleCaseBanner caseId={id} />
      <Card title={t('cases.groups.case')}>
        <TextField
          control={control}
          name="title"
          label={t('cases.fields.title')}
          placeholder={t('cases.fields.titlePlaceholder')}
        />
        <FormTypeField control={control} />
        <ProfileField control={control} label={t('cases.fields.profile')} />
      </Card>
      {template && <TemplateOfferCard template={template} offer={offer} />}
      <Card title={t('cases.groups.numbers')}>
        <ReceiptNumberField control={control} />
        <TextField
          control={control}
          name="referenceNumber"
          label={t('cases.fields.referenceNumber')}
          hint={t('cases.fields.referenceNumberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card title={t('cases.groups.progress')}>
        <ChoiceField
          control={control}
          name="status"
          label={t('cases.fields.status')}
          options={statusOptions}
        />
        <DateField
          control={control}
          name="filedDate"
          label={t('cases.fields.filedDate')}
          isOptional
        />
        <DateField
          control={control}
          name="priorityDate"
          label={t('cases.fields.priorityDate')}
          isOptional
        />
        <TextField control={control} name="notes" label={t('cases.fields.notes')} multiline />
      </Card>
    </FormScreen>
  );
}
