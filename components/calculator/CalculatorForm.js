import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommitWithReminder } from '../../hooks/reminders/useCommitWithReminder.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { saveFilingWindow } from '../../lib/calculator/calculatorOperations.js';
import { createCalculatorFormSchema, findDefaultCaseId } from '../../lib/calculator/filingRules.js';
import { calculateFilingWindow, explainFilingWindow } from '../../lib/dates/filingWindows.js';
import { DateField } from '../forms/DateTimeFields.js';
import { SubmitButton } from '../forms/SubmitButton.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { FilingWindowResult } from './FilingWindowResult.js';
import { SaveEstimateCard } from './SaveEstimateCard.js';

/** Calculates the filing window of `rule` once it has every date, and saves it to a case. */
export function CalculatorForm({ rule }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openUrl = useOpenUrl();
  const commitWithReminder = useCommitWithReminder();
  const cases = useAllRecords('cases');
  const form = useSchemaForm(createCalculatorFormSchema(rule), {
    inputDates: Object.fromEntries(rule.inputNames.map((name) => [name, null])),
    caseId: findDefaultCaseId(rule, cases),
  });
  const { control } = form;
  const { inputDates } = useWatch({ control });
  const isComplete = rule.inputNames.every((name) => inputDates[name]);
  const canSave = isComplete && cases.length > 0;

  const createEstimate = (dates) => ({
    ...calculateFilingWindow(rule.id, dates),
    startName: t('calculator.save.startName', { form: rule.formNumber }),
    endName: t('calculator.save.endName', { form: rule.formNumber }),
  });

  async function saveAndOpenTimeline(values) {
    const isSaved = await commitWithReminder(saveFilingWindow, {
      ...createEstimate(values.inputDates),
      caseId: values.caseId,
    });
    if (isSaved) {
      router.replace(`/cases/${values.caseId}/milestones`);
    }
  }

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(`calculator.rules.${rule.id}.title`)}
          subtitle={t('officialSources.form', { number: rule.formNumber })}
        />
      }
      footer={
        canSave && (
          <SubmitButton
            form={form}
            title={t('calculator.save.action')}
            onSubmit={saveAndOpenTimeline}
          />
        )
      }
    >
      <Text tone="muted">{t(`calculator.rules.${rule.id}.description`)}</Text>
      <Card>
        {rule.inputNames.map((name) => (
          <DateField
            key={name}
            control={control}
            name={`inputDates.${name}`}
            label={t(`calculator.inputs.${name}`)}
          />
        ))}
      </Card>
      {isComplete && (
        <FilingWindowResult filingWindow={explainFilingWindow(rule.id, inputDates)}>
          <SaveEstimateCard
            form={form}
            formNumber={rule.formNumber}
            cases={cases}
            estimate={createEstimate(inputDates)}
          />
        </FilingWindowResult>
      )}
      <Button
        variant="secondary"
        icon="external-link"
        title={t('officialSources.openPage')}
        onPress={() => openUrl(rule.url)}
      />
    </ScrollScreen>
  );
}
