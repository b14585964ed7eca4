const ZERO = 48;

/** GS1's modulo 10 check of the first `length` digits, as a number. */
function checkOf(digits, length) {
  let sum = 0;
  let at = length - 1;
  for (; at > 0; at -= 2) {
    sum += 3 * digits.charCodeAt(at) + digits.charCodeAt(at - 1) - 4 * ZERO;
  }
  if (at === 0) {
    sum += 3 * (digits.charCodeAt(0) - ZERO);
  }
  return (10 - (sum % 10)) % 10;
}

export const checkDigit = digits => String(checkOf(digits, digits.length));

/** For text that is already known to be all digits. */
export function endsInCheckDigit(digits) {
  const last = digits.length - 1;
  return checkOf(digits, last) === digits.charCodeAt(last) - ZERO;
}

export const hasCheckDigit = text =>
  typeof text === 'string' && /^\d{2,}$/.test(text) && endsInCheckDigit(text);

export const isGln = text => hasCheckDigit(text) && text.length === 13;
