import { holdIndex } from '../holds.js';
import { MAX_CODES_PER_EVENT } from '../limits.js';
import { OPERATIONS } from '../operations.js';
import { keysOf } from '../stock/index.js';
import { IncomingScans } from './incomingScans.js';
import { changesBetween, fieldsFrom, listTerms } from './listChanges.js';
import { preparationProblems } from './preparation.js';
import { movedSince } from './row.js';
import { Summary } from './summary.js';

/** No row depends on these, so typing one costs the same in a long draft. */
const PLAIN_FIELDS = [
  'docNumber',
  'docNumberDrawn',
  'orderNumber',
  'reason',
  'draftState',
];

const isSame = (a, b) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

const byKey = codes =>
  new Map(codes.sort((a, b) => a.seq - b.seq).map(code => [code.key, code]));

/**
 * An event that is being scanned or edited, held against a view of stock. It
 * owns all of that event's state: only its methods change it, `save` hands on
 * what they changed, and `snapshot` is what the screens show. Adding a code
 * costs the size of what it contains, however many rows there are.
 *
 * A code is `{ id, seq, key, raw, level, lot, expiry, contentGtin,
 * contentCount, scannedAt, manual, ticked }`.
 */
export class Draft {
  constructor({ event, codes, view, nearMatches = new Map(), newId }) {
    this.incoming = new IncomingScans(this, newId);
    this.reference = { products: [], pickLists: [] };
    this.holds = new Map();
    /** The keys that a failed event named when its edit began. */
    this.ownKeys = new Set(event.eventTime ? keysOf({ ...event, codes }) : []);
    /** The code that Undo would bring back. */
    this.removed = null;
    this.setStored(event, codes);
    this.setStock(view, nearMatches);
  }

  /** Scanned rows, the parent included: what the limit counts. */
  get count() {
    return this.codes.size + (this.event.parentKey ? 1 : 0);
  }

  get limit() {
    return Math.min(this.event.config.maxUnitsPerEvent, MAX_CODES_PER_EVENT);
  }

  get needsParent() {
    return (
      Boolean(OPERATIONS[this.event.op].hasParent) && !this.event.parentKey
    );
  }

  /** The goods of an event that is being edited have moved, list or no list. */
  get pickLines() {
    return this.event.eventTime ? [] : this.event.pickLines;
  }

  /** What is stored with the draft and never sent. */
  get notes() {
    return this.event.draftState ?? {};
  }

  get labelOrder() {
    return this.notes.labelOrder;
  }

  /** The parent that is being packed has contents on record. */
  get showsContents() {
    const { op, parentKey } = this.event;
    return Boolean(OPERATIONS[op].packs) && this.view.hasChildren(parentKey);
  }

  /** A pallet that is topped up still holds them, and a tote that came back does not. */
  get asksAboutContents() {
    const { parent, parentKey, siteGln, keepContents, eventTime } = this.event;
    return (
      this.showsContents &&
      typeof keepContents !== 'boolean' &&
      !this.view.isInStock(parentKey, siteGln) &&
      !movedSince(parent, this) &&
      !eventTime
    );
  }

  /** Whether a code is, and stays, somewhere inside the parent that is being packed. */
  comesWithParent(key) {
    const { parentKey, keepContents } = this.event;
    return (
      this.showsContents &&
      keepContents !== false &&
      this.view.ancestorsOf(key).includes(parentKey)
    );
  }

  /** A scanned code or the parent. */
  codeOf(key) {
    const { parentKey, parent } = this.event;
    return key === parentKey ? parent : this.codes.get(key);
  }

  /** The nearest scanned container that holds a code. */
  containerOf(key) {
    return this.view.ancestorsOf(key).find(above => this.codes.has(above));
  }

  /** The outermost scanned codes that lie inside a container. */
  scannedInside(key) {
    return this.view
      .childrenOf(key)
      .flatMap(child => this.codes.get(child) ?? this.scannedInside(child));
  }

  get tally() {
    return this.summary.tally;
  }

  /** Newest first, as `rowOf` describes them. */
  get rows() {
    return this.summary.rows;
  }

  get parentRow() {
    return this.summary.parentRow;
  }

