import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { sortChecklistItems } from '../../lib/checklists/checklistLists.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListScreen } from '../ui/ListScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { ChecklistItemRow } from './ChecklistItemRow.js';
import { ChecklistProgress } from './ChecklistProgress.js';
import { NewChecklistItemInput } from './NewChecklistItemInput.js';

export function Checklist({ caseRecord }) {
  const { t } = useTranslation();
  const { focus } = useLocalSearchParams();
  const items = sortChecklistItems(useRecords('checklistItems', caseRecord.id));

  return (
    <ListScreen
      header={<StackHeader title={t('checklists.title')} subtitle={caseRecord.title} />}
      footer={<NewChecklistItemInput caseId={caseRecord.id} autoFocus={focus === 'input'} />}
      data={items}
      renderItem={({ item }) => <ChecklistItemRow item={item} />}
      ListHeaderComponent={items.length > 0 ? <ChecklistProgress items={items} /> : null}
      ListEmptyComponent={
        <EmptyView
          icon="check-square"
          title={t('checklists.empty.title')}
          message={t('checklists.empty.message')}
        />
      }
    />
  );
}
