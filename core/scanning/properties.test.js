import fc from 'fast-check';
import { applyEvent, isSscc, OPERATIONS, partsOf } from '../index.js';
import { TEA, TEA_PROMOTION, THERE } from '../testing/goods.js';
import { answer, draftOf, NOW, scan, scanOf } from '../testing/scanning.js';
import { shifts } from '../testing/shifts.js';
import { verdictOn } from './verdict.js';

/** Scans a label, and answers for the shift whether the parent's contents are inside. */
function scanIn({ stillInside }, draft, label) {
  const verdict = scan(draft, label, { confirmed: true });
  answer(draft, stillInside);
  return verdict;
}

const forAnyShift = check =>
  fc.assert(
    fc.property(shifts, shift => {
      const counterpartGln = OPERATIONS[shift.op].counterpart && THERE;
      const options = { ...shift, counterpartGln };
      check(options, draftOf(shift.op, options));
    }),
    { seed: 12, numRuns: 400 },
  );

/** `check` gets the draft once all its labels have been scanned. */
const afterAnyShift = check =>
  forAnyShift((shift, draft) => {
    shift.labels.forEach(label => scanIn(shift, draft, label));
    check(shift, draft, Array.from(draft.codes.values()));
  });

/** All that the Scan screen shows. */
const shown = draft => ({
  count: draft.count,
  parentKey: draft.event.parentKey,
  rows: draft.rows,
  levels: { ...draft.tally.levels },
  products: Object.fromEntries(
    Array.from(draft.tally.products).filter(([, count]) => count !== 0),
  ),
  picking: draft.picking(),
  finishObstacle: draft.finishObstacle(),
});

/** Each unit that the rows cover, as the keys from its outermost row down to it. */
function naivePaths({ stock }, codes) {
  const rows = codes.map(code => code.key);
  const pathTo = key => {
    const parentKey = stock.find(entry => entry.key === key)?.parentKey;
    return parentKey ? [...pathTo(parentKey), key] : [key];
  };
  return [...new Set([...rows, ...stock.map(entry => entry.key)])]
    .map(pathTo)
    .filter(path => path.some(key => rows.includes(key)))
    .map(path => path.slice(path.findIndex(key => rows.includes(key))));
}

const holdsNothing = ({ stock }, key) =>
  !stock.some(entry => entry.parentKey === key);

test('a verdict changes nothing, so neither does a refusal', () => {
  afterAnyShift(({ labels }, draft) => {
    const before = shown(draft);
    labels.forEach(label => verdictOn(scanOf(label), NOW, draft));
    expect(shown(draft)).toEqual(before);
  });
});

test('a label that was taken is refused from then on', () => {
  afterAnyShift((_, draft, codes) => {
    for (const { key } of codes.concat(draft.event.parent ?? [])) {
      expect(scan(draft, key).reason).toMatch(/^(duplicate|is_parent)$/);
    }
  });
});

test('rows never exceed the limit, and it refuses only a full draft', () => {
  forAnyShift((shift, draft) => {
    const { labels, config } = shift;
    let taken = 0;
    for (const label of labels) {
      const { outcome, reason } = scanIn(shift, draft, label);
      taken += outcome === 'refuse' ? 0 : 1;
      expect(reason === 'limit' && taken < config.maxUnitsPerEvent).toBe(false);
    }
    expect(draft.count).toBe(taken);
    expect(taken).toBeLessThanOrEqual(config.maxUnitsPerEvent);
  });
});

test('each unit counts once, whatever the nesting and the order of scans', () => {
  afterAnyShift((shift, draft, codes) => {
    const units = naivePaths(shift, codes).map(path => path.pop());
    const items = units.filter(key => !isSscc(key) && holdsNothing(shift, key));
    const { levels } = draft.tally;
    expect(levels.item).toBe(items.length);
    expect(levels.case + levels.pallet).toBe(units.length - items.length);
  });
});

test('the picking tally equals a naive count', () => {
  afterAnyShift((shift, draft, codes) => {
    const lineOf = key => {
      const { gtin } = partsOf(key);
      const main = gtin === TEA_PROMOTION ? TEA : gtin;
      return shift.list[main] && main;
    };
    const unmatchedAbove = naivePaths(shift, codes)
      .filter(path => !path.slice(0, -1).some(lineOf))
      .map(path => path.pop());
    const offList = unmatchedAbove.filter(
      key => !lineOf(key) && holdsNothing(shift, key),
    );
    const lines = Object.entries(shift.list).map(([gtin, expectedQty]) => ({
      gtin,
      expectedQty,
      scannedQty: unmatchedAbove.filter(key => lineOf(key) === gtin).length,
    }));
    expect(draft.picking()).toEqual(
      lines.length === 0
        ? null
        : expect.objectContaining({
            lines,
            unknown: offList.filter(isSscc).length,
            unlisted: offList.filter(key => !isSscc(key)).length,
          }),
    );
  });
});

test('strict picking never overshoots', () => {
  forAnyShift((shift, draft) => {
    const { labels, config } = shift;
    for (const label of labels) {
      scanIn(shift, draft, label);
      expect(Boolean(config.strictPicking && draft.picking()?.over)).toBe(
        false,
      );
    }
  });
});

// The app removes a row, and reopens a draft, by making one from the rows.
test('a draft made from the earlier rows is the draft before the scan', () => {
  forAnyShift((shift, draft) => {
    for (const label of shift.labels) {
      const before = shown(draft);
      const codes = Array.from(draft.codes.values());
      const { keepContents } = draft.event;
      scanIn(shift, draft, label);
      const { parentKey } = before;
      const remade = draftOf(shift.op, {
        ...shift,
        parentKey,
        keepContents,
        codes,
      });
      expect(shown(remade)).toEqual(before);
    }
  });
});

test('the record flags what the operator was warned of, and skips nothing', () => {
  afterAnyShift((_, draft, codes) => {
    fc.pre(codes.length > 0);
    // A code that goes with a scanned container shares that container's warnings.
    const outermost = key =>
      draft.containerOf(key) ? outermost(draft.containerOf(key)) : key;
    const rows = draft.rows.concat(draft.parentRow ?? []);
    const subjects = new Map(rows.map(({ key }) => [key, outermost(key)]));
    const warned = rows.flatMap(({ key, warnings }) =>
      warnings.map(warning => `${warning} ${subjects.get(key)}`),
    );
    const { flags, skipped } = applyEvent(
      { ...draft.event, codes, eventTime: NOW, tzOffset: '+00:00' },
      draft.view,
    );
    const flagged = flags.flatMap(({ flag, keys }) =>
      keys.map(key => `${flag} ${subjects.get(key)}`),
    );
    expect(new Set(flagged)).toEqual(new Set(warned));
    expect(skipped).toEqual([]);
  });
});
