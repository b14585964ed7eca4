import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sql } from 'kysely';
import { chunksOf, Count, MAX_CLOCK_LEAD_MS } from '../../core/index.js';
import { readDecided } from '../ledger/decidedEvent.js';
import { endOf, History } from '../ledger/history.js';
import { HistoryView } from '../ledger/historyView.js';
import { selectArrays } from '../ledger/json.js';
import { stockByKeys } from '../ledger/stockTable.js';
import { storiesOf } from '../ledger/story.js';

// A report reads history each time, so it follows late events and voids. It
// does so in short transactions, to let the phones' requests in between.

const CODES_AT_ONCE = 5000;
const SCANS_AT_ONCE = 500;
const PARTS_AT_ONCE = 50;

/** Adds steps to the count until they have brought enough codes. Resolves to how many it took. */
async function addSomeScans(scope, steps, firstTime, count) {
  const history = new History(scope, firstTime);
  await history.readUntilFound(missing =>
    steps.forEach(step => history.findMissing(step.key, step, missing)),
  );
  const view = new HistoryView(history);
  let taken = 0;
  for (let codes = 0; taken < steps.length && codes < CODES_AT_ONCE; taken++) {
    const step = steps[taken];
    view.moveTo(step);
    codes += (await view.answer(() => view.descendantsOf(step.key))).length;
    count.add(step.key, view);
  }
  return taken;
}

/** Adds an event's scans to the count. Resolves to the time of its first. */
async function addScans(read, id, count) {
  const { steps, firstTime } = await read(scope => readDecided(scope, id));
  for (let at = 0; at < steps.length;) {
    const next = steps.slice(at, at + SCANS_AT_ONCE);
    at += await read(scope => addSomeScans(scope, next, firstTime, count));
  }
  return firstTime;
}

/** What is in stock at the site and has not moved since the count began. */
const unmoved = ({ db, tenantId }, { siteGln, gtins }, start) =>
  db
    .selectFrom('stock')
    .select(['key', 'parentKey'])
    .where(eb => eb.and({ siteGln, state: 'inStock', tenantId }))
    .$if(Boolean(gtins), query => query.where('gtin', 'in', gtins))
    .where('updatedAt', '<', start)
    .execute();

/** The site's uncounted codes that have changed since then, from its log. */
async function changedKeys(read, count, start) {
  const keys = new Set();
  const since = start - MAX_CLOCK_LEAD_MS;
  for (let last = { version: Number.MAX_SAFE_INTEGER, part: 0 }; last;) {
    const { version, part } = last;
    const parts = await read(({ db, tenantId }) =>
      db
        .selectFrom('stockChanges')
        .select(['version', 'part', 'writtenAt', 'keys'])
        .where(eb => eb.and({ tenantId, siteGln: count.siteGln }))
        .where(({ eb, refTuple, tuple }) =>
          eb(refTuple('version', 'part'), '<', tuple(version, part)),
        )
        .orderBy('version', 'desc')
        .orderBy('part', 'desc')
        .limit(PARTS_AT_ONCE)
        .execute(),
    );
    const recent = parts.filter(({ writtenAt }) => writtenAt >= since);
    for (const key of recent.flatMap(row => JSON.parse(row.keys))) {
      if (count.awaits(key)) {
        keys.add(key);
      }
    }
    last = recent[PARTS_AT_ONCE - 1];
  }
  return keys;
}

/** Most codes that have changed since an old count are younger than it, and need not be read. */
async function knownBefore(scope, keys, time) {
  const found = await selectArrays(
    scope,
    sql`s.key`,
    sql`${stockByKeys(scope, keys)}
      where (select min(time) from history where code_id = s.id) < ${time}`,
  );
  return found.flat();
}

/** Those of some codes that were in stock at the site from `start` to `end`. */
async function inStockThroughout(scope, changed, siteGln, start, end) {
  const keys = await knownBefore(scope, changed, start);
  const history = new History(scope, start);
  const [from, to] = [endOf(start - 1), endOf(end)];
  const isHere = ({ row: { entry } }) =>
    entry.parentKey || (entry.state === 'inStock' && entry.siteGln === siteGln);
  const stories = await storiesOf(history, keys, from, to);
  return keys
    .filter(
      (key, at) => stories[at][0]?.isNew === false && stories[at].every(isHere),
    )
    .map(key => ({ key, parentKey: history.entryAt(key, to).parentKey }));
}

/** `events` are one count's, oldest first. It lasts from its first scan to its last Confirm. */
export async function reportOfCount(app, tenantId, events, gtins) {
  const read = work =>
    yieldToEventLoop().then(() => app.ledger.read(tenantId, work));
  const { siteGln, eventTime: end } = events.at(-1);
  const count = new Count(siteGln, gtins);
  let start = end;
  for (const { id } of events) {
    start = Math.min(start, await addScans(read, id, count));
  }

  const inStock = await read(scope => unmoved(scope, count, start));
  const changed = await changedKeys(read, count, start);
  inStock.forEach(({ key }) => changed.delete(key));
  for (const keys of chunksOf(Array.from(changed), CODES_AT_ONCE)) {
    inStock.push(
      ...(await read(scope =>
        inStockThroughout(scope, keys, siteGln, start, end),
      )),
    );
  }
  const report = count.report(inStock);
  report.missing.sort();
  report.extra.sort();
  return { ...report, startedAt: start, endedAt: end };
}
