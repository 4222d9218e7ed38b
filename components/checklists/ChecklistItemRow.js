import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommit } from '../../hooks/useCommit.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback.js';
import { toggleChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { formatDueDate } from '../../lib/checklists/dueDates.js';
import { SPACE } from '../../lib/design/metrics.js';
import { getRecordRoute } from '../../lib/navigation/recordRoutes.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Checkbox } from '../ui/Checkbox.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { DueDateBadge } from './DueDateBadge.js';
import { LinkedDocumentButton } from './LinkedDocumentButton.js';

// Below this width, the thumbnail wraps below the text, so that words are not split.
const MIN_TEXT_WIDTH = 110;

/**
 * A checkbox, a button that shows `text` and opens the item, and the linked document.
 * `onToggle(item)` is called before the toggle is stored. Other props go to the button.
 */
export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  text,
  subtitle,
  onToggle,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const fontScale = useFontScale();
  const today = useToday();
  const commit = useCommit();
  const playSelectionFeedback = useSelectionFeedback();
  const buttonLabel = joinDetails([
    t('checklists.editNamed', { text }),
    subtitle,
    item.dueDate && formatDueDate(item, today, t),
    item.isSample && t('sample.badge'),
  ]);

  function toggleItem() {
    playSelectionFeedback();
    onToggle?.(item);
    commit(toggleChecklistItem, item);
  }

  return (
    <View style={styles.row}>
      <Checkbox label={text} isChecked={item.done} style={styles.checkbox} onPress={toggleItem} />
      <View style={styles.content}>
        <Touchable
          aria-label={buttonLabel}
          style={[styles.button, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          onPress={() => router.navigate(getRecordRoute('checklistItems', item))}
          {...buttonProps}
        >
          <Text tone={item.done ? 'muted' : 'default'} style={item.done && styles.doneText}>
            {text}
          </Text>
          {subtitle && (
            <Text variant="secondary" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {(item.dueDate || item.isSample) && (
            <Row wraps gap="xs" style={styles.badges}>
              {item.dueDate && <DueDateBadge item={item} />}
              <SampleBadge record={item} />
            </Row>
          )}
        </Touchable>
        {item.documentId && <LinkedDocumentButton documentId={item.documentId} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { alignSelf: 'stretch', paddingLeft: SPACE.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  button: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingVertical: SPACE.md },
  doneText: { textDecorationLine: 'line-through' },
  badges: { marginTop: SPACE.xs },
});
