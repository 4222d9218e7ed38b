import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { RoundButton } from './RoundButton.js';
import { Text } from './Text.js';

/** A message within a screen. The optional `action` is `{ title, onPress }`. */
export function Banner({ tone = 'information', icon = 'info', title, message, action, onDismiss }) {
  const { t } = useTranslation();
  const colors = useColors();
  const toneStyle = { backgroundColor: colors.tint[tone], borderColor: colors.outline[tone] };

  return (
    <Card style={[styles.banner, toneStyle]}>
      <Row gap="md" style={styles.content}>
        <Icon name={icon} tone={tone} />
        <View accessible style={layoutStyles.fill}>
          {title && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          {message && <Text variant="secondary">{message}</Text>}
        </View>
        {onDismiss && (
          <RoundButton variant="plain" icon="x" label={t('common.dismiss')} onPress={onDismiss} />
        )}
      </Row>
      {action && <Button variant="secondary" title={action.title} onPress={action.onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md },
  content: { alignItems: 'flex-start' },
});
