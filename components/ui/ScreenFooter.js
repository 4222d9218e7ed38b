import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { BORDER_WIDTH, SPACE } from '../../lib/design/metrics.js';
import { Column } from './Layout.js';

export function ScreenFooter({ onLayout, children }) {
  const styles = useStyles();
  const pageStyle = usePageStyle();
  return (
    <View style={styles.footer} onLayout={onLayout}>
      <Column style={pageStyle}>{children}</Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    paddingVertical: SPACE.md,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
