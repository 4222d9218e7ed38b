import { transformPage } from '../../lib/scans/draftEditing.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';

/** Returns `applyTransform({ rotation, cropRect })`, which stores `page` with that transform. */
export function useTransformPage(draft, page) {
  const services = useServices();
  const repository = useRepository();
  return (transform) => transformPage(services, repository, { draft, page, transform });
}
