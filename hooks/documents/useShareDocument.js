import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { writeSharedCopy } from '../../lib/documents/shareDocument.js';
import { waitForShareSheet } from '../../lib/sharing/waitForShareSheet.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';
import { useExclusiveTask } from '../useExclusiveTask.js';

export function useShareDocument(documentRecord) {
  const { files, sharing } = useServices();
  const reportError = useErrorReporter();
  const { isRunning, progress, runTask } = useExclusiveTask();

  async function openShareSheet(setProgress) {
    const uri = await writeSharedCopy(files, documentRecord, setProgress);
    setProgress(null);
    await waitForShareSheet(sharing.shareFile(uri, PDF_MIME_TYPE).catch(reportError));
  }

  return { isPreparing: isRunning, progress, shareDocument: () => runTask(openShareSheet) };
}
