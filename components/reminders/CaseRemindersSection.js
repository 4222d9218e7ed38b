import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { listOpenReminders } from '../../lib/reminders/reminderLists.js';
import { CaseSection, PREVIEW_ROW_COUNT } from '../cases/CaseSection.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ReminderCard } from './ReminderCard.js';

export function CaseRemindersSection({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const reminders = listOpenReminders(useRecords('reminders', caseId));

  return (
    <CaseSection
      title={t('reminders.title')}
      count={reminders.length}
      emptyIcon="bell"
      emptyMessage={t('reminders.empty.message')}
      listRoute={`/cases/${caseId}/reminders`}
      addButton={
        <RoundButton
          icon="plus"
          label={t('reminders.add')}
          onPress={() => router.push(`/reminders/new?caseId=${caseId}`)}
        />
      }
    >
      {reminders.slice(0, PREVIEW_ROW_COUNT).map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
    </CaseSection>
  );
}
