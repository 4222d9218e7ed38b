import { useRouter } from 'expo-router';
import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import { useToggleEntry } from '../../hooks/agenda/useToggleEntry.js';
import { groupReminderEntries } from '../../lib/agenda/agendaGroups.js';
import { useToday } from '../../providers/ClockProvider.js';
import { AgendaCard } from '../agenda/AgendaCard.js';
import { PreviewSection, PREVIEW_ROW_COUNT } from '../navigation/PreviewSection.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { RoundButton } from '../ui/RoundButton.js';

/** Case detail lists milestones above this section, so their reminders are only counted here. */
export function CaseRemindersSection({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const toggleEntry = useToggleEntry();
  const { overdue, upcoming } = groupReminderEntries(useAgenda(caseId), useToday());
  const entries = [...overdue, ...upcoming];
  const [milestoneEntries, otherEntries] = partition(entries, { collection: 'milestones' });

  return (
    <PreviewSection
      title={t('reminders.title')}
      count={entries.length}
      emptyIcon="bell"
      emptyMessage={t('reminders.empty.message')}
      listRoute={`/cases/${caseId}/reminders`}
      addButton={
        <RoundButton
          icon="plus"
          label={t('reminders.add')}
          onPress={() => router.navigate(`/reminders/new?caseId=${caseId}`)}
        />
      }
    >
      {otherEntries.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
        <AgendaCard key={entry.id} entry={entry} onToggle={toggleEntry} />
      ))}
      {milestoneEntries.length > 0 && (
        <EmptyRow
          icon="bell"
          message={t('reminders.milestoneCount', { count: milestoneEntries.length })}
        />
      )}
    </PreviewSection>
  );
}
