import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_CODES_PER_EVENT } from '../../core/index.js';
import { ROOM_BYTES } from '../../server/http/uploadRoom.js';
import { runSct } from '../../server/testing/commandLine.js';
import { keysInStock } from './support/audit.js';
import { beginRequest, enrolClient } from './support/client.js';
import { createCrew, drained } from './support/crew.js';
import { createDeployment } from './support/deployment.js';
import { BOUNDED } from './support/dock.js';
import {
  describeRequests,
  seesFailure,
  watchRequests,
} from './support/requests.js';
import { sized } from './support/size.js';

const UPLOADS = sized(1, 8);
const CODES = sized(10000, MAX_CODES_PER_EVENT);
const HEAP_MIB = 512;
const FACTORY_OPERATOR = 2;

// Enough for a body of over 1 MiB.
const LARGE_EVENT = 6000;

test(
  `${UPLOADS} uploads of ${CODES} codes at once let small ones through`,
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    const server = await deployment.serve({ heapMiB: HEAP_MIB });
    const senders = [];
    while (senders.length < UPLOADS) {
      const client = await enrolClient(
        deployment,
        server,
        `L${senders.length}`,
      );
      senders.push({ ...client, body: client.receiptOf(CODES) });
    }
    // At another site, so that it has none of those codes to pull.
    const crew = createCrew(t, {
      enrolment: () => deployment.enrolment(FACTORY_OPERATOR),
    });
    const phone = await crew.enrol(server.url);
    const requests = watchRequests([phone]);

    let refusals = 0;
    let isDone = false;
    const large = Promise.all(
      senders.map(async ({ upload, body }) => {
        while ((await upload(body)) === 503) {
          refusals += 1;
          await sleep(5000);
        }
      }),
    ).finally(() => (isDone = true));
    while (!isDone) {
      await crew.receive(phone, 1);
      await drained(phone);
    }
    await large;
    t.diagnostic(`another phone meanwhile: ${describeRequests(requests)}`);

    const stored = await deployment.inspect(keysInStock);
    assert.equal(stored.length, UPLOADS * CODES);
    const { peakMiB } = await server.stop();
    t.diagnostic(
      `${refusals} times one had to retry; peak server memory ${peakMiB} MiB`,
    );
  },
);

test(
  'a phone that finds no room keeps its event, and gets through by itself',
  BOUNDED,
  async t => {
    const deployment = await createDeployment(t);
    await runSct(
      deployment.store,
      'config',
      'set',
      'maxUnitsPerEvent',
      LARGE_EVENT,
    );
    const server = await deployment.serve();
    const hoarders = [];
    for (const deviceId of ['first', 'second']) {
      const { token } = await enrolClient(deployment, server, deviceId);
      const { request, reply } = beginRequest(`${server.url}/events`, {
        token,
        headers: { 'content-length': ROOM_BYTES / 2 },
      });
      reply.catch(() => {});
      // More than the sockets hold, so the server has begun to read it.
      await new Promise(resolve =>
        request.write(Buffer.alloc(ROOM_BYTES / 4), resolve),
      );
      hoarders.push(request);
    }
    const crew = createCrew(t, deployment);
    const [large, small] = [
      await crew.enrol(server.url),
      await crew.enrol(server.url),
    ];
    const requests = watchRequests([large]);
    const trickle = setInterval(
      () => hoarders.forEach(one => one.write(' ')),
      1000,
    );
    t.after(() => clearInterval(trickle));

    await crew.receive(large, LARGE_EVENT);
    await seesFailure(requests, '/events', '503');
    await crew.receive(small, 5);
    await drained(small);
    assert.equal(large.events.pendingCount, 1);

    // At full size they only fall silent, and the server has to notice.
    clearInterval(trickle);
    sized(hoarders, []).forEach(request => request.destroy());
    await crew.assertSettles();
  },
);
