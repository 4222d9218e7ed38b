import { useTranslation } from 'react-i18next';
import { formatDueDate, getDueStatus } from '../../lib/checklists/dueDates.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Badge } from '../ui/Badge.js';

const TONE_BY_DUE_STATUS = { overdue: 'danger', today: 'warning', scheduled: 'neutral' };

export function DueDateBadge({ item }) {
  const { t } = useTranslation();
  const today = useToday();
  const tone = TONE_BY_DUE_STATUS[getDueStatus(item, today)];
  return <Badge icon="calendar" tone={tone} text={formatDueDate(item, today, t)} />;
}
