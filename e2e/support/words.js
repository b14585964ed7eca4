import i18next from 'i18next';
import en from '../../src/i18n/en.json' with { type: 'json' };
import es from '../../src/i18n/es.json' with { type: 'json' };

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
