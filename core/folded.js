/** A text as people compare it: without case, accents or surplus spaces. */
export const folded = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Returns a test of whether a text holds every word of `search`. */
export function holdsWordsOf(search) {
  const words = folded(search).split(' ');
  return text => {
    const whole = folded(text);
    return words.every(word => whole.includes(word));
  };
}
