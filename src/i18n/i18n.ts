// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en, type Catalog } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export type Language = 'en' | 'pt-BR';

/** Returns the first supported language in the device's order of preference. */
export function selectLanguage(
  locales: Pick<Locale, 'languageCode'>[],
): Language {
  const supportedLocale = locales.find(
    ({ languageCode }) => languageCode === 'pt' || languageCode === 'en',
  );

  return supportedLocale?.languageCode === 'pt' ? 'pt-BR' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: selectLanguage(getLocales()),
  fallbackLng: 'en',
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
  initAsync: false,
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'pt-BR' ? 'pt-BR' : 'en';
}
