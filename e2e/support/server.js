import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { eventually } from './eventually.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

// A developer's own database must never be the one under test.
const env = { ...process.env, DATABASE_URL: undefined };

/** Runs an `sct` command to its end, and gives what it printed. */
export const sct = async (...args) =>
  (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout;

/** `sct demo` in its own process, on a free port and a new data folder. */
export async function startDemo() {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'sct-demo-'));
  const demoFile = path.join(dataDir, 'demo.json');
  let child;
  let ended;

  const server = {
    dataDir,

    /** Starts it again after `stop`, at the same address. */
    async start() {
      const port = server.url ? new URL(server.url).port : '0';
      child = spawn(
        process.execPath,
        [CLI, 'demo', '--data', dataDir, '--port', port],
        {
          env,
          stdio: ['ignore', 'ignore', 'inherit'],
        },
      );
      ended = once(child, 'exit');
      server.demo = await eventually(async () => {
        const demo = JSON.parse(await readFile(demoFile, 'utf8'));
        await fetch(new URL('/health', demo.url));
        return demo;
      });
      server.url = server.demo.url;
    },

    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await ended;
    },

    setConfig: (key, value) =>
      sct('config', 'set', key, String(value), '--data', dataDir),

    async close() {
      await server.stop('SIGKILL');
      await rm(dataDir, { recursive: true, force: true });
    },
  };

  await server.start().catch(async error => {
    await server.close();
    throw error;
  });
  return server;
}
