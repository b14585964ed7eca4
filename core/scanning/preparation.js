import { isGln } from '../gs1/index.js';
import {
  MAX_DOC_NUMBER_LENGTH,
  MAX_PICK_QUANTITY,
  MAX_REASON_LENGTH,
} from '../limits.js';
import { OPERATIONS } from '../operations.js';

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

const isQuantity = ({ expectedQty }) =>
  Number.isInteger(expectedQty) &&
  expectedQty > 0 &&
  expectedQty <= MAX_PICK_QUANTITY;

/** What is wrong with each field of Preparation; empty when scanning may start. */
export function preparationProblems(event) {
  const problems = {
    docNumber: event.docNumber.trim()
      ? lengthProblem(event.docNumber, MAX_DOC_NUMBER_LENGTH)
      : 'required',
    counterpart: counterpartProblem(event),
    reason: lengthProblem(event.reason, MAX_REASON_LENGTH),
    pickList: event.pickLines.every(isQuantity) ? undefined : 'bad_quantity',
  };
  return Object.fromEntries(
    Object.entries(problems).filter(([, problem]) => problem),
  );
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
