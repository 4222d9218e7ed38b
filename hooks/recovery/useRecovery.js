import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { finishRecovery, recoverRecords } from '../../lib/recovery/recoverRecords.js';
import { useRepository } from '../../providers/RecordsProvider.js';
import { useServices } from '../../providers/ServicesContext.js';
import { useAsyncAction } from '../useAsyncAction.js';

/** `report` is null until `startRecovery` has succeeded. */
export function useRecovery() {
  const { t } = useTranslation();
  const services = useServices();
  const repository = useRepository();
  const [report, setReport] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [startRecovery, isRecovering] = useAsyncAction(() =>
    recoverRecords(repository, services, t).then(setReport, (error) => {
      setHasFailed(true);
      throw error;
    }),
  );
  const [openRecords, isOpening] = useAsyncAction(() => finishRecovery(repository, services));

  return { report, hasFailed, startRecovery, isRecovering, openRecords, isOpening };
}
