import { createTheme, ThemeProvider, useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { COLOR_SCHEMES } from '../lib/design/colorSchemes.js';
import { selectSettings } from '../lib/settings/settings.js';
import { useRecordsSelector } from './RecordsProvider.js';
import { useServices } from './ServicesContext.js';

const THEME_COLORS = {
  lightColors: { ...COLOR_SCHEMES.light, primary: COLOR_SCHEMES.light.foreground.accent },
  darkColors: { ...COLOR_SCHEMES.dark, primary: COLOR_SCHEMES.dark.foreground.accent },
};
const LIGHT_THEME = createTheme({ ...THEME_COLORS, mode: 'light' });
const DARK_THEME = createTheme({ ...THEME_COLORS, mode: 'dark' });

export function AppearanceProvider({ children }) {
  const { appearance } = useServices();
  const systemColorScheme = useColorScheme();
  const preference = useRecordsSelector((state) => selectSettings(state).theme);
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  useEffect(() => {
    appearance.setThemePreference(preference);
  }, [appearance, preference]);

  return (
    <ThemeProvider theme={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeProvider>
  );
}

/** Returns the active entry of `COLOR_SCHEMES`. */
export function useColors() {
  return useTheme().theme.colors;
}
