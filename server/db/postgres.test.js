import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventBody, item } from '../ledger/testing/events.js';
import {
  assertRefused,
  call,
  enrolOperator,
  isPostgres,
  startPeer,
  startTestServer,
} from '../testing/index.js';
import { startRelay } from '../testing/relay.js';

/** A server, and an impatient `peer` that reaches the database through `relay`. */
async function twoServers(t) {
  const server = await startTestServer();
  const relay = await startRelay(t, server.store.databaseUrl);
  relay.url.searchParams.set('query_timeout', 2000);
  const peer = await startPeer({
    ...server,
    store: { databaseUrl: relay.url.href },
  });
  t.after(async () => {
    await peer.close();
    await server.close();
  });
  const phone = await enrolOperator(server, 0);
  const body = eventBody(phone, 'receipt', [item(1)]);
  const upload = to =>
    call(to, 'POST', '/events', { token: phone.accessToken, body });
  return { server, peer, relay, upload };
}

const whileLocked = ({ app }, work) =>
  app.db.transaction().execute(async trx => {
    await trx.selectFrom('tenants').select('id').forUpdate().execute();
    return work();
  });

const options = {
  skip: !isPostgres && 'needs TEST_DATABASE_URL',
  concurrency: true,
  timeout: 120000,
};

describe('PostgreSQL stops answering', options, () => {
  test('requests get 503, and no dead connection is used again', async t => {
    const { peer, relay, upload } = await twoServers(t);
    assert.equal((await call(peer, 'GET', '/health')).status, 200);
    relay.silence();
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => upload(peer)),
    );
    replies.forEach(reply => assertRefused(reply, 503, 'unavailable'));
    relay.mend();
    assert.equal((await upload(peer)).status, 200);
  });

  test('a write that waits too long for a lock gets 503', async t => {
    const { server, peer, upload } = await twoServers(t);
    const reply = await whileLocked(server, () => upload(peer));
    assertRefused(reply, 503, 'unavailable');
    assert.equal((await upload(peer)).status, 200);
  });

  test('a process that vanishes in a transaction locks nobody out', async t => {
    const { server, peer, relay, upload } = await twoServers(t);
    let reply;
    await assert.rejects(
      whileLocked(peer, async () => {
        relay.silence();
        reply = await upload(server);
      }),
    );
    assert.equal(reply.status, 200);
  });
});
