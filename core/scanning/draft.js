import { partsOf } from '../gs1/index.js';
import { MAX_CODES_PER_EVENT } from '../limits.js';
import { OPERATIONS } from '../operations.js';
import {
  expiredInside,
  nestingObstacle,
  revivesDestroyed,
  warningsFor,
} from '../stock/checks.js';
import { contentsOf, levelOf } from '../stock/contents.js';
import { lineIndex, Tally } from './tally.js';

/**
 * An event being scanned, held against a view of stock. Adding a code costs
 * the size of what it contains, however many rows there are. A code is
 * `{ id, seq, key, raw, level, lot, expiry, scannedAt, manual }`. `ownKeys` are
 * those that an event named when its edit began.
 */
export class Draft {
  constructor({
    event,
    codes,
    view,
    products,
    day,
    nearMatches = new Map(),
    ownKeys = new Set(),
  }) {
    this.event = event;
    this.view = view;
    this.day = day;
    this.nearMatches = nearMatches;
    this.ownKeys = ownKeys;
    this.codes = new Map(codes.map(code => [code.key, code]));
    // The goods of an event that is being edited have moved, list or no list.
    this.pickLines = event.eventTime ? [] : event.pickLines;
    this.lineOf = lineIndex(this.pickLines, products);
    this.tally = new Tally(view, this.lineOf);
    for (const { key, level } of codes) {
      if (!this.containerOf(key)) {
        this.tally.add(key, 1, level);
      }
    }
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

  /** The nearest scanned container that holds a code. */
  containerOf(key) {
    return this.view.ancestorsOf(key).find(above => this.codes.has(above));
  }

  /** The outermost scanned codes that lie inside a container. */
  scannedInside(key) {
    return this.view
      .childrenOf(key)
      .flatMap(child =>
        this.codes.has(child) ? child : this.scannedInside(child),
      );
  }

  /** Adds to a tally what scanning a code would add to the event. */
  measure(key, tally = new Tally(this.view, this.lineOf)) {
    for (const inner of this.scannedInside(key)) {
      tally.add(inner, -1, this.codes.get(inner).level);
    }
    return tally.add(key, 1);
  }

  add(code) {
    this.measure(code.key, this.tally);
    this.codes.set(code.key, code);
  }

  setParent(parent) {
    this.event = { ...this.event, parent, parentKey: parent.key };
  }

  /** An edit keeps the event's time, so what happened later is no obstacle. */
  movedSince(key) {
    const { eventTime } = this.event;
    return Boolean(eventTime) && this.view.get(key)?.updatedAt > eventTime;
  }

  isDestroyed(key) {
    return (
      revivesDestroyed(key, this.event, this.view) && !this.movedSince(key)
    );
  }

  /** Why a row that was accepted can no longer be confirmed. */
  problemWith(key) {
    // An edit that has removed every code does nothing to its parent.
    const isVoid = Boolean(this.event.eventTime) && this.codes.size === 0;
    if (!isVoid && this.isDestroyed(key)) {
      return 'destroyed';
    }
    // The server judges an edit, since only it knows the links of that time.
    return key === this.event.parentKey || this.event.eventTime
      ? undefined
      : nestingObstacle(key, this.event, this.view);
  }

  /** A code with all that a screen shows about it. */
  row(code, asParent = false) {
    const { view, day } = this;
    const { key } = code;
    const event = asParent ? { ...this.event, parentKey: key } : this.event;
    const insideKey = this.containerOf(key);
    const warnings = warningsFor(code, event, view, {
      nested: insideKey !== undefined,
      day,
    });
    const entry = view.get(key);
    const { gtin, serial, sscc } = partsOf(key);
    // Field by field: spreading would take most of the time of opening a draft.
    return {
      key,
      gtin,
      serial,
      sscc,
      id: code.id,
      seq: code.seq,
      raw: code.raw,
      scannedAt: code.scannedAt,
      manual: code.manual,
      level: levelOf(key, view, code.level),
      lot: code.lot ?? entry?.lot ?? null,
      expiry: code.expiry ?? entry?.expiry ?? null,
      parentKey: entry?.parentKey ?? null,
      contents: contentsOf(key, view),
      insideKey,
      warnings,
      nearMatch: warnings.includes('not_in_stock')
        ? this.nearMatches.get(key)
        : undefined,
      expiredKey: warnings.includes('expired')
        ? expiredInside(key, event, view, day)
        : undefined,
      problem: this.problemWith(key),
    };
  }

  /** Expected against scanned, or null for an event with no list. */
  picking() {
    if (this.pickLines.length === 0) {
      return null;
    }
    const { picked, unlisted, unknown } = this.tally;
    const lines = this.pickLines.map(line => ({
      ...line,
      scannedQty: picked.get(line.gtin) ?? 0,
    }));
    const short = lines.some(line => line.scannedQty < line.expectedQty);
    const over =
      unlisted + unknown > 0 ||
      lines.some(line => line.scannedQty > line.expectedQty);
    return { lines, unlisted, unknown, short, over, exact: !short && !over };
  }

  /** Why Finish is disabled, or null. */
  finishObstacle() {
    const { op, config, eventTime, allChildren } = this.event;
    if (this.needsParent) {
      return 'no_parent';
    }
    // A count can find nothing, and an edit may remove every code.
    const mayBeEmpty =
      allChildren || eventTime || OPERATIONS[op].effect === 'count';
    if (config.strictPicking && this.picking()?.exact === false) {
      return 'pick_incomplete';
    }
    return this.codes.size === 0 && !mayBeEmpty ? 'no_codes' : null;
  }
}
