import { pageFrom } from '../api/wire.js';
import { coalesce } from './coalesce.js';

/**
 * Pulls the site's stock, page by page. Each is stored as it comes, so a pull
 * that breaks off carries on from the page that it reached.
 */
export function createStockPull(
  workspace,
  { onServerRestored, onEventsChanged },
) {
  const { api, clock, events, ledger, location } = workspace;

  const fetchPage = (cursor, lastEventId) =>
    clock.compareWith(() => api.stock(location.id, cursor, lastEventId));

  async function nextPage() {
    try {
      return await fetchPage(
        ledger.pullCursor() ?? undefined,
        await events.lastSyncedId(),
      );
    } catch (error) {
      if (!['cursor_unknown', 'history_lost'].includes(error.code)) {
        throw error;
      }
      await onServerRestored();
      await ledger.resetPull();
      return fetchPage();
    }
  }

  return coalesce(async () => {
    let page;
    do {
      page = pageFrom(await nextPage(), location.gln);
      await ledger.storePage(page);
      if (page.events.length > 0) {
        await onEventsChanged();
      }
    } while (page.more && workspace.isOpen);
    await ledger.prune(page.serverTime);
  });
}
