import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { sortChecklistItems } from '../../lib/checklists/checklistLists.js';
import { CaseSection, PREVIEW_ROW_COUNT } from '../cases/CaseSection.js';
import { ListGroup } from '../ui/ListGroup.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ChecklistItemCheckbox } from './ChecklistItemCheckbox.js';
import { ChecklistProgress } from './ChecklistProgress.js';

export function CaseChecklistSection({ caseId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const items = sortChecklistItems(useRecords('checklistItems', caseId));
  const listRoute = `/cases/${caseId}/checklist`;

  return (
    <CaseSection
      title={t('checklists.title')}
      count={items.length}
      emptyIcon="check-square"
      emptyMessage={t('checklists.empty.message')}
      listRoute={listRoute}
      addButton={
        <RoundButton
          icon="plus"
          label={t('checklists.add')}
          onPress={() => router.push(`${listRoute}?focus=input`)}
        />
      }
    >
      <ChecklistProgress items={items} />
      <ListGroup>
        {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
          <ChecklistItemCheckbox key={item.id} item={item} />
        ))}
      </ListGroup>
    </CaseSection>
  );
}
