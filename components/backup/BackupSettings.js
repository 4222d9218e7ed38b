import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLastBackupText } from '../../hooks/backup/useLastBackupText.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { ShowCodeRow } from './ShowCodeRow.js';

export function BackupSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const lastBackupText = useLastBackupText();

  return (
    <Section title={t('backup.title')}>
      <ListGroup>
        <ListRow
          icon="upload"
          title={t('backup.create.open')}
          subtitle={lastBackupText}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          icon="download"
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.hint')}
          onPress={() => router.navigate('/backup/restore')}
        />
        <ShowCodeRow />
      </ListGroup>
    </Section>
  );
}
