import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';

const ICON_BY_MILESTONE_TYPE = { appointment: 'calendar', interview: 'users', deadline: 'clock' };

/**
 * `onSelect(route)` receives the route of a new milestone that links to `documentRecord`. A milestone
 * needs a case, so a document without one gets the route of a new reminder.
 */
export function NoticeDateOptions({ documentRecord, onSelect }) {
  const { t } = useTranslation();
  const { id, caseId } = documentRecord;

  if (caseId === null) {
    return (
      <ListGroup>
        <ListRow
          icon="bell"
          title={t('reminders.add')}
          onPress={() => onSelect(`/reminders/new?documentId=${id}`)}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {Object.entries(ICON_BY_MILESTONE_TYPE).map(([type, icon]) => (
        <ListRow
          key={type}
          icon={icon}
          title={t(`documents.noticeDates.types.${type}`)}
          onPress={() => onSelect(`/cases/${caseId}/milestones/new?type=${type}&documentId=${id}`)}
        />
      ))}
    </ListGroup>
  );
}
