import { chunksOf } from '../chunks.js';
import { basicsOf, transferOf } from '../epcis/events.js';
import { epcUri } from '../gs1/index.js';
import { OPERATIONS } from '../operations.js';

const MAX_COMMISSIONED_TOGETHER = 5000;

const TERMS = {
  commissioning: {
    type: 'ObjectEvent',
    action: 'ADD',
    bizStep: 'commissioning',
    disposition: 'active',
    staysHere: true,
  },
  packing: OPERATIONS.aggregation.epcis,
  shipping: OPERATIONS.shipment.epcis,
};
const KINDS = Object.keys(TERMS);

/** Whether we know a lot or an expiry that no commissioning event gives. */
export const lacksCommissioning = ({ lot, expiry, commissioning }) =>
  Boolean((lot && !commissioning?.lot) || (expiry && !commissioning?.expiry));

function addTo(groups, name, code) {
  if (!groups.has(name)) {
    groups.set(name, []);
  }
  groups.get(name).push(code);
}

const recordOf = (kind, codes, facts) => ({
  ...facts,
  kind,
  codes,
  codeCount: codes.length,
});

/**
 * What a customer is told of a shipment. It is made from the shipped codes
 * alone, so it cannot name any other. `outermost` are trees of:
 *
 * key, lot, expiry, children
 * packedAt, packedBy  when it went into its container, and `{ siteGln, tzOffset }`
 * commissioning       `{ time, tzOffset, lot, expiry }` and a place, if known.
 *                     Codes that were commissioned together share this object
 *
 * A container has one packing, dated when the last thing went in at any depth.
 */
export function* shipmentRecordsOf(event, outermost) {
  const commissioned = new Map();

  /** Returns the code that was packed last, among these and their contents. */
  function* packingsIn(codes) {
    let last = codes[0];
    for (const code of codes) {
      let latest = code;
      if (code.children.length > 0) {
        const inside = yield* packingsIn(code.children);
        const { siteGln, tzOffset } = inside.packedBy;
        const facts = {
          parent: code,
          time: inside.packedAt,
          siteGln,
          tzOffset,
        };
        yield recordOf('packing', code.children, facts);
        latest = inside.packedAt > code.packedAt ? inside : code;
      }
      if (code.commissioning) {
        addTo(commissioned, code.commissioning, code);
      }
      last = latest.packedAt > last.packedAt ? latest : last;
    }
    return last;
  }

  yield* packingsIn(outermost);
  for (const [commissioning, codes] of commissioned) {
    for (const some of chunksOf(codes, MAX_COMMISSIONED_TOGETHER)) {
      yield recordOf('commissioning', some, commissioning);
    }
  }
  if (outermost.length > 0) {
    const { leftAt: time, siteGln, tzOffset } = event;
    yield recordOf('shipping', outermost, { time, siteGln, tzOffset });
  }
}

/** At one time, inner containers keep their place before outer ones. */
export const byRecordOrder = (a, b) =>
  a.time - b.time || KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind);

/** The codes whose lot and expiry a record gives in our own namespace, by lot. */
export function lotsOf({ kind, codes }) {
  const groups = new Map();
  if (kind !== 'commissioning') {
    codes
      .filter(lacksCommissioning)
      .forEach(code => addTo(groups, `${code.expiry} ${code.lot}`, code));
  }
  return Array.from(groups.values(), alike => ({
    lot: alike[0].lot,
    expiry: alike[0].expiry,
    keys: alike.map(code => code.key),
  }));
}

/** One of a shipment's records, with its `id`, as an EPCIS 2.0 event. */
export function shipmentEventOf(event, record, prefixes) {
  const { kind, parent, codes, lot, expiry } = record;
  const keys = codes.map(code => code.key);
  const lots = lotsOf(record).map(group => ({
    'sct:lot': group.lot,
    'sct:expiry': group.expiry,
    'sct:epc': group.keys.map(key => epcUri(key, prefixes)),
  }));
  return {
    ...basicsOf(
      TERMS[kind],
      { ...record, parentKey: parent?.key, keys },
      prefixes,
    ),
    ...(record.readPoint && { readPoint: { id: record.readPoint } }),
    ...(record.bizLocation && { bizLocation: { id: record.bizLocation } }),
    ...((lot ?? expiry) && {
      ilmd: { 'cbvmda:lotNumber': lot, 'cbvmda:itemExpirationDate': expiry },
    }),
    ...(kind === 'shipping' && {
      ...transferOf(event, prefixes),
      'sct:docNumber': event.docNumber,
    }),
    'sct:partOf': `urn:uuid:${event.id}`,
    ...(lots.length > 0 && { 'sct:lots': lots }),
  };
}
