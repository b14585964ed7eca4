import { folded } from '../../core/folded.js';
import { MAX_DOC_NUMBER_LENGTH } from '../../core/limits.js';
import { OPERATION_NAMES, OPERATIONS } from '../../core/operations.js';
import { invalid } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { readGln, readGtin, readName, readQuantity } from '../input/values.js';

const MAX_PICK_LINES = 1000;

const PICKING_OPS = OPERATION_NAMES.filter(
  op => OPERATIONS[op].fields.pickList,
);

const SPANISH_OPS = new Map([
  ['recepcion', 'receipt'],
  ['envio', 'shipment'],
  ['expedicion', 'shipment'],
  ['devolucion', 'return'],
  ['agregacion', 'aggregation'],
]);

export function placesByName(places) {
  const named = new Map();
  for (const place of places) {
    const name = folded(place.name);
    named.set(name, [...(named.get(name) ?? []), place]);
  }
  return named;
}

/** One of `places`, each a `kind` of thing, by its name; or any place by its GLN. */
function readPlace(field, text, places, kind) {
  const name = folded(text);
  const named = places.get(name) ?? [];
  if (named.length > 1) {
    throw invalid(
      `More than one ${kind} is named ${quoted(text)}: give the GLN.`,
      field,
    );
  }
  if (named.length === 0 && /\p{L}{2}/u.test(name)) {
    throw invalid(`No ${kind} is named ${quoted(text)}.`, field);
  }
  return named[0]?.gln ?? readGln(field, text);
}

function readOrderNumber(text, op) {
  if (text.trim() === '') {
    return null;
  }
  if (!OPERATIONS[op].fields.orderNumber) {
    throw invalid('Only a shipment has an order number.', 'orderNumber');
  }
  if (text.trim().length > MAX_DOC_NUMBER_LENGTH) {
    throw invalid(
      `An order number has ${MAX_DOC_NUMBER_LENGTH} characters at most.`,
      'orderNumber',
    );
  }
  return readName('orderNumber', text);
}

export function readHeading(
  { counterpart = '', orderNumber = '', ...texts },
  { locations, locationsByName, counterpartsByName },
) {
  const name = readName('name', texts.name);
  const word = folded(texts.op);
  const op = SPANISH_OPS.get(word) ?? word;
  if (!PICKING_OPS.includes(op)) {
    throw invalid(
      `Operation ${quoted(texts.op)} must be one of ${PICKING_OPS.join(', ')}.`,
      'op',
    );
  }
  const gln = readPlace(
    'location',
    texts.location,
    locationsByName,
    'location',
  );
  const location = locations.find(place => place.gln === gln);
  if (!location) {
    throw invalid(`None of your locations has GLN ${gln}.`, 'location');
  }
  const counterpartGln = counterpart.trim()
    ? readPlace(
        'counterpart',
        counterpart,
        counterpartsByName,
        'location or partner',
      )
    : null;
  if (counterpartGln && !OPERATIONS[op].counterpart) {
    throw invalid(`An ${op} has no counterpart.`, 'counterpart');
  }
  if (counterpartGln === gln) {
    throw invalid('The counterpart must be another location.', 'counterpart');
  }
  return {
    name,
    op,
    locationId: location.id,
    counterpartGln,
    orderNumber: readOrderNumber(orderNumber, op),
  };
}

export function readLine(field, texts, { owners }) {
  const gtin = readGtin(`${field}.gtin`, texts.gtin);
  return {
    gtin: owners.get(gtin)?.gtin ?? gtin,
    expectedQty: readQuantity(`${field}.quantity`, texts.quantity),
  };
}

export function addLine(field, lines, line) {
  if (lines.some(({ gtin }) => gtin === line.gtin)) {
    throw invalid(
      `Product ${line.gtin} is on this list twice: give one total.`,
      `${field}.gtin`,
    );
  }
  if (lines.length === MAX_PICK_LINES) {
    throw invalid(
      `A list has ${MAX_PICK_LINES} lines at most.`,
      `${field}.gtin`,
    );
  }
  lines.push(line);
}
