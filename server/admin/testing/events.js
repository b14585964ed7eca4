import { eventBody, item, sscc } from '../../ledger/testing/events.js';
import { postEvent, succeeded } from '../../testing/index.js';

export const PALLET = sscc(22);
export const ITEM = item('A/1%2?');
export const STRAY = item('B7', 1);

let lastTime = 0;

/** Uploads an event from `phone`, an enrolment's reply, later than the one before. */
export async function sendEvent(server, phone, { op, keys, ...options }) {
  lastTime = Math.max(lastTime + 2, Date.now());
  const body = eventBody(phone, op, keys, {
    at: lastTime,
    label: () => ({ scannedAt: new Date(lastTime - 1).toISOString() }),
    ...options,
  });
  await succeeded(postEvent(server, phone, body));
}

/** The factory packs a pallet and ships it with a stray item; the warehouse receives it. */
export async function movePallet(server, factory, warehouse) {
  await sendEvent(server, factory, {
    op: 'aggregation',
    docNumber: 'AGG-1',
    parent: PALLET,
    keys: [ITEM],
  });
  await sendEvent(server, factory, {
    op: 'shipment',
    docNumber: 'SHP-1',
    to: warehouse.location.gln,
    keys: [PALLET, STRAY],
  });
  await sendEvent(server, warehouse, {
    op: 'receipt',
    docNumber: '<b>RCV-1</b>',
    to: factory.location.gln,
    keys: [PALLET],
  });
}
