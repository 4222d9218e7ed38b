import { useTranslation } from 'react-i18next';
import { useRecovery } from '../../hooks/recovery/useRecovery.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { RecoveryReportScreen } from './RecoveryReportScreen.js';
import { ReinstallSection } from './ReinstallSection.js';

export function RecoveryScreen() {
  const { t } = useTranslation();
  const { report, hasFailed, startRecovery, isRecovering, openRecords, isOpening } = useRecovery();

  if (report) {
    return <RecoveryReportScreen report={report} isOpening={isOpening} onContinue={openRecords} />;
  }
  return (
    <ScrollScreen
      footer={
        <Button title={t('storage.recovery.start')} isBusy={isRecovering} onPress={startRecovery} />
      }
    >
      <EmptyView
        icon="alert-triangle"
        tone="warning"
        title={t('storage.recovery.title')}
        message={t('storage.recovery.message')}
      />
      {hasFailed && <ReinstallSection />}
    </ScrollScreen>
  );
}
