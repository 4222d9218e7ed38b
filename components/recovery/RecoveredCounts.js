import { useTranslation } from 'react-i18next';
import { formatRecordCount } from '../../lib/backup/backupText.js';
import { ICON_BY_COLLECTION } from '../../lib/design/collectionIcons.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

export function RecoveredCounts({ countsByCollection }) {
  const { t } = useTranslation();
  const rows = Object.entries(ICON_BY_COLLECTION)
    .map(([collection, icon]) => ({ collection, icon, ...countsByCollection[collection] }))
    .filter(({ recordCount }) => recordCount > 0);

  return (
    <Section title={t('storage.report.countsTitle')}>
      {rows.length === 0 ? (
        <Text tone="muted">{t('storage.report.noRecords')}</Text>
      ) : (
        <ListGroup>
          {rows.map(({ collection, icon, recordCount, snapshotRecordCount }) => (
            <ListRow
              key={collection}
              accessible
              icon={icon}
              title={formatRecordCount(collection, recordCount, t)}
              subtitle={
                snapshotRecordCount > 0 &&
                t('storage.report.snapshotCount', { number: snapshotRecordCount })
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
