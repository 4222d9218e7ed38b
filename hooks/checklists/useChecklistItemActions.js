import { useRouter } from 'expo-router';
import compact from 'lodash/compact.js';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { moveChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { useCommit } from '../useCommit.js';
import { useDeleteChecklistItem } from './useDeleteChecklistItem.js';

/**
 * Returns the `{ icon, title, onPress }` actions of a row. `previousId` and `nextId` name
 * the visible neighbors of `item`, and are undefined at the ends of the list.
 */
export function useChecklistItemActions(item, { previousId, nextId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const commit = useCommit();
  const deleteItem = useDeleteChecklistItem();

  async function moveItem(targetId, announcement) {
    if (await commit(moveChecklistItem, { id: item.id, caseId: item.caseId, targetId })) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }

  const editAction = {
    icon: 'edit-2',
    title: t('checklists.edit'),
    subtitle: t('checklists.editHint'),
    onPress: () => router.navigate(getRecordRoute('checklistItems', item)),
  };
  const moveUpAction = {
    icon: 'arrow-up',
    title: t('checklists.move.up'),
    onPress: () => moveItem(previousId, t('checklists.move.movedUp')),
  };
  const moveDownAction = {
    icon: 'arrow-down',
    title: t('checklists.move.down'),
    onPress: () => moveItem(nextId, t('checklists.move.movedDown')),
  };
  const deleteAction = {
    icon: 'trash-2',
    tone: 'danger',
    title: t('checklists.delete'),
    onPress: () => deleteItem(item),
  };
  return compact([editAction, previousId && moveUpAction, nextId && moveDownAction, deleteAction]);
}
