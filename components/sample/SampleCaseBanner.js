import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords.js';
import { Banner } from '../ui/Banner.js';

/** Warns that what is saved to the case `caseId` never notifies, if that is a sample case. */
export function SampleCaseBanner({ caseId }) {
  const { t } = useTranslation();
  const caseRecord = useRecord('cases', { id: caseId });
  return caseRecord?.isSample ? (
    <Banner tone="warning" icon="bell-off" message={t('sample.caseNotice')} />
  ) : null;
}
