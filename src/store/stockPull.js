import { entryFrom } from '../api/wire.js';
import { coalesce } from './coalesce.js';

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
    do {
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
        clockOffset: serverTime - device.now(),
        lastSyncAt: serverTime,
      },
    });
    pull = undefined;
    await ledger.prune(serverTime);
  });
}
