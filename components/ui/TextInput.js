import { Input, useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { TEXT_STYLES } from '../../lib/design/textStyles.js';
import { useControlStyles } from './useControlStyles.js';

/** `label` is the name for screen readers. Other props go to RNEUI's `Input`. */
export function TextInput({ label, isInvalid = false, style, ...inputProps }) {
  const { theme } = useTheme();
  const controlStyles = useControlStyles();
  const { foreground } = theme.colors;

  return (
    <Input
      aria-label={label}
      renderErrorMessage={false}
      keyboardAppearance={theme.mode}
      placeholderTextColor={foreground.muted}
      cursorColor={foreground.accent}
      containerStyle={styles.container}
      inputContainerStyle={[controlStyles.control, isInvalid && controlStyles.invalid]}
      inputStyle={[
        styles.input,
        { color: foreground.default },
        inputProps.multiline && styles.multiline,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 0 },
  input: {
    minWidth: 0,
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS.control,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
