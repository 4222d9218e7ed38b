import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REDUCED_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACE } from '../../lib/design/metrics.js';
import { Icon } from './Icon.js';
import { RoundButton } from './RoundButton.js';
import { TextInput } from './TextInput.js';

export function SearchInput({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <RoundButton
      variant="plain"
      icon="x"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextInput
      label={label}
      placeholder={label}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      leftIcon={<Icon name="search" tone="muted" />}
      leftIconContainerStyle={styles.searchIcon}
      rightIcon={value === '' ? undefined : clearButton}
      rightIconContainerStyle={styles.clearButton}
      style={styles.input}
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
}

// The input spans the whole control, so that a tap on the search icon focuses it too.
const styles = StyleSheet.create({
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0, height: MIN_TOUCH_SIZE, paddingRight: 0 },
});
