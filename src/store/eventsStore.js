import { create } from 'zustand';
import { partsOf } from '../../core/index.js';

const PAGE = 50;

/** A draft needs its site's stock. The server judges a failed event, wherever it is mended. */
export const isEditable = (event, location) =>
  event?.status === 'failed' ||
  (event?.status === 'draft' && event.siteGln === location.gln);

/** `revision` rises whenever an event changes, so a screen knows to ask again. */
export function createEventsStore(app) {
  const store = create((set, get) => ({
    revision: 0,
    pendingCount: 0,
    failedCount: 0,
    /** This site's drafts, newest first. */
    drafts: [],

    async refresh() {
      const workspace = app.workspace();
      const { events, location } = workspace;
      const [pendingCount, failedCount, drafts] = await Promise.all([
        events.count('pending'),
        events.count('failed'),
        events.drafts(),
        app.useReference.getState().showRemainders(),
      ]);
      if (workspace.isOpen) {
        set({
          revision: get().revision + 1,
          pendingCount,
          failedCount,
          drafts: drafts.filter(draft => draft.siteGln === location.gln),
        });
      }
    },

    /**
     * Newest first. `op`, `status` and `text` are optional; `text` is part of a
     * document number, a scanned code or its GTIN.
     */
    async list({ op, status, text = '', offset = 0, limit = PAGE } = {}) {
      const { key, gtin } = app.useStock
        .getState()
        .read({ text, source: 'typed' });
      return app
        .workspace()
        .events.list({ op, status, text, key, gtin, offset, limit });
    },

    /** An event with its `codes`, newest first, and an inventory's whole `report`. */
    async detail(id) {
      const { events, location } = app.workspace();
      const event = await events.get(id);
      if (!event) {
        return null;
      }
      const codes = await events.codes(id);
      return {
        ...event,
        codes: codes.map(code => ({ ...code, ...partsOf(code.key) })).reverse(),
        report: await events.report(event),
        editable: isEditable(event, location),
      };
    },

    /** The recent counts that this phone has confirmed an inventory of. */
    async ownCounts() {
      const { counts, now } = app.workspace();
      return counts.recent(now());
    },

    /** Those that the server knows at this site. It fails offline. */
    siteCounts: async () => app.workspace().api.counts(),

    async deleteDraft(id) {
      await app.workspace().events.deleteDraft(id);
      await get().refresh();
    },

    /** Puts a failed event back in the queue. */
    async retry(id) {
      const { events, ledger } = app.workspace();
      if ((await events.get(id)).status === 'failed') {
        await ledger.revise(id, {
          status: 'pending',
          error: null,
          errorCode: null,
          errorKeys: [],
          codeCount: (await events.codes(id)).length,
        });
        await get().refresh();
        app.useSync.getState().sync();
      }
    },
  }));

  app.onEnter(({ clock, log }) => {
    const { refresh } = store.getState();
    clock.onCorrected(() => refresh().catch(log.failureOf('events')));
    return refresh();
  });
  return store;
}
