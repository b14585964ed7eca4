import { partsOf } from '../gs1/index.js';
import { levelOf } from '../stock/contents.js';

const bump = (counts, name, by) =>
  counts.set(name, (counts.get(name) ?? 0) + by);

/** Maps each GTIN that counts for a line, alternates too, to the line's GTIN. */
export function lineIndex(pickLines, products) {
  const lines = new Set(pickLines.map(line => line.gtin));
  const index = new Map(pickLines.map(({ gtin }) => [gtin, gtin]));
  for (const { gtin, altGtins } of products) {
    const family = [gtin, ...altGtins];
    const line = family.find(member => lines.has(member));
    if (line) {
      family
        .filter(member => !index.has(member))
        .forEach(member => index.set(member, line));
    }
  }
  return index;
}

/** What a container's label says that it holds, while its contents are unknown. */
export function labelledContents(code, view) {
  const { contentGtin, contentCount } = code.contentGtin
    ? code
    : (view.get(code.key) ?? code);
  return contentGtin && contentCount && !view.knowsContentsOf(code.key)
    ? { contentGtin, contentCount }
    : undefined;
}

/**
 * What some codes amount to, each unit once, through their containers. `scanned`
 * maps the key of each code of the event to that code.
 */
export class Tally {
  constructor(view, lineOf, scanned) {
    this.view = view;
    this.lineOf = lineOf;
    this.scanned = scanned;
    this.levels = { pallet: 0, case: 0, item: 0 };
    this.products = new Map();
    this.picked = new Map();
    this.unlisted = 0;
    this.unknown = 0;
  }

  /** Counts all the event's codes. */
  addScanned() {
    const { view, scanned } = this;
    for (const code of scanned.values()) {
      if (!view.ancestorsOf(code.key).some(above => scanned.has(above))) {
        this.add(code, 1);
      }
    }
    return this;
  }

  /** Counts a code and all below it; `by` is -1 to take them out again. */
  add(code, by, matchedAbove = false) {
    const { view } = this;
    const { key } = code;
    const { gtin } = partsOf(key);
    const level = levelOf(key, view, code.level);
    const labelled = labelledContents(code, view);
    const line = matchedAbove ? undefined : this.lineOf.get(gtin);
    this.levels[level] += by;
    if (level === 'item') {
      bump(this.products, gtin, by);
    }
    if (line) {
      bump(this.picked, line, by);
    } else if (labelled) {
      this.addLabelled(labelled, by, matchedAbove);
    } else if (!matchedAbove && !view.hasChildren(key)) {
      this[gtin || view.knowsContentsOf(key) ? 'unlisted' : 'unknown'] += by;
    }
    return this.addContents(key, by, matchedAbove || line !== undefined);
  }

  addContents(key, by, matchedAbove) {
    for (const child of this.view.childrenOf(key)) {
      this.add(this.scanned.get(child) ?? { key: child }, by, matchedAbove);
    }
    return this;
  }

  addLabelled({ contentGtin, contentCount }, by, matchedAbove) {
    const units = contentCount * by;
    const line = this.lineOf.get(contentGtin);
    this.levels.item += units;
    bump(this.products, contentGtin, units);
    if (!matchedAbove && line) {
      bump(this.picked, line, units);
    } else if (!matchedAbove) {
      this.unlisted += units;
    }
  }

  /** Expected against scanned. */
  against(pickLines) {
    const { picked, unlisted, unknown } = this;
    const lines = pickLines.map(line => ({
      ...line,
      scannedQty: picked.get(line.gtin) ?? 0,
    }));
    const short = lines.some(line => line.scannedQty < line.expectedQty);
    const over =
      unlisted + unknown > 0 ||
      lines.some(line => line.scannedQty > line.expectedQty);
    return { lines, unlisted, unknown, short, over, exact: !short && !over };
  }
}
