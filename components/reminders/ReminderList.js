import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { listOpenReminders } from '../../lib/reminders/reminderLists.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { ReminderCard } from './ReminderCard.js';

export function ReminderList({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const reminders = listOpenReminders(useRecords('reminders', caseRecord.id));

  return (
    <ListScreen
      header={<StackHeader title={t('reminders.title')} subtitle={caseRecord.title} />}
      footer={
        <Button
          icon="plus"
          title={t('reminders.add')}
          onPress={() => router.push(`/reminders/new?caseId=${caseRecord.id}`)}
        />
      }
      data={reminders}
      renderItem={({ item }) => <ReminderCard reminder={item} />}
      ListEmptyComponent={
        <EmptyView
          icon="bell"
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
        />
      }
    />
  );
}
