import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timed } from '../../bench/support/measure.js';
import { MAX_CODES_PER_EVENT } from '../../core/index.js';
import { eventBody, item } from '../../server/ledger/testing/events.js';
import { keysInStock } from './support/audit.js';
import { enrolClient } from './support/client.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';
import { sized } from './support/size.js';

const UPLOADS = sized(1, 3);
const CODES = sized(10000, MAX_CODES_PER_EVENT);

test(
  `${UPLOADS} uploads of ${CODES} codes at once let small ones through`,
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    const server = await deployment.serve({ heapMiB: 512 });
    const { session, upload } = await enrolClient(deployment, server);
    const receipt = (name, length) =>
      JSON.stringify(
        eventBody(
          session,
          'receipt',
          Array.from({ length }, (_, at) => item(`${name}-${at}`)),
        ),
      );

    const bodies = Array.from({ length: UPLOADS }, (_, at) =>
      receipt(`L${at}`, CODES),
    );
    let isDone = false;
    const large = Promise.all(bodies.map(upload)).finally(
      () => (isDone = true),
    );
    const waits = [];
    while (!isDone) {
      waits.push(
        await timed(async () =>
          assert.equal(await upload(receipt(`S${waits.length}`, 1)), 200),
        ),
      );
    }
    assert.deepEqual(await large, Array(UPLOADS).fill(200));
    assert.equal(
      (await deployment.inspect(keysInStock)).length,
      UPLOADS * CODES + waits.length,
    );
    const { peakMiB } = await server.stop();
    t.diagnostic(
      `longest wait ${Math.round(Math.max(...waits))} ms; peak memory ${Math.round(peakMiB)} MiB`,
    );
  },
);
