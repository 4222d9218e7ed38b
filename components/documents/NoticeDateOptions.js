import { useTranslation } from 'react-i18next';
import { ICON_BY_ENTRY_TYPE } from '../../lib/agenda/entryAppearance.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';

const NOTICE_DATE_TYPES = ['appointment', 'interview', 'deadline'];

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
      {NOTICE_DATE_TYPES.map((type) => (
        <ListRow
          key={type}
          icon={ICON_BY_ENTRY_TYPE[type]}
          title={t(`documents.noticeDates.types.${type}`)}
          onPress={() => onSelect(`/cases/${caseId}/milestones/new?type=${type}&documentId=${id}`)}
        />
      ))}
    </ListGroup>
  );
}
