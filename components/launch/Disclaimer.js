import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="info"
        title={t('disclaimer.independent.title')}
        subtitle={t('disclaimer.independent.message')}
      />
      <ListRow
        icon="book-open"
        title={t('disclaimer.notAdvice.title')}
        subtitle={t('disclaimer.notAdvice.message')}
      />
      <ListRow
        icon="smartphone"
        title={t('disclaimer.private.title')}
        subtitle={t('disclaimer.private.message')}
      />
    </ListGroup>
  );
}
