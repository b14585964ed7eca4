import { rowOf } from './row.js';
import { lineIndex, Tally } from './tally.js';

/**
 * A draft's rows and totals. Each is worked out when it is first asked for, and
 * from then on follows single codes at a cost that does not grow with the list.
 */
export class Summary {
  constructor(draft) {
    this.draft = draft;
    this.known = {};
    /** Codes that have no row yet, oldest first. */
    this.added = [];
  }

  emptyTally() {
    const { view, codes, pickLines, reference } = this.draft;
    this.known.lineOf ??= lineIndex(pickLines, reference.products);
    return new Tally(view, this.known.lineOf, codes);
  }

  get tally() {
    const { allChildren, parentKey } = this.draft.event;
    return (this.known.tally ??= allChildren
      ? this.emptyTally().addContents(parentKey, 1)
      : this.emptyTally().addScanned());
  }

  /** Newest first. */
  get rows() {
    const { draft, known } = this;
    if (!known.rows || this.added.length > 0) {
      const codes = known.rows ? this.added : Array.from(draft.codes.values());
      const rows = codes.map(code => rowOf(code, draft)).reverse();
      known.rows = rows.concat(known.rows ?? []);
      this.added = [];
    }
    return known.rows;
  }

  get parentRow() {
    const { parent } = this.draft.event;
    return parent ? (this.known.parentRow ??= rowOf(parent, this.draft)) : null;
  }

  /** For a code that is neither inside a scanned one nor holds any. */
  add(code) {
    this.known.tally?.add(code, 1);
    this.added.push(code);
  }

  replace(old, code) {
    this.known.tally?.add(old, -1).add(code, 1);
    this.known.rows = this.rows.map(row =>
      row.key === code.key ? rowOf(code, this.draft) : row,
    );
  }
}
