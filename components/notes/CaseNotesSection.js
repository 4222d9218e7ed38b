import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNoteDraft } from '../../hooks/notes/useNoteDraft.js';
import { useRecords } from '../../hooks/useRecords.js';
import { sortNotes } from '../../lib/notes/noteLists.js';
import { PreviewSection, PREVIEW_ROW_COUNT } from '../navigation/PreviewSection.js';
import { RoundButton } from '../ui/RoundButton.js';
import { CaseNotesCard } from './CaseNotesCard.js';
import { NoteCard } from './NoteCard.js';
import { NoteDraftCard } from './NoteDraftCard.js';

const MAX_LINE_COUNT = 4;

/** `caseNotes` is the case's own `notes` field. */
export function CaseNotesSection({ caseId, caseNotes }) {
  const { t } = useTranslation();
  const router = useRouter();
  const notes = sortNotes(useRecords('notes', caseId));
  const draft = useNoteDraft(caseId);
  const listRoute = `/cases/${caseId}/notes`;
  const openNewNote = () => router.navigate(`${listRoute}/new`);

  return (
    <PreviewSection
      title={t('notes.title')}
      count={notes.length + [caseNotes, draft].filter(Boolean).length}
      emptyIcon="edit-3"
      emptyMessage={t('notes.empty.message')}
      listRoute={listRoute}
      addButton={<RoundButton icon="plus" label={t('notes.add')} onPress={openNewNote} />}
    >
      {caseNotes !== '' && (
        <CaseNotesCard caseId={caseId} caseNotes={caseNotes} maxLineCount={MAX_LINE_COUNT} />
      )}
      {draft && <NoteDraftCard draft={draft} onPress={openNewNote} />}
      {notes.slice(0, PREVIEW_ROW_COUNT).map((note) => (
        <NoteCard key={note.id} note={note} maxLineCount={MAX_LINE_COUNT} />
      ))}
    </PreviewSection>
  );
}
