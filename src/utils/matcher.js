const plain = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test of whether some texts hold every word of a search, in any case and with any accents. */
export function matcherOf(search) {
  const words = plain(search).split(/\s+/);
  return (...texts) => {
    const whole = plain(texts.join(' '));
    return words.every(word => whole.includes(word));
  };
}
