import { useTranslation } from 'react-i18next';
import { ICON_BY_ENTRY_TYPE } from '../../lib/agenda/entryAppearance.js';
import { formatDateAndTime } from '../../lib/dates/dateText.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';

/** Offers to set or change the date of each of `milestones`. `children` are further rows. */
export function PlannedMilestoneRows({ milestones, onSelect, children }) {
  const { t } = useTranslation();
  const formatSubtitle = ({ date, startTime }) =>
    date
      ? t('milestones.planned.currentDate', { date: formatDateAndTime(date, startTime) })
      : t('milestones.planned.addDate');

  return (
    <ListGroup>
      {milestones.map((milestone) => (
        <ListRow
          key={milestone.id}
          icon={ICON_BY_ENTRY_TYPE[milestone.type]}
          title={milestone.name}
          subtitle={formatSubtitle(milestone)}
          onPress={() => onSelect(milestone)}
        />
      ))}
      {children}
    </ListGroup>
  );
}
