import { useOverlayStore } from '../providers/OverlayProvider.js';
import { useRepository } from '../providers/RecordsProvider.js';
import { useErrorReporter } from './useErrorReporter.js';

/**
 * Returns `commit(operation, input)`, which resolves to `{ previousState, changes }` once the
 * change is stored. After a failure, which is shown to the user, it resolves to null.
 */
export function useCommitResult() {
  const repository = useRepository();
  const overlayStore = useOverlayStore();
  const reportError = useErrorReporter();

  return async (operation, input) => {
    // The error toast of a failed commit must not remain after a successful retry.
    if (overlayStore.getState().toast?.tone === 'danger') {
      overlayStore.setState({ toast: null });
    }
    try {
      return await repository.commit(operation, input);
    } catch (error) {
      reportError(error);
      return null;
    }
  };
}

/** Like `useCommitResult`, but `commit` resolves to whether the change was stored. */
export function useCommit() {
  const commit = useCommitResult();
  return async (operation, input) => (await commit(operation, input)) !== null;
}
