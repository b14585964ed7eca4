import { ADDRESS_FIELDS } from '../company/partners.js';
import { invalid } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { readGln, readName } from '../input/values.js';
import { countryCodeOf } from './countries.js';

function readCountryCode(field, text) {
  const code = countryCodeOf(text);
  if (!code) {
    throw invalid(
      `Country ${quoted(text)} is not known: give its two-letter code, such as ES.`,
      field,
    );
  }
  return code;
}

const readAddress = (texts = {}) =>
  Object.fromEntries(
    ADDRESS_FIELDS.filter(part => texts[part]?.trim()).map(part => {
      const read = part === 'countryCode' ? readCountryCode : readName;
      return [part, read(`address.${part}`, texts[part])];
    }),
  );

export const readPartnerDetails = texts => ({
  name: readName('name', texts.name),
  address: readAddress(texts.address),
});

export const readPartner = texts => ({
  gln: readGln('gln', texts.gln),
  ...readPartnerDetails(texts),
});
