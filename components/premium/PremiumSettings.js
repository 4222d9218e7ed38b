import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePurchase } from '../../hooks/premium/usePurchase.js';
import { usePremium } from '../../providers/PremiumProvider.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function PremiumSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isPremium } = usePremium();
  const { isBusy, startRestore } = usePurchase();

  return (
    <Section title={t('premium.settings.title')}>
      <ListGroup>
        <ListRow
          icon="star"
          title={t('premium.title')}
          subtitle={t(isPremium ? 'premium.active.title' : 'premium.settings.summary')}
          onPress={() => router.navigate('/premium')}
        />
        <ListRow
          icon="refresh-cw"
          title={t('premium.restore')}
          subtitle={t(isBusy ? 'premium.settings.restoring' : 'premium.settings.restoreHint')}
          trailingIcon={null}
          onPress={startRestore}
        />
      </ListGroup>
    </Section>
  );
}
