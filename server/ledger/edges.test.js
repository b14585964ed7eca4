import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { copyCompany } from '../../simulation/stock/company.js';
import {
  keysIn,
  readRecords,
  standing,
} from '../../simulation/support/epcisReader.js';
import { historyOf, upload } from '../../simulation/support/serverAnswers.js';
import { call, enrolOperator, startTestServer } from '../testing/index.js';
import { eventBody, item, sscc } from './testing/events.js';

const [A, B] = [item('A'), item('B')];
const [CASE, PALLET] = [sscc(1), sscc(2)];
const NOW = Date.UTC(2031, 2, 3, 12);

/** Minute 100 is the present. */
const timeOf = minute => NOW + (minute - 100) * 60000;

let server;
let company;
let session;
let sent = 0;

before(async () => (server = await startTestServer({ now: () => NOW })));
after(() => server.close());
beforeEach(async () => {
  company = await copyCompany(server);
  session = await enrolOperator(company, 2);
});

/** An event with all its steps at one time. Of two at the same, the first sent is first. */
const send = (minute, op, keys, { details, ...options } = {}) =>
  upload(
    company,
    session,
    eventBody(session, op, keys, {
      id: `00000000-0000-4000-8000-${1e11 + sent++}`,
      at: timeOf(minute),
      label: () => ({ scannedAt: undefined, ...details }),
      ...options,
    }),
  );

const scannedAt = minute => ({
  details: { scannedAt: new Date(timeOf(minute)).toISOString() },
});

const standingRecords = async () => standing(await readRecords(company));

test('an expired unit two levels down flags the shipment of its pallet', async () => {
  const details = { expiry: '2031-03-02' };
  await send(1, 'aggregation', [A], { parent: CASE, details });
  await send(2, 'aggregation', [CASE], { parent: PALLET });
  const { flags } = await send(3, 'shipment', [PALLET]);
  assert.deepEqual(flags, [{ flag: 'expired', count: 1, keys: [PALLET] }]);
});

test('a step sees the contents that leave later in the same millisecond', async () => {
  await send(1, 'aggregation', [A], { parent: CASE });
  const id = 'ffffffff-0000-4000-8000-000000000000';
  await send(2, 'disaggregation', [A], { parent: CASE, id });
  await send(2, 'destruction', [CASE]);
  assert.deepEqual(keysIn((await standingRecords()).at(-1)), [CASE, A]);
});

test("a code's history has its scans, and its containers' moves while it was inside", async () => {
  const listed = [];
  const sendListed = async (...event) => listed.push((await send(...event)).id);
  await send(0, 'aggregation', [item('C')], { parent: CASE });
  await send(1, 'receipt', [CASE]);
  await sendListed(2, 'aggregation', [A], { parent: CASE });
  await send(3, 'aggregation', [B], { parent: CASE });
  await sendListed(4, 'aggregation', [CASE], { parent: PALLET });
  await sendListed(5, 'inventory', [A]);
  await sendListed(6, 'shipment', [PALLET]);
  await sendListed(7, 'return', [A]);
  await send(8, 'return', [PALLET]);
  assert.deepEqual(await historyOf(company.admin, A), listed);
});

test('a flag that a late event clears reaches the phone once', async () => {
  const pull = async query =>
    (
      await call(company, 'GET', `/stock?${query}`, {
        token: session.accessToken,
      })
    ).body;
  const { id } = await send(2, 'shipment', [A]);
  const first = await pull('');
  await send(1, 'receipt', [A]);
  const second = await pull(`cursor=${first.cursor}`);
  assert.deepEqual(second.events, [{ id, flags: [] }]);
  assert.deepEqual((await pull(`cursor=${second.cursor}`)).events, []);
});

test('an event from the future is moved back with the gaps between its scans', async () => {
  await send(160, 'receipt', [A], scannedAt(150));
  const [{ eventTime }] = await standingRecords();
  assert.equal(Date.parse(eventTime), timeOf(90));
});
