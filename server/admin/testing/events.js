import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { epcUri, isSscc, labelOf } from '../../../core/gs1/index.js';
import { routeOf } from '../../../core/operations.js';
import { call } from '../../testing/index.js';

let lastTime = 0;

/** Uploads an event from `phone`, an enrolment's reply, and returns its id. */
export async function sendEvent(
  server,
  phone,
  { keys, parentKey, counterpartGln, ...fields },
) {
  lastTime = Math.max(lastTime + 1, Date.now());
  const time = new Date(lastTime).toISOString();
  const { status, body } = await call(server, 'POST', '/events', {
    token: phone.accessToken,
    body: {
      id: randomUUID(),
      userId: phone.user.id,
      createdAt: time,
      eventTime: time,
      tzOffset: '+00:00',
      ...routeOf({
        op: fields.op,
        siteGln: phone.location.gln,
        counterpartGln,
      }),
      parentCode: parentKey && epcUri(parentKey, []),
      codes: keys.map(key => ({
        id: randomUUID(),
        code: epcUri(key, []),
        raw: labelOf(key),
        level: isSscc(key) ? 'pallet' : 'item',
        scannedAt: time,
        manual: false,
      })),
      ...fields,
    },
  });
  assert.equal(status, 200, body.error);
  return body.id;
}

export const PALLET = '00395212340000000229';
export const ITEM = '010952114100101121A/1%2?';
export const STRAY = '010952114100102821B7';

/** The factory packs and ships a pallet, with one unknown item, and the warehouse receives it. */
export async function movePallet(server, factory, warehouse) {
  await sendEvent(server, factory, {
    op: 'aggregation',
    docNumber: 'AGG-1',
    parentKey: PALLET,
    keys: [ITEM],
  });
  await sendEvent(server, factory, {
    op: 'shipment',
    docNumber: 'SHP-1',
    counterpartGln: warehouse.location.gln,
    keys: [PALLET, STRAY],
  });
  await sendEvent(server, warehouse, {
    op: 'receipt',
    docNumber: '<b>RCV-1</b>',
    counterpartGln: factory.location.gln,
    keys: [PALLET],
  });
}
