import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../ui/RoundButton.js';
import { AddDocumentSheet } from './AddDocumentSheet.js';

export function AddDocumentButton({ caseId, profileId }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton icon="plus" label={t('documents.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AddDocumentSheet caseId={caseId} profileId={profileId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
