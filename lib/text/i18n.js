import { createInstance } from 'i18next';
import english from '../../locales/en.json' with { type: 'json' };

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders every string as text, and the export escapes its own HTML.
  interpolation: { escapeValue: false },
});
