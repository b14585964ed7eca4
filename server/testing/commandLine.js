import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

export const LISTENING = /(http:\/\/127\.0\.0\.1:\d+)\D/;

/**
 * Starts `sct` on a test store. `ended` gives `{ status, output }`, without what
 * went to `stdout` if that is a file's descriptor.
 */
export function startSct({ dataDir, databaseUrl, env, stdout }, ...args) {
  const child = spawn(process.execPath, [CLI, ...args, '--data', dataDir], {
    env: { ...process.env, ...env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', stdout],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', chunk => {
      output += chunk;
      child.emit('printed');
    });
  }
  const ended = once(child, 'close').then(([status]) => ({ status, output }));

  /** Waits until the output matches, and gives the first group. */
  async function printed(pattern) {
    while (!pattern.test(output)) {
      const end = await Promise.race([once(child, 'printed'), ended]);
      if (end.output !== undefined && !pattern.test(output)) {
        throw new Error(`sct ended early:\n${output}`);
      }
    }
    return pattern.exec(output)[1];
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  return { pid: child.pid, ended, printed, stop };
}

export const runSct = (store, ...args) => startSct(store, ...args).ended;
