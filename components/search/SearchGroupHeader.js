import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ICON_BY_COLLECTION } from '../../lib/design/collectionIcons.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { Text } from '../ui/Text.js';

export function SearchGroupHeader({ collection, count }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <Icon name={ICON_BY_COLLECTION[collection]} tone="accent" />
      <Text role="heading" variant="section" style={layoutStyles.shrink}>
        {t(`search.groups.${collection}`)}
      </Text>
      <Badge text={count} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.xs } });
