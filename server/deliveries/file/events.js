import { shortened } from '../../input/quoted.js';
import { brokenFile } from './faults.js';
import { nodesIn, textIn } from './outline.js';
import {
  dayOf,
  glnOf,
  isZoneOffset,
  numberOf,
  timeOf,
  wordOf,
} from './values.js';

const MAX_LOT_LENGTH = 20;
const ACTIONS = ['ADD', 'OBSERVE', 'DELETE'];
const SHIPPING_STEPS = ['shipping', 'departing'];
const TYPES_WITH_ACTION = [
  'ObjectEvent',
  'AggregationEvent',
  'TransactionEvent',
];
const NONE = Object.freeze([]);

function wrongValue(name, text, expected, line) {
  return brokenFile(
    text === undefined
      ? `This event has no ${name}.`
      : `This event's ${name}, "${shortened(text)}", is not ${expected}.`,
    line,
  );
}

/** `{ lot, expiry }` as GS1 or this product names them, if there is either. */
function labelIn(node, line, { ignored, details }) {
  let lot = textIn(node, 'lotNumber') ?? textIn(node, 'sct:lot');
  if (lot?.length > MAX_LOT_LENGTH) {
    ignored.note('long_lot', line, lot);
    lot = undefined;
  }
  const date = textIn(node, 'itemExpirationDate') ?? textIn(node, 'sct:expiry');
  const expiry = date && dayOf(date);
  if (date && !expiry) {
    throw wrongValue('expiry date', date, 'a date such as 2030-06-30', line);
  }
  return (lot || expiry) && details.shared({ lot, expiry }, line);
}

/** Another installation of this product gives lots for codes by name. */
function namedLabelsIn(node, line, file) {
  return [...nodesIn(node, 'sct:lots'), ...nodesIn(node, 'sct:scans')]
    .map(group => ({
      label: labelIn(group, line, file),
      codes: group['sct:epc'],
    }))
    .filter(({ label, codes }) => label && codes);
}

function placeIn(node, name) {
  const [place] = nodesIn(node, name);
  return textIn(place, 'id') ?? textIn(place, name);
}

/** `[{ type, value }]` of an event's sources, destinations or documents. */
const typedIn = (node, name, valueOf) =>
  nodesIn(node, name)
    .map(each => ({
      type: wordOf(textIn(each, 'type')),
      value: valueOf(textIn(each, name) ?? ''),
    }))
    .filter(({ value }) => value);

/** What an event does to goods, as names from `shipments.js`. */
function effectsOf({ type, action, bizStep }, hasParent) {
  const isObject = type === 'ObjectEvent';
  const isAggregation = type === 'AggregationEvent' && hasParent;
  const isDeletion = action === 'DELETE';
  const hasAction = TYPES_WITH_ACTION.includes(type);
  return [
    ((isObject && action === 'ADD') || type === 'TransformationEvent') &&
      'commission',
    isAggregation && (isDeletion ? 'unpack' : 'pack'),
    isObject && isDeletion && 'decommission',
    hasAction && !isDeletion && SHIPPING_STEPS.includes(bizStep) && 'ship',
    hasAction && bizStep === 'void_shipping' && 'cancelShipping',
  ].filter(Boolean);
}

function factsOf(node, line, file) {
  const type = textIn(node, 'type')?.replace(/^epcis:/, '');
  const action = textIn(node, 'action')?.toUpperCase();
  if (!type) {
    throw wrongValue('type', type, '', line);
  }
  if (TYPES_WITH_ACTION.includes(type) && !ACTIONS.includes(action)) {
    throw wrongValue('action', action, 'ADD, OBSERVE or DELETE', line);
  }
  if (type === 'AggregationEvent' && action !== 'OBSERVE' && !node.parentID) {
    throw wrongValue('parentID', undefined, '', line);
  }
  const bizStep = wordOf(textIn(node, 'bizStep'));
  const zoneOffset = textIn(node, 'eventTimeZoneOffset');
  const hasOwnLabel = type === 'ObjectEvent' || type === 'TransformationEvent';
  return {
    type,
    action,
    bizStep,
    effects: effectsOf({ type, action, bizStep }, Boolean(node.parentID)),
    disposition: wordOf(textIn(node, 'disposition')),
    tzOffset: isZoneOffset(zoneOffset) ? zoneOffset : undefined,
    readPoint: placeIn(node, 'readPoint'),
    bizLocation: placeIn(node, 'bizLocation'),
    label: hasOwnLabel ? labelIn(node, line, file) : undefined,
    docNumber: textIn(node, 'sct:docNumber'),
    documents: typedIn(node, 'bizTransaction', numberOf),
    sources: typedIn(node, 'source', glnOf),
    destinations: typedIn(node, 'destination', glnOf),
  };
}

/**
 * What is kept of one event's node, or undefined if it does not bear on a
 * delivery. Codes are numbers from the file's CodeTable, and `facts` is shared
 * among events that differ only in time and codes.
 */
export function readEvent(node, line, file) {
  const facts = factsOf(node, line, file);
  const namedLabels = namedLabelsIn(node, line, file);
  if (facts.effects.length + namedLabels.length === 0 && !facts.label) {
    const { type, bizStep = '' } = facts;
    file.ignored.note('other_event', line, `${type} ${bizStep}`);
    return undefined;
  }
  const timeText = textIn(node, 'eventTime');
  const time = timeOf(timeText, facts.tzOffset);
  if (Number.isNaN(time)) {
    const expected = 'a time such as 2030-06-30T08:00:00Z';
    throw wrongValue('eventTime', timeText, expected, line);
  }
  const quantities = nodesIn(node, 'quantityElement');
  quantities.forEach(each =>
    file.ignored.note('quantity', line, textIn(each, 'epcClass')),
  );
  const id = textIn(node, 'eventID');
  return {
    line,
    time,
    id: id && file.details.single(id, line),
    isInError: Boolean(node.errorDeclaration),
    parent: node.parentID?.[0],
    // A copy has none of the spare room of a list that grew.
    codes: node.epc?.slice() ?? NONE,
    hasQuantities: quantities.length > 0,
    namedLabels: namedLabels.length > 0 ? namedLabels : NONE,
    facts: file.details.shared(facts, line),
  };
}
