import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useControlStyles } from '../../hooks/useControlStyles.js';
import { SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { layoutStyles, Row } from './Layout.js';
import { RoundButton } from './RoundButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Shows `valueText` like a text input and opens a picker. `onClear` adds a clear button. */
export function PickerButton({ label, icon, valueText, placeholder, isInvalid, onPress, onClear }) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const text = valueText ?? placeholder;

  return (
    <Row style={[controlStyles.control, isInvalid && controlStyles.invalid]}>
      <Touchable aria-label={label} aria-valuetext={text} style={styles.button} onPress={onPress}>
        <Icon name={icon} tone="muted" />
        <Text tone={valueText ? 'default' : 'muted'} style={layoutStyles.fill}>
          {text}
        </Text>
      </Touchable>
      {onClear && valueText && (
        <RoundButton
          variant="plain"
          icon="x"
          label={t('forms.clear', { label })}
          onPress={onClear}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
});
