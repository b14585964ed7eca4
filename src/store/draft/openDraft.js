import {
  dayOf,
  Draft,
  isSscc,
  keysOf,
  nearMatchesAmong,
  OPERATIONS,
  preparationProblems,
} from '../../../core/index.js';

/**
 * The event that is open, held in memory beside its stored rows. `show` is
 * given the store's state after each change.
 */
export class OpenDraft {
  constructor({ app, event, codes, show }) {
    this.app = app;
    this.workspace = app.workspace();
    this.event = event;
    this.show = show;
    this.rows = [];
    this.nearMatches = new Map();
    this.declaredEmpty = new Set();
    this.ownKeys = new Set(event.eventTime ? keysOf({ ...event, codes }) : []);
    this.nextSeq =
      codes.reduce((last, code) => Math.max(last, code.seq), 0) + 1;
    this.draft = { codes: new Map(codes.map(code => [code.key, code])) };
  }

  /** Oldest first. */
  get codes() {
    return Array.from(this.draft.codes.values());
  }

  /** Takes a fresh view of stock. */
  async reload() {
    const { event, codes } = this;
    const { ledger } = this.workspace;
    const keys = keysOf({ codes, parentKey: event.parentKey });
    this.view = await (event.eventTime
      ? ledger.loadViewWithout(event.id, keys)
      : ledger.loadView(keys));
    this.nearMatches.clear();
    await this.findNearMatches(keys);
    this.rebuild(codes);
  }

  /** Brings in what a verdict on these keys needs. */
  async prepareFor(keys) {
    await this.workspace.ledger.loadView(keys, this.view);
    await this.findNearMatches(keys);
  }

  async findNearMatches(keys) {
    const { op, siteGln } = this.event;
    const absent = keys.filter(
      key => !isSscc(key) && !this.view.isInStock(key, siteGln),
    );
    if (OPERATIONS[op].effect !== 'receive' && absent.length > 0) {
      const candidates = await this.workspace.stock.lookalikes(absent);
      nearMatchesAmong(absent, candidates).forEach((match, key) =>
        this.nearMatches.set(key, match),
      );
    }
  }

  isTouchedBy(changes) {
    const { entries } = this.view;
    return changes.some(
      ({ key, to }) => entries.has(key) || entries.has(to?.parentKey),
    );
  }

  rebuild(codes = this.codes) {
    this.draft = new Draft({
      event: this.event,
      codes,
      view: this.view,
      products: this.app.useReference.getState().products,
      day: dayOf(this.event.eventTime ?? this.workspace.now()),
      nearMatches: this.nearMatches,
      ownKeys: this.ownKeys,
    });
    this.rows = codes.map(code => this.draft.row(code)).reverse();
    this.parent = this.event.parent && this.draft.row(this.event.parent);
    this.setFields();
    this.publish();
  }

  /** Shows codes just added, at a cost that does not grow with the list. */
  append(added) {
    const { draft } = this;
    const coversRows = added.some(({ key }) => draft.scannedInside(key).length);
    this.rows = coversRows
      ? this.codes.map(code => draft.row(code)).reverse()
      : added
          .map(code => draft.row(code))
          .reverse()
          .concat(this.rows);
  }

  /** Shows new fields at once; the caller stores them. */
  setFields(fields) {
    const event = { ...this.event, ...fields };
    this.event = { ...event, parentKey: event.parent?.key ?? null };
    this.show({ event: this.event, problems: preparationProblems(this.event) });
  }

  /** Stores a change, and only then shows it. */
  async change({ fields, removed = [], added = [] }) {
    await this.store({ fields, removed, added });
    const gone = new Set([...removed, ...added.map(code => code.key)]);
    this.setFields(fields);
    this.rebuild(
      this.codes
        .filter(code => !gone.has(code.key))
        .concat(added)
        .sort((a, b) => a.seq - b.seq),
    );
  }

  store(change) {
    this.wasChanged = true;
    return this.workspace.events.change(this.event.id, change);
  }

  publish(extra) {
    const { draft } = this;
    this.show({
      rows: this.rows,
      parent: this.parent,
      count: draft.count,
      totals: { ...draft.tally.levels },
      picking: draft.picking(),
      finishObstacle: draft.finishObstacle(),
      ...extra,
    });
  }
}
