import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { groupEntries } from '../../lib/agenda/agendaGroups.js';
import { formatCountdown, formatDateAndTime } from '../../lib/dates/dateText.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { RoundButton } from '../ui/RoundButton.js';

export function NextDateRow({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const [entry] = groupEntries(useAgenda(caseId), today).upcoming;

  if (entry === undefined) {
    return <LabeledValue label={t('agenda.nextDate.label')} value={t('agenda.nextDate.none')} />;
  }
  const { title, date, time, collection } = entry;
  return (
    <LabeledValue
      label={joinDetails([t('agenda.nextDate.label'), formatCountdown(date, today, t)])}
      value={joinDetails([title, formatDateAndTime(date, time)])}
    >
      <RoundButton
        variant="plain"
        icon="chevron-right"
        label={t('agenda.nextDate.open')}
        onPress={() => router.navigate(getRecordRoute(collection, entry))}
      />
    </LabeledValue>
  );
}
