import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLastBackupText } from '../../hooks/backup/useLastBackupText.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useSettings } from '../../hooks/useRecords.js';
import { hasRealRecords } from '../../lib/backup/backupSummary.js';
import { updateSettings } from '../../lib/settings/settings.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { Banner } from '../ui/Banner.js';

/** Stays visible after a backup until dismissed, since the user may not have saved the file. */
export function BackupNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const commit = useCommit();
  const lastBackupText = useLastBackupText();
  const { isBackupNoticeDismissed, lastBackupAt } = useSettings();
  const isVisible = useRecordsSelector(
    (state) => !isBackupNoticeDismissed && hasRealRecords(state),
  );

  if (!isVisible) {
    return null;
  }
  return (
    <Banner
      icon="smartphone"
      title={t('backup.notice.title')}
      message={lastBackupAt === null ? t('backup.notice.message') : lastBackupText}
      action={{ title: t('backup.create.open'), onPress: () => router.navigate('/backup') }}
      onDismiss={() => commit(updateSettings, { isBackupNoticeDismissed: true })}
    />
  );
}
