import i18next from 'i18next';
import en from '../../../src/i18n/en.json' with { type: 'json' };

const english = i18next.createInstance();
await english.init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

/** The app's English for a key, so that rewording breaks no test. */
export function say(key, values) {
  if (!english.exists(key, values)) {
    throw new Error(`The app has no text "${key}"`);
  }
  return english.t(key, values);
}

/** Finds things on the screen in front; those beneath it are hidden. */
export function screenOf(phone) {
  const role = (kind, name, exact = true) =>
    phone.page.getByRole(kind, { name, exact });
  const text = words =>
    phone.page
      .getByText(words, { exact: true })
      .filter({ visible: true })
      .first();
  return {
    role,
    text,
    button: name => role('button', name),
    field: name => role('textbox', name),
    tap: name => role('button', name).click(),
    sees: words => text(words).waitFor(),
    seesToast: words => role('alert').filter({ hasText: words }).waitFor(),
  };
}
