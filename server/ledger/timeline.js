import {
  applyEvent,
  keysOf,
  OPERATIONS,
  sameEntry,
  StockView,
} from '../../core/index.js';
import {
  decodeCodes,
  decodeUndo,
  detailsOf,
  summaryOf,
  withVersions,
} from './eventRecords.js';
import { stockTable, wordsOf } from './stockTable.js';

/** Stock is a function of the accepted events taken in this order. */
export const byOrder = (a, b) =>
  a.eventTime - b.eventTime || (a.id < b.id ? -1 : Number(a.id > b.id));

export const versionsIn = trail => wordsOf(trail).map(Number);

const withWord = (text, word) => (text ? `${text} ${word}` : word);

/** The codes that a stored event named or changed, and the parents they had. */
const reachOf = event =>
  keysOf(event)
    .concat(event.undo.flatMap(({ key, parentKey }) => [key, parentKey]))
    .filter(Boolean);

const UNTOUCHED = { trail: '', seenBy: '', touchedAt: 0, version: 0 };

/**
 * The stretch of history that one new event can change: the codes connected to
 * it, and the later events on those codes. Nothing else is read.
 */
export class Timeline {
  constructor(scope, sites) {
    this.scope = scope;
    this.sites = sites;
    this.view = new StockView();
    this.stored = new Map();
    this.books = new Map();
    this.unexamined = [];

    const table = stockTable(scope);
    const keeping = read => async keys =>
      (await read(keys)).filter(row => {
        if (!this.stored.has(row.key)) {
          this.stored.set(row.key, row);
          this.unexamined.push(row);
        }
        return row.state !== null;
      });
    this.source = {
      byKeys: keeping(table.byKeys),
      byParents: keeping(table.byParents),
    };
  }

  /** Events after `event` that touched the rows just read, not met before. */
  async laterThan(event, met) {
    const versions = [];
    for (const row of this.unexamined.splice(0)) {
      if (row.touchedAt >= event.eventTime) {
        for (const version of versionsIn(row.trail).map(Math.abs)) {
          if (!met.has(version)) {
            met.add(version);
            versions.push(version);
          }
        }
      }
    }
    if (versions.length === 0) {
      return [];
    }
    const rows = await withVersions(this.scope, 'events', versions)
      .where('eventTime', '>=', event.eventTime)
      .selectAll()
      .execute();
    const later = rows
      .map(summaryOf)
      .filter(other => byOrder(other, event) > 0);
    return (await detailsOf(this.scope, later, ['codes', 'undo'])).map(
      ([other, { codes, undo }]) => ({
        ...other,
        ...decodeCodes(codes),
        undo: decodeUndo(undo),
      }),
    );
  }

  /** Takes the view back to just before `event`, and gives the events undone, in order. */
  async rewindTo(event) {
    const met = new Set();
    const later = [];
    for (let keys = keysOf(event); keys.length > 0;) {
      await this.view.load(keys, this.source);
      const found = await this.laterThan(event, met);
      found.forEach(other => later.push(other));
      keys = Array.from(new Set(found.flatMap(reachOf)));
    }
    later.sort(byOrder);
    for (const { undo } of later.toReversed()) {
      undo.forEach(entry =>
        this.view.set(entry.key, entry.state ? entry : undefined),
      );
    }
    if (later.length > 0) {
      const undone = new Set(later.map(other => other.version));
      for (const key of this.stored.keys()) {
        const book = this.bookOf(key);
        book.trail = versionsIn(book.trail)
          .filter(version => !undone.has(Math.abs(version)))
          .join(' ');
      }
    }
    return later;
  }

  bookOf(key) {
    let book = this.books.get(key);
    if (!book) {
      const { trail, seenBy, touchedAt } = this.stored.get(key) ?? UNTOUCHED;
      book = { trail, seenBy, touchedAt, lastVersion: 0 };
      this.books.set(key, book);
    }
    return book;
  }

  /** Takes the view forward by one event, noting it on each code that it touches. */
  apply(event) {
    const { view, sites } = this;
    const { version, eventTime, siteGln, counterpartGln } = event;
    const { effect } = OPERATIONS[event.op];
    const named = keysOf(event);
    const above = new Set();
    named.forEach(key => view.ancestorsOf(key).forEach(up => above.add(up)));

    const outcome = applyEvent(
      { ...event, siteType: sites.get(siteGln) },
      view,
    );

    const viewers =
      effect === 'ship' && sites.has(counterpartGln)
        ? [siteGln, counterpartGln]
        : [siteGln];
    const note = (key, word, handled) => {
      const book = this.bookOf(key);
      if (book.lastVersion === version) {
        return;
      }
      book.lastVersion = version;
      book.trail = withWord(book.trail, word);
      book.touchedAt = Math.max(book.touchedAt, eventTime);
      for (const gln of handled ? viewers : []) {
        if (!book.seenBy.includes(gln)) {
          book.seenBy = withWord(book.seenBy, gln);
        }
      }
    };
    // What a reused tote once held stays where it is, and was not handled here.
    const isHandled = key =>
      effect === 'pack'
        ? view.isInStock(key, siteGln)
        : effect !== 'count' && view.get(key) !== undefined;
    const word = String(version);
    named.forEach(key => note(key, word, isHandled(key)));
    outcome.before.forEach((_, key) => note(key, word, isHandled(key)));
    above.forEach(key => note(key, `-${word}`, false));
    return outcome;
  }

  /** The rows that differ from those stored; any that sites must pull get `version`. */
  changedRows(version) {
    const rows = [];
    this.books.forEach(({ trail, seenBy, touchedAt }, key) => {
      const stored = this.stored.get(key) ?? UNTOUCHED;
      const entry = this.view.get(key);
      const isNews =
        seenBy !== stored.seenBy ||
        !sameEntry(entry, stored.state ? stored : undefined);
      if (isNews || trail !== stored.trail) {
        rows.push({
          key,
          state: entry?.state,
          siteGln: entry?.siteGln,
          parentKey: entry?.parentKey,
          level: entry?.level,
          lot: entry?.lot,
          expiry: entry?.expiry,
          updatedAt: entry?.updatedAt,
          touchedAt,
          trail,
          seenBy,
          version: isNews ? version : stored.version,
        });
      }
    });
    return rows;
  }
}
