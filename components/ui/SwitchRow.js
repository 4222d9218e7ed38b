import { Switch } from '@rneui/themed';
import { Platform } from 'react-native';
import { useColors } from '../../providers/AppearanceProvider.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ icon, title, subtitle, value, isDisabled, onChange }) {
  const colors = useColors();
  const thumbColor = value ? colors.foreground.accent : colors.foreground.muted;
  // The iOS thumb is always white, on a solid track. Android colors the thumb and tints the track.
  const colorProps = Platform.select({
    ios: { trackColor: { true: colors.foreground.accent } },
    default: { thumbColor, trackColor: { true: colors.outline.accent, false: colors.border } },
  });

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          accessible
          accessibilityLabel={title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          {...colorProps}
        />
      }
    />
  );
}
