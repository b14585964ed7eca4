const CSET_82 =
  '!"%&\'()*+,-./0123456789:;<=>?ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz';
const CSET_32 = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const PRIME_WEIGHTS = [
  2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43, 47, 53, 59, 61, 67, 71,
  73, 79, 83,
];

/** The two characters that end a Global Model Number. */
export function endsInCheckPair(text) {
  const sum = Array.from(text.slice(0, -2))
    .reverse()
    .reduce(
      (total, char, at) => total + CSET_82.indexOf(char) * PRIME_WEIGHTS[at],
      0,
    );
  const check = sum % 1021;
  return (
    text.slice(-2) === CSET_32[Math.floor(check / 32)] + CSET_32[check % 32]
  );
}

/** ISO 7064 modulo 97, in which a letter stands for two digits. */
export function hasIbanCheck(iban) {
  const remainder = Array.from(iban.slice(4) + iban.slice(0, 4))
    .map(char => parseInt(char, 36))
    .reduce((rest, value) => (rest * (value > 9 ? 100 : 10) + value) % 97, 0);
  return remainder === 1;
}
