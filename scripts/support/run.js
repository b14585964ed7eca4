import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command in the project's folder, and says whether it succeeded. */
export const run = (command, args, options) =>
  spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options })
    .status === 0;

export const node = (args, options) => run(process.execPath, args, options);

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

export function fail(message) {
  console.error(message);
  process.exit(1);
}
