import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaskedCaseTitle } from '../../hooks/checklists/useMaskedCaseTitle.js';
import { useRetainedItemIds } from '../../hooks/checklists/useRetainedItemIds.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useFocusedRecords } from '../../hooks/useFocusedRecords.js';
import {
  countDoneItems,
  listOpenItems,
  listPreviewItems,
} from '../../lib/checklists/checklistLists.js';
import { useToday } from '../../providers/ClockProvider.js';
import { SeeAllButton } from '../navigation/SeeAllButton.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { ChecklistItemRow } from './ChecklistItemRow.js';

const MAX_OPEN_ROW_COUNT = 5;

const OpenItemRow = memo(function OpenItemRow({ item, onToggle }) {
  const maskText = useMaskText();
  const caseTitle = useMaskedCaseTitle(item.caseId);
  return (
    <ChecklistItemRow
      item={item}
      text={maskText(item.text)}
      subtitle={caseTitle}
      onToggle={onToggle}
    />
  );
});

/** The first open checklist items of all cases, and a link to the rest. */
export function OpenChecklistSection() {
  const { t } = useTranslation();
  const { retainedIds, retainItem } = useRetainedItemIds();
  const items = listOpenItems(useFocusedRecords('checklistItems'), retainedIds);
  const today = useToday();
  // Home lists an overdue item above this section.
  const currentItems = items.filter(({ dueDate }) => dueDate === null || dueDate >= today);
  const previewItems = listPreviewItems(currentItems, MAX_OPEN_ROW_COUNT);
  const title = t('checklists.open.title');

  if (items.length === 0) {
    return (
      <Section title={title}>
        <EmptyRow icon="check-square" message={t('checklists.open.none')} />
      </Section>
    );
  }
  return (
    <Section
      title={title}
      count={items.length - countDoneItems(items)}
      action={<SeeAllButton listTitle={title} listRoute="/checklists" />}
    >
      {previewItems.length > 0 && (
        <ListGroup>
          {previewItems.map((item) => (
            <OpenItemRow key={item.id} item={item} onToggle={retainItem} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
