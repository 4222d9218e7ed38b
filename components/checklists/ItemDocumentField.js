import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDocumentSheet } from '../documents/AddDocumentSheet.js';
import { LinkedDocumentField } from '../documents/LinkedDocumentField.js';

/** Links `item` to an existing document, or to one that is scanned or imported for it. */
export function ItemDocumentField({ control, item }) {
  const { t } = useTranslation();
  const [isAddingDocument, setIsAddingDocument] = useState(false);
  const addAction = {
    icon: 'camera',
    title: t('checklists.document.add'),
    subtitle: t('checklists.document.addHint'),
    onPress: () => setIsAddingDocument(true),
  };

  return (
    <>
      <LinkedDocumentField
        control={control}
        caseId={item.caseId}
        label={t('checklists.fields.document')}
        extraActions={[addAction]}
      />
      {isAddingDocument && (
        <AddDocumentSheet
          caseId={item.caseId}
          checklistItemId={item.id}
          onClose={() => setIsAddingDocument(false)}
        />
      )}
    </>
  );
}
