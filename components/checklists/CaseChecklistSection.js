import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRetainedItemIds } from '../../hooks/checklists/useRetainedItemIds.js';
import { useRecords } from '../../hooks/useRecords.js';
import { listOpenItems, listPreviewItems } from '../../lib/checklists/checklistLists.js';
import { PreviewSection, PREVIEW_ROW_COUNT } from '../navigation/PreviewSection.js';
import { AddTemplateButton } from '../templates/AddTemplateButton.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { Column } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ChecklistItemRow } from './ChecklistItemRow.js';
import { ChecklistProgress } from './ChecklistProgress.js';

/** The progress and the first open items of the case `caseId`. */
export function CaseChecklistSection({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const items = useRecords('checklistItems', caseId);
  const { retainedIds, retainItem } = useRetainedItemIds();
  const listedItems = listOpenItems(items, retainedIds);
  const listRoute = `/cases/${caseId}/checklist`;

  return (
    <Column>
      <PreviewSection
        title={t('checklists.title')}
        count={items.length}
        emptyIcon="check-square"
        emptyMessage={t('checklists.empty.message')}
        listRoute={listRoute}
        addButton={
          <RoundButton
            icon="plus"
            label={t('checklists.add')}
            onPress={() => router.navigate(`${listRoute}?focus=input`)}
          />
        }
      >
        <ChecklistProgress items={items} />
        {listedItems.length === 0 ? (
          <EmptyRow icon="check-circle" message={t('checklists.allDone')} />
        ) : (
          <ListGroup>
            {listPreviewItems(listedItems, PREVIEW_ROW_COUNT).map((item) => (
              <ChecklistItemRow key={item.id} item={item} text={item.text} onToggle={retainItem} />
            ))}
          </ListGroup>
        )}
      </PreviewSection>
      {items.length === 0 && <AddTemplateButton caseId={caseId} variant="secondary" />}
    </Column>
  );
}
