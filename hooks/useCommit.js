import { useOverlayStore } from '../providers/OverlayProvider.js';
import { useRepository } from '../providers/RecordsProvider.js';
import { useErrorReporter } from './useErrorReporter.js';

/**
 * Returns `commit(operation, input)`, which resolves to whether the change was stored. A failure is
 * shown to the user.
 */
export function useCommit() {
  const repository = useRepository();
  const overlayStore = useOverlayStore();
  const reportError = useErrorReporter();

  return async (operation, input) => {
    // The error toast of a failed commit must not remain after a successful retry.
    if (overlayStore.getState().toast?.tone === 'danger') {
      overlayStore.setState({ toast: null });
    }
    try {
      await repository.commit(operation, input);
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  };
}
