const KEYS_PER_FLAG = 50;

/** Counts a code under a flag. Only the first few are named, to bound the size. */
export function addFlag(flags, flag, key) {
  let found = flags.find(other => other.flag === flag);
  if (!found) {
    found = { flag, count: 0, keys: [] };
    flags.push(found);
  }
  found.count += 1;
  if (key && found.keys.length < KEYS_PER_FLAG) {
    found.keys.push(key);
  }
}
