import { isGln } from '../gs1/index.js';
import {
  MAX_DOC_NUMBER_LENGTH,
  MAX_PICK_QUANTITY,
  MAX_REASON_LENGTH,
} from '../limits.js';
import { OPERATIONS } from '../operations.js';

const RECENT_COUNTERPARTS = 5;

function counterpartProblem({ op, counterpartGln, siteGln }) {
  if (!OPERATIONS[op].counterpart) {
    return undefined;
  }
  if (!counterpartGln) {
    return 'required';
  }
  if (!isGln(counterpartGln)) {
    return /^\d{13}$/.test(counterpartGln) ? 'check_digit' : 'not_gln';
  }
  return counterpartGln === siteGln ? 'same_site' : undefined;
}

const lengthProblem = (text, most) =>
  text?.length > most ? 'too_long' : undefined;

export const isQuantity = quantity =>
  Number.isInteger(quantity) && quantity > 0 && quantity <= MAX_PICK_QUANTITY;

/** What is wrong with each field of Preparation; empty when scanning may start. */
export function preparationProblems(event) {
  const problems = {
    docNumber: event.docNumber.trim()
      ? lengthProblem(event.docNumber, MAX_DOC_NUMBER_LENGTH)
      : 'required',
    counterpart: counterpartProblem(event),
    orderNumber: lengthProblem(event.orderNumber, MAX_DOC_NUMBER_LENGTH),
    reason: lengthProblem(event.reason, MAX_REASON_LENGTH),
    pickList: event.pickLines.every(line => isQuantity(line.expectedQty))
      ? undefined
      : 'bad_quantity',
  };
  return Object.fromEntries(
    Object.entries(problems).filter(([, problem]) => problem),
  );
}

/** A typed quantity, or null. "1.000" is refused too: it may be one or a thousand. */
export const quantityFrom = text =>
  /^\d+$/.test(text.trim()) ? Number(text) : null;

/**
 * `{ gln, name, kind }` of each place that an event can name: the last few of the
 * `recent` GLNs, which may have no name, then the other sites, then the partners.
 */
export function counterpartChoices({
  siteGln,
  locations,
  partners,
  recent = [],
}) {
  const places = [
    ...locations.map(({ gln, name }) => ({ gln, name, kind: 'site' })),
    ...partners.map(({ gln, name }) => ({ gln, name, kind: 'partner' })),
  ];
  const first = recent.slice(0, RECENT_COUNTERPARTS);
  return [
    ...first.map(gln => ({
      gln,
      name: places.find(place => place.gln === gln)?.name,
      kind: 'recent',
    })),
    ...places.filter(({ gln }) => !first.includes(gln)),
  ].filter(({ gln }) => gln !== siteGln);
}

/** A product scan adds a line, or one more to the line that it counts for. */
export function withPickLine(pickLines, gtin) {
  return pickLines.some(line => line.gtin === gtin)
    ? pickLines.map(line =>
        line.gtin === gtin
          ? { gtin, expectedQty: (line.expectedQty || 0) + 1 }
          : line,
      )
    : [...pickLines, { gtin, expectedQty: 1 }];
}
