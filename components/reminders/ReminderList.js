import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { groupReminderEntries } from '../../lib/agenda/agendaGroups.js';
import { useToday } from '../../providers/ClockProvider.js';
import { AgendaListScreen } from '../agenda/AgendaListScreen.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { StackHeader } from '../ui/StackHeader.js';

/** The reminders of `caseRecord`, or every reminder when it is undefined. */
export function ReminderList({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const entriesByGroup = groupReminderEntries(useAgenda(caseRecord?.id), useToday());
  const newRoute = caseRecord ? `/reminders/new?caseId=${caseRecord.id}` : '/reminders/new';

  return (
    <AgendaListScreen
      header={<StackHeader title={t('reminders.title')} subtitle={caseRecord?.title} />}
      footer={
        <Button icon="plus" title={t('reminders.add')} onPress={() => router.navigate(newRoute)} />
      }
      entriesByGroup={entriesByGroup}
      emptyView={
        <EmptyView
          icon="bell"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
        />
      }
    />
  );
}
