import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { SPACE } from '../../lib/design/metrics.js';
import { describeExpiry } from '../../lib/documents/expiry.js';
import { useToday } from '../../providers/ClockProvider.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

/** The expiry line of the viewer. An expired document can be archived from it. */
export function DocumentStatus({ documentRecord }) {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const today = useToday();
  const { toggleArchived } = useDocumentActions(documentRecord);
  const { expiryDate, isArchived, isSample } = documentRecord;
  const expiry = describeExpiry(documentRecord, today, t);

  if (expiry === null && !isSample) {
    return null;
  }
  return (
    <Row wraps style={[pageStyle, styles.row]}>
      <SampleBadge record={documentRecord} />
      {expiry && <Badge text={expiry.text} tone={expiry.tone} />}
      {expiryDate && !expiry.includesDate && (
        <Text variant="secondary" tone="muted">
          {formatCalendarDate(expiryDate)}
        </Text>
      )}
      {expiryDate && expiryDate < today && !isArchived && (
        <Button
          variant="link"
          icon="archive"
          title={t('documents.actions.archive')}
          onPress={toggleArchived}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.sm } });
