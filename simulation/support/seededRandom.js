import { createHash } from 'node:crypto';

/** The same numbers for the same seed. */
export function seededRandom(seed) {
  let drawn = 0;
  const next = () =>
    createHash('sha1').update(`${seed}:${drawn++}`).digest().readUInt32BE() /
    2 ** 32;
  return { next, pick: list => list[Math.floor(next() * list.length)] };
}
