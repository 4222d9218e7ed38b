import { transformPage } from '../../lib/scans/draftEditing.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';

/** Returns `applyTransform({ rotation, cropRect })`, which rejects if `page` is unchanged. */
export function useTransformPage(draft, page) {
  const services = useServices();
  const repository = useRepository();
  return (transform) => transformPage(services, repository, { draft, page, transform });
}
