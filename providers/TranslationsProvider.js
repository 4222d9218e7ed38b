import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import english from '../locales/en.js';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders every string as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export function TranslationsProvider({ children }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
