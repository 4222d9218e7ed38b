import { useTranslation } from 'react-i18next';
import { deleteChecklistItems } from '../../lib/checklists/checklistOperations.js';
import { useDeleteWithUndo } from '../useDeleteWithUndo.js';

/** Returns `deleteItem(item)`, which offers Undo. */
export function useDeleteChecklistItem() {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  return (item) => deleteWithUndo(deleteChecklistItems, [item], t('checklists.deleted'));
}
