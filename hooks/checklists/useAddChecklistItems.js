import { useTranslation } from 'react-i18next';
import {
  addChecklistItems,
  deleteChecklistItems,
} from '../../lib/checklists/checklistOperations.js';
import { useCommitResult } from '../useCommit.js';
import { useToast } from '../useToast.js';

/**
 * Returns `addItems(texts)`, which resolves to whether the items were stored. Adding several offers
 * Undo, since the clipboard may have held the wrong text.
 */
export function useAddChecklistItems(caseId) {
  const { t } = useTranslation();
  const commit = useCommitResult();
  const showToast = useToast();

  return async (texts) => {
    const result = await commit(addChecklistItems, { caseId, texts });
    const isSaved = result !== null;
    if (isSaved && texts.length > 1) {
      const addedItems = result.changes.map(({ record }) => record);
      showToast({
        message: t('checklists.added', { count: texts.length }),
        action: {
          title: t('common.undo'),
          onPress: () => commit(deleteChecklistItems, addedItems),
        },
      });
    }
    return isSaved;
  };
}
