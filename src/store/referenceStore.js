import { create } from 'zustand';
import { DEFAULT_CONFIG } from '../../core/index.js';

const byGtin = products =>
  new Map([
    ...products.flatMap(product => product.altGtins.map(alt => [alt, product])),
    ...products.map(product => [product.gtin, product]),
  ]);

const EMPTY = {
  config: DEFAULT_CONFIG,
  locations: [],
  products: [],
  pickLists: [],
  /** A product by its GTIN or by any of its alternates. */
  productsByGtin: new Map(),
  /** This site, under the name that the administrator now gives it. */
  location: null,
};

/** What the administrator sets, from the cache and then from the server. */
export function createReferenceStore(app) {
  // What the cache holds, so that an unchanged list is not written again.
  let cached;

  const store = create(() => ({
    ...EMPTY,

    /** Fetches 'config', 'locations', 'products' or 'pickLists'. */
    async pull(workspace, kind) {
      const lists = cached;
      const items = [].concat(await workspace.api[kind]());
      if (
        workspace.isOpen &&
        JSON.stringify(items) !== JSON.stringify(lists[kind])
      ) {
        show(workspace, kind, items);
        await workspace.reference.write(kind, items);
        lists[kind] = items;
      }
    },
  }));

  function show(workspace, kind, items) {
    store.setState({
      [kind]: kind === 'config' ? items[0] : items,
      ...(kind === 'products' && { productsByGtin: byGtin(items) }),
      ...(kind === 'locations' && {
        location:
          items.find(({ id }) => id === workspace.location.id) ??
          workspace.location,
      }),
    });
  }

  app.onEnter(async workspace => {
    cached = await workspace.reference.read();
    store.setState({ ...EMPTY, location: workspace.location });
    Object.entries(cached).forEach(list => show(workspace, ...list));
  });

  return store;
}
