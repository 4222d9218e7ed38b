import Feather from '@expo/vector-icons/Feather';
import { ICON_SIZE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';

/** A decorative Feather icon. The control around it carries the screen reader label. */
export function Icon({ name, size = 'medium', tone = 'default' }) {
  const colors = useColors();
  return <Feather name={name} size={ICON_SIZE[size]} color={colors.foreground[tone]} aria-hidden />;
}
