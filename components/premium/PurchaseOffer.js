import { useTranslation } from 'react-i18next';
import { useProduct } from '../../hooks/premium/useProduct.js';
import { usePurchase } from '../../hooks/premium/usePurchase.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { PremiumBenefits } from './PremiumBenefits.js';

/** The Purchase screen of the free tier. */
export function PurchaseOffer({ reason }) {
  const { t } = useTranslation();
  const { isLoading, product, reloadProduct } = useProduct();
  const { isBusy, startPurchase, startRestore } = usePurchase();
  const isStoreUnavailable = !isLoading && product === null;

  return (
    <ScrollScreen
      header={<StackHeader title={t('premium.title')} />}
      footer={
        <Button
          title={t('premium.buy')}
          isDisabled={isStoreUnavailable}
          isBusy={isLoading || isBusy}
          onPress={startPurchase}
        />
      }
    >
      {reason && <Banner message={reason} />}
      {isStoreUnavailable && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={t('premium.unavailable.title')}
          message={t('premium.unavailable.message')}
          action={{ title: t('common.tryAgain'), onPress: reloadProduct }}
        />
      )}
      {product && (
        <Text variant="title">{t('premium.price', { priceText: product.priceText })}</Text>
      )}
      <PremiumBenefits />
      <Text variant="secondary" tone="muted">
        {t('premium.alwaysFree')}
      </Text>
      <Button
        variant="secondary"
        title={t('premium.restore')}
        isDisabled={isBusy}
        onPress={startRestore}
      />
    </ScrollScreen>
  );
}
