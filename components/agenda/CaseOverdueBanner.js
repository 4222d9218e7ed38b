import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { groupEntries } from '../../lib/agenda/agendaGroups.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Banner } from '../ui/Banner.js';

export function CaseOverdueBanner({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { overdue } = groupEntries(useAgenda(caseId), useToday());

  if (overdue.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('agenda.caseOverdue.title', { count: overdue.length })}
      action={{
        title: t('agenda.caseOverdue.action'),
        onPress: () => router.navigate(`/agenda?caseId=${caseId}`),
      }}
    />
  );
}
