import { StyleSheet } from 'react-native';
import { Chip } from './Chip.js';
import { Row } from './Layout.js';

/** Chooses one of `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Row wraps role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

// The touch target of a chip already separates the rows.
const styles = StyleSheet.create({ group: { rowGap: 0 } });
