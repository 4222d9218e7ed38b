import { useTranslation } from 'react-i18next';
import { useStoredCode } from '../../hooks/backup/useStoredCode.js';
import { Banner } from '../ui/Banner.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { CreateFileStep } from './CreateFileStep.js';
import { SaveCodeStep } from './SaveCodeStep.js';

export function BackupScreen() {
  const { t } = useTranslation();
  const { storedCode, hasFailed, confirmCode } = useStoredCode();

  if (storedCode === null) {
    return (
      <ScrollScreen header={<StackHeader title={t('backup.title')} />}>
        {hasFailed && (
          <Banner tone="danger" icon="alert-circle" message={t('backup.code.loadFailed')} />
        )}
      </ScrollScreen>
    );
  }
  if (!storedCode.isConfirmed) {
    return <SaveCodeStep recoveryCode={storedCode.recoveryCode} onConfirm={confirmCode} />;
  }
  return <CreateFileStep recoveryCode={storedCode.recoveryCode} />;
}
