import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDateOverdue } from '../../lib/agenda/agendaEntries.js';
import { getEntryTone, ICON_BY_ENTRY_TYPE } from '../../lib/agenda/entryAppearance.js';
import { SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Icon } from '../ui/Icon.js';
import { MilestoneCard } from './MilestoneCard.js';

export const CIRCLE_SIZE = 32;

/** The circle on the rail and the card of one milestone. */
export const TimelineRow = memo(function TimelineRow({ milestone, ...cardProps }) {
  const colors = useColors();
  const today = useToday();
  const { type, date } = milestone;
  const isDone = milestone.state === 'done';
  const status = { type, date, isDone, isOverdue: isDateOverdue({ type, date, isDone }, today) };
  const tone = date === null ? 'neutral' : getEntryTone(status);
  const backgroundColor = isDone ? colors.foreground.accent : colors.tint[tone];

  return (
    <>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon
          name={isDone ? 'check' : ICON_BY_ENTRY_TYPE[type]}
          size="small"
          tone={isDone ? 'inverse' : tone}
        />
      </View>
      <View style={styles.card}>
        <MilestoneCard milestone={milestone} status={status} {...cardProps} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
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
