// Usage: node scripts/nodeTests.js FOLDER...
// Runs each *.test.js under the folders. Given a folder, Node 20 would also run
// helper files, and later versions refuse one.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fail, node, ROOT } from './support/run.js';

function testsIn(folder) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter(name => name.endsWith('.test.js'))
    .map(name => path.join(folder, name));
  return files.length > 0 ? files.sort() : fail(`${folder} holds no tests.`);
}

// A browser test keeps about two cores busy.
const concurrency = Math.max(2, Math.floor(availableParallelism() / 2));

const passed = node([
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${concurrency}`,
  ...process.argv.slice(2).flatMap(testsIn),
]);
process.exitCode = passed ? 0 : 1;
