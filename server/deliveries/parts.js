import { v7 as timeOrderedUuid } from 'uuid';
import { isSscc } from '../../core/index.js';

// A delivery goes into the ledger in parts, one event and one transaction each,
// so that its size bounds neither memory nor how long phones wait.
export const PART_SIZE = 5000;

// Steps of one time are taken in the order of their events' ids. These ids put
// a delivery's parts in order, and a corrected delivery after the one before it.
export const partIdOf = (deliveryId, number) =>
  deliveryId.slice(0, -4) + number.toString(16).padStart(4, '0');

/** Also the id of its first part. */
export const newDeliveryId = () => partIdOf(timeOrderedUuid(), 0);

/** By key, 'case' or 'pallet' for each code whose contents the file gives. */
export function levelsOf({ keys, parentKeys }) {
  const levels = new Map();
  keys.forEach((key, at) => {
    const holds = parentKeys[at + 1] === key;
    if (holds) {
      levels.set(key, 'case');
    }
    if (parentKeys[at] && (holds || isSscc(key))) {
      levels.set(parentKeys[at], 'pallet');
    }
  });
  return levels;
}

function commissioningsOf({ keys, labels }, start, end) {
  const groups = new Map();
  for (let at = start; at < end; at += 1) {
    const { commissioning } = labels[at];
    if (commissioning && !groups.has(commissioning)) {
      const { time, facts } = commissioning;
      groups.set(commissioning, {
        eventTime: Math.floor(time),
        tzOffset: facts.tzOffset ?? '+00:00',
        readPoint: facts.readPoint ?? null,
        bizLocation: facts.bizLocation ?? null,
        lot: facts.label?.lot ?? null,
        expiry: facts.label?.expiry ?? null,
        keys: [],
      });
    }
    groups.get(commissioning)?.keys.push(keys[at]);
  }
  return Array.from(groups.values());
}

/**
 * Cuts a shipment between outermost codes where it can. A part that carries on
 * a tree has the number of the part that began it as `firstOfTree`.
 */
export function* partsOf(shipment, levels) {
  const { keys, parentKeys, labels } = shipment;
  let firstOfTree = 0;
  for (let start = 0, number = 0; start < keys.length; number += 1) {
    let end = Math.min(start + PART_SIZE, keys.length);
    const boundary = parentKeys.slice(start, end + 1).lastIndexOf(null);
    if (end < keys.length && boundary > 0) {
      end = start + boundary;
    }
    firstOfTree = parentKeys[start] ? firstOfTree : number;
    const codes = [];
    for (let at = start; at < end; at += 1) {
      const { lot, expiry } = labels[at];
      codes.push([keys[at], parentKeys[at], levels.get(keys[at]), lot, expiry]);
    }
    yield {
      number,
      firstOfTree,
      codes: JSON.stringify(codes),
      commissionings: JSON.stringify(commissioningsOf(shipment, start, end)),
    };
    start = end;
  }
}

/** A part's codes, as the ledger takes an event's. */
export const codesOf = (part, scannedAt) =>
  JSON.parse(part.codes).map(([key, parentKey, level, lot, expiry]) => ({
    key,
    raw: '',
    parentKey,
    level,
    lot,
    expiry,
    scannedAt,
    manual: false,
  }));

/** The ids of the events that go with one: all parts of its delivery, or else itself alone. */
export async function eventIdsWith({ db }, tenantId, id) {
  const parts = db.selectFrom('deliveryParts').where('tenantId', '=', tenantId);
  const rows = await parts
    .select('id')
    .where('deliveryId', '=', parts.select('deliveryId').where('id', '=', id))
    .where('codes', 'is', null)
    .orderBy('number')
    .execute();
  return rows.length > 0 ? rows.map(row => row.id) : [id];
}
