import { create } from 'zustand';
import { DeliveryCheck } from '../../core/deliveries.js';
import { createInOrder, levelOf, StockView } from '../../core/index.js';
import { coalesce } from './coalesce.js';

/** The deliveries on their way here, and how the open receipt compares with its own. */
export function createDeliveriesStore(app) {
  const inOrder = createInOrder();
  let counts = new Map();
  // The promise of the latest count.
  let counted;
  // Kept from one scan to the next, until stock changes.
  let check;

  async function checkDraft() {
    const { deliveries, ledger } = app.workspace();
    const { event, rows } = app.useDraft.getState();
    const { revision } = store.getState();
    if (!event?.deliveryId) {
      return null;
    }
    if (check?.id !== event.deliveryId || check.revision !== revision) {
      const outstanding = await deliveries.outstanding(event.deliveryId);
      check = new DeliveryCheck(outstanding, new StockView());
      check.revision = revision;
    }
    const keys = rows.map(row => row.key).reverse();
    let added = keys.filter(key => !check.scanned.has(key));
    const hasLostRows = check.scanned.size + added.length > keys.length;
    if (hasLostRows) {
      check.clear();
      added = keys;
    }
    const { view } = check;
    await ledger.loadView(added, view);
    const above = new Set(added.flatMap(key => view.ancestorsOf(key)));
    await ledger.loadView(
      Array.from(above).filter(key => !check.opened.has(key)),
      view,
    );
    added.forEach(key => check.add(key));
    return check;
  }

  const store = create(() => ({
    /** `GET /deliveries`, with `outstanding` as this phone's receipts leave it. */
    open: [],
    /** Rises whenever stock changes. */
    revision: 0,

    /** The open delivery that a code belongs to, if any. */
    async deliveryOf(key) {
      const row = await app.workspace().stock.row(key);
      return store.getState().open.find(({ id }) => id === row?.deliveryId);
    },

    row: async key => app.workspace().stock.row(key),

    /** `DeliveryCheck.report` for the open draft, or null if it has no delivery. */
    compare: () => inOrder(async () => (await checkDraft())?.report() ?? null),

    /** What a scanned container was announced to hold, or null if nothing. */
    announcedInside: key =>
      inOrder(async () => {
        const current = await checkDraft();
        return current?.isAnnounced(key) && current.view.hasChildren(key)
          ? {
              children: current.view.childrenOf(key),
              descendants: current.view.descendantsOf(key),
              levelOf: inner => levelOf(inner, current.view),
              passedOver: current.passedOver(key),
            }
          : null;
      }),

    /** Whether the pulled stock names a delivery that the cached list lacks. */
    async hasUnlisted() {
      await counted;
      return listed().length < counts.size;
    },
  }));

  const listed = () =>
    app.useReference
      .getState()
      .deliveries.filter(({ id }) => counts.has(id))
      .map(delivery => ({ ...delivery, outstanding: counts.get(delivery.id) }));

  function show() {
    const { enabledOps } = app.useReference.getState().config;
    store.setState({ open: enabledOps.includes('receipt') ? listed() : [] });
  }

  app.useReference.subscribe(show);

  app.onEnter(async workspace => {
    const recount = coalesce(async () => {
      const latest = await workspace.deliveries.counts();
      if (workspace.isOpen) {
        counts = latest;
        show();
      }
    });
    function followStock() {
      store.setState(({ revision }) => ({ revision: revision + 1 }));
      counted = recount().catch(workspace.log.failureOf('deliveries'));
    }
    workspace.onStockChange(followStock);
    followStock();
    await counted;
  });

  return store;
}
