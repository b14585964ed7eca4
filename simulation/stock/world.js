import axios from 'axios';
import { startSct } from '../../server/testing/commandLine.js';
import { isPostgres, startTestServer } from '../../server/testing/index.js';

const START = Date.UTC(2031, 2, 3, 8);

/** Hands a request to the server in this process, with no socket between. */
const inProcess = app => async config => {
  const reply = await app.inject({
    method: config.method,
    url: axios.getUri(config),
    headers: config.headers.toJSON(),
    payload: config.data,
  });
  const response = { status: reply.statusCode, data: reply.body, config };
  if (reply.statusCode >= 300) {
    throw Object.assign(new Error('refused'), { response });
  }
  return response;
};

/** On SQLite the server keeps the simulation's clock, so days pass at once. */
async function oneProcess() {
  let time = START;
  const now = () => time;
  const server = await startTestServer({ now });
  return {
    server,
    now,
    send: inProcess(server.app),
    restart: () => (time = START),
    wait: ms => (time += ms),
    close: server.close,
  };
}

/** On PostgreSQL, requests go to two server processes in turn, in real time. */
async function twoProcesses() {
  const server = await startTestServer();
  const peers = [0, 1].map(() =>
    startSct(server.store, 'serve', '--port', '0'),
  );
  const urls = await Promise.all(
    peers.map(peer => peer.printed(/(http:\/\/127\.0\.0\.1:\d+)\D/)),
  );
  const overHttp = axios.getAdapter('http');
  let requests = 0;
  return {
    server,
    now: Date.now,
    send: config => overHttp({ ...config, baseURL: urls[requests++ % 2] }),
    restart() {},
    wait() {},
    async close() {
      await Promise.all(peers.map(peer => peer.stop()));
      await server.close();
    },
  };
}

export const startWorld = isPostgres ? twoProcesses : oneProcess;
