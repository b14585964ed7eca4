import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CODES_PER_EVENT } from '../../core/index.js';
import { eventBody, item } from '../../server/ledger/testing/events.js';
import { enrolClient } from './support/client.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';

const HEAP_MIB = 256;

test(
  `oversized events are refused within a ${HEAP_MIB} MiB heap`,
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    const server = await deployment.serve({ heapMiB: HEAP_MIB });
    const { session, upload } = await enrolClient(deployment, server);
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
    assert.deepEqual(await Promise.all(swollen.map(upload)), [413, 413, 413]);
    assert.equal(await upload(receiptOf(MAX_CODES_PER_EVENT + 1)), 422);
    assert.equal(await upload(receiptOf(1)), 200);
    const { peakMiB } = await server.stop();
    t.diagnostic(`peak memory ${Math.round(peakMiB)} MiB`);
  },
);
