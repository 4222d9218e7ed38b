import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { moveChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { useCommit } from '../useCommit.js';

/**
 * Returns `{ orderedItems, moveItem }`. `orderedItems` has the new order while `moveItem({ from, to })`
 * is committing; otherwise a dropped row would jump back until the write ends.
 */
export function useItemReordering(items) {
  const commit = useCommit();
  const [optimisticItems, setOptimisticItems] = useState(null);
  const orderedItems = optimisticItems ?? items;

  async function moveItem({ from, to }) {
    const { id, caseId } = orderedItems[from];
    setOptimisticItems(reorderItems(orderedItems, from, to));
    await commit(moveChecklistItem, { id, caseId, targetId: orderedItems[to].id });
    setOptimisticItems(null);
  }

  return { orderedItems, moveItem };
}
