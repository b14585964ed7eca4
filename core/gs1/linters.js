import { endsInCheckPair, hasIbanCheck } from './checkCharacters.js';
import { endsInCheckDigit } from './checkDigit.js';
import { isDate, isDateOrMonth, isFullDate } from './dates.js';

const check = (reason, passes) => ({ reason, passes });
const shape = (pattern, reason = 'bad_character') =>
  check(reason, text => pattern.test(text));
const atMost = (limit, reason) => check(reason, text => Number(text) <= limit);

const isPartOfTotal = (part, total) =>
  Number(part) > 0 && Number(part) <= Number(total);

/** What each character set lacks. Hermes finds that much faster than it matches a whole text. */
export const OUTSIDE_CHARSET = {
  N: /\D/,
  X: /[^!"%-?A-Z_a-z]/,
  Y: /[^#\-/0-9A-Z]/,
  Z: /[^\w=-]|=[^=]|={3}/,
};

/**
 * The checks behind each linter that the dictionary names. Each sees a
 * component whose length and character set are already right. An empty list
 * marks a code list that is not looked up.
 */
export const LINTERS = {
  csum: [check('check_digit', endsInCheckDigit)],
  csumalpha: [check('check_digit', endsInCheckPair)],
  iban: [shape(/^[A-Z]{2}\d\d[0-9A-Z]+$/), check('check_digit', hasIbanCheck)],

  yymmd0: [check('bad_date', isDateOrMonth)],
  yymmdd: [check('bad_date', isDate)],
  yyyymmdd: [check('bad_date', isFullDate)],
  hhmi: [shape(/^([01]\d|2[0-3])[0-5]\d$/, 'bad_date')],
  hh: [atMost(23, 'bad_date')],
  mi: [atMost(59, 'bad_date')],
  ss: [atMost(59, 'bad_date')],

  gcppos1: [shape(/^.{4}/, 'bad_length'), shape(/^\d{4}/)],
  // Only ever named on long, all-digit components, where it cannot fail.
  gcppos2: [],
  hasnondigit: [shape(/\D/)],
  hyphen: [shape(/^-+$/)],
  importeridx: [shape(/^[\w-]$/)],
  iso5218: [shape(/^[0129]$/)],
  latitude: [atMost(1800000000, 'bad_character')],
  longitude: [atMost(3600000000, 'bad_character')],
  nonzero: [shape(/[1-9]/)],
  nozeroprefix: [shape(/^(?!0.)/)],
  pcenc: [shape(/^([^%]|%[\da-f]{2})*$/i)],
  pieceoftotal: [
    check('bad_character', text =>
      isPartOfTotal(text.slice(0, 2), text.slice(2)),
    ),
  ],
  posinseqslash: [
    shape(/^\d\/\d$/),
    check('bad_character', text => isPartOfTotal(text[0], text[2])),
  ],
  winding: [shape(/^[019]$/)],
  yesno: [shape(/^[01]$/)],
  zero: [shape(/^0+$/)],

  couponcode: [shape(/^\d*$/)],
  couponposoffer: [shape(/^\d*$/)],
  iso3166alpha2: [shape(/^[A-Z]{2}$/)],
  iso3166: [],
  iso3166999: [],
  iso4217: [],
  mediatype: [],
  packagetype: [],
};
