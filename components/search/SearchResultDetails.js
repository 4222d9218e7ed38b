import { useTranslation } from 'react-i18next';
import { useOwnerName } from '../../hooks/documents/useOwnerName.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { formatCalendarDate, formatLocalDateTime } from '../../lib/dates/dateText.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { CaseStatusBadge } from '../cases/CaseStatusBadge.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

function formatRecordDetail(collection, record, t) {
  switch (collection) {
    case 'profiles':
      return t(`profiles.relations.${record.relation}`);
    case 'milestones':
    case 'notes':
      return record.date && formatCalendarDate(record.date);
    case 'checklistItems':
      return (
        record.dueDate &&
        t('checklists.due.scheduled', { date: formatCalendarDate(record.dueDate) })
      );
    case 'documents':
      return t(`documents.types.${record.type}`);
    case 'reminders':
      // The `fireAt` of a repeating reminder is its first occurrence, not its next one.
      return record.repeat === 'none'
        ? formatLocalDateTime(record.fireAt)
        : t(`reminders.repeats.${record.repeat}`);
    default:
      return null;
  }
}

/** The case or profile that `record` belongs to, its date or type, and its state. */
export function SearchResultDetails({ collection, record }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const ownerName = maskText(useOwnerName(record) ?? '');
  const details = joinDetails([ownerName, formatRecordDetail(collection, record, t)]);
  const isDone = record.done || record.state === 'done';

  return (
    <Row wraps>
      {details !== '' && (
        <Text variant="secondary" tone="muted" style={layoutStyles.shrink}>
          {details}
        </Text>
      )}
      {collection === 'cases' && <CaseStatusBadge status={record.status} />}
      {isDone && <Badge tone="success" icon="check" text={t('common.done')} />}
      {record.isArchived && <Badge icon="archive" text={t('documents.expiry.archived')} />}
      <SampleBadge record={record} />
    </Row>
  );
}
