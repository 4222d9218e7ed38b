import { useTranslation } from 'react-i18next';
import { FREE_CASE_LIMIT } from '../../lib/premium/tierLimits.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';

export function PremiumBenefits() {
  const { t } = useTranslation();
  return (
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
  );
}
