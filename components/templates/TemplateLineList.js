import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { groupLinesByCollection } from '../../lib/templates/templateLines.js';
import { Checkbox } from '../ui/Checkbox.js';
import { Icon } from '../ui/Icon.js';
import { Column, layoutStyles, Row } from '../ui/Layout.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Text } from '../ui/Text.js';

function ExistingLineRow({ line }) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon name="check" size="large" tone="muted" />
      <View style={layoutStyles.fill}>
        <Text tone="muted">{line.text}</Text>
        <Text variant="secondaryStrong" tone="muted">
          {t('templates.alreadyInCase')}
        </Text>
      </View>
    </Row>
  );
}

/** A checkbox for each of `lines`, except `existingLines`, which the case has already. */
export function TemplateLineList({ lines, selectedLines, existingLines = [], onToggleLine }) {
  const { t } = useTranslation();

  const renderLine = (line) =>
    existingLines.includes(line) ? (
      <ExistingLineRow key={line.id} line={line} />
    ) : (
      <Checkbox
        key={line.id}
        label={line.text}
        isChecked={selectedLines.includes(line)}
        style={styles.row}
        onPress={() => onToggleLine(line)}
      >
        <Text style={layoutStyles.fill}>{line.text}</Text>
      </Checkbox>
    );

  return groupLinesByCollection(lines).map((group) => (
    <Column key={group.collection}>
      <View>
        <Text role="heading" variant="strong">
          {t(`templates.headings.${group.collection}`)}
        </Text>
        <Text variant="secondary" tone="muted">
          {t(`templates.hints.${group.collection}`)}
        </Text>
      </View>
      <ListGroup>{group.lines.map(renderLine)}</ListGroup>
    </Column>
  ));
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md } });
