const SHIPPING = {
  type: 'ObjectEvent',
  action: 'OBSERVE',
  bizStep: 'shipping',
  disposition: 'in_transit',
  staysHere: false,
  documentType: 'desadv',
};

/**
 * All that differs among the operations.
 *
 * counterpart       which of the event's two GLNs is the other party's
 * fields            Preparation's template: each control is required or optional
 * effect            which step functions act on the scanned codes
 * ships             the goods go to the counterpart, who can be sent a file of them
 * wereShipped       the goods are ones that the company has sent out
 * isFinal           only a void undoes it
 * onlyCounts        it changes no stock
 * refusesDestroyed  the phone does not take a destroyed code
 * hasParent         the first scan is a container, and the rest are its children
 * packs, unpacks    the children go into that container, or come out of it
 * offersEmpty       when Review asks whether a container holds its recorded contents
 * byOffice          the server makes it, and it is none of an operator's seven
 * announces         each code names its own container, and belongs to `deliveryId`
 */
export const OPERATIONS = {
  receipt: {
    prefix: 'RCV',
    counterpart: 'sourceGln',
    fields: {
      counterpart: 'required',
      delivery: 'optional',
      pickList: 'optional',
    },
    effect: 'receive',
    refusesDestroyed: true,
    offersEmpty: 'unlessInbound',
    epcis: {
      type: 'ObjectEvent',
      action: 'OBSERVE',
      bizStep: 'receiving',
      disposition: 'in_progress',
      staysHere: true,
      documentType: 'recadv',
    },
  },
  shipment: {
    prefix: 'SHP',
    counterpart: 'destGln',
    fields: {
      counterpart: 'required',
      orderNumber: 'optional',
      pickList: 'optional',
    },
    effect: 'ship',
    ships: true,
    epcis: SHIPPING,
  },
  aggregation: {
    prefix: 'AGG',
    fields: { pickList: 'optional' },
    effect: 'pack',
    refusesDestroyed: true,
    hasParent: true,
    packs: true,
    epcis: {
      type: 'AggregationEvent',
      action: 'ADD',
      bizStep: 'packing',
      disposition: 'in_progress',
      staysHere: true,
    },
  },
  disaggregation: {
    prefix: 'DIS',
    fields: {},
    effect: 'unpack',
    hasParent: true,
    unpacks: true,
    refusesDestroyed: true,
    epcis: {
      type: 'AggregationEvent',
      action: 'DELETE',
      bizStep: 'unpacking',
      disposition: 'in_progress',
      staysHere: true,
    },
  },
  return: {
    prefix: 'RET',
    counterpart: 'sourceGln',
    fields: {
      counterpart: 'required',
      reason: 'optional',
      pickList: 'optional',
    },
    reasons: ['damaged', 'wrong_goods', 'not_needed', 'recall'],
    effect: 'receive',
    refusesDestroyed: true,
    wereShipped: true,
    offersEmpty: 'always',
    epcis: {
      type: 'ObjectEvent',
      action: 'OBSERVE',
      bizStep: 'receiving',
      disposition: 'returned',
      staysHere: true,
      documentType: 'recadv',
    },
  },
  destruction: {
    prefix: 'DES',
    fields: { reason: 'optional' },
    reasons: ['damaged', 'expired', 'recall'],
    effect: 'destroy',
    isFinal: true,
    refusesDestroyed: true,
    offersEmpty: 'always',
    epcis: {
      type: 'ObjectEvent',
      action: 'DELETE',
      bizStep: 'destroying',
      disposition: 'destroyed',
      staysHere: false,
    },
  },
  inventory: {
    prefix: 'INV',
    fields: { count: 'required' },
    effect: 'count',
    onlyCounts: true,
    epcis: {
      type: 'ObjectEvent',
      action: 'OBSERVE',
      bizStep: 'cycle_counting',
      staysHere: true,
    },
  },
  // A supplier's shipment to one of our sites, from its file.
  delivery: {
    byOffice: true,
    counterpart: 'destGln',
    effect: 'announce',
    announces: true,
    epcis: SHIPPING,
  },
  write_off: { byOffice: true, counterpart: 'sourceGln', effect: 'writeOff' },
};

/** An operator's seven. */
export const OPERATION_NAMES = Object.keys(OPERATIONS).filter(
  op => !OPERATIONS[op].byOffice,
);

/** Which of an event's two GLNs names the site where it was scanned. */
export const siteField = op =>
  OPERATIONS[op].counterpart === 'sourceGln' ? 'destGln' : 'sourceGln';

/** Where the goods come from and where they go. */
export function routeOf({ op, siteGln, counterpartGln }) {
  const { counterpart } = OPERATIONS[op];
  return {
    [siteField(op)]: siteGln,
    ...(counterpart && { [counterpart]: counterpartGln }),
  };
}
