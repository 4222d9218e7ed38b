import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../lib/dates/dateText.js';
import { useSettings } from '../useRecords.js';

/** The text says "created", since the share sheet does not report whether it saved the file. */
export function useLastBackupText() {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  return lastBackupAt === null
    ? t('backup.neverCreated')
    : t('backup.lastCreated', { dateTime: formatTimestamp(lastBackupAt) });
}
