import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { sortNotes } from '../../lib/notes/noteLists.js';
import { CaseSection, PREVIEW_ROW_COUNT } from '../cases/CaseSection.js';
import { Card } from '../ui/Card.js';
import { DetailRow } from '../ui/DetailRow.js';
import { RoundButton } from '../ui/RoundButton.js';
import { NoteCard } from './NoteCard.js';

/** `summary` is the case's own `notes` field. */
export function CaseNotesSection({ caseId, summary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const notes = sortNotes(useRecords('notes', caseId));
  const hasSummary = summary !== '';
  const listRoute = `/cases/${caseId}/notes`;

  return (
    <CaseSection
      title={t('notes.title')}
      count={notes.length + (hasSummary ? 1 : 0)}
      emptyIcon="edit-3"
      emptyMessage={t('notes.empty.message')}
      listRoute={listRoute}
      addButton={
        <RoundButton
          icon="plus"
          label={t('notes.add')}
          onPress={() => router.push(`${listRoute}/new`)}
        />
      }
    >
      {hasSummary && (
        <Card>
          <DetailRow label={t('cases.fields.notes')} value={summary} />
        </Card>
      )}
      {notes.slice(0, PREVIEW_ROW_COUNT).map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
    </CaseSection>
  );
}
