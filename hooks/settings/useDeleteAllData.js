import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '../../lib/storage/deleteAllData.js';
import { isStateEmpty } from '../../lib/storage/selectors.js';
import { useAppLock } from '../../providers/AppLockProvider.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useToast } from '../useToast.js';

/** Returns `[startDeletion, isDeleting]`. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const router = useRouter();
  const repository = useRepository();
  const services = useServices();
  const { resetLock } = useAppLock();
  const { reloadEntitlement } = usePremium();
  const showToast = useToast();

  // A deletion can fail after the records and the secure keys are gone.
  async function refreshSecureState() {
    if (isStateEmpty(repository.store.getState())) {
      await resetLock();
      await reloadEntitlement();
    }
  }

  return useAsyncAction(async () => {
    // The navigator unmounts with the records, and would otherwise reopen on Settings.
    router.dismissTo('/');
    await deleteAllData(repository, services).finally(refreshSecureState);
    showToast({ message: t('settings.deletion.done') });
  });
}
