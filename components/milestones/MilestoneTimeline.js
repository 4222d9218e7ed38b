import { StyleSheet } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import { useToggleMilestone } from '../../hooks/milestones/useToggleMilestone.js';
import { SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { CIRCLE_SIZE, TimelineRow } from './TimelineRow.js';

const RAIL_WIDTH = 2;

/**
 * Shows `rows` from `listTimelineRows`. With `listProps`, the timeline is a virtualized list;
 * without, it renders in a scroll view.
 */
export function MilestoneTimeline({ rows, listProps }) {
  const colors = useColors();
  const toggleMilestone = useToggleMilestone();
  const isVirtualized = listProps !== undefined;

  // The library wraps `renderDetail` in a disabled button, which would hide the card from VoiceOver.
  // Its detail column therefore draws only the rail, and the card follows it as part of the circle.
  return (
    <Timeline
      data={rows}
      isUsingFlatlist={isVirtualized}
      options={{ keyExtractor: (row) => row.milestone.id, ...listProps }}
      showTime={false}
      lineWidth={RAIL_WIDTH}
      lineColor={colors.border}
      style={!isVirtualized && styles.contentSized}
      rowContainerStyle={styles.contentSized}
      eventContainerStyle={styles.rail}
      renderDetail={() => null}
      renderCircle={(row) => <TimelineRow {...row} onToggle={toggleMilestone} />}
    />
  );
}

// The library sets `flex: 1` on its containers.
const CONTENT_SIZED = { flex: 0, flexBasis: 'auto' };

const styles = StyleSheet.create({
  contentSized: CONTENT_SIZED,
  rail: { ...CONTENT_SIZED, marginLeft: (CIRCLE_SIZE - RAIL_WIDTH) / 2, paddingLeft: SPACE.xxl },
});
