import { folded } from '../../core/folded.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function codesByName() {
  const codes = new Map([['usa', 'US']]);
  for (const language of ['en', 'es']) {
    const names = new Intl.DisplayNames(language, {
      type: 'region',
      fallback: 'none',
    });
    for (const pair of LETTERS.flatMap(a => LETTERS.map(b => a + b))) {
      const name = names.of(pair);
      if (name) {
        // Gives ISO's GB for the UK that people often type.
        const { region } = new Intl.Locale(`und-${pair}`);
        codes.set(folded(pair), region).set(folded(name), region);
      }
    }
  }
  return codes;
}

let known;

/** The ISO 3166 code of a country given by its code, or its English or Spanish name. */
export const countryCodeOf = text =>
  (known ??= codesByName()).get(folded(text));
