import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useChecklistItemActions } from '../../hooks/checklists/useChecklistItemActions.js';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback.js';
import { SPACE } from '../../lib/design/metrics.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { Card } from '../ui/Card.js';
import { layoutStyles } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Text } from '../ui/Text.js';
import { ChecklistItemRow } from './ChecklistItemRow.js';

const DRAG_DELAY_MS = 300;

/** A row that a long press drags. Its menu and its screen reader actions also move or delete it. */
export const DraggableItemCard = memo(function DraggableItemCard({
  item,
  previousId,
  nextId,
  onToggle,
}) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const playSelectionFeedback = useSelectionFeedback();
  const actions = useChecklistItemActions(item, { previousId, nextId });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // iOS ignores `label` and speaks `name`, so both are the title.
  const accessibilityActions = actions.map(({ title }) => ({ name: title, label: title }));

  function runAccessibilityAction({ nativeEvent }) {
    actions.find(({ title }) => title === nativeEvent.actionName)?.onPress();
  }

  function startDragWithFeedback() {
    playSelectionFeedback();
    startDrag();
  }

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.fill}>
        <ChecklistItemRow
          item={item}
          text={item.text}
          accessibilityActions={accessibilityActions}
          delayLongPress={DRAG_DELAY_MS}
          onAccessibilityAction={runAccessibilityAction}
          onLongPress={startDragWithFeedback}
          onToggle={onToggle}
        />
      </View>
      <RoundButton
        variant="plain"
        icon="more-vertical"
        label={t('checklists.optionsNamed', { text: item.text })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('checklists.options')}
          actions={actions.map((action) => ({ ...action, trailingIcon: null }))}
          onClose={() => setIsMenuOpen(false)}
        >
          <Text tone="muted">{item.text}</Text>
        </ActionSheet>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: SPACE.sm,
    padding: 0,
    paddingLeft: SPACE.md,
  },
});
