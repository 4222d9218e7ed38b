import { useLocalSearchParams } from 'expo-router';
import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { NoteForm } from '../../../../components/notes/NoteForm.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';
import { useRecord } from '../../../../hooks/useRecords.js';

export default function EditNoteRoute() {
  const { caseId, noteId } = useLocalSearchParams();
  const caseRecord = useRouteCase();
  const note = useRecord('notes', { id: noteId, caseId });
  return (
    <RecordGuard record={note}>
      <NoteForm caseRecord={caseRecord} note={note} />
    </RecordGuard>
  );
}
