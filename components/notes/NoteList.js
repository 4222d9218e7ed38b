import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { sortNotes } from '../../lib/notes/noteLists.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { NoteCard } from './NoteCard.js';

export function NoteList({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const notes = sortNotes(useRecords('notes', caseRecord.id));

  return (
    <ListScreen
      header={<StackHeader title={t('notes.title')} subtitle={caseRecord.title} />}
      footer={
        <Button
          icon="plus"
          title={t('notes.add')}
          onPress={() => router.push(`/cases/${caseRecord.id}/notes/new`)}
        />
      }
      data={notes}
      renderItem={({ item }) => <NoteCard note={item} />}
      ListEmptyComponent={
        <EmptyView
          icon="edit-3"
          title={t('notes.empty.title')}
          message={t('notes.empty.message')}
        />
      }
    />
  );
}
