import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { listTimelineRows, sliceCurrentRows } from '../../lib/milestones/milestoneLists.js';
import { useToday } from '../../providers/ClockProvider.js';
import { PreviewSection, PREVIEW_ROW_COUNT } from '../navigation/PreviewSection.js';
import { RoundButton } from '../ui/RoundButton.js';
import { MilestoneTimeline } from './MilestoneTimeline.js';

export function CaseMilestonesSection({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const rows = listTimelineRows(useRecords('milestones', caseId), useToday());
  const listRoute = `/cases/${caseId}/milestones`;

  return (
    <PreviewSection
      title={t('milestones.title')}
      count={rows.length}
      emptyIcon="calendar"
      emptyMessage={t('milestones.empty.message')}
      listRoute={listRoute}
      addButton={
        <RoundButton
          icon="plus"
          label={t('milestones.add')}
          onPress={() => router.navigate(`${listRoute}/new`)}
        />
      }
    >
      <MilestoneTimeline rows={sliceCurrentRows(rows, PREVIEW_ROW_COUNT)} />
    </PreviewSection>
  );
}