  /** What scanning a code would add to the event. */
  measure(code) {
    const tally = this.summary.emptyTally();
    this.scannedInside(code.key).forEach(inner => tally.add(inner, -1));
    return tally.add(code, 1);
  }

  /** Expected against scanned, or null for an event with no list. */
  picking() {
    return this.pickLines.length > 0
      ? this.tally.against(this.pickLines)
      : null;
  }

  /** Why Finish is disabled: 'no_parent', 'no_codes', 'pick_incomplete' or null. */
  finishObstacle() {
    const { op, config, eventTime, allChildren } = this.event;
    if (this.needsParent) {
      return 'no_parent';
    }
    // A count can find nothing, and an edit may remove every code.
    const mayBeEmpty = allChildren || eventTime || OPERATIONS[op].onlyCounts;
    if (config.strictPicking && this.picking()?.exact === false) {
      return 'pick_incomplete';
    }
    return this.codes.size === 0 && !mayBeEmpty ? 'no_codes' : null;
  }

  snapshot() {
    const { event, problems, rows, count, listChanges, incoming } = this;
    return {
      event,
      problems,
      rows,
      parent: this.parentRow,
      count,
      totals: { ...this.tally.levels },
      picking: this.picking(),
      finishObstacle: this.finishObstacle(),
      listChanges,
      prompt: incoming.question,
      waiting: incoming.waiting,
      notAdded: incoming.notAdded,
    };
  }

  /** Starts again from what is stored. */
  setStored(event, codes) {
    this.setEvent(event);
    this.codes = byKey([...codes]);
    this.nextSeq =
      codes.reduce((last, code) => Math.max(last, code.seq), 0) + 1;
    /** The stored value of each field and code that has changed since. */
    this.stored = { fields: {}, codes: new Map() };
    this.recount();
  }

  setStock(view, nearMatches) {
    this.view = view;
    this.nearMatches = nearMatches;
    this.recount();
  }

  /** Rows and totals are worked out again when they are next asked for. */
  recount() {
    this.summary = new Summary(this);
  }

  setEvent(event) {
    this.event = event;
    this.problems = preparationProblems(event);
    const { seenTerms = {}, terms = {} } = this.notes;
    this.listChanges = changesBetween(seenTerms, terms);
  }

  setFields(fields) {
    const event = { ...this.event };
    const changed = Object.keys(fields).filter(
      name => !isSame(fields[name], event[name]),
    );
    for (const name of changed) {
      this.stored.fields = { [name]: event[name], ...this.stored.fields };
      event[name] = fields[name];
    }
    if (changed.includes('parent')) {
      event.parentKey = event.parent?.key ?? null;
    }
    if (changed.length > 0) {
      this.setEvent(event);
    }
    if (!changed.every(name => PLAIN_FIELDS.includes(name))) {
      this.recount();
    }
  }

  addNotes(notes) {
    this.setFields({ draftState: { ...this.notes, ...notes } });
  }

  keepLabelOrder(order) {
    this.addNotes({ labelOrder: this.labelOrder ?? order });
  }

  /** Contents that are shown in a parent which is here need no question. */
  setParent(parent) {
    const isAnother = parent?.key !== this.event.parentKey;
    this.setFields({ parent });
    if (isAnother) {
      const isHere = this.view.isInStock(parent?.key, this.event.siteGln);
      this.setFields({ keepContents: (isHere && this.showsContents) || null });
    }
  }

  /** The next scan becomes the parent. An aggregation keeps its children. */
  clearParent() {
    this.setParent(null);
    this.removed = null;
    if (!OPERATIONS[this.event.op].packs) {
      this.setAllChildren(false);
    }
  }

  /** "All" means whatever the parent holds, known here or not. */
  setAllChildren(allChildren) {
    this.setFields({ allChildren });
    Array.from(this.codes.keys()).forEach(key => this.remove(key));
    this.removed = null;
  }

