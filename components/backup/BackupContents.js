import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { listIncompleteRecords } from '../../lib/backup/backupSummary.js';
import { formatRecordCounts } from '../../lib/backup/backupText.js';
import { formatTimestamp } from '../../lib/dates/dateText.js';
import { Banner } from '../ui/Banner.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';

function MissingFilesBanner({ manifest }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const { documents, drafts } = listIncompleteRecords(manifest);
  const names = [
    ...documents.map(({ name }) => maskText(name)),
    ...drafts.map(() => t('backup.missingFiles.unfinishedScan')),
  ];
  if (names.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={t('backup.missingFiles.title', { count: names.length })}
      message={t('backup.missingFiles.message', { names: names.join(', ') })}
    />
  );
}

/** Shows what the backup of `manifest` holds. `children` are further rows. */
export function BackupContents({ fileName, manifest, children }) {
  const { t } = useTranslation();
  const counts = formatRecordCounts(manifest.records, t);

  return (
    <>
      <MissingFilesBanner manifest={manifest} />
      <Card>
        <LabeledValue label={t('backup.contents.file')} value={fileName} />
        <LabeledValue
          label={t('backup.contents.created')}
          value={formatTimestamp(manifest.createdAt)}
        />
        <LabeledValue
          label={t('backup.contents.records')}
          value={counts || t('backup.contents.none')}
        />
        {children}
      </Card>
    </>
  );
}
