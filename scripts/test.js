// Runs every part even after one fails, so that one run shows all that is wrong.
import { npm } from './support/run.js';

const PARTS = [
  'lint',
  'test:unit',
  'test:server',
  'test:phone',
  'test:browser',
];

const results = PARTS.map(part => {
  const start = Date.now();
  const passed = npm(['run', part]);
  return { part, passed, seconds: Math.round((Date.now() - start) / 1000) };
});

console.log();
for (const { part, passed, seconds } of results) {
  console.log(
    `${passed ? 'passed' : 'FAILED'}  npm run ${part} (${seconds} s)`,
  );
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
