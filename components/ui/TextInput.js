import { Input, useTheme } from '@rneui/themed';
import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useControlStyles } from '../../hooks/useControlStyles.js';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { TEXT_STYLES } from '../../lib/design/textStyles.js';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';

/** `label` is the name for screen readers. Other props go to RNEUI's `Input`. */
export function TextInput({ label, isInvalid = false, style, onFocus, onBlur, ...inputProps }) {
  const { theme } = useTheme();
  const controlStyles = useControlStyles();
  const { foreground } = theme.colors;
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Input
      aria-label={label}
      renderErrorMessage={false}
      maxFontSizeMultiplier={maxFontScale}
      keyboardAppearance={theme.mode}
      placeholderTextColor={foreground.muted}
      cursorColor={foreground.accent}
      containerStyle={styles.container}
      inputContainerStyle={[
        controlStyles.control,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
      ]}
      inputStyle={[
        styles.input,
        { color: foreground.default },
        inputProps.multiline && styles.multiline,
        style,
      ]}
      onFocus={handleFocus}
      onBlur={handleBlur}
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
