import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { deleteChecklistItem } from '../../lib/checklists/checklistOperations.js';
import { Row } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { RoundButton } from '../ui/RoundButton.js';
import { ChecklistItemCheckbox } from './ChecklistItemCheckbox.js';

export const ChecklistItemRow = memo(function ChecklistItemRow({ item }) {
  const { t } = useTranslation();
  const commit = useCommit();
  return (
    <ListGroup>
      <Row>
        <ChecklistItemCheckbox item={item} />
        <RoundButton
          variant="plain"
          icon="trash-2"
          label={t('common.deleteNamed', { name: item.text })}
          onPress={() => commit(deleteChecklistItem, item)}
        />
      </Row>
    </ListGroup>
  );
});
