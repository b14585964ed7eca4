/* eslint-disable no-bitwise */

// An even number, and few enough for a Number to hold exactly.
const DIGITS_AT_ONCE = 14;

/** The weighted sum of each number below 10,000. */
const SUMS = [];
for (let number = 0; number < 10000; number++) {
  SUMS[number] =
    number < 100
      ? 3 * Math.floor(number / 10) + (number % 10)
      : SUMS[Math.floor(number / 100)] + SUMS[number % 100];
}

/**
 * GS1's sum of digits, weighted 1, 3, 1… from the right. It is worked out by
 * arithmetic, which costs Hermes far less than a call for each character.
 */
function weightedSum(digits) {
  const { length } = digits;
  let sum = 0;
  for (let end = length; end > 0; end -= DIGITS_AT_ONCE) {
    const some =
      length > DIGITS_AT_ONCE
        ? digits.substring(end - DIGITS_AT_ONCE, end)
        : digits;
    const all = parseInt(some, 10);
    const high = (all / 1e8) | 0;
    const low = all - high * 1e8;
    const first = (high / 1e4) | 0;
    const third = (low / 1e4) | 0;
    sum += SUMS[first] + SUMS[high - first * 1e4];
    sum += SUMS[third] + SUMS[low - third * 1e4];
  }
  return sum;
}

export const checkDigit = digits =>
  String((10 - (weightedSum(digits + '0') % 10)) % 10);

/** For text that is already known to be all digits. */
export const endsInCheckDigit = digits => weightedSum(digits) % 10 === 0;

export const hasCheckDigit = text =>
  typeof text === 'string' && /^\d{2,}$/.test(text) && endsInCheckDigit(text);

export const isGln = text => hasCheckDigit(text) && text.length === 13;
