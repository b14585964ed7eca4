import {
  Draft,
  isSscc,
  keysOf,
  nearMatchesAmong,
  OPERATIONS,
} from '../../../core/index.js';
import { newId } from './newEvent.js';

/** Storage for one Draft: it loads the stock that the draft needs, and writes its changes. */
export async function loadDraft(workspace, event, codes) {
  const { events, ledger, stock } = workspace;
  const { id, op, siteGln, eventTime } = event;
  const draft = new Draft({ event, codes, newId });

  async function findNearMatches(keys, view, found) {
    const absent = keys.filter(
      key => !isSscc(key) && !view.isInStock(key, siteGln),
    );
    // Goods that arrive are not expected to be in stock.
    if (OPERATIONS[op].counterpart !== 'sourceGln' && absent.length > 0) {
      nearMatchesAmong(absent, await stock.lookalikes(absent)).forEach(
        (match, key) => found.set(key, match),
      );
    }
    return found;
  }

  async function reloadStock() {
    const keys = keysOf({ ...draft.event, codes: [...draft.codes.values()] });
    const view = await (eventTime
      ? ledger.loadViewWithout(id, keys)
      : ledger.loadView(keys));
    draft.setStock(view, await findNearMatches(keys, view, new Map()));
  }

  await reloadStock();
  return {
    draft,
    workspace,
    reloadStock,

    /** Brings in what a verdict on these keys needs. */
    async loadStock(keys) {
      if (keys.length > 0) {
        await ledger.loadView(keys, draft.view);
        await findNearMatches(keys, draft.view, draft.nearMatches);
      }
    },

    /** `changes` is null when anything may have changed. */
    async followStock(changes) {
      const { entries } = draft.view;
      const isTouched = changes?.some(
        ({ key, to }) => entries.has(key) || entries.has(to?.parentKey),
      );
      if (isTouched !== false) {
        await reloadStock();
      }
    },

    save: () => draft.save(change => events.change(id, change)),
  };
}
