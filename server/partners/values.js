import { quoted } from '../admin/quoted.js';
import { readGln, readName } from '../admin/values.js';
import { ADDRESS_FIELDS } from '../company/partners.js';
import { invalid } from '../errors.js';

const COUNTRIES = new Intl.DisplayNames('en', {
  type: 'region',
  fallback: 'none',
});

function readCountryCode(field, text) {
  const code = text.trim().toUpperCase();
  if (!/^[A-Z]{2}$/.test(code) || !COUNTRIES.of(code)) {
    throw invalid(
      `Country ${quoted(text)} must be a two-letter code, such as ES or US.`,
      field,
    );
  }
  // Gives ISO's GB for the UK that people often type.
  return new Intl.Locale(`und-${code}`).region;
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
