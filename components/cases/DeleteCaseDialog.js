import { useTranslation } from 'react-i18next';
import { useCommit } from '../../hooks/useCommit.js';
import { countCaseContent } from '../../lib/cases/caseLists.js';
import { deleteCase } from '../../lib/cases/caseOperations.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

export function DeleteCaseDialog({ caseRecord, onClose }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const content = useRecordsSelector((state) =>
    countCaseContent(state, caseRecord.id)
      .map(({ collection, count }) => t(`counts.${collection}`, { count }))
      .join(', '),
  );

  return (
    <ConfirmDialog
      title={t('cases.delete.question', { title: caseRecord.title })}
      message={content === '' ? t('common.cannotUndo') : t('cases.delete.message', { content })}
      confirmTitle={t('common.delete')}
      onConfirm={() => commit(deleteCase, { id: caseRecord.id })}
      onClose={onClose}
    />
  );
}
