import { useTranslation } from 'react-i18next';
import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { writeExportPdf } from '../../lib/export/exportPdf.js';
import { waitForShareSheet } from '../../lib/sharing/waitForShareSheet.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';
import { useExclusiveTask } from '../useExclusiveTask.js';

/** `shareExport()` opens the share sheet with the PDF of `model`. `progress` is set until then. */
export function useShareExport(model) {
  const { t } = useTranslation();
  const services = useServices();
  const reportError = useErrorReporter();
  const { isRunning, progress, runTask } = useExclusiveTask();

  async function openShareSheet(setProgress) {
    // Printing reports no progress of its own.
    setProgress({ pageNumber: 1, pageCount: 1 });
    const uri = await writeExportPdf(services, model, t);
    setProgress(null);
    const sheetResult = services.sharing.shareFile(uri, PDF_MIME_TYPE).catch(reportError);
    await waitForShareSheet(sheetResult);
  }

  return { isSharing: isRunning, progress, shareExport: () => runTask(openShareSheet) };
}
