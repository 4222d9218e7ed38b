import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelectAddedCase } from '../../hooks/calculator/useSelectAddedCase.js';
import { useRecords } from '../../hooks/useRecords.js';
import { listReplacedEstimates } from '../../lib/calculator/calculatorOperations.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { CaseField } from '../cases/CaseField.js';
import { SampleCaseBanner } from '../sample/SampleCaseBanner.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

/** Chooses one of `cases`, or adds one, for `estimate`, which is an input of `saveFilingWindow`. */
export function SaveEstimateCard({ form, formNumber, cases, estimate }) {
  const { t } = useTranslation();
  const router = useRouter();
  const caseId = useWatch({ control: form.control, name: 'caseId' });
  const replacedEstimates = listReplacedEstimates(useRecords('milestones', caseId), estimate);
  const hasCases = cases.length > 0;
  useSelectAddedCase(form, cases);

  return (
    <Card title={t('calculator.save.title')}>
      <Text tone="muted">{t('calculator.save.message')}</Text>
      {hasCases && <CaseField control={form.control} />}
      {replacedEstimates.map(({ id, date }) => (
        <Banner
          key={id}
          message={t('calculator.save.replaces', { date: formatCalendarDate(date) })}
        />
      ))}
      <SampleCaseBanner caseId={caseId} />
      <Button
        variant={hasCases ? 'secondary' : 'primary'}
        icon="plus"
        title={t('cases.add')}
        onPress={() => router.navigate(`/cases/new?formType=${formNumber}&origin=calculator`)}
      />
    </Card>
  );
}
