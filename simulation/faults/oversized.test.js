import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CODES_PER_EVENT } from '../../core/index.js';
import { eventBody, item } from '../../server/ledger/testing/events.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';

const HEAP_MIB = 256;

test(
  `oversized events are refused within a ${HEAP_MIB} MiB heap`,
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    const server = await deployment.serve({ heapMiB: HEAP_MIB });
    async function post(path, body, token) {
      const reply = await fetch(server.url + path, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          authorization: `Bearer ${token}`,
        },
        body,
      });
      return { status: reply.status, body: await reply.json() };
    }
    const enrolment = { ...(await deployment.enrolment()), deviceId: 'phone' };
    const { body: session } = await post('/enrol', JSON.stringify(enrolment));
    const statusOf = async body =>
      (await post('/events', body, session.accessToken)).status;
    const receiptOf = length =>
      JSON.stringify(
        eventBody(
          session,
          'receipt',
          Array.from({ length }, (_, at) => item(at)),
        ),
      );

    const swollen = [
      `{"codes":[${'{},'.repeat(20e6)}{}]}`,
      `{"codes":[${'0,'.repeat(30e6)}0]}`,
      '['.repeat(30e6) + ']'.repeat(30e6),
    ];
    assert.deepEqual(await Promise.all(swollen.map(statusOf)), [413, 413, 413]);
    assert.equal(await statusOf(receiptOf(MAX_CODES_PER_EVENT + 1)), 422);
    assert.equal(await statusOf(receiptOf(1)), 200);
    const { peakMiB } = await server.stop();
    t.diagnostic(`peak memory ${Math.round(peakMiB)} MiB`);
  },
);
