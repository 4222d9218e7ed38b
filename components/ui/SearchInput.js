import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/design/metrics.js';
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
      leftIcon={<Icon name="search" tone="muted" />}
      leftIconContainerStyle={styles.icon}
      rightIcon={value === '' ? undefined : clearButton}
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: SPACE.md, paddingRight: 0 } });
