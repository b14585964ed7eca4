import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually, sct } from '../../support/index.js';

const CLI = fileURLToPath(new URL('../../../server/cli.js', import.meta.url));

/** `sct tenant add` in an empty folder, then `sct serve`. */
export async function startCompany(name) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'sct-company-'));
  const printed = await sct('tenant', 'add', name, '--data', dataDir);
  const [, username, password] = /Username: (\S+)\s+Password: (\S+)/.exec(
    printed,
  );

  const child = spawn(
    process.execPath,
    [CLI, 'serve', '--data', dataDir, '--port', '0'],
    {
      env: { ...process.env, DATABASE_URL: undefined },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(child, 'exit');
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));

  return {
    url: await eventually(() => /listening at (http:[^"\s]+)/.exec(log)[1]),
    admin: { username, password },
    async close() {
      child.kill();
      await ended;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
