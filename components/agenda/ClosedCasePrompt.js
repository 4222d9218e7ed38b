import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useCommit } from '../../hooks/useCommit.js';
import { completeCaseRecords, listOpenCaseRecords } from '../../lib/agenda/agendaOperations.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';
import { IconText } from '../ui/IconText.js';

/**
 * Offers to complete the open records of `caseRecord` when its status becomes `closed`. `approved`
 * and `denied` do not ask, since an oath or an appeal deadline can still lie ahead.
 */
export function ClosedCasePrompt({ caseRecord }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const { id: caseId, status } = caseRecord;
  const countByCollection = useRecordsSelector(
    useShallow((state) => mapValues(listOpenCaseRecords(state, caseId), 'length')),
  );
  const openCounts = Object.entries(countByCollection).filter(([, count]) => count > 0);
  const [previousStatus, setPreviousStatus] = useState(status);
  const [isOpen, setIsOpen] = useState(false);

  if (status !== previousStatus) {
    setPreviousStatus(status);
    setIsOpen(status === 'closed' && openCounts.length > 0);
  }

  if (!isOpen) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('agenda.closedCase.title')}
      message={t('agenda.closedCase.message')}
      confirmTitle={t('agenda.closedCase.confirm')}
      confirmVariant="primary"
      cancelTitle={t('agenda.closedCase.cancel')}
      onConfirm={() => commit(completeCaseRecords, { caseId })}
      onClose={() => setIsOpen(false)}
    >
      {openCounts.map(([collection, count]) => (
        <IconText
          key={collection}
          icon="check"
          tone="default"
          text={t(`counts.${collection}`, { count })}
        />
      ))}
    </ConfirmDialog>
  );
}
