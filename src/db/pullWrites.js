import { DAY_MS, SHIPPED_RETENTION_MS } from '../../core/index.js';
import { updateEvent } from './eventRows.js';
import {
  CLEAR_PAGES,
  insertPage,
  planMerge,
  sourceAfterPull,
} from './pulledPages.js';
import { CLEAR_STOCK, writeStock } from './stockRows.js';

/** The part of the ledger that stores the server's stock. */
export function pullWrites({
  db,
  events,
  siteGln,
  source,
  meta,
  inOrder,
  write,
  commit,
  applyLocal,
  onChange,
}) {
  const site = { db, siteGln };

  /** Makes the stored pages count, with the events that they do not include on top. */
  async function finishPull({ version, cursor, serverTime }, pull) {
    const waiting = await events.notIncluded();
    const isIncluded = event =>
      event.status === 'synced' && event.version <= version;
    const included = waiting.filter(isIncluded);
    const merge = await planMerge(site);
    const changesStock =
      pull.isWhole || merge.statements.length > 0 || included.length > 0;
    const values = {
      cursor,
      pull: null,
      lastSyncAt: serverTime,
      latestPulled: Math.max(pull.latest, meta().latestPulled ?? 0),
    };
    if (!changesStock) {
      await write([], values);
      return;
    }
    const { changes } = await applyLocal(
      waiting.filter(event => !isIncluded(event)),
      { source: sourceAfterPull(site, pull.isWhole) },
    );
    await write(
      [].concat(
        pull.isWhole ? CLEAR_STOCK : [],
        merge.statements,
        [CLEAR_PAGES],
        writeStock(changes, siteGln),
        included.map(event => updateEvent(event.id, { included: 1 })),
      ),
      values,
    );
    onChange(pull.isWhole ? null : (merge.changes?.concat(changes) ?? null));
  }

  /** The pull that is under way, or the one that would start now. */
  const currentPull = () =>
    meta().pull ?? {
      cursor: meta().cursor,
      isWhole: !meta().cursor,
      latest: 0,
    };

  return {
    /** Where the next page starts. With no cursor, the pull replaces all stock. */
    pullCursor: () => currentPull().cursor,

    /** Forgets the cursor and any stored pages. */
    resetPull: () =>
      inOrder(() => write([CLEAR_PAGES], { cursor: null, pull: null })),

    /** Stores one page of a pull. Stock changes with the last, all at once. */
    storePage: page =>
      inOrder(async () => {
        const { isWhole, latest } = currentPull();
        const pull = {
          cursor: page.cursor,
          isWhole,
          latest: Math.max(latest, page.latest),
        };
        const statements = [
          ...insertPage(page.entries, siteGln),
          ...page.events.map(({ id, ...fields }) => updateEvent(id, fields)),
        ];
        if (page.more || statements.length > 0) {
          await write(statements, { pull });
        }
        if (!page.more) {
          await finishPull(page, pull);
        }
      }),

    /** Drops long-shipped entries, at most once a day. */
    prune: now =>
      inOrder(async () => {
        if (Math.abs(now - (meta().prunedAt ?? 0)) >= DAY_MS) {
          // With a later entry gone, a local step would bring its code back.
          const before = (await events.unsent()).reduce(
            (time, event) => Math.min(time, event.createdAt),
            now - SHIPPED_RETENTION_MS,
          );
          const old = await source.where(
            `state = 'shipped' AND updatedAt < ? AND pulled IS NULL`,
            [before],
          );
          const changes = old.map(from => ({ key: from.key, from }));
          await commit(changes, [], { prunedAt: now });
        }
      }),
  };
}
