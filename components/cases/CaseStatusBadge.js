import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge.js';

const TONE_BY_STATUS = {
  draft: 'neutral',
  filed: 'information',
  in_progress: 'information',
  interview: 'warning',
  approved: 'success',
  denied: 'danger',
  closed: 'neutral',
};

export function CaseStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge text={t(`cases.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
