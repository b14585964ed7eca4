// A gap is a point since the last contact at which the clock may have gone wrong.
//
// since   every time given out after it is later than this
// length  how long it lasted, going by the phone's clock alone
// wasSet  the phone's clock was set during it, so its length is unknown

/** Clocks that differ by no more than this agree. */
export const TOLERANCE_MS = 1000;

export const BEFORE_FIRST_CONTACT = {
  since: -1,
  length: Number.MAX_SAFE_INTEGER,
  wasSet: true,
};

/**
 * The clock is found to be behind by `error`, or ahead if that is negative. Gives
 * `{ since, by }` for the gaps that most likely caused it, the latest first.
 */
export function shiftsFor(gaps, error) {
  const latestFirst = [...gaps].reverse();
  if (Math.abs(error) <= TOLERANCE_MS || gaps.length === 0) {
    return [];
  }
  if (error > 0) {
    const { since } = latestFirst.find(gap => gap.wasSet) ?? latestFirst[0];
    return [{ since, by: error }];
  }
  // No gap can have added more than its own length.
  const likeliest =
    latestFirst.find(gap => gap.length + TOLERANCE_MS >= -error) ??
    latestFirst.sort((a, b) => b.length - a.length)[0];
  if (likeliest.length <= 0) {
    return [];
  }
  const by = Math.max(error, -likeliest.length);
  const others = gaps.filter(gap => gap !== likeliest);
  return [
    { since: likeliest.since, by },
    ...shiftsFor(others, error - by),
  ].sort((a, b) => b.since - a.since);
}
