import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { saveNoteDraft } from '../../lib/notes/noteDrafts.js';
import { saveNote } from '../../lib/notes/noteOperations.js';
import { getNoteValues, noteFormSchema } from '../../lib/notes/noteSchema.js';
import { deleteDraft } from '../../lib/storage/deleteDraft.js';
import { useToday } from '../../providers/ClockProvider.js';
import { useCommit } from '../useCommit.js';
import { useRecordId } from '../useRecordId.js';
import { useSchemaForm } from '../useSchemaForm.js';
import { useAutosave } from './useAutosave.js';
import { useNoteDraft } from './useNoteDraft.js';

/** Edits `note`, or a new note in the case `caseId`. The form resumes a draft and keeps it current. */
export function useNoteForm(caseId, note) {
  const commit = useCommit();
  const today = useToday();
  const storedDraft = useNoteDraft(caseId, note);
  const [baseNote] = useState(note);
  const [initialRecord] = useState(storedDraft ?? note);
  const [isResumed, setIsResumed] = useState(storedDraft !== undefined);
  const reference = { id: useRecordId(initialRecord), caseId };

  const newNoteValues = { text: '', type: 'general', date: today, isPinned: false };
  const form = useSchemaForm(noteFormSchema, getNoteValues(initialRecord ?? newNoteValues));
  const currentValues = getNoteValues(useWatch({ control: form.control }));
  const autosave = useAutosave(currentValues, (values) =>
    commit(saveNoteDraft, { ...reference, baseNote, values }),
  );

  async function discardDraft() {
    if (await commit(deleteDraft, reference)) {
      form.reset(getNoteValues(baseNote ?? newNoteValues));
      setIsResumed(false);
    }
  }

  const saveValues = (values) => commit(saveNote, { ...reference, values });
  return { form, autosave, isResumed, saveValues, discardDraft };
}
