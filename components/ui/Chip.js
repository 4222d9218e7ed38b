import { makeStyles } from '@rneui/themed';
import { BORDER_WIDTH, CHIP_HEIGHT, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `role` is `radio` in a group with one selection, and `checkbox` in a group with several. */
export function Chip({ label, isSelected, role = 'radio', numberOfLines, style, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.target, style]}
      onPress={onPress}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && <Icon name="check" size="small" tone="accent" />}
        <Text
          variant="secondaryStrong"
          tone={isSelected ? 'accent' : 'neutral'}
          numberOfLines={numberOfLines}
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: CHIP_HEIGHT,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline.neutral,
    borderRadius: CORNER_RADIUS.sheet,
  },
  selectedChip: { borderColor: colors.foreground.accent, backgroundColor: colors.tint.accent },
}));
