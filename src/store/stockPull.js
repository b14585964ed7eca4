import { entryFrom } from '../api/wire.js';
import { coalesce } from './coalesce.js';

/**
 * The server read its clock at some point between asking and answer, which lie
 * minutes apart if the app was suspended. The known offset moves only as far as
 * that span requires.
 */
const offsetWithin = (known, serverTime, askedAt, answeredAt) =>
  Math.max(serverTime - answeredAt, Math.min(known, serverTime - askedAt));

/**
 * Pulls the site's stock, page by page. Nothing takes effect before the last
 * page, and a pull that breaks off carries on from the page that it reached.
 */
export function createStockPull(workspace, device, onServerRestored) {
  const { api, events, ledger, location } = workspace;
  let pull;

  const startFrom = cursor => ({ cursor, whole: !cursor, entries: new Map() });

  async function nextPage() {
    try {
      return await api.stock(
        location.id,
        pull.cursor ?? undefined,
        await events.lastSyncedId(),
      );
    } catch (error) {
      if (!['cursor_unknown', 'history_lost'].includes(error.code)) {
        throw error;
      }
      await onServerRestored();
      pull = startFrom(null);
      return api.stock(location.id);
    }
  }

  return coalesce(async () => {
    pull ??= startFrom(ledger.meta().cursor);
    let page;
    let askedAt;
    do {
      askedAt = device.now();
      page = await nextPage();
      for (const wire of page.entries) {
        const entry = entryFrom(wire, location.gln);
        pull.entries.set(entry.key, entry);
      }
      pull.cursor = page.cursor;
    } while (page.more && workspace.isOpen);

    const serverTime = Date.parse(page.serverTime);
    await ledger.applyPull({
      entries: Array.from(pull.entries.values()),
      whole: pull.whole,
      version: page.version,
      values: {
        cursor: page.cursor,
        clockOffset: offsetWithin(
          ledger.meta().clockOffset ?? 0,
          serverTime,
          askedAt,
          device.now(),
        ),
        lastSyncAt: serverTime,
      },
    });
    pull = undefined;
    await ledger.prune(serverTime);
  });
}
