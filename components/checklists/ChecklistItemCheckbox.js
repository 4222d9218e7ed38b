import { StyleSheet, View } from 'react-native';
import { useCommit } from '../../hooks/useCommit.js';
import { toggleChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Checkbox } from '../ui/Checkbox.js';
import { layoutStyles } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function ChecklistItemCheckbox({ item, subtitle }) {
  const commit = useCommit();
  return (
    <Checkbox
      label={item.text}
      isChecked={item.done}
      style={styles.checkbox}
      onPress={() => commit(toggleChecklistItem, item)}
    >
      <View style={layoutStyles.fill}>
        <Text tone={item.done ? 'muted' : 'default'} style={item.done && styles.doneText}>
          {item.text}
        </Text>
        {subtitle && (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.md },
  doneText: { textDecorationLine: 'line-through' },
});
