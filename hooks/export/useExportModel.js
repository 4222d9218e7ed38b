import { useTranslation } from 'react-i18next';
import { createExportModel } from '../../lib/export/exportModel.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useRecordsSelector } from '../../providers/RecordsProvider.js';

/** Returns the export model of `subject`, or undefined without a subject. */
export function useExportModel(subject, options) {
  const { t } = useTranslation();
  const state = useRecordsSelector((currentState) => currentState);
  const currentDateTime = useCurrentDateTime();
  return subject && createExportModel(state, { subject, options, currentDateTime, t });
}
