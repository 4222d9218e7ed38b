import { useTranslation } from 'react-i18next';
import { createExportModel } from '../../lib/export/exportModel.js';
import { useCurrentDateTime } from '../../providers/ClockProvider.js';
import { useRecordsState } from '../useRecords.js';

/** Returns the export model of `subject`, or undefined without a subject. */
export function useExportModel(subject, options) {
  const { t } = useTranslation();
  const state = useRecordsState();
  const currentDateTime = useCurrentDateTime();
  return subject && createExportModel(state, { subject, options, currentDateTime, t });
}
