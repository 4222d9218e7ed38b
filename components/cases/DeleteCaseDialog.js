import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useRecordsState } from '../../hooks/useRecords.js';
import { countDeletedContent, listSharedDocuments } from '../../lib/cases/caseDeletion.js';
import { deleteCase } from '../../lib/cases/caseOperations.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { SwitchRow } from '../ui/SwitchRow.js';

function SharedDocumentsChoice({ sharedDocuments, isKept, onChange }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const count = sharedDocuments.length;

  return (
    <ListGroup>
      {sharedDocuments.map(({ documentRecord, linkingCases }) => (
        <ListRow
          key={documentRecord.id}
          icon="file-text"
          title={maskText(documentRecord.name)}
          subtitle={t('checklists.sharedDocuments.usedBy', {
            caseTitles: linkingCases.map(({ title }) => maskText(title)).join(', '),
          })}
        />
      ))}
      <SwitchRow
        title={t('checklists.sharedDocuments.keep', { count })}
        subtitle={t(
          isKept ? 'checklists.sharedDocuments.kept' : 'checklists.sharedDocuments.deleted',
          { count },
        )}
        value={isKept}
        onChange={onChange}
      />
    </ListGroup>
  );
}

export function DeleteCaseDialog({ caseRecord, onClose }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const maskText = useMaskText();
  const state = useRecordsState();
  const [keepsSharedDocuments, setKeepsSharedDocuments] = useState(true);
  const deletion = { id: caseRecord.id, keepsSharedDocuments };
  const sharedDocuments = listSharedDocuments(state, caseRecord.id);
  const content = countDeletedContent(state, deletion)
    .map(({ collection, count }) => t(`counts.${collection}`, { count }))
    .join(', ');

  return (
    <ConfirmDialog
      title={t('cases.delete.question', { title: maskText(caseRecord.title) })}
      message={content === '' ? t('common.cannotUndo') : t('cases.delete.message', { content })}
      confirmTitle={t('common.delete')}
      onConfirm={() => commit(deleteCase, deletion)}
      onClose={onClose}
    >
      {sharedDocuments.length > 0 && (
        <SharedDocumentsChoice
          sharedDocuments={sharedDocuments}
          isKept={keepsSharedDocuments}
          onChange={setKeepsSharedDocuments}
        />
      )}
    </ConfirmDialog>
  );
}
