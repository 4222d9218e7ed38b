import { useTranslation } from 'react-i18next';
import { deleteNote } from '../../lib/notes/noteOperations.js';
import { useDeleteWithUndo } from '../useDeleteWithUndo.js';

/** Returns a function that deletes a note and offers Undo. */
export function useDeleteNote() {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  return (note) => deleteWithUndo(deleteNote, note, t('notes.deleted'));
}
