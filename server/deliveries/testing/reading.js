import { readFile } from '../file/readFile.js';

/** Reads text or bytes as a file that arrives in chunks of a size. */
export function read(content, size = 65536) {
  const bytes = Buffer.from(content);
  return readFile(
    Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) =>
      bytes.subarray(at * size, (at + 1) * size),
    ),
  );
}

/** A shipment's `[parentKey, lot, expiry]` by key, with null for none. */
export const treeOf = ({ keys, parentKeys, labels }) =>
  Object.fromEntries(
    keys.map((key, at) => [
      key,
      [parentKeys[at], labels[at].lot ?? null, labels[at].expiry ?? null],
    ]),
  );
