import Fuse from 'fuse.js';
import { create } from 'zustand';
import { contentsOf, readScan } from '../../core/index.js';
import { digitsOf } from '../db/stockSearch.js';

const PAGE = 50;
const MAX_SEARCH_LENGTH = 200;
const FUZZY = {
  keys: ['name'],
  threshold: 0.35,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** Word by word, since nobody types all of a long name in its order. */
const namedLike = (text, groups) =>
  new Fuse(groups, FUZZY)
    .search({ $and: text.split(/\s+/).map(name => ({ name })) })
    .map(({ item }) => item);

const byName = (a, b) => {
  const [left, right] = [a, b].map(g => g.name?.toLowerCase() ?? `~${g.gtin}`);
  return left < right ? -1 : Number(left > right);
};

/**
 * `revision` rises whenever stock changes. `state` is 'inStock', 'inbound',
 * 'shipped' or 'destroyed', or undefined for all. A row is a stock entry with
 * `gtin`, `serial`, `sscc` and `childCount`; an inbound one is 'shipped' too.
 */
export function createStockStore(app) {
  const store = create((set, get) => ({
    revision: 0,
    inStockCount: 0,

    /** `{ gtin, name, count }` by name. Cases and pallets with an SSCC have the GTIN ''. */
    async groups(state) {
      const { productsByGtin } = app.useReference.getState();
      return (await app.workspace().stock.groups(state))
        .map(group => ({
          ...group,
          name: productsByGtin.get(group.gtin)?.name,
        }))
        .sort(byName);
    },

    codesOf: async (gtin, { state, offset = 0, limit = PAGE }) =>
      app.workspace().stock.codesOf(gtin, { state, offset, limit }),

    children: async key => app.workspace().stock.children(key),

    /** Reads a scan or typed text outside any event. */
    read: ({ text, source, format }) =>
      readScan(text, {
        source,
        format,
        today: new Date(app.workspace().now()),
      }),

    /**
     * `groups` are the products with a like name or GTIN. `rows` are the first
     * `limit` of the `total` codes whose serial, SSCC or lot matches.
     */
    async search(typed, state, limit = PAGE) {
      const { stock } = app.workspace();
      const text = typed.trim().slice(0, MAX_SEARCH_LENGTH);
      if (!text) {
        return { groups: await get().groups(state), rows: [], total: 0 };
      }
      const { key, gtin } = get().read({ text: typed, source: 'typed' });
      if (key) {
        const rows = [await stock.row(key)].filter(Boolean);
        return { groups: [], rows, total: rows.length };
      }
      const [all, found] = await Promise.all([
        get().groups(state),
        stock.search(text, { state, limit }),
      ]);
      const digits = digitsOf(text);
      const numbered = all.filter(
        group => group.gtin === gtin || (digits && group.gtin.includes(digits)),
      );
      const groups = new Set([...numbered, ...namedLike(text, all)]);
      return { ...found, groups: Array.from(groups) };
    },

    /** A row with its `contents` and the rows `above` it, outermost first; or null. */
    async lookUp(key) {
      const { stock, ledger } = app.workspace();
      const view = await ledger.loadView([key]);
      const row = await stock.row(key);
      if (!row) {
        return null;
      }
      const above = await Promise.all(view.ancestorsOf(key).map(stock.row));
      return {
        ...row,
        contents: contentsOf(key, view),
        above: above.filter(Boolean).reverse(),
      };
    },
  }));

  app.onEnter(async workspace => {
    async function recount() {
      const groups = await workspace.stock.groups('inStock');
      store.setState(({ revision }) => ({
        revision: revision + 1,
        inStockCount: groups.reduce((sum, { count }) => sum + count, 0),
      }));
    }
    workspace.onStockChange(() =>
      recount().catch(workspace.log.failureOf('stock')),
    );
    await recount();
  });
  return store;
}
