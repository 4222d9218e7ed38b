import { useTranslation } from 'react-i18next';
import { listRemovedRecords, reinsertRecords } from '../lib/storage/undo.js';
import { useCommit } from './useCommit.js';
import { useToast } from './useToast.js';

/**
 * Returns `deleteWithUndo(operation, input, message)`, which commits a deletion and shows `message`
 * with an Undo button. It is not for records with files, which a commit deletes at once.
 */
export function useDeleteWithUndo() {
  const { t } = useTranslation();
  const commit = useCommit();
  const showToast = useToast();

  return async (operation, input, message) => {
    let removedRecords = [];
    function deleteAndCaptureRecords(state, operationInput, context) {
      const changes = operation(state, operationInput, context);
      removedRecords = listRemovedRecords(state, changes);
      return changes;
    }

    const isDeleted = await commit(deleteAndCaptureRecords, input);
    if (isDeleted && removedRecords.length > 0) {
      showToast({
        message,
        action: { title: t('common.undo'), onPress: () => commit(reinsertRecords, removedRecords) },
      });
    }
  };
}
