import { partsOf } from '../gs1/index.js';

/**
 * What the scans of one count amount to, over any number of events. It covers a
 * site, or with `gtins` one product there.
 */
export class Count {
  constructor(siteGln, gtins) {
    this.siteGln = siteGln;
    this.gtins = gtins;
    this.found = new Set();
    this.extra = new Set();
    this.containers = new Set();
  }

  covers(key) {
    return !this.gtins || this.gtins.includes(partsOf(key).gtin);
  }

  /** Counts a code with its contents, against stock as it was when it was scanned. */
  add(key, view) {
    for (const one of view.descendantsOf(key, [key])) {
      if (this.covers(one)) {
        (view.isInStock(one, this.siteGln) ? this.found : this.extra).add(one);
      }
    }
    view.ancestorsOf(key).forEach(above => this.containers.add(above));
  }

  /** Whether a code that was in stock throughout the count has yet to be explained. */
  awaits(key) {
    return this.covers(key) && !this.found.has(key) && !this.extra.has(key);
  }

  /**
   * `inStock` are the `{ key, parentKey }` that were in stock throughout; any
   * that were counted may be left out.
   */
  report(inStock) {
    const uncounted = inStock.filter(({ key }) => this.awaits(key));
    const parents = new Map(uncounted.map(code => [code.key, code.parentKey]));
    const missing = new Set();
    for (const { key } of uncounted) {
      // A container whose contents were all counted is present.
      if (!this.containers.has(key)) {
        for (let at = key; parents.has(at) && !missing.has(at);) {
          missing.add(at);
          at = parents.get(at);
        }
      }
    }
    return {
      expected: this.found.size + uncounted.length,
      missingCount: missing.size,
      extraCount: this.extra.size,
      missing: Array.from(missing),
      extra: Array.from(this.extra),
    };
  }
}
