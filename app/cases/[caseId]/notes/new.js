import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { NoteForm } from '../../../../components/notes/NoteForm.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function NewNoteRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <NoteForm caseRecord={caseRecord} />
    </RecordGuard>
  );
}
