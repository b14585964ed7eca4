import fc from 'fast-check';
import { checkDigit } from '../index.js';

export const GS = '\x1d';

const DIGITS = '0123456789';
const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CSET_82 = `!"%&'()*+,-./:;<=>?_${DIGITS}${CAPITALS}${CAPITALS.toLowerCase()}`;

const textOf = (alphabet, minLength, maxLength = minLength) =>
  fc.string({
    unit: fc.constantFrom(...alphabet),
    minLength,
    maxLength,
    size: 'max',
  });

const checked = length =>
  textOf(DIGITS, length - 1).map(digits => digits + checkDigit(digits));

export const gtins = checked(14);
export const ssccs = checked(18);

/** Any value that a serial or lot may have. */
export const texts = fc.oneof(
  textOf(DIGITS + CAPITALS, 1, 20),
  textOf(CSET_82, 1, 20),
);

export const dates = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2045-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(2, 10).replace(/-/g, ''));

const labelOf = values =>
  fc
    .tuple(...values.map(([, value]) => value))
    .map(drawn => values.map(([ai], at) => [ai, drawn[at]]));

const bareItems = labelOf([
  ['01', gtins],
  ['21', texts],
]);
const barePallets = labelOf([['00', ssccs]]);

/** Labels that hold a unit's key and nothing else. */
export const shortLabels = fc.oneof(bareItems, barePallets);

/** The AIs of the labels that a warehouse meets. */
export const labels = fc.oneof(
  bareItems,
  labelOf([
    ['01', gtins],
    ['17', dates],
    ['10', texts],
    ['21', texts],
  ]),
  labelOf([
    ['01', gtins],
    ['21', texts],
    ['10', texts],
    ['17', dates],
  ]),
  labelOf([
    ['01', gtins],
    ['3103', textOf(DIGITS, 6)],
    ['13', dates],
    ['21', texts],
  ]),
  barePallets,
  labelOf([
    ['00', ssccs],
    ['02', gtins],
    ['37', textOf(DIGITS, 1, 4)],
    ['10', texts],
  ]),
);

const PREDEFINED_LENGTH = /^(0|1[1-9]|20|3[1-6]|41)/;

export const elementStringOf = ais =>
  ais
    .map(([ai, value], at) => {
      const needsSeparator = at < ais.length - 1 && !PREDEFINED_LENGTH.test(ai);
      return ai + value + (needsSeparator ? GS : '');
    })
    .join('');
