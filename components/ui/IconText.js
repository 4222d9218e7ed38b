import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';

/** One line of secondary text after a small icon. */
export function IconText({ icon, text, tone = 'muted' }) {
  return (
    <Row>
      <Icon name={icon} size="small" tone={tone} />
      <Text variant="secondary" tone={tone} style={layoutStyles.shrink}>
        {text}
      </Text>
    </Row>
  );
}
