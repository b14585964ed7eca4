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

/** What some codes amount to, each unit once, through their containers. */
export class Tally {
  constructor(view, lineOf) {
    this.view = view;
    this.lineOf = lineOf;
    this.levels = { pallet: 0, case: 0, item: 0 };
    this.products = new Map();
    this.picked = new Map();
    this.unlisted = 0;
    this.unknown = 0;
  }

  /** Counts a code and all below it; `by` is -1 to take them out again. */
  add(key, by, declaredLevel, matchedAbove = false) {
    const { gtin } = partsOf(key);
    const children = this.view.childrenOf(key);
    const level = levelOf(key, this.view, declaredLevel);
    const line = matchedAbove ? undefined : this.lineOf.get(gtin);
    this.levels[level] += by;
    if (level === 'item') {
      bump(this.products, gtin, by);
    }
    if (line) {
      bump(this.picked, line, by);
    } else if (!matchedAbove && children.length === 0) {
      this[gtin ? 'unlisted' : 'unknown'] += by;
    }
    for (const child of children) {
      this.add(child, by, undefined, matchedAbove || line !== undefined);
    }
    return this;
  }
}
