import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { call, startTestServer } from '../testing/index.js';

const NEWCOMERS = 20;

test('connections that wait are accepted ahead of a backlog of requests', async t => {
  let accepted = 0;
  const server = await startTestServer({
    prepare: app => app.get('/accepted', async () => ({ accepted })),
  });
  t.after(server.close);
  server.app.server.on('connection', () => (accepted += 1));

  const sockets = Array.from({ length: NEWCOMERS }, () =>
    connect(new URL(server.url).port, '127.0.0.1'),
  );
  const [first, second] = await Promise.all([
    call(server, 'GET', '/accepted'),
    call(server, 'GET', '/accepted'),
    ...sockets.map(socket => once(socket, 'connect')),
  ]);
  assert.deepEqual([first.status, second.body.accepted], [200, NEWCOMERS]);
});
