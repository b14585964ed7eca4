import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

/** Compares two maps by what `describe` says of each value, and shows what differs. */
export function assertAlike(what, actual, expected, describe) {
  const differences = [];
  for (const key of new Set([...actual.keys(), ...expected.keys()])) {
    const [got, wanted] = [actual, expected].map(
      map => map.has(key) && describe(map.get(key)),
    );
    if (!isDeepStrictEqual(got, wanted)) {
      differences.push(JSON.stringify({ key, got, wanted }));
    }
  }
  assert.ok(differences.length === 0, [what, ...differences].join('\n'));
}

/** Describes an entry by some of its fields. Absent, null and false are alike. */
export const by =
  (...fields) =>
  entry =>
    Object.fromEntries(fields.map(name => [name, entry[name] || undefined]));
