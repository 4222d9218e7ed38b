import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The background and safe area of every screen. Most screens use `ScrollScreen` or `ListScreen`. */
export function Screen({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return <View style={[styles.screen, insetStyle]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
