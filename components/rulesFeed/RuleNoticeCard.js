import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { formatCalendarDate } from '../../lib/dates/dateText.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Column, layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function RuleNoticeCard({ notice }) {
  const openUrl = useOpenUrl();
  return (
    <Card role="link" onPress={() => openUrl(notice.htmlUrl)}>
      <Row gap="md">
        <Column style={layoutStyles.fill}>
          <Text variant="strong">{notice.title}</Text>
          <Row wraps>
            <Badge text={notice.type} />
            <Text variant="secondary" tone="muted">
              {formatCalendarDate(notice.publicationDate)}
            </Text>
          </Row>
        </Column>
        <Icon name="external-link" tone="muted" />
      </Row>
    </Card>
  );
}
