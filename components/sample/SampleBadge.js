import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge.js';

/** Marks a sample record, and renders nothing for a real one. */
export function SampleBadge({ record }) {
  const { t } = useTranslation();
  return record.isSample ? <Badge text={t('sample.badge')} /> : null;
}
