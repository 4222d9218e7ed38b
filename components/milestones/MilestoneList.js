import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { useRecords } from '../../hooks/useRecords.js';
import { SPACE } from '../../lib/design/metrics.js';
import { listTimelineRows } from '../../lib/milestones/milestoneLists.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Screen } from '../ui/Screen.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { StackHeader } from '../ui/StackHeader.js';
import { MilestoneTimeline } from './MilestoneTimeline.js';

export function MilestoneList({ caseRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const pageStyle = usePageStyle();
  const rows = listTimelineRows(useRecords('milestones', caseRecord.id), useToday());
  const emptyView = (
    <EmptyView
      icon="calendar"
      title={t('milestones.empty.title')}
      message={t('milestones.empty.message')}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('milestones.title')} subtitle={caseRecord.title} />
      <MilestoneTimeline
        rows={rows}
        listProps={{
          contentContainerStyle: [pageStyle, styles.content],
          ListEmptyComponent: emptyView,
        }}
      />
      <ScreenFooter>
        <Button
          icon="plus"
          title={t('milestones.add')}
          onPress={() => router.navigate(`/cases/${caseRecord.id}/milestones/new`)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
