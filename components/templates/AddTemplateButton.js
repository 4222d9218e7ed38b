import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords.js';
import { listTemplateGroups } from '../../lib/templates/templates.js';
import { Button } from '../ui/Button.js';
import { Column } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

function TemplateSheet({ caseId, onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formType } = useRecord('cases', { id: caseId });

  function openPreview(template) {
    onClose();
    router.navigate(`/cases/${caseId}/templates/${template.id}`);
  }

  return (
    <Sheet title={t('templates.title')} onClose={onClose}>
      {listTemplateGroups(formType).map((group) => (
        <Column key={group.id}>
          <Text role="heading" variant="label" tone="muted">
            {t(`templates.groups.${group.id}`)}
          </Text>
          <ListGroup>
            {group.templates.map((template) => (
              <ListRow
                key={template.id}
                title={template.title}
                onPress={() => openPreview(template)}
              />
            ))}
          </ListGroup>
        </Column>
      ))}
    </Sheet>
  );
}

/** Opens a sheet of the templates that can be added to the case `caseId`. */
export function AddTemplateButton({ caseId, variant }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="list"
        title={t('templates.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TemplateSheet caseId={caseId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
