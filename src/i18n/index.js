// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import { useLayoutEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import en from './en/index.js';
import es from './es/index.js';

/** Each language under its own name for itself. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

// A counted text has a `_one` form; every other plural form falls back to the bare key.
i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES.map(({ value }) => value),
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// i18next's own cache of formats is keyed by the value too, and so keeps one
// Intl.NumberFormat for each count that was ever shown.
const numberFormats = {};
i18next.services.formatter.add('number', (value, language) => {
  numberFormats[language] ??= new Intl.NumberFormat(language);
  return numberFormats[language].format(value);
});

const phoneLanguage = () =>
  Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0];

/** Speaks the chosen language, or the phone's until one is chosen. */
export function useLanguage(chosen) {
  useLayoutEffect(() => {
    i18next.changeLanguage(chosen ?? phoneLanguage());
  }, [chosen]);
}
