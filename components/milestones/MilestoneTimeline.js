import { StyleSheet, View } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import { SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Icon } from '../ui/Icon.js';
import { MilestoneCard } from './MilestoneCard.js';

const CIRCLE_SIZE = 32;
const RAIL_WIDTH = 2;

function MilestoneCircle({ milestone }) {
  const colors = useColors();
  const isDone = milestone.state === 'done';
  const backgroundColor = isDone ? colors.foreground.success : colors.tint.accent;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon
        name={isDone ? 'check' : 'calendar'}
        size="small"
        tone={isDone ? 'inverse' : 'accent'}
      />
    </View>
  );
}

// The library wraps `renderDetail` in a disabled button, which would hide the card from VoiceOver.
// Its detail column therefore draws only the rail, and the card follows it as part of the circle.
function renderRow(milestone) {
  return (
    <>
      <MilestoneCircle milestone={milestone} />
      <View style={styles.card}>
        <MilestoneCard milestone={milestone} />
      </View>
    </>
  );
}

/** With `listProps`, the timeline is a virtualized list; without, it renders in a scroll view. */
export function MilestoneTimeline({ milestones, listProps }) {
  const colors = useColors();
  const isVirtualized = listProps !== undefined;
  return (
    <Timeline
      data={milestones}
      isUsingFlatlist={isVirtualized}
      options={listProps}
      showTime={false}
      lineWidth={RAIL_WIDTH}
      lineColor={colors.border}
      style={!isVirtualized && styles.contentSized}
      rowContainerStyle={styles.contentSized}
      eventContainerStyle={styles.rail}
      renderDetail={() => null}
      renderCircle={renderRow}
    />
  );
}

// The library sets `flex: 1` on its containers.
const CONTENT_SIZED = { flex: 0, flexBasis: 'auto' };

const styles = StyleSheet.create({
  contentSized: CONTENT_SIZED,
  rail: { ...CONTENT_SIZED, marginLeft: (CIRCLE_SIZE - RAIL_WIDTH) / 2, paddingLeft: SPACE.xxl },
  circle: {
    position: 'absolute',
    left: 0,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  card: { flex: 1, paddingBottom: SPACE.sm },
});
