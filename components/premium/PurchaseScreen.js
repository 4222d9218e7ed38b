import { useTranslation } from 'react-i18next';
import { usePremium } from '../../providers/PremiumProvider.js';
import { Banner } from '../ui/Banner.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { PremiumBenefits } from './PremiumBenefits.js';
import { PurchaseOffer } from './PurchaseOffer.js';

/** `reason` names the free-tier limit that led the user here. */
export function PurchaseScreen({ reason }) {
  const { t } = useTranslation();
  const { isPremium } = usePremium();

  if (!isPremium) {
    return <PurchaseOffer reason={reason} />;
  }
  return (
    <ScrollScreen header={<StackHeader title={t('premium.title')} />}>
      <Banner
        tone="success"
        icon="check-circle"
        title={t('premium.active.title')}
        message={t('premium.active.message')}
      />
      <PremiumBenefits />
    </ScrollScreen>
  );
}
