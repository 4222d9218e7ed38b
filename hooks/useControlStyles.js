import { makeStyles } from '@rneui/themed';
import { BORDER_WIDTH, CONTROL_HEIGHT, CORNER_RADIUS } from '../lib/design/metrics.js';

/** Returns the border styles that text inputs and picker buttons share. */
export const useControlStyles = makeStyles(({ colors }) => ({
  control: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlBorder,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.foreground.accent },
  invalid: { borderColor: colors.foreground.danger },
}));
