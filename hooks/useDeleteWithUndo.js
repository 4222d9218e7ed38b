import { useTranslation } from 'react-i18next';
import { listRemovedRecords, reinsertRecords } from '../lib/storage/undo.js';
import { useCommitResult } from './useCommit.js';
import { useToast } from './useToast.js';

/**
 * Returns `deleteWithUndo(operation, input, message)`, which commits a deletion and shows `message`
 * with an Undo button. It is not for records with files, which a commit deletes at once.
 */
export function useDeleteWithUndo() {
  const { t } = useTranslation();
  const commit = useCommitResult();
  const showToast = useToast();

  return async (operation, input, message) => {
    const result = await commit(operation, input);
    if (result === null) {
      return;
    }
    const removedRecords = listRemovedRecords(result.previousState, result.changes);
    if (removedRecords.length > 0) {
      showToast({
        message,
        action: { title: t('common.undo'), onPress: () => commit(reinsertRecords, removedRecords) },
      });
    }
  };
}
