import { use } from 'react';
import { Text as NativeText } from 'react-native';
import { TEXT_STYLES } from '../../lib/design/textStyles.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';

/** `variant` is a key of `TEXT_STYLES`; `tone` is a key of the color scheme's `foreground`. */
export function Text({ variant = 'body', tone = 'default', style, ...textProps }) {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_STYLES[variant], { color: colors.foreground[tone] }, style]}
      {...textProps}
    />
  );
}
