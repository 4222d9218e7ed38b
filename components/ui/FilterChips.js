import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { Chip } from './Chip.js';

// Relative to the window. A long name would otherwise push the following chips far off screen.
const MAX_CHIP_WIDTH_RATIO = 0.8;

/** Chooses one of `options`, each `{ value, label }`, in a row that scrolls sideways. */
export function FilterChips({ label, options, value, onChange }) {
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          numberOfLines={1}
          style={{ maxWidth: MAX_CHIP_WIDTH_RATIO * width }}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row extends over the padding of the page or card, so that chips scroll to its edge.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
