import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** A header button, whose text scales only as far as the header's title does. */
export function UndoMarkButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('civics.card.undo')} style={styles.button} onPress={() => onPress()}>
      <Icon name="rotate-ccw" tone="accent" />
      <Text variant="secondaryStrong" tone="accent" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {t('common.undo')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xs },
});
