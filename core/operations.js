/**
 * All that differs among the seven operations.
 *
 * counterpart  which of the event's two GLNs is the other party's
 * fields       Preparation's template: each control is required or optional
 * effect       what the stock function does with the scanned codes
 * hasParent    the first scan is a container, and the rest are its children
 * offersEmpty  Review asks whether a container really holds its recorded contents
 */
export const OPERATIONS = {
  receipt: {
    prefix: 'RCV',
    counterpart: 'sourceGln',
    fields: { counterpart: 'required', pickList: 'optional' },
    effect: 'receive',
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
    fields: { counterpart: 'required', pickList: 'optional' },
    effect: 'ship',
    epcis: {
      type: 'ObjectEvent',
      action: 'OBSERVE',
      bizStep: 'shipping',
      disposition: 'in_transit',
      staysHere: false,
      documentType: 'desadv',
    },
  },
  aggregation: {
    prefix: 'AGG',
    fields: { pickList: 'optional' },
    effect: 'pack',
    hasParent: true,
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
    offersEmpty: true,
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
    offersEmpty: true,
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
    fields: {},
    effect: 'count',
    epcis: {
      type: 'ObjectEvent',
      action: 'OBSERVE',
      bizStep: 'cycle_counting',
      staysHere: true,
    },
  },
};

export const OPERATION_NAMES = Object.keys(OPERATIONS);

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
