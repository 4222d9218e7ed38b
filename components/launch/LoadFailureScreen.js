import { useTranslation } from 'react-i18next';
import { RecoveryScreen } from '../recovery/RecoveryScreen.js';
import { ReinstallSection } from '../recovery/ReinstallSection.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';

export function LoadFailureScreen({ loadStatus }) {
  const { t } = useTranslation();
  if (loadStatus === 'damaged') {
    return <RecoveryScreen />;
  }
  return (
    <ScrollScreen>
      <EmptyView
        icon="alert-triangle"
        tone="warning"
        title={t(`storage.loadFailure.${loadStatus}.title`)}
        message={t(`storage.loadFailure.${loadStatus}.message`)}
      />
      {loadStatus === 'readFailed' && <ReinstallSection />}
    </ScrollScreen>
  );
}
