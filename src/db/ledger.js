import { createInOrder, OPERATIONS, StockView } from '../../core/index.js';
import { updateEvent } from './eventRows.js';
import { shiftStockTimes, shiftTimes } from './eventTimes.js';
import { eventWrites } from './eventWrites.js';
import { applyLocalEvents } from './localEvents.js';
import { readMeta, writeMeta } from './meta.js';
import { CLEAR_PAGES } from './pulledPages.js';
import { pullWrites } from './pullWrites.js';
import { CLEAR_STOCK, entrySource, NO_STOCK, writeStock } from './stockRows.js';

/**
 * Every write that changes stock. Each reads, computes and then writes one
 * batch, so they run one at a time, and so does the loading of a view.
 */
export async function openLedger(parts) {
  const { db, events, siteGln } = parts;
  const source = entrySource({ db, siteGln });
  const inOrder = createInOrder();
  let meta = await readMeta(db);

  // The views that were begun since stock last changed, and so are still true.
  let currentViews = new WeakSet();

  function onChange(changes) {
    currentViews = new WeakSet();
    parts.onChange(changes);
  }

  function newView() {
    const view = new StockView();
    currentViews.add(view);
    return view;
  }

  /** A view for steps to change. It starts as a copy of `known`, if that still holds. */
  async function viewToChange(keys, known) {
    const view = new StockView();
    if (!currentViews.has(known)) {
      return view.load(keys, source);
    }
    await known.load(keys, source);
    known.entries.forEach(entry => entry && view.set(entry.key, entry));
    return view;
  }

  async function write(statements, values = {}) {
    await db.batch(statements.concat(writeMeta(values)));
    meta = { ...meta, ...values };
  }

  async function commit(changes, statements = [], values) {
    await write(writeStock(changes, siteGln).concat(statements), values);
    if (changes.length > 0) {
      onChange(changes);
    }
  }

  const movesStockHere = event =>
    event.siteGln === siteGln &&
    !event.voided &&
    !OPERATIONS[event.op].onlyCounts;

  const withCodes = async event => ({
    ...event,
    codes: event.codes ?? (await events.codes(event.id)),
  });

  const applyLocal = async (list, options) =>
    applyLocalEvents({
      source,
      siteGln,
      events: await Promise.all(list.filter(movesStockHere).map(withCodes)),
      ...options,
    });

  /** Makes stock follow the local events as they are stored now. */
  async function applyAgain(statements, options) {
    const { changes } = await applyLocal(await events.notIncluded(), options);
    await commit(changes, statements);
  }

  if (meta.siteGln !== siteGln) {
    const { changes } = await applyLocal(await events.notIncluded(), {
      source: NO_STOCK,
    });
    await write(
      [...CLEAR_STOCK, CLEAR_PAGES, ...writeStock(changes, siteGln)],
      {
        siteGln,
        cursor: null,
        pull: null,
      },
    );
  } else if ((await events.count('failed')) > 0) {
    // The app may have been killed during an edit.
    await applyAgain();
  }

  const shared = {
    ...parts,
    source,
    meta: () => meta,
    inOrder,
    write,
    commit,
    applyLocal,
    viewToChange,
    onChange,
  };

  return {
    ...eventWrites(shared),
    ...pullWrites(shared),

    meta: shared.meta,

    setMeta: values => write([], values),

    loadView: (keys, view) =>
      inOrder(async () => {
        const isOneNewCode = keys.length === 1 && !view?.entries.has(keys[0]);
        const from = isOneNewCode ? await source.readAhead(keys[0]) : source;
        return (view ?? newView()).load(keys, from);
      }),

    /** Stock as it would be without one event, against which to edit that event. */
    loadViewWithout: (id, keys) =>
      inOrder(async () => {
        const others = (await events.notIncluded()).filter(e => e.id !== id);
        return (await applyLocal(others)).view.load(keys, source);
      }),

    /** Shows the effect of the codes and times that local events have now. */
    followEdits: () => inOrder(() => applyAgain()),

    /** Stores `fields` of a failed event together with the effect of its edits. */
    revise: (id, fields) =>
      inOrder(() => applyAgain([updateEvent(id, fields)])),

    /**
     * Stores the server's answer to an event: its new `fields`, the time that
     * the server gave it, and the keys that it knows to be `destroyed`.
     */
    storeAnswer: (event, { fields, eventTime, destroyed }) =>
      inOrder(async () => {
        const by = eventTime - event.eventTime;
        await write([
          updateEvent(event.id, fields),
          ...(by === 0
            ? []
            : shiftTimes(event, [{ since: Number.MIN_SAFE_INTEGER, by }])),
        ]);
        if (by !== 0 || destroyed.length > 0) {
          await applyAgain([], { destroyed });
        }
      }),

    /** Moves the times of drafts and unsent events, and stores the clock's `values`. */
    correctTimes: (shifts, values) =>
      inOrder(async () => {
        const unsent = shifts.length > 0 ? await events.unsent() : [];
        await write(
          unsent
            .flatMap(event => shiftTimes(event, shifts))
            .concat(shiftStockTimes(shifts)),
          values,
        );
      }),
  };
}
