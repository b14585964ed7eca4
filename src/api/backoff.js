const FIRST_MS = 1000;

// Short enough that a queue drains within half a minute of the server's return.
const LONGEST_MS = 20000;

/** The wait after so many failures, spread so that phones do not return together. */
export const backoffMs = failures =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
