import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { Chip } from './Chip.js';

/** Chooses one of `options`, each `{ value, label }`, in a row that scrolls sideways. */
export function FilterChips({ label, options, value, onChange }) {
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
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0, flexShrink: 0 }, chips: { gap: SPACE.sm } });
