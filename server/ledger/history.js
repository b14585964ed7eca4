import { byStepOrder, chunksOf, inside } from '../../core/index.js';
import { readByKeys, readByParents } from './historyTable.js';

// Not frozen, since a second kind of array would slow every loop over rows.
const NONE = [];
const KEYS_AT_ONCE = 20000;

/** A moment is a step, or anything else with a place in the order of steps. */
export const justAfter = ({ time, eventId, position }) => ({
  time,
  eventId,
  position: position + 0.5,
});

/** The moment when all steps up to a time have been taken. */
export const endOf = time => ({ time, eventId: '~', position: 0 });

export const PRESENT = endOf(Number.MAX_SAFE_INTEGER);

/** What the last of some rows before a moment gave. Moments lie near the start. */
export function entryBefore(rows, moment) {
  let at = 0;
  while (at < rows.length && byStepOrder(rows[at], moment) < 0) {
    at += 1;
  }
  return at > 0 ? rows[at - 1].entry : undefined;
}

export const samePlace = (a, b) =>
  a?.parentKey === b?.parentKey &&
  a?.updatedAt === b?.updatedAt &&
  (Boolean(a?.parentKey) ||
    (a?.state === b?.state &&
      a?.siteGln === b?.siteGln &&
      a?.placedBy === b?.placedBy &&
      a?.shippedAt === b?.shippedAt));

export const sameRow = (a, b) =>
  a === b ||
  (samePlace(a, b) &&
    a.handledBy === b.handledBy &&
    a.handledAt === b.handledAt &&
    a.elsewhereAt === b.elsewhereAt &&
    a.level === b.level &&
    a.contentsKnown === b.contentsKnown &&
    a.lot === b.lot &&
    a.expiry === b.expiry &&
    a.contentGtin === b.contentGtin &&
    a.contentCount === b.contentCount);

/** One code's history, as it is stored and as a replay has changed it. */
class Code {
  constructor({ key, id, levelsInside, earliestInside, rows, events }) {
    this.key = key;
    this.id = id;
    this.storedRows = rows ?? NONE;
    this.rows = this.storedRows;
    this.lostRows = false;
    this.events = events ?? NONE;
    this.levelsInside = levelsInside ?? 0;
    this.earliestInside = earliestInside ?? null;
    this.wasContainer = this.levelsInside > 0;
    this.heldMore = false;
  }

  differsAt(moment) {
    return (
      this.rows !== this.storedRows &&
      !sameRow(
        entryBefore(this.rows, moment),
        entryBefore(this.storedRows, moment),
      )
    );
  }

  /** Its parent before a moment, and the one that the stored history gives it. */
  parentsAt(moment) {
    const now = entryBefore(this.rows, moment)?.parentKey;
    const stored = entryBefore(this.storedRows, moment)?.parentKey;
    if (now && stored && now !== stored) {
      return [now, stored];
    }
    return now || stored ? [now || stored] : NONE;
  }

  /** Sets what a step gives this code, or that it gives nothing. True if that is news. */
  record(step, entry) {
    const { time, eventId, position } = step;
    const found = this.rows.findIndex(row => byStepOrder(row, step) >= 0);
    const at = found < 0 ? this.rows.length : found;
    const exists = found >= 0 && byStepOrder(this.rows[at], step) === 0;
    if (sameRow(exists ? this.rows[at].entry : undefined, entry)) {
      return false;
    }
    if (entry?.parentKey) {
      entry.state = entry.siteGln = entry.placedBy = entry.shippedAt = null;
    }
    const added = entry ? [{ time, eventId, position, entry }] : NONE;
    this.rows = this.rows.toSpliced(at, Number(exists), ...added);
    this.lostRows ||= !entry;
    return true;
  }

  /** Widens the bounds by which a step knows that it need not look inside. */
  noteHolding(child, { expiry }) {
    for (const day of [expiry, child.earliestInside]) {
      if (day && !(this.earliestInside && this.earliestInside <= day)) {
        this.earliestInside = day;
        this.heldMore = true;
      }
    }
    if (this.levelsInside <= child.levelsInside) {
      this.levelsInside = child.levelsInside + 1;
      this.heldMore = true;
    }
  }
}

/** The history of some codes from a time on, read as it is needed. */
export class History {
  constructor(scope, since) {
    this.scope = scope;
    this.since = since;
    this.codes = new Map();
    // By container, the codes here that are in it at any time.
    this.everInside = new Map();
  }

  add(stored) {
    const code = new Code(stored);
    this.codes.set(code.key, code);
    code.rows.forEach(({ entry }) => this.noteParent(entry));
  }

  noteParent({ key, parentKey }) {
    if (parentKey) {
      const keys = this.everInside.get(parentKey) ?? new Set();
      this.everInside.set(parentKey, keys.add(key));
    }
  }

  /** Adds to `missing` the code, or the nearest containers above it, that are not read yet. */
  findMissing(key, moment, missing, below = NONE) {
    const code = this.codes.get(key);
    if (!code) {
      missing.push(key);
    } else if (!below.includes(key)) {
      // Old and new links together can form a loop.
      for (const parentKey of code.parentsAt(moment)) {
        this.findMissing(parentKey, moment, missing, [...below, key]);
      }
    }
  }

  /** Reads codes until `find(missing)` adds no more. */
  async readUntilFound(find) {
    for (;;) {
      const missing = [];
      find(missing);
      if (missing.length === 0) {
        return;
      }
      for (const keys of chunksOf(Array.from(new Set(missing)), KEYS_AT_ONCE)) {
        const found = await readByKeys(this.scope, this.since, keys);
        found.forEach(code => this.add(code));
        keys.forEach(key => this.codes.has(key) || this.add({ key }));
      }
    }
  }

  /** Reads some codes, and the containers that they are in at a moment. */
  read(keys, moment) {
    return this.readUntilFound(missing =>
      keys.forEach(key => this.findMissing(key, moment, missing)),
    );
  }

  /** Reads what is in some containers at a time. Resolves to the keys that are new here. */
  async readChildren(keys, time) {
    const ids = keys.map(key => this.codes.get(key).id).filter(Boolean);
    const found = await readByParents(this.scope, this.since, ids, time);
    const fresh = found.filter(({ key }) => !this.codes.has(key));
    fresh.forEach(code => this.add(code));
    return fresh.map(code => code.key);
  }

  /** Frees codes that were only looked at, so that memory holds one container at a time. */
  forgetUnchanged(keys) {
    for (const key of keys.filter(one => this.codes.has(one))) {
      const { rows, storedRows, heldMore } = this.codes.get(key);
      if (rows === storedRows && !heldMore) {
        this.codes.delete(key);
        for (const { entry } of rows) {
          this.everInside.get(entry.parentKey)?.delete(key);
        }
      }
    }
  }

  /** A code's entry before a moment, with its place found by following parents. */
  entryAt(key, moment, rows = 'rows') {
    const entry = entryBefore(this.codes.get(key)[rows], moment);
    return entry?.parentKey
      ? inside(this.entryAt(entry.parentKey, moment, rows), entry)
      : entry;
  }

  childrenAt(key, moment) {
    return Array.from(this.everInside.get(key) ?? NONE).filter(
      child =>
        entryBefore(this.codes.get(child).rows, moment)?.parentKey === key,
    );
  }
}
