import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `system`, `light` or `dark` to native surfaces such as dialogs and the share sheet. */
  setThemePreference: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
