import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

const SEGMENTS = ['known', 'learning', 'unseen'];

/** Draws a result of `countProgress`. It is decorative: nearby text has the same counts. */
export function SegmentedBar({ progress }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {SEGMENTS.map((segment) => (
        <View key={segment} style={[styles[segment], { flexGrow: progress[segment] }]} />
      ))}
    </View>
  );
}

export function SegmentedBarLegend({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wraps gap="md" style={styles.legend}>
      {SEGMENTS.map((segment) => (
        <Row key={segment} gap="xs">
          <View style={[styles.dot, styles[segment]]} />
          <Text variant="secondary">
            {t(`civics.progress.${segment}`, { count: progress[segment] })}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    height: SPACE.sm,
    borderRadius: CORNER_RADIUS.pill,
    overflow: 'hidden',
  },
  legend: { rowGap: 0 },
  dot: { width: SPACE.md, height: SPACE.md, borderRadius: CORNER_RADIUS.pill },
  known: { backgroundColor: colors.foreground.accent },
  learning: { backgroundColor: colors.outline.warning },
  unseen: { backgroundColor: colors.border },
}));
