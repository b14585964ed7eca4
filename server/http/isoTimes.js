/** A row with its times, which are stored as milliseconds, as ISO text. */
export const withIsoTimes = row =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      /(At|Time)$/.test(name) && typeof value === 'number'
        ? new Date(value).toISOString()
        : value,
    ]),
  );
