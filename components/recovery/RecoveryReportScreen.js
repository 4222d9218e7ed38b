import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTimestamp } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Column } from '../ui/Layout.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { Text } from '../ui/Text.js';
import { RecoveredCounts } from './RecoveredCounts.js';

function OutcomeBanner({ outcome, snapshotCreatedAt }) {
  const { t } = useTranslation();
  const isComplete = outcome === 'complete';
  const dateTime = snapshotCreatedAt && formatTimestamp(snapshotCreatedAt);

  return (
    <Banner
      tone={isComplete ? 'success' : 'warning'}
      icon={isComplete ? 'check-circle' : 'alert-triangle'}
      title={t(`storage.report.outcomes.${outcome}.title`)}
      message={t(`storage.report.outcomes.${outcome}.message`, { dateTime })}
    />
  );
}

/** Shows a report of `rebuildState`. */
export function RecoveryReportScreen({ report, isOpening, onContinue }) {
  const { t } = useTranslation();
  const { outcome, newCaseCount, newDocumentCount, incompleteDocumentCount } = report;

  return (
    <ScrollScreen
      footer={<Button title={t('common.continue')} isBusy={isOpening} onPress={onContinue} />}
    >
      <Column gap="md" style={styles.summary}>
        <Text role="heading" variant="title">
          {t('storage.report.title')}
        </Text>
        <OutcomeBanner outcome={outcome} snapshotCreatedAt={report.snapshotCreatedAt} />
        {incompleteDocumentCount > 0 && (
          <Banner
            tone="warning"
            icon="file-minus"
            message={t('storage.report.incompleteDocuments', { count: incompleteDocumentCount })}
          />
        )}
        {newCaseCount > 0 && (
          <Banner icon="folder" message={t('storage.report.newCases', { count: newCaseCount })} />
        )}
        {newDocumentCount > 0 && (
          <Banner
            icon="file-plus"
            message={t('storage.report.newDocuments', { count: newDocumentCount })}
          />
        )}
      </Column>
      <RecoveredCounts countsByCollection={report.countsByCollection} />
      {outcome !== 'complete' && (
        <Text variant="secondary" tone="muted">
          {t('storage.report.backupHint')}
        </Text>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACE.xl },
});
