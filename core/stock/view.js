const NONE = Object.freeze([]);

/**
 * The part of stock that some codes can touch, in memory. `copyOf` describes
 * an entry.
 */
export class StockView {
  constructor(entries = NONE) {
    // A key that maps to undefined is known to have no entry.
    this.entries = new Map();
    this.children = new Map();
    this.expanded = new Set();
    // A phone knows its own site alone, so a missing entry proves nothing.
    this.isWholeCompany = false;
    for (const entry of entries) {
      this.set(entry.key, entry);
    }
  }

  get(key) {
    return this.entries.get(key);
  }

  set(key, entry) {
    const from = this.entries.get(key)?.parentKey ?? null;
    const to = entry?.parentKey ?? null;
    this.entries.set(key, entry);
    if (from === to) {
      return;
    }
    if (from !== null) {
      this.children.get(from).delete(key);
    }
    if (to !== null) {
      this.children.set(to, (this.children.get(to) ?? new Set()).add(key));
    }
  }

  hasChildren(key) {
    return this.children.get(key)?.size > 0;
  }

  childrenOf(key) {
    const children = this.children.get(key);
    return children ? Array.from(children) : NONE;
  }

  /** Nearest first. */
  ancestorsOf(key) {
    const parentKey = this.get(key)?.parentKey;
    return parentKey ? [parentKey, ...this.ancestorsOf(parentKey)] : NONE;
  }

  descendantsOf(key, found = []) {
    this.childrenOf(key).forEach(child => {
      found.push(child);
      this.descendantsOf(child, found);
    });
    return found;
  }

  knowsContentsOf(key) {
    return Boolean(this.get(key)?.contentsKnown) || this.hasChildren(key);
  }

  /** Whether a chain from a code down, the code included, is longer than this. */
  isTallerThan(key, levels) {
    return (
      levels < 1 ||
      this.childrenOf(key).some(child => this.isTallerThan(child, levels - 1))
    );
  }

  /** A code inside this one whose expiry is before `day`. */
  expiredInside(key, day) {
    if (!this.hasChildren(key)) {
      return undefined;
    }
    return this.descendantsOf(key).find(
      inner => (this.get(inner).expiry ?? day) < day,
    );
  }

  isInStock(key, siteGln) {
    const entry = this.get(key);
    return entry?.state === 'inStock' && entry.siteGln === siteGln;
  }

  /** On its way to the site. */
  isInbound(key, siteGln) {
    const entry = this.get(key);
    return entry?.state === 'shipped' && entry.siteGln === siteGln;
  }

  /** Only the server knows this of a GLN. */
  isOutsideCompany() {
    return false;
  }

  /**
   * Adds the codes' entries, ancestors and descendants from storage, one query
   * a level. What the view already holds wins over what is stored.
   */
  async load(keys, { byKeys, byParents }) {
    for (let level = keys; level.length > 0;) {
      const missing = level.filter(key => !this.entries.has(key));
      if (missing.length > 0) {
        const found = await byKeys(missing);
        missing.forEach(key => this.entries.set(key, undefined));
        found.forEach(entry => this.set(entry.key, entry));
      }
      const parents = new Set();
      level.forEach(key => parents.add(this.entries.get(key)?.parentKey));
      level = Array.from(parents).filter(Boolean);
    }
    for (let level = keys; level.length > 0;) {
      const closed = level.filter(key => !this.expanded.has(key));
      if (closed.length > 0) {
        for (const entry of await byParents(closed)) {
          if (!this.entries.has(entry.key)) {
            this.set(entry.key, entry);
          }
        }
        closed.forEach(key => this.expanded.add(key));
      }
      const next = [];
      level.forEach(key => this.children.get(key)?.forEach(c => next.push(c)));
      level = next;
    }
    return this;
  }
}
