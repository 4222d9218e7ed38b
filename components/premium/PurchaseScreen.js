import { useTranslation } from 'react-i18next';
import { FREE_CASE_LIMIT } from '../../lib/premium/tierLimits.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { Banner } from '../ui/Banner.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { PurchaseOffer } from './PurchaseOffer.js';

/** `reason` names the free-tier limit that led the user here. */
export function PurchaseScreen({ reason }) {
  const { t } = useTranslation();
  const { isPremium } = usePremium();

  return (
    <ScrollScreen header={<StackHeader title={t('premium.title')} />}>
      {reason && <Banner message={reason} />}
      {isPremium && (
        <Banner
          tone="success"
          icon="check-circle"
          title={t('premium.active.title')}
          message={t('premium.active.message')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="folder"
          title={t('premium.benefits.cases.title')}
          subtitle={t('premium.benefits.cases.message', { limit: FREE_CASE_LIMIT })}
        />
        <ListRow
          icon="file-text"
          title={t('premium.benefits.export.title')}
          subtitle={t('premium.benefits.export.message')}
        />
        <ListRow
          icon="book-open"
          title={t('premium.benefits.civics.title')}
          subtitle={t('premium.benefits.civics.message')}
        />
      </ListGroup>
      {!isPremium && <PurchaseOffer />}
      <Text variant="secondary" tone="muted">
        {t('premium.alwaysFree')}
      </Text>
    </ScrollScreen>
  );
}
