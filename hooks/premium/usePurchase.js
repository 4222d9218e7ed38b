import { useTranslation } from 'react-i18next';
import { buyPremium, restorePremium } from '../../lib/premium/purchases.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useToast } from '../useToast.js';

const TONE_BY_OUTCOME = {
  purchased: 'success',
  cancelled: 'neutral',
  pending: 'information',
  notOwned: 'neutral',
  failed: 'danger',
};

/** Returns `{ isBusy, startPurchase, startRestore }`. Each outcome is shown in a toast. */
export function usePurchase() {
  const { t } = useTranslation();
  const services = useServices();
  const { reloadEntitlement } = usePremium();
  const showToast = useToast();
  const [runBillingTask, isBusy] = useAsyncAction(async (billingTask) => {
    const outcome = await billingTask(services);
    await reloadEntitlement();
    showToast({ message: t(`premium.outcomes.${outcome}`), tone: TONE_BY_OUTCOME[outcome] });
  });

  return {
    isBusy,
    startPurchase: () => runBillingTask(buyPremium),
    startRestore: () => runBillingTask(restorePremium),
  };
}