  /** Adds a code, or replaces the one with its key. */
  put(code) {
    const { key, seq } = code;
    const old = this.codes.get(key);
    const isNested =
      this.containerOf(key) || this.scannedInside(key).length > 0;
    const isPutBack = !old && seq < this.nextSeq;
    if (isNested || isPutBack) {
      this.recount();
    } else if (old) {
      this.summary.replace(old, code);
    } else {
      this.summary.add(code);
    }
    this.noteStoredCode(key);
    this.codes.set(key, code);
    this.nextSeq = Math.max(this.nextSeq, seq + 1);
    if (isPutBack) {
      this.codes = byKey(Array.from(this.codes.values()));
    }
  }

  remove(key) {
    if (this.codes.has(key)) {
      this.removed = this.codes.get(key);
      this.noteStoredCode(key);
      this.codes.delete(key);
      this.incoming.joiner.forget(key);
      this.recount();
    }
  }

  /** Gives the removed code, to be judged again. */
  undoRemove() {
    const code = this.removed;
    this.removed = null;
    // Judged now, it would become the parent. So it goes back as a child.
    if (code && this.needsParent) {
      this.put(code);
      return null;
    }
    return code;
  }

  setLevel(key, level) {
    if (this.codes.has(key)) {
      this.put({ ...this.codes.get(key), level });
    }
  }

  noteStoredCode(key) {
    if (!this.stored.codes.has(key)) {
      this.stored.codes.set(key, this.codes.get(key));
    }
  }

  /**
   * Hands `write` the `{ fields, removed, added }` that have changed, if any.
   * If the write fails, those changes are undone.
   */
  async save(write) {
    const { fields, codes } = this.stored;
    const names = Object.keys(fields);
    if (names.length + codes.size === 0) {
      return;
    }
    this.stored = { fields: {}, codes: new Map() };
    const keys = Array.from(codes.keys());
    try {
      await write({
        fields:
          names.length > 0 &&
          Object.fromEntries(names.map(name => [name, this.event[name]])),
        removed: keys.filter(key => !this.codes.has(key)),
        added: keys.flatMap(key => this.codes.get(key) ?? []),
      });
    } catch (error) {
      this.discard({ fields, codes });
      throw error;
    }
  }

  /**
   * Undoes the changes that are not stored. Scans that were not added stay listed,
   * but not as a change to save: on a full disk, that would fail all later work.
   */
  discard({ fields, codes } = this.stored) {
    const { notAdded } = this.notes;
    this.setFields({ ...this.stored.fields, ...fields });
    if (notAdded) {
      this.addNotes({ notAdded });
    }
    const before = new Map([...this.codes, ...codes]);
    this.setStored(this.event, Array.from(before.values()).filter(Boolean));
  }

  /** Follows a correction of the clock that storage has had. `correct` maps a time. */
  correctTimes(correct) {
    const corrected = code =>
      code && { ...code, scannedAt: correct(code.scannedAt) };
    const { createdAt, listedAt, eventTime, parent } = this.event;
    this.setEvent({
      ...this.event,
      createdAt: correct(createdAt),
      listedAt: correct(listedAt),
      eventTime: eventTime && correct(eventTime),
      parent: corrected(parent),
    });
    this.codes = byKey(Array.from(this.codes.values(), corrected));
    this.removed = corrected(this.removed);
    this.recount();
  }

  /** Follows the administrator's products, lists and holds as they now are. */
  follow(reference) {
    const { products, pickLists, holds = [] } = reference;
    this.reference = reference;
    this.holds = holdIndex(holds, products);
    this.recount();
    const { pickListId, eventTime } = this.event;
    const list = pickLists.find(({ id }) => id === pickListId);
    const terms = listTerms(this.event, list, products);
    const { terms: last = {}, seenTerms = terms } = this.notes;
    if (!eventTime && !isSame(terms, last)) {
      this.setFields(list ? fieldsFrom(list, last) : {});
      this.addNotes({ terms, seenTerms });
    }
  }

  /** The operator has read `listChanges`. */
  acceptListChanges() {
    this.addNotes({ seenTerms: this.notes.terms });
  }

  /** Fields that the operator has filled in. A list that they chose is not reported as changed. */
  fillIn(fields) {
    this.setFields(fields);
    if ('pickListId' in fields || 'pickLines' in fields) {
      this.addNotes({ terms: {} });
      this.follow(this.reference);
      this.acceptListChanges();
    }
  }
}
