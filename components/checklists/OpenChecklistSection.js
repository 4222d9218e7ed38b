import { useTranslation } from 'react-i18next';
import { useAllRecords, useRecord } from '../../hooks/useRecords.js';
import { listOpenChecklistItems } from '../../lib/checklists/checklistLists.js';
import { EmptyRow } from '../ui/EmptyRow.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Section } from '../ui/Section.js';
import { ChecklistItemCheckbox } from './ChecklistItemCheckbox.js';

const MAX_ROW_COUNT = 5;

function OpenItemRow({ item }) {
  const caseRecord = useRecord('cases', { id: item.caseId });
  return <ChecklistItemCheckbox item={item} subtitle={caseRecord.title} />;
}

/** The open checklist items of every case. */
export function OpenChecklistSection() {
  const { t } = useTranslation();
  const items = listOpenChecklistItems(useAllRecords('checklistItems'));

  return (
    <Section title={t('checklists.open.title')} count={items.length}>
      {items.length === 0 ? (
        <EmptyRow icon="check-square" message={t('checklists.open.empty')} />
      ) : (
        <ListGroup>
          {items.slice(0, MAX_ROW_COUNT).map((item) => (
            <OpenItemRow key={item.id} item={item} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
