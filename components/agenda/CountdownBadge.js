import { useTranslation } from 'react-i18next';
import { getEntryTone } from '../../lib/agenda/entryAppearance.js';
import { formatCountdown } from '../../lib/dates/dateText.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { Badge } from '../ui/Badge.js';

/** Says that `entry` is done, how long it is overdue, or how far away its date is. */
export function CountdownBadge({ entry }) {
  const { t } = useTranslation();
  const today = useToday();
  const tone = getEntryTone(entry);

  if (entry.isDone) {
    return <Badge icon="check" text={t('common.done')} tone={tone} />;
  }
  const countdown = formatCountdown(entry.date, today, t);
  if (entry.isOverdue) {
    const status = t(entry.type === 'document' ? 'agenda.expired' : 'agenda.groups.overdue');
    return <Badge text={joinDetails([status, countdown])} tone={tone} />;
  }
  return <Badge text={countdown} tone={tone} />;
}
