/** `npm run test:faults` runs these tests at full size, and `npm test` quickly. */
export const sized = (quick, full) =>
  process.env.npm_lifecycle_event === 'test:faults' ? full : quick;
