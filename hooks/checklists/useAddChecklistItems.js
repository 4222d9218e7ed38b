import { useTranslation } from 'react-i18next';
import {
  addChecklistItems,
  deleteChecklistItems,
} from '../../lib/checklists/checklistOperations.js';
import { useCommit } from '../useCommit.js';
import { useToast } from '../useToast.js';

/**
 * Returns `addItems(texts)`, which resolves to whether the items were stored. Adding several offers
 * Undo, since the clipboard may have held the wrong text.
 */
export function useAddChecklistItems(caseId) {
  const { t } = useTranslation();
  const commit = useCommit();
  const showToast = useToast();

  return async (texts) => {
    let addedItems = [];
    function addAndCaptureItems(state, input, context) {
      const changes = addChecklistItems(state, input, context);
      addedItems = changes.map(({ record }) => record);
      return changes;
    }

    const isSaved = await commit(addAndCaptureItems, { caseId, texts });
    if (isSaved && texts.length > 1) {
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
