import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { counted } from '../../../core/counted.js';
import { MAX_NESTING } from '../../../core/limits.js';
import { pastLimit } from './faults.js';
import { MAX_FILE_CODES, MAX_FILE_DELIVERIES } from './limits.js';
import { LOOSE, Packing, tooDeep } from './packing.js';
import { eventDigestOf, headingOf, listedIn } from './shippingEvents.js';

// Goods may be shipped twice in a file: to a depot, and from there to us.
const MAX_SHIPPED = 2 * MAX_FILE_CODES;

// How many codes are handled before other requests are served.
const CODES_BETWEEN_PAUSES = 20000;

const NO_LABEL = Object.freeze({});

/** Follows a file's events. Its methods are the effects that an event can have. */
class Goods {
  constructor({ codes, ignored, sender }) {
    this.codes = codes;
    this.ignored = ignored;
    this.sender = sender;
    this.packing = new Packing(codes);
    this.labels = codes.keys.map(
      (_, code) => codes.labels.get(code) ?? NO_LABEL,
    );
    this.shipments = new Map();
    this.lastShipments = codes.keys.map(() => null);
    this.shippedCount = 0;
  }

  label(codes, change) {
    const changed = new Map();
    for (const code of codes) {
      const label = this.labels[code];
      if (!changed.has(label)) {
        changed.set(label, { ...label, ...change });
      }
      this.labels[code] = changed.get(label);
    }
  }

  commission({ codes, time, facts }) {
    this.label(codes, { commissioning: { time, facts } });
  }

  decommission({ codes }) {
    codes.forEach(code => this.packing.takeOut(code));
  }

  pack(event) {
    this.packing.pack(event);
  }

  unpack(event) {
    this.packing.unpack(event);
  }

  /** Shipping events with the same numbers and parties, one for each pallet say, are one shipment. */
  shipmentFor(event) {
    const heading = headingOf(event, this.sender);
    const { identity } = heading;
    if (!this.shipments.has(identity)) {
      if (this.shipments.size === MAX_FILE_DELIVERIES) {
        throw pastLimit(counted(MAX_FILE_DELIVERIES, 'shipment'), event.line);
      }
      this.shipments.set(identity, {
        ...heading,
        line: event.line,
        isShippedOn: false,
        eventDigests: [],
        codes: [],
        parents: [],
        labels: [],
        cancelled: new Map(),
      });
    }
    return this.shipments.get(identity);
  }

  byKey(codes) {
    const { keys } = this.codes;
    return codes.sort((a, b) => (keys[a] < keys[b] ? -1 : 1));
  }

  /** Adds a code to a shipment as it stands now, and then what it holds. */
  load(shipment, code, parent, depth, line) {
    if (depth > MAX_NESTING) {
      throw tooDeep(line);
    }
    if (++this.shippedCount > MAX_SHIPPED) {
      throw pastLimit(counted(MAX_SHIPPED, 'shipped code'), line);
    }
    const earlier = this.lastShipments[code];
    if (earlier && earlier !== shipment) {
      earlier.isShippedOn = true;
    }
    this.lastShipments[code] = shipment;
    // Goods in a crate that has no SSCC belong to whatever holds the crate.
    const isUsable = !this.codes.unusable.has(code);
    if (earlier !== shipment && isUsable) {
      shipment.codes.push(code);
      shipment.parents.push(parent);
      shipment.labels.push(this.labels[code]);
    } else if (earlier !== shipment) {
      const { keys, unusable } = this.codes;
      this.ignored.note('unusable_code', unusable.get(code), keys[code]);
    }
    if (this.packing.hasChildren(code)) {
      for (const child of this.byKey(this.packing.childrenOf(code))) {
        this.load(shipment, child, isUsable ? code : parent, depth + 1, line);
      }
    }
  }

  async ship(event) {
    const { packing } = this;
    const { line } = event;
    const shipment = this.shipmentFor(event);
    shipment.eventDigests.push(eventDigestOf(event, this.codes));
    const listed = new Set(listedIn(event));
    const outermost = Array.from(listed).filter(
      code => !packing.ancestorsOf(code, line).some(above => listed.has(above)),
    );
    let pauseAt = this.shippedCount + CODES_BETWEEN_PAUSES;
    for (const code of this.byKey(outermost)) {
      packing.takeOut(code);
      this.load(shipment, code, LOOSE, 1, line);
      if (this.shippedCount > pauseAt) {
        pauseAt = this.shippedCount + CODES_BETWEEN_PAUSES;
        await yieldToEventLoop();
      }
    }
  }

  cancelShipping(event) {
    const pending = listedIn(event).slice();
    if (!pending.some(code => this.lastShipments[code])) {
      this.ignored.note(
        'earlier_shipping_voided',
        event.line,
        headingOf(event, this.sender).docNumber,
      );
    }
    while (pending.length > 0) {
      const code = pending.pop();
      const shipment = this.lastShipments[code];
      if (shipment) {
        // The code may yet join the same shipment again, further on.
        shipment.cancelled.set(code, shipment.codes.length);
        this.lastShipments[code] = null;
        this.ignored.note('shipping_voided', event.line, this.codes.keys[code]);
        this.packing.childrenOf(code).forEach(child => pending.push(child));
      }
    }
  }
}

/** Turns a shipment's numbers into keys, less what was cancelled. */
function finished({ codes, parents, labels, cancelled, ...shipment }, keys) {
  const contents = { keys: [], parentKeys: [], labels: [] };
  const isCancelled = (code, at) => at < (cancelled.get(code) ?? 0);
  codes.forEach((code, at) => {
    if (!isCancelled(code, at)) {
      const isLoose = parents[at] === LOOSE || isCancelled(parents[at], at);
      contents.keys.push(keys[code]);
      contents.parentKeys.push(isLoose ? null : keys[parents[at]]);
      contents.labels.push(labels[at]);
    }
  });
  return { ...shipment, ...contents };
}

/**
 * What a file ships, as it stood at shipping. Each shipment has its `headingOf`,
 * the `eventDigests` of its shipping events, and three lists of one length: `keys`,
 * `parentKeys` and `labels`, which are `{ lot, expiry, commissioning }`. A container
 * comes just before its contents, and its children are in the order of their keys.
 */
export async function shipmentsOf(events, file) {
  const goods = new Goods(file);
  let handled = 0;
  // The sort is stable, so events of one time keep their places in the file.
  for (const event of events.sort((a, b) => a.time - b.time)) {
    const { codes, facts, namedLabels } = event;
    if (facts.label) {
      goods.label(codes, facts.label);
    }
    namedLabels.forEach(named => goods.label(named.codes, named.label));
    for (const effect of facts.effects) {
      await goods[effect](event);
    }
    handled += codes.length + 1;
    if (handled > CODES_BETWEEN_PAUSES) {
      handled = 0;
      await yieldToEventLoop();
    }
  }
  return Array.from(goods.shipments.values(), shipment =>
    finished(shipment, file.codes.keys),
  );
}
