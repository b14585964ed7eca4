import { folded } from '../../../core/folded.js';
import { OPERATION_NAMES, OPERATIONS } from '../../../core/operations.js';
import { invalid } from '../../errors.js';
import { MAX_PICK_LINES } from '../limits.js';
import { quoted } from '../quoted.js';
import { readGln, readGtin, readName, readQuantity } from '../values.js';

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

/** A place is given by its GLN or, for one of the company's own, its name. */
function readPlace(field, text, locations) {
  const name = folded(text);
  const named = locations.filter(place => folded(place.name) === name);
  if (named.length > 1) {
    throw invalid(
      `Several locations are named ${quoted(text)}: give the GLN.`,
      field,
    );
  }
  if (named.length === 0 && /\p{L}{2}/u.test(name)) {
    throw invalid(`No location is named ${quoted(text)}.`, field);
  }
  return named[0]?.gln ?? readGln(field, text);
}

export function readHeading({ counterpart = '', ...texts }, { locations }) {
  const name = readName('name', texts.name);
  const word = folded(texts.op);
  const op = SPANISH_OPS.get(word) ?? word;
  if (!PICKING_OPS.includes(op)) {
    throw invalid(
      `Operation ${quoted(texts.op)} must be one of ${PICKING_OPS.join(', ')}.`,
      'op',
    );
  }
  const gln = readPlace('location', texts.location, locations);
  const location = locations.find(place => place.gln === gln);
  if (!location) {
    throw invalid(`None of your locations has GLN ${gln}.`, 'location');
  }
  const counterpartGln = counterpart.trim()
    ? readPlace('counterpart', counterpart, locations)
    : null;
  if (counterpartGln && !OPERATIONS[op].counterpart) {
    throw invalid(`An ${op} has no counterpart.`, 'counterpart');
  }
  if (counterpartGln === gln) {
    throw invalid('The counterpart must be another location.', 'counterpart');
  }
  return { name, op, locationId: location.id, counterpartGln };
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
