import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AgendaListScreen } from '../../components/agenda/AgendaListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { StackHeader } from '../../components/ui/StackHeader.js';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { useRouteCase } from '../../hooks/cases/useRouteCase.js';
import { useRouteProfile } from '../../hooks/profiles/useRouteProfile.js';
import { filterEntriesByProfile, groupEntries } from '../../lib/agenda/agendaGroups.js';
import { useToday } from '../../providers/ClockProvider.js';

export default function AgendaRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const caseRecord = useRouteCase();
  const profile = useRouteProfile();
  const entries = filterEntriesByProfile(useAgenda(caseRecord?.id), profile?.id);
  const { overdue, upcoming } = groupEntries(entries, useToday());

  return (
    <AgendaListScreen
      header={
        <StackHeader title={t('agenda.title')} subtitle={caseRecord?.title ?? profile?.name} />
      }
      entriesByGroup={{ overdue, upcoming }}
      emptyView={
        <EmptyView
          icon="calendar"
          title={t('agenda.empty.title')}
          message={t('agenda.empty.message')}
        >
          <Button title={t('agenda.empty.action')} onPress={() => router.dismissTo('/calendar')} />
        </EmptyView>
      }
    />
  );
}
