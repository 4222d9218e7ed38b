import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAutoScroll } from '../../hooks/checklists/useAutoScroll.js';
import { useItemReordering } from '../../hooks/checklists/useItemReordering.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import { listOpenItems, sortChecklistItems } from '../../lib/checklists/checklistLists.js';
import { updateChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { AddTemplateButton } from '../templates/AddTemplateButton.js';
import { EmptyView } from '../ui/EmptyView.js';
import { layoutStyles } from '../ui/Layout.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { Text } from '../ui/Text.js';
import { ChecklistToolbar } from './ChecklistToolbar.js';
import { DraggableItemCard } from './DraggableItemCard.js';
import { NewChecklistItemInput } from './NewChecklistItemInput.js';
import { ReorderableItemList } from './ReorderableItemList.js';

function EmptyChecklist({ caseId }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="check-square"
      title={t('checklists.empty.title')}
      message={t('checklists.empty.instructions')}
    >
      <AddTemplateButton caseId={caseId} variant="secondary" />
    </EmptyView>
  );
}

function DragHint() {
  const { t } = useTranslation();
  return (
    <Text variant="secondary" tone="muted" style={layoutStyles.centeredText}>
      {t('checklists.move.hint')}
    </Text>
  );
}

export function Checklist({ caseRecord, autoFocus }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const showToast = useToast();
  const caseId = caseRecord.id;
  const items = sortChecklistItems(useRecords('checklistItems', caseId));
  const [hidesDoneItems, setHidesDoneItems] = useState(false);
  const { orderedItems, moveItem } = useItemReordering(
    hidesDoneItems ? listOpenItems(items) : items,
  );
  const { autoScrollProps, enableAutoScroll } = useAutoScroll();

  function offerToReopenItem({ id }) {
    const reopenItem = () => commit(updateChecklistItem, { id, caseId, values: { done: false } });
    showToast({
      message: t('checklists.doneAndHidden'),
      action: { title: t('common.undo'), onPress: reopenItem },
    });
  }

  const toolbar = (
    <ChecklistToolbar
      caseId={caseId}
      items={items}
      hidesDoneItems={hidesDoneItems}
      onToggleFilter={() => setHidesDoneItems(!hidesDoneItems)}
    />
  );

  return (
    <ListScreen
      header={<StackHeader title={t('checklists.title')} subtitle={caseRecord.title} />}
      footer={
        <NewChecklistItemInput caseId={caseId} autoFocus={autoFocus} onAdd={enableAutoScroll} />
      }
      data={orderedItems}
      renderItem={({ item, index }) => (
        <DraggableItemCard
          item={item}
          previousId={orderedItems[index - 1]?.id}
          nextId={orderedItems[index + 1]?.id}
          onToggle={hidesDoneItems ? offerToReopenItem : undefined}
        />
      )}
      ListComponent={ReorderableItemList}
      ListHeaderComponent={items.length > 0 ? toolbar : null}
      ListEmptyComponent={items.length === 0 ? <EmptyChecklist caseId={caseId} /> : null}
      ListFooterComponent={orderedItems.length > 1 ? DragHint : null}
      onReorder={moveItem}
      {...autoScrollProps}
    />
  );
}
