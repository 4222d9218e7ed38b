import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteDraft } from '../../hooks/notes/useNoteDraft.js';
import { useRecords } from '../../hooks/useRecords.js';
import { listNoteTypes, sortNotes } from '../../lib/notes/noteLists.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { FilterChips } from '../ui/FilterChips.js';
import { Column } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { CaseNotesCard } from './CaseNotesCard.js';
import { NoteCard } from './NoteCard.js';
import { NoteDraftCard } from './NoteDraftCard.js';

const MAX_LINE_COUNT = 12;

export function NoteList({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id: caseId, notes: caseNotes } = caseRecord;
  const notes = sortNotes(useRecords('notes', caseId));
  const draft = useNoteDraft(caseId);
  const [selectedType, setSelectedType] = useState(null);

  const types = listNoteTypes(notes);
  const typeOptions = types.map((type) => ({ value: type, label: t(`notes.types.${type}`) }));
  const activeType = types.includes(selectedType) ? selectedType : null;
  const openNewNote = () => router.navigate(`/cases/${caseId}/notes/new`);

  return (
    <ListScreen
      header={<StackHeader title={t('notes.title')} subtitle={caseRecord.title} />}
      footer={<Button icon="plus" title={t('notes.add')} onPress={openNewNote} />}
      data={notes.filter((note) => activeType === null || note.type === activeType)}
      renderItem={({ item }) => <NoteCard note={item} maxLineCount={MAX_LINE_COUNT} />}
      ListHeaderComponent={
        <Column>
          {caseNotes !== '' && <CaseNotesCard caseId={caseId} caseNotes={caseNotes} />}
          {draft && <NoteDraftCard draft={draft} onPress={openNewNote} />}
          {types.length > 1 && (
            <FilterChips
              label={t('notes.filter.label')}
              options={[{ value: null, label: t('notes.filter.all') }, ...typeOptions]}
              value={activeType}
              onChange={setSelectedType}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        caseNotes === '' && !draft ? (
          <EmptyView
            icon="edit-3"
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
          />
        ) : null
      }
    />
  );
}
