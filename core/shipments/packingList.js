import { isSscc, partsOf } from '../gs1/index.js';

const isItem = ({ key, children }) => children.length === 0 && !isSscc(key);

/**
 * What an innermost code stands for: one unit, what a container's label says
 * that it holds, or else nothing known.
 */
function goodsOf({ key, lot, expiry, contentGtin, contentCount }) {
  const { gtin } = partsOf(key);
  return gtin
    ? { gtin, lot, expiry, quantity: 1 }
    : contentGtin &&
        contentCount && {
          gtin: contentGtin,
          lot,
          expiry,
          quantity: contentCount,
        };
}

function add(lines, goods) {
  const id = [goods.gtin, goods.lot, goods.expiry].join(' ');
  const line = lines.get(id) ?? { ...goods, quantity: 0 };
  line.quantity += goods.quantity;
  lines.set(id, line);
}

const inOrder = lines => [...lines.keys()].sort().map(id => lines.get(id));

/**
 * Quantities by product, lot and expiry: for each outermost container, then for
 * the loose items, which have no `key`, and in total. `cases` counts the
 * containers inside, and `unknown` those of which no contents are known.
 */
export class PackingList {
  constructor(outermost) {
    const keys = outermost.filter(code => !isItem(code)).map(code => code.key);
    if (keys.length < outermost.length) {
      keys.push(undefined);
    }
    this.groups = new Map(
      keys.map(key => [key, { key, cases: 0, unknown: 0, lines: new Map() }]),
    );
    this.totals = new Map();
  }

  /** Takes each shipped code once, in any order. */
  count(code) {
    const { outermost, children } = code;
    const group = this.groups.get(
      isItem(outermost) ? undefined : outermost.key,
    );
    const goods = children.length === 0 && goodsOf(code);
    if (goods) {
      add(group.lines, goods);
      add(this.totals, goods);
    }
    group.unknown += Number(children.length === 0 && !goods);
    group.cases += Number(code !== outermost && !isItem(code));
  }

  result() {
    return {
      groups: Array.from(this.groups.values(), group => ({
        ...group,
        lines: inOrder(group.lines),
      })),
      totals: inOrder(this.totals),
    };
  }
}
