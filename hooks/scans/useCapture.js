import { captureIntoDraft } from '../../lib/scans/capture.js';
import { isDraftEmpty } from '../../lib/scans/scanDrafts.js';
import { selectRecord } from '../../lib/storage/selectors.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';
import { useExclusiveTask } from '../useExclusiveTask.js';

/**
 * `captureFrom(source, replacedPageId)` opens a picker for `draft`. It ends in a call of either
 * `onCameraDenied(replacedPageId)` or `onEnd(updatedDraft)`; `updatedDraft` is null if it is empty.
 */
export function useCapture({ draft, onCameraDenied, onEnd }) {
  const services = useServices();
  const repository = useRepository();
  const reportError = useErrorReporter();
  const { isRunning, progress, runTask } = useExclusiveTask();

  function captureFrom(source, replacedPageId = null) {
    return runTask(async (onProgress) => {
      if (source === 'camera' && !(await services.pickers.requestCameraPermission())) {
        onCameraDenied(replacedPageId);
        return;
      }
      const request = { draft, source, replacedPageId, onProgress };
      await captureIntoDraft(services, repository, request).catch(reportError);
      const updatedDraft = selectRecord(repository.store.getState(), 'drafts', draft);
      onEnd(updatedDraft && !isDraftEmpty(updatedDraft) ? updatedDraft : null);
    });
  }

  return { isCapturing: isRunning, progress, captureFrom };
}
