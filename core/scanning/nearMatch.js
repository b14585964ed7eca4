const SWAPPED = { Y: 'Z', Z: 'Y', y: 'z', z: 'y' };

/** The key as a German keyboard layout would have typed it. */
export const swapYZ = key => key.replace(/[yz]/gi, letter => SWAPPED[letter]);

/** Pairs each key with a candidate that differs only by case or a Y/Z swap. */
export function nearMatchesAmong(keys, candidates) {
  const byFolded = new Map(candidates.map(key => [key.toUpperCase(), key]));
  const matches = new Map();
  for (const key of keys) {
    const folded = key.toUpperCase();
    const match = byFolded.get(folded) ?? byFolded.get(swapYZ(folded));
    if (match && match !== key) {
      matches.set(key, match);
    }
  }
  return matches;
}
