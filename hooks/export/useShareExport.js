import pTimeout from 'p-timeout';
import { useTranslation } from 'react-i18next';
import { PDF_MIME_TYPE } from '../../lib/documents/documentSchema.js';
import { writeExportPdf } from '../../lib/export/exportPdf.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useErrorReporter } from '../useErrorReporter.js';

// Long enough for the share sheet to cover the button. On iOS its promise may never settle.
const SHEET_OPENING_TIMEOUT = { milliseconds: 1500, message: false };

/** Returns `[shareExport, isSharing]`. `shareExport(model)` opens the share sheet with its PDF. */
export function useShareExport() {
  const { t } = useTranslation();
  const services = useServices();
  const reportError = useErrorReporter();

  return useAsyncAction(async (model) => {
    const uri = await writeExportPdf(services, model, t);
    const sheetResult = services.sharing.shareFile(uri, PDF_MIME_TYPE).catch(reportError);
    await pTimeout(sheetResult, SHEET_OPENING_TIMEOUT);
  });
}
