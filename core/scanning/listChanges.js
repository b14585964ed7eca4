import { lineIndex } from './tally.js';

/**
 * What a draft is told about: its list's state, counterpart, order number and
 * quantities, and the alternate GTINs that count for its lines.
 */
export function listTerms({ pickListId, pickLines }, list, products) {
  const lines = list?.lines ?? pickLines;
  const terms = {};
  if (pickListId) {
    terms.closed = !list;
    lines.forEach(line => (terms[`quantity ${line.gtin}`] = line.expectedQty));
  }
  if (list) {
    terms.counterpart = list.counterpartGln ?? null;
    terms.order = list.orderNumber ?? null;
  }
  lineIndex(lines, products).forEach((line, gtin) => {
    if (gtin !== line) {
      terms[`alternate ${line} ${gtin}`] = true;
    }
  });
  return terms;
}

/** `{ kind, gtin, altGtin, from, to }` for each term that differs. */
export function changesBetween(seen, now) {
  const changes = Object.keys({ ...seen, ...now })
    .filter(name => seen[name] !== now[name])
    .map(name => {
      const [kind, gtin, altGtin] = name.split(' ');
      return { kind, gtin, altGtin, from: seen[name], to: now[name] };
    })
    // The event keeps a counterpart or an order number that its list has dropped.
    .filter(({ to }) => to !== null);
  // A list or a line that comes or goes brings its other terms with it.
  const closing = changes.filter(({ kind }) => kind === 'closed');
  const hasLine = (terms, gtin) => `quantity ${gtin}` in terms;
  return closing.length > 0
    ? closing
    : changes.filter(
        ({ kind, gtin }) =>
          kind !== 'alternate' || hasLine(seen, gtin) === hasLine(now, gtin),
      );
}

/**
 * The fields that an event takes from its list. One that the operator has
 * changed stays as it is until the list's own value differs from its `last` terms.
 */
export function fieldsFrom(list, last = {}) {
  const { lines, counterpartGln, orderNumber } = list;
  return {
    pickLines: lines,
    ...(counterpartGln &&
      counterpartGln !== last.counterpart && { counterpartGln }),
    ...(orderNumber && orderNumber !== last.order && { orderNumber }),
  };
}
