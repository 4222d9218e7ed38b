import pTimeout from 'p-timeout';
import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { writeSharedCopy } from '../../lib/documents/shareDocument.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';
import { useExclusiveTask } from './useExclusiveTask.js';

// Long enough for the share sheet to cover the button. On iOS its promise may never settle.
const SHEET_OPENING_TIMEOUT = { milliseconds: 1500, message: false };

export function useShareDocument(documentRecord) {
  const { files, sharing } = useServices();
  const reportError = useErrorReporter();
  const { isRunning, progress, runTask } = useExclusiveTask();

  async function openShareSheet(setProgress) {
    const uri = await writeSharedCopy(files, documentRecord, setProgress);
    setProgress(null);
    await pTimeout(sharing.shareFile(uri, PDF_MIME_TYPE).catch(reportError), SHEET_OPENING_TIMEOUT);
  }

  return { isPreparing: isRunning, progress, shareDocument: () => runTask(openShareSheet) };
}
