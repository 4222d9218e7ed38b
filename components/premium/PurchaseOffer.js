import { useTranslation } from 'react-i18next';
import { useProduct } from '../../hooks/premium/useProduct.js';
import { usePurchase } from '../../hooks/premium/usePurchase.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Column, layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function PurchaseOffer() {
  const { t } = useTranslation();
  const { isLoading, product, reloadProduct } = useProduct();
  const { isBusy, startPurchase, startRestore } = usePurchase();
  const isStoreUnavailable = !isLoading && product === null;

  return (
    <Column gap="md">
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
        <Text variant="section" style={layoutStyles.centeredText}>
          {t('premium.price', { priceText: product.priceText })}
        </Text>
      )}
      <Button
        title={t('premium.buy')}
        isDisabled={isStoreUnavailable}
        isBusy={isLoading || isBusy}
        onPress={startPurchase}
      />
      <Button
        variant="secondary"
        title={t('premium.restore')}
        isDisabled={isBusy}
        onPress={startRestore}
      />
    </Column>
  );
}
