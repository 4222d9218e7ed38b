import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { Text } from '../ui/Text.js';

function Caption({ text }) {
  return (
    <Text variant="secondary" tone="muted">
      {text}
    </Text>
  );
}

function Title({ label, text, details }) {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
      <Text role="heading" variant="section">
        {text}
      </Text>
      {Boolean(details) && <Caption text={details} />}
    </View>
  );
}

function FieldBlock({ label, text }) {
  return <LabeledValue label={label} value={text} />;
}

function Heading({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="strong">
        {text}
      </Text>
    </View>
  );
}

function RecordRow({ label, status, text, details }) {
  return (
    <View accessible>
      <Text variant="badge" tone="muted">
        {joinDetails([label, status])}
      </Text>
      <Text>{text}</Text>
      {Boolean(details) && <Caption text={details} />}
    </View>
  );
}

const COMPONENT_BY_TYPE = {
  caption: Caption,
  title: Title,
  field: FieldBlock,
  heading: Heading,
  row: RecordRow,
};

/** One block of the export model. Consecutive blocks of a list draw one bordered page. */
export function PreviewBlock({ block, isFirst, isLast }) {
  const styles = useStyles();
  const Content = COMPONENT_BY_TYPE[block.type];
  return (
    <View style={[styles.block, isFirst && styles.firstBlock, isLast && styles.lastBlock]}>
      <Content {...block} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: {
    paddingVertical: SPACE.sm,
    borderBottomWidth: 2 * BORDER_WIDTH,
    borderColor: colors.foreground.accent,
  },
  heading: {
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  firstBlock: {
    paddingTop: SPACE.lg,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
  },
  lastBlock: {
    paddingTop: SPACE.md,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
}));
