import { existsSync } from 'node:fs';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import axios from 'axios';
import {
  isPostgres,
  startPeer,
  startTestServer,
} from '../../server/testing/index.js';

const START = Date.UTC(2031, 2, 3, 8);

// Syncing each commit to a disk would take most of a seed's time.
const MEMORY_FOLDER = '/dev/shm';
if (existsSync(MEMORY_FOLDER)) {
  process.env.TMPDIR = MEMORY_FOLDER;
}

/** An axios adapter that hands a request to a server with no socket between. */
async function inject({ app }, config) {
  const { statusCode, headers, body } = await app.inject({
    method: config.method,
    url: axios.getUri(config),
    headers: config.headers.toJSON(),
    payload: config.data,
  });
  const response = { status: statusCode, headers, data: body, config };
  if (!config.validateStatus(statusCode)) {
    throw Object.assign(new Error('refused'), { response });
  }
  return response;
}

/**
 * The real server on a clock that moves only with `wait`. On PostgreSQL two
 * servers share the database, and take the phones' requests in turn.
 */
export async function startWorld() {
  let time = START;
  const now = () => time;
  const server = await startTestServer({ now });
  const servers = [server];
  if (isPostgres) {
    servers.unshift(await startPeer(server, { now }));
  }
  let sent = 0;
  let answered = 0;
  return {
    server,
    now,
    wait: ms => (time += ms),
    rewind: () => (time = START),

    send: config =>
      inject(servers[sent++ % servers.length], config).finally(
        () => answered++,
      ),

    /** Resolves once no phone is waiting for a reply. */
    async quiet() {
      do {
        await nextLoopTurn();
      } while (answered < sent);
    },

    async close() {
      for (const each of servers) {
        await each.close();
      }
    },
  };
}
