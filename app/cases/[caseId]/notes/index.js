import { RecordGuard } from '../../../../components/navigation/RecordGuard.js';
import { NoteList } from '../../../../components/notes/NoteList.js';
import { useRouteCase } from '../../../../hooks/cases/useRouteCase.js';

export default function NotesRoute() {
  const caseRecord = useRouteCase();
  return (
    <RecordGuard record={caseRecord}>
      <NoteList caseRecord={caseRecord} />
    </RecordGuard>
  );
}
