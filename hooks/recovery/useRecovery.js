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
  const [startRecovery, isRecovering] = useAsyncAction(async () =>
    setReport(await recoverRecords(repository, services, t)),
  );
  const [openRecords, isOpening] = useAsyncAction(() => finishRecovery(repository, services));

  return { report, startRecovery, isRecovering, openRecords, isOpening };
}
