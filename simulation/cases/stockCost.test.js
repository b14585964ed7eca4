import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../core/index.js';
import {
  enrolOperator,
  startPeer,
  startTestServer,
} from '../../server/testing/index.js';
import { upload } from '../support/serverAnswers.js';
import { toteRounds } from '../support/workloads.js';
import { DISTRIBUTION, WAREHOUSE } from './support.js';

/** A server whose `costOf` an upload is its statements and the bytes that they read. */
async function countingServer(t) {
  const server = await startTestServer();
  let cost = {};
  const db = server.database.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      cost.statements += 1;
      cost.bytes += JSON.stringify(result.rows).length;
      return result;
    },
  });
  const peer = await startPeer(server, {
    database: { ...server.database, db },
  });
  t.after(() => peer.close().then(server.close));
  async function costOf({ session, body }) {
    cost = { statements: 0, bytes: 0 };
    await upload(peer, session, body);
    return { ...cost };
  }
  return { ...server, costOf };
}

for (const [period, roundMs, lateBy] of [
  ['days', DAY_MS, 10],
  ['weeks', 7 * DAY_MS, 39],
]) {
  test(`among reused totes and counts, a packing ${lateBy} ${period} late costs little more than one on time`, async t => {
    const server = await countingServer(t);
    const rounds = toteRounds({
      warehouse: await enrolOperator(server, WAREHOUSE),
      shop: await enrolOperator(server, DISTRIBUTION),
      toteCount: 2,
      rounds: lateBy + 2,
      roundMs,
    });
    const events = Array.from(rounds).flat();
    const packings = events.filter(({ body }) => body.op === 'aggregation');
    const [last, recent, old] = [0, 3, lateBy].map(back =>
      packings.at(-1 - 2 * back),
    );
    let onTime;
    for (const event of events.filter(one => one !== recent && one !== old)) {
      const cost = await server.costOf(event);
      onTime = event === last ? cost : onTime;
    }

    const late = await server.costOf(recent);
    const veryLate = await server.costOf(old);
    t.diagnostic(JSON.stringify({ onTime, late, veryLate }));
    assert.ok(late.statements <= 10 * onTime.statements);
    assert.ok(veryLate.statements <= 1.5 * late.statements);
    assert.ok(veryLate.bytes <= 10 * onTime.bytes);
  });
}
