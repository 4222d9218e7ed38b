import { useTranslation } from 'react-i18next';
import { loadSample } from '../../lib/sample/loadSample.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useToast } from '../useToast.js';

/** Returns `[startLoading, isLoading]`. The optional `settings` values are stored with the sample. */
export function useLoadSample(settings) {
  const { t } = useTranslation();
  const repository = useRepository();
  const services = useServices();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await loadSample(repository, services, settings);
    showToast({ message: t('sample.loaded') });
  });
}
