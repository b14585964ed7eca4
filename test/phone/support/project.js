import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export const read = file => readFileSync(path.join(ROOT, file), 'utf8');

export const run = (command, args, options) =>
  promisify(execFile)(command, args, { cwd: ROOT, maxBuffer: 1e8, ...options });

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** A folder that is removed when the test ends. */
export function scratchFolder(test) {
  const folder = mkdtempSync(path.join(tmpdir(), 'sct-phone-'));
  test.after(() => rmSync(folder, { recursive: true }));
  return folder;
}
