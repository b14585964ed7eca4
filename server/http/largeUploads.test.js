import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventBody, item } from '../ledger/testing/events.js';
import {
  assertRefused,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';
import { uploadDiagnostics, zipOfSize } from '../testing/upload.js';
import { LARGE_BYTES } from './largeUploads.js';
import { ROOM_BYTES, STALLED_MS } from './uploadRoom.js';

const LARGE = 2 * LARGE_BYTES;
const HALF_THE_ROOM = ROOM_BYTES / 2;

async function threePhones(t, prepare) {
  const clock = { lead: 0 };
  const arrivals = [];
  const server = await startTestServer({
    now: () => Date.now() + clock.lead,
    prepare(app) {
      app.addHook('preParsing', async ({ raw }) => arrivals.shift()?.(raw));
      prepare?.(app);
    },
  });
  const requests = [];
  t.after(() => {
    requests.forEach(request => request.destroy());
    return server.close();
  });

  function open({ accessToken }, length) {
    const request = http.request(`${server.url}/events`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        ...(length && { 'content-length': length }),
      },
    });
    requests.push(request);
    return request.on('error', () => {});
  }

  const actionsOf = session => ({
    token: session.accessToken,

    /** Sends a receipt, padded to `bytes`. */
    async upload(bytes, { chunked } = {}) {
      const event = eventBody(session, 'receipt', [item(requests.length)]);
      const request = open(session, chunked ? undefined : bytes);
      request.write(JSON.stringify(event).padEnd(bytes));
      const [reply] = await once(request.end(), 'response');
      const { statusCode: status, headers } = reply;
      return { status, headers, body: await json(reply) };
    },

    /** Begins the largest upload, and gives both ends of it. */
    async begin() {
      const arrival = new Promise(resolve => arrivals.push(resolve));
      const request = open(session, HALF_THE_ROOM);
      request.write(' ');
      const received = await arrival;
      await once(received, 'resume');
      return { request, received };
    },
  });
  const phones = [];
  for (const index of [0, 1, 2]) {
    phones.push(actionsOf(await enrolOperator(server, index)));
  }
  return { server, clock, phones };
}

const closed = stream => new Promise(resolve => stream.on('close', resolve));

test('with no room, a large upload is told to retry and a small one is served', async t => {
  const { server, phones } = await threePhones(t);
  const [first, second, third] = phones;
  await first.begin();
  const { request, received } = await second.begin();

  const refusal = await third.upload(LARGE);
  assertRefused(refusal, 503, 'busy');
  assert.equal(refusal.headers['retry-after'], '5');
  const zip = zipOfSize(LARGE);
  assertRefused(await uploadDiagnostics(server, third.token, zip), 503, 'busy');
  await assert.rejects(third.upload(LARGE, { chunked: true }));
  assert.equal((await third.upload(LARGE_BYTES)).status, 200);
  assert.equal((await third.upload(1000, { chunked: true })).status, 200);

  request.destroy();
  await closed(received);
  assert.equal((await third.upload(LARGE, { chunked: true })).status, 200);
  assert.equal((await uploadDiagnostics(server, third.token, zip)).status, 200);
  assert.equal((await third.upload(HALF_THE_ROOM)).status, 200);
});

test('one device cannot take the whole room', async t => {
  const [greedy, other] = (await threePhones(t)).phones;
  await greedy.begin();
  assertRefused(await greedy.upload(LARGE), 503, 'busy');
  assert.equal((await other.upload(LARGE)).status, 200);
});

test('a stalled upload gives way, and a slow one does not', async t => {
  const { clock, phones } = await threePhones(t);
  const slow = await phones[0].begin();
  const stalled = await phones[1].begin();
  clock.lead += STALLED_MS + 1;
  slow.request.write(' ');
  await once(slow.received, 'data');
  assert.equal((await phones[2].upload(LARGE)).status, 200);
  assert.deepEqual(
    [slow.received.destroyed, stalled.received.destroyed],
    [false, true],
  );
});

test('large uploads are read and stored one at a time', async t => {
  let inHand = 0;
  let most = 0;
  const { phones } = await threePhones(t, app => {
    app.addHook('preValidation', async () => {
      most = Math.max(most, ++inHand);
      await new Promise(resolve => setTimeout(resolve, 100));
      inHand -= 1;
    });
  });
  const replies = await Promise.all(phones.map(phone => phone.upload(LARGE)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.equal(most, 1);
});
