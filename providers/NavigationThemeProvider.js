import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';

/** Colors the native stack container. It works only below expo-router's own light theme. */
export function NavigationThemeProvider({ children }) {
  const { mode, colors } = useTheme().theme;
  const navigationTheme = {
    ...(mode === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.foreground.accent,
      background: colors.background,
      card: colors.card,
      text: colors.foreground.default,
      border: colors.border,
      notification: colors.foreground.danger,
    },
  };
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
