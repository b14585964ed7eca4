import i18next from 'i18next';
import en from '../../src/i18n/en/index.js';
import es from '../../src/i18n/es/index.js';

const texts = i18next.createInstance();
await texts.init({
  lng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  interpolation: { escapeValue: false },
});

/** The app's text for a key in a language, so that rewording breaks no test. */
export const wordsIn = lng => (key, values) => {
  if (!texts.exists(key, { ...values, lng })) {
    throw new Error(`The app has no text "${key}"`);
  }
  return texts.t(key, { ...values, lng });
};

export const say = wordsIn('en');
