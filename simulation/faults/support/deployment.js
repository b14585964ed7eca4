import { open, readFile } from 'node:fs/promises';
import { createInOrder } from '../../../core/index.js';
import { eventually } from '../../../e2e/support/eventually.js';
import { withStore } from '../../../server/commands/store.js';
import { seedDemo } from '../../../server/demo/seed.js';
import { LISTENING, startSct } from '../../../server/testing/commandLine.js';
import {
  createTestStore,
  inviteOperator,
} from '../../../server/testing/index.js';

const REPORT_PEAK = new URL('reportPeak.js', import.meta.url).href;

/**
 * `sct serve` in a process of its own. `heapMiB` caps its JavaScript heap, and
 * `logFile` takes its log.
 */
async function serve(store, { heapMiB, logFile } = {}) {
  const cap = heapMiB ? `--max-old-space-size=${heapMiB}` : '';
  const env = { NODE_OPTIONS: `--import=${REPORT_PEAK} ${cap}` };
  const log = logFile && (await open(logFile, 'a'));
  const sct = startSct(
    { ...store, env, stdout: log?.fd },
    'serve',
    '--port',
    '0',
  );
  await log?.close();
  const logged = async () => LISTENING.exec(await readFile(logFile))[1];
  return {
    url: await (log ? eventually(logged) : sct.printed(LISTENING)),
    pid: sct.pid,
    kill: () => sct.stop('SIGKILL'),

    /** Rejects if the process had crashed. */
    async stop() {
      const { status, output } = await sct.stop();
      if (status !== 0) {
        throw new Error(`The server ended badly:\n${output.slice(-3000)}`);
      }
      const [, kib] = /peak memory: (\d+)/.exec(output);
      return { peakMiB: Math.round(kib / 1024) };
    },
  };
}

/**
 * The sample company in a fresh database, and the servers started on it.
 * Nothing else holds the database open, so a killed server leaves it as a real
 * crash would.
 */
export async function createDeployment(t, store) {
  store ??= await createTestStore();
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.kill()));
    await store.remove();
  });
  const demo = await withStore(store, seedDemo);
  // Two SQLite connections in one thread would block each other.
  const inOrder = createInOrder();
  const inspect = work => inOrder(() => withStore(store, work));
  return {
    store,
    demo,

    async serve(options) {
      const server = await serve(store, options);
      servers.push(server);
      return server;
    },

    /** Runs `work(app)` on the database, as a command would. */
    inspect,

    /** What a new phone enters to enrol, by default at the warehouse. */
    enrolment: async (operator = 0) => ({
      ...demo.operators[operator],
      invitationCode: await inspect(app =>
        inviteOperator({ app, demo }, operator),
      ),
    }),
  };
}
