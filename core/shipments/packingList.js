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

const newGroup = key => ({ key, cases: 0, unknown: 0, lines: new Map() });

/**
 * Quantities by product, lot and expiry: for each outermost container, then for
 * the loose items, which have no `key`, and in total. `cases` counts the
 * containers inside, and `unknown` those of which no contents are known.
 */
export function packingListOf(codes) {
  const totals = new Map();

  function count(group, code, isInside) {
    const isInnermost = code.children.length === 0;
    const goods = isInnermost && goodsOf(code);
    if (goods) {
      add(group.lines, goods);
      add(totals, goods);
    }
    group.unknown += Number(isInnermost && !goods);
    group.cases += Number(isInside && !isItem(code));
    code.children.forEach(child => count(group, child, true));
    return group;
  }

  const loose = newGroup();
  const groups = new Set(
    codes.map(code =>
      count(isItem(code) ? loose : newGroup(code.key), code, false),
    ),
  );
  if (groups.delete(loose)) {
    groups.add(loose);
  }
  return {
    groups: [...groups].map(group => ({
      ...group,
      lines: inOrder(group.lines),
    })),
    totals: inOrder(totals),
  };
}
