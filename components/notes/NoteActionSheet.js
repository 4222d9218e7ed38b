import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteNote } from '../../hooks/notes/useDeleteNote.js';
import { useCommit } from '../../hooks/useCommit.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { setNotePinned } from '../../lib/notes/noteOperations.js';
import { ActionSheet } from '../ui/ActionSheet.js';

export function NoteActionSheet({ note, title, onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const commit = useCommit();
  const deleteNote = useDeleteNote();
  const { id, caseId, isPinned } = note;

  const actions = [
    {
      icon: 'edit-2',
      title: t('notes.edit'),
      onPress: () => router.navigate(getRecordRoute('notes', note)),
    },
    {
      icon: 'bookmark',
      title: t(isPinned ? 'notes.unpin' : 'notes.pin'),
      trailingIcon: null,
      onPress: () => commit(setNotePinned, { id, caseId, isPinned: !isPinned }),
    },
    {
      icon: 'trash-2',
      tone: 'danger',
      title: t('notes.delete'),
      trailingIcon: null,
      onPress: () => deleteNote(note),
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
