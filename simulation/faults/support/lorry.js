import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { timed } from '../../../bench/support/measure.js';
import { LOCATIONS } from '../../../server/demo/sample.js';
import { eventBody, sscc } from '../../../server/ledger/testing/events.js';
import { palletPackings } from '../../support/workloads.js';
import { enrolClient, send } from './client.js';

const [FACTORY_OPERATOR, DISTRIBUTION_OPERATOR] = [2, 3];
const PAUSE_MS = 50;

/** The time that each `request` took, one after another until `work` ends. */
async function repeatDuring(work, request) {
  let isOver = false;
  const end = () => (isOver = true);
  work.then(end, end);
  const waits = [];
  while (!isOver) {
    waits.push(await timed(async () => assert.equal(await request(), 200)));
    await sleep(PAUSE_MS);
  }
  return waits;
}

/**
 * The factory packs pallets and ships them to the warehouse by their labels,
 * while a phone at a third site pulls and uploads. Gives the milliseconds of
 * `packing` and `shipping`, and of each of that phone's `pulls` and `uploads`.
 */
export async function shipLorry(deployment, server, { palletCount, ...size }) {
  const enrol = operator =>
    enrolClient(deployment, server, `phone-${operator}`, operator);
  const factory = await enrol(FACTORY_OPERATOR);
  const other = await enrol(DISTRIBUTION_OPERATOR);
  function post(event) {
    const body = Buffer.from(JSON.stringify(event));
    return timed(async () => assert.equal(await factory.upload(body), 200));
  }
  const pull = () =>
    send(`${server.url}/stock`, '', { method: 'GET', token: other.token });

  const pallets = Array.from({ length: palletCount }, (_, at) => sscc(at));
  let packing = 0;
  for (const { body } of palletPackings(factory.session, pallets, size)) {
    packing += await post(body);
  }
  const to = LOCATIONS.warehouse.gln;
  const shipment = post(
    eventBody(factory.session, 'shipment', pallets, { to }),
  );
  const [shipping, pulls, uploads] = await Promise.all([
    shipment,
    repeatDuring(shipment, async () => (await pull()).status),
    repeatDuring(shipment, () => other.upload(other.receiptOf(1))),
  ]);
  return { packing, shipping, pulls, uploads };
}
