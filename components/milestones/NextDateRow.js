import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { listUpcomingMilestones } from '../../lib/milestones/milestoneLists.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { useToday } from '../../providers/ClockProvider.js';
import { DetailRow } from '../ui/DetailRow.js';

export function NextDateRow({ caseId }) {
  const { t } = useTranslation();
  const [milestone] = listUpcomingMilestones(useRecords('milestones', caseId), useToday());
  const value = milestone
    ? joinDetails([milestone.name, formatCalendarDate(milestone.date)])
    : t('milestones.noNextDate');
  return <DetailRow label={t('milestones.nextDate')} value={value} />;
}
