import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countDoneItems } from '../../lib/checklists/checklistLists.js';
import { SPACE } from '../../lib/design/metrics.js';
import { AddTemplateButton } from '../templates/AddTemplateButton.js';
import { Chip } from '../ui/Chip.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Column, Row } from '../ui/Layout.js';
import { ChecklistProgress } from './ChecklistProgress.js';

/** The progress and the controls above a checklist that has `items`. */
export function ChecklistToolbar({ caseId, items, hidesDoneItems, onToggleFilter }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.toolbar}>
      <ChecklistProgress items={items} />
      <Row wraps style={styles.controls}>
        <Chip
          role="checkbox"
          label={t('checklists.hideDone')}
          isSelected={hidesDoneItems}
          onPress={onToggleFilter}
        />
        <AddTemplateButton caseId={caseId} variant="link" />
      </Row>
      {countDoneItems(items) === items.length && (
        <EmptyRow icon="check-circle" message={t('checklists.allDone')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginBottom: SPACE.sm },
  controls: { justifyContent: 'space-between', rowGap: 0 },
});
