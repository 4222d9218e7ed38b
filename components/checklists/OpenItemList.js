import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMaskedCaseTitle } from '../../hooks/checklists/useMaskedCaseTitle.js';
import { useRetainedItemIds } from '../../hooks/checklists/useRetainedItemIds.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useAllRecords } from '../../hooks/useRecords.js';
import { listOpenItems, sortItemsByCase } from '../../lib/checklists/checklistLists.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Column } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { ChecklistItemRow } from './ChecklistItemRow.js';

const OpenItemCard = memo(function OpenItemCard({ item, isFirstInCase, onToggle }) {
  const maskText = useMaskText();
  const caseTitle = useMaskedCaseTitle(item.caseId);
  return (
    <Column>
      {isFirstInCase && (
        <Text role="heading" variant="strong" style={styles.heading}>
          {caseTitle}
        </Text>
      )}
      <ListGroup>
        <ChecklistItemRow item={item} text={maskText(item.text)} onToggle={onToggle} />
      </ListGroup>
    </Column>
  );
});

/** Every open checklist item, under the title of its case. */
export function OpenItemList() {
  const { t } = useTranslation();
  const router = useRouter();
  const { retainedIds, retainItem } = useRetainedItemIds();
  const cases = useAllRecords('cases');
  const items = sortItemsByCase(listOpenItems(useAllRecords('checklistItems'), retainedIds), cases);

  return (
    <ListScreen
      header={<StackHeader title={t('checklists.open.title')} />}
      data={items}
      renderItem={({ item, index }) => (
        <OpenItemCard
          item={item}
          isFirstInCase={item.caseId !== items[index - 1]?.caseId}
          onToggle={retainItem}
        />
      )}
      ListEmptyComponent={
        <EmptyView
          icon="check-square"
          title={t('checklists.open.empty.title')}
          message={t('checklists.open.empty.message')}
        >
          <Button
            title={t('checklists.open.empty.action')}
            onPress={() => router.dismissTo('/cases')}
          />
        </EmptyView>
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.md } });
