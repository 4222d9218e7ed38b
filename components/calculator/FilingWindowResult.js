import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCalendarDate, formatCountdown } from '../../lib/dates/dateText.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { Text } from '../ui/Text.js';

function WindowBound({ label, date }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View accessible>
      <Text variant="label" tone="accent">
        {label}
      </Text>
      <Text variant="title">{formatCalendarDate(date)}</Text>
      <Text variant="secondary" tone="muted">
        {formatCountdown(date, today, t)}
      </Text>
    </View>
  );
}

function CalculationStep({ step }) {
  const { t } = useTranslation();
  const equation = t(step.amount < 0 ? 'calculator.subtraction' : 'calculator.addition', {
    inputDate: formatCalendarDate(step.inputDate),
    duration: t(`calculator.units.${step.unit}`, { count: Math.abs(step.amount) }),
    resultDate: formatCalendarDate(step.resultDate),
  });
  return <LabeledValue label={t(`calculator.steps.${step.name}`)} value={equation} />;
}

/** Shows a result of `explainFilingWindow`, with `children` between its dates and arithmetic. */
export function FilingWindowResult({ filingWindow, children }) {
  const { t } = useTranslation();
  const { startDate, endDate, steps } = filingWindow;
  return (
    <>
      <Card aria-live="polite">
        {startDate && <WindowBound label={t('calculator.startDate')} date={startDate} />}
        {endDate && <WindowBound label={t('calculator.endDate')} date={endDate} />}
        <Text variant="secondary">{t('calculator.disclaimer')}</Text>
      </Card>
      {children}
      <Card title={t('calculator.arithmetic')}>
        {steps.map((step) => (
          <CalculationStep key={step.name} step={step} />
        ))}
        <Text variant="secondary" tone="muted">
          {t('calculator.calendarDays')}
        </Text>
      </Card>
    </>
  );
}
