import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { sortCases } from '../../lib/cases/caseLists.js';
import { SelectField } from '../forms/SelectField.js';

/** Edits the `caseId` of a form. `isOptional` adds the choice of no case. */
export function CaseField({ control, isOptional = false }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const cases = sortCases(useAllRecords('cases'));
  const caseOptions = cases.map(({ id, title, formType }) => ({
    value: id,
    label: maskText(title),
    description: maskText(formType),
  }));
  const noCaseOptions = isOptional ? [{ value: null, label: t('cases.select.none') }] : [];

  return (
    <SelectField
      control={control}
      name="caseId"
      label={t('cases.select.label')}
      placeholder={t('cases.select.placeholder')}
      icon="folder"
      options={[...noCaseOptions, ...caseOptions]}
    />
  );
}
