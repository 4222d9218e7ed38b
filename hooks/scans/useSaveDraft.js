import { saveDraftAsDocument } from '../../lib/scans/draftEditing.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useCommitWithReminder } from '../reminders/useCommitWithReminder.js';

/** Returns `saveAsDocument(details)`, which resolves to whether the document was stored. */
export function useSaveDraft(draft) {
  const services = useServices();
  const commitWithReminder = useCommitWithReminder();
  return (details) => saveDraftAsDocument(services, commitWithReminder, { draft, details });
}
