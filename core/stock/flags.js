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

/** An event's `{ flag, count, keys }`, from the outcomes of its steps. */
export function flagsOf(steps, outcomes) {
  const flags = [];
  for (const { key, position } of steps) {
    outcomes[position].flags?.forEach(flag => addFlag(flags, flag, key));
  }
  return flags;
}

/** The codes whose steps were impossible. A destroyed parent answers for its children. */
export function skippedKeysOf(steps, outcomes) {
  const skipped = steps.filter(step => outcomes[step.position].skipped);
  return (skipped[0]?.kind === 'parent' ? [skipped[0]] : skipped).map(
    step => step.key,
  );
}
