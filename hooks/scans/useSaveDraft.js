import { saveDraft } from '../../lib/scans/draftEditing.js';
import { useRequestNotificationPermission } from '../../providers/NotificationsProvider.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useErrorReporter } from '../useErrorReporter.js';

/** Returns `saveAsDocument(details)`, which rejects if nothing was stored. */
export function useSaveDraft(draft) {
  const services = useServices();
  const repository = useRepository();
  const reportError = useErrorReporter();
  const requestPermission = useRequestNotificationPermission();

  return async (details) => {
    await saveDraft(services, repository, { draft, details });
    if (details?.expiryDate && details.notificationOffsetDays) {
      await requestPermission().catch(reportError);
    }
  };
}
