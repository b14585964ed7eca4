import { create } from 'zustand';
import { DEFAULT_CONFIG } from '../../core/index.js';
import { listsAfter } from '../../core/pickLists.js';
import { coalesce } from './coalesce.js';

/** The kinds that are small enough for an event to wait for. */
export const KINDS_BEFORE_EVENT = ['config', 'locations', 'pickLists', 'holds'];

export const REFERENCE_KINDS = [
  ...KINDS_BEFORE_EVENT,
  'deliveries',
  'partners',
  'products',
];

const byGtin = products =>
  new Map([
    ...products.flatMap(product => product.altGtins.map(alt => [alt, product])),
    ...products.map(product => [product.gtin, product]),
  ]);

const namesByGln = ({ partners, locations }) =>
  new Map(partners.concat(locations).map(({ gln, name }) => [gln, name]));

const EMPTY = {
  config: DEFAULT_CONFIG,
  locations: [],
  partners: [],
  products: [],
  /** The open lists with what is left of each, this phone's events taken off. */
  pickLists: [],
  deliveries: [],
  holds: [],
  /** A product by its GTIN or by any of its alternates. */
  productsByGtin: new Map(),
  /** The names of locations and partners, by GLN. */
  placeNames: new Map(),
  /** This site, under the name that the administrator now gives it. */
  location: null,
};

/** What the administrator sets, from the cache and then from the server. */
export function createReferenceStore(app) {
  // The signed-in workspace's `{ tags, issuedLists, showRemainders }`.
  let cache;

  const store = create(() => ({
    ...EMPTY,

    /** Fetches one of the kinds, unless the server's is the one in the cache. */
    async pull(workspace, kind) {
      const { tags } = cache;
      const changed = await workspace.api[kind](tags[kind]);
      if (changed && workspace.isOpen) {
        const items = [].concat(changed.data);
        // If the write fails, neither tag describes what is shown.
        delete tags[kind];
        await show(workspace, kind, items);
        await workspace.reference.write(kind, items, changed.tag);
        tags[kind] = changed.tag;
      }
    },

    /** Takes this phone's events off the lists again, after one has changed. */
    showRemainders: () => cache.showRemainders(),

    recentCounterparts: async op => app.workspace().pastEvents.counterparts(op),
  }));

  async function showRemainders(workspace) {
    const { issuedLists } = cache;
    const events = await workspace.pastEvents.ofLists(
      issuedLists.map(({ id }) => id),
    );
    if (workspace.isOpen) {
      store.setState({ pickLists: listsAfter(issuedLists, events) });
    }
  }

  async function show(workspace, kind, items) {
    if (kind === 'pickLists') {
      cache.issuedLists = items;
      return cache.showRemainders();
    }
    store.setState({
      [kind]: kind === 'config' ? items[0] : items,
      ...(kind === 'products' && { productsByGtin: byGtin(items) }),
      ...((kind === 'locations' || kind === 'partners') && {
        placeNames: namesByGln({ ...store.getState(), [kind]: items }),
      }),
      ...(kind === 'locations' && {
        location:
          items.find(({ id }) => id === workspace.location.id) ??
          workspace.location,
      }),
    });
  }

  app.onEnter(async workspace => {
    const { lists, tags } = await workspace.reference.read();
    cache = {
      tags,
      issuedLists: [],
      showRemainders: coalesce(() => showRemainders(workspace)),
    };
    store.setState({ ...EMPTY, location: workspace.location });
    for (const [kind, items] of Object.entries(lists)) {
      await show(workspace, kind, items);
    }
  });

  return store;
}
