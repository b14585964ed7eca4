import moment from 'moment';
import {
  applyEvent,
  compareInventory,
  createInOrder,
  DAY_MS,
  failure,
  keysOf,
  OPERATIONS,
  SHIPPED_RETENTION_MS,
  StockView,
} from '../../core/index.js';
import {
  insertCodes,
  insertEvent,
  insertFindings,
  updateEvent,
} from './events.js';
import { readMeta, writeMeta } from './meta.js';
import { changesOnTop, relay } from './overlay.js';
import { CLEAR_STOCK, stockSource, writeStock } from './stockRows.js';

const nothing = async () => [];
const NO_STOCK = { byKeys: nothing, byParents: nothing, changedHere: nothing };

/**
 * Every write that changes stock. They read, compute and then write one batch,
 * so they take turns, with each other and with whoever loads a view.
 */
export async function openLedger({ db, events, stock, siteGln, onChange }) {
  const source = stockSource(db, siteGln);
  const inTurn = createInOrder();
  let meta = await readMeta(db);

  async function commit({ first = [], changes, last = [], values }) {
    await db.batch(
      first.concat(writeStock(changes), last, values ? writeMeta(values) : []),
    );
    meta = { ...meta, ...values };
    if (changes.length > 0 || first.length > 0) {
      onChange(changes);
    }
  }

  const withCodes = list =>
    Promise.all(
      list
        .filter(event => event.siteGln === siteGln)
        .map(async event => ({
          ...event,
          codes: await events.codes(event.id),
        })),
    );

  const relayLocal = async (local, entries = [], from = source) =>
    relay({ source: from, entries, events: await withCodes(local) });

  const inventoryOf = async ({ id }, codes, view) =>
    compareInventory(
      {
        scannedKeys: codes.map(code => code.key),
        unscannedKeys: await stock.unscannedKeys(id),
        siteGln,
      },
      view,
    );

  /** What confirming makes of an event: its new fields and its changes to stock. */
  async function settle(event, codes, eventTime) {
    const tzOffset = moment(eventTime).format('Z');
    const timed = { ...event, eventTime, tzOffset, codes };
    const view = await new StockView().load(keysOf(timed), source);
    const { before, flags, effect } = applyEvent(timed, view);
    if (effect.skipped.length > 0) {
      throw failure('has_problems', 'Some codes can no longer be confirmed');
    }
    const fields = {
      status: 'pending',
      eventTime,
      listedAt: eventTime,
      tzOffset,
      flags,
      codeCount: codes.length,
    };
    return { fields, view, changes: changesOnTop(before, view) };
  }

  /** Shows the effect of the codes that failed events hold now. */
  async function followEdits(last) {
    const { changes } = await relayLocal(await events.notIncluded());
    await commit({ changes, last });
  }

  if (meta.siteGln !== siteGln) {
    const { changes } = await relayLocal(
      await events.notIncluded(),
      [],
      NO_STOCK,
    );
    const values = { siteGln, cursor: null };
    await commit({ first: CLEAR_STOCK, changes, values });
  } else if ((await events.count('failed')) > 0) {
    // The app may have been killed during an edit.
    await followEdits();
  }

  return {
    meta: () => meta,

    loadView: (keys, view = new StockView()) =>
      inTurn(() => view.load(keys, source)),

    /** Stock as it would be without one event, against which to edit that event. */
    loadViewWithout: (id, keys) =>
      inTurn(async () => {
        const others = (await events.notIncluded()).filter(e => e.id !== id);
        return (await relayLocal(others)).view.load(keys, source);
      }),

    inventoryOf: (event, codes, view) =>
      inTurn(() => inventoryOf(event, codes, view)),

    /** Makes a draft pending, with `edits` to its fields, in one transaction. */
    confirm: (event, codes, now, edits) =>
      inTurn(async () => {
        // Later than anything saved or pulled, whatever the clock has done.
        const latest = Math.max(
          await events.latestTime(),
          meta.latestPulled ?? 0,
        );
        const { fields, view, changes } = await settle(
          event,
          codes,
          Math.max(now, latest + 1),
        );
        let findings = [];
        if (OPERATIONS[event.op].effect === 'count') {
          const { missing, extra, ...report } = await inventoryOf(
            event,
            codes,
            view,
          );
          fields.report = report;
          findings = insertFindings(event.id, { missing, extra });
        }
        const saved = updateEvent(event.id, { ...edits, ...fields });
        await commit({ changes, last: [saved, ...findings] });
      }),

    /** Saves an event that was never a draft. All its steps are at `time`. */
    record: (event, time, scanned = []) =>
      inTurn(async () => {
        const [parent, ...codes] = [event.parent, ...scanned].map(code => ({
          ...code,
          scannedAt: time,
        }));
        const { fields, changes } = await settle(
          { ...event, parent, parentKey: parent.key },
          codes,
          time,
        );
        const last = [
          ...insertEvent({ ...event, parent, ...fields }),
          ...insertCodes(event.id, codes),
        ];
        await commit({ changes, last });
      }),

    followEdits: () => inTurn(() => followEdits()),

    /** Stores `fields` of a failed event together with the effect of its edits. */
    revise: (id, fields) =>
      inTurn(() => followEdits([updateEvent(id, fields)])),

    /** Takes in a whole pull. One made with no cursor replaces all stock. */
    applyPull: ({ entries, whole, version, values }) =>
      inTurn(async () => {
        const waiting = await events.notIncluded();
        const local = waiting.filter(
          event => event.status !== 'synced' || event.version > version,
        );
        const unchanged =
          !whole && entries.length === 0 && local.length === waiting.length;
        const { changes } = unchanged
          ? { changes: [] }
          : await relayLocal(local, entries, whole ? NO_STOCK : source);
        const latestPulled = entries.reduce(
          (latest, entry) => Math.max(latest, entry.updatedAt),
          meta.latestPulled ?? 0,
        );
        await commit({
          first: whole ? CLEAR_STOCK : [],
          changes,
          last: waiting
            .filter(event => !local.includes(event))
            .map(event => updateEvent(event.id, { included: 1 })),
          values: { ...values, latestPulled },
        });
      }),

    /** Drops long-shipped entries, at most once a day. */
    prune: now =>
      inTurn(async () => {
        if (Math.abs(now - (meta.prunedAt ?? 0)) >= DAY_MS) {
          // With a later entry gone, a local event would bring its code back.
          const [oldest] = await events.notIncluded();
          const old = await source.shippedBefore(
            Math.min(now - SHIPPED_RETENTION_MS, oldest?.eventTime ?? now),
          );
          const changes = old.map(from => ({ key: from.key, from }));
          await commit({ changes, values: { prunedAt: now } });
        }
      }),
  };
}
