import { create } from 'zustand';
import { continuedFields, failure, withPickLine } from '../../../core/index.js';
import { isEditable } from '../eventsStore.js';
import { confirmDraft, review, unpackBeforeScan } from './confirming.js';
import { createDraftQueue } from './draftQueue.js';
import { loadDraft } from './loadDraft.js';
import { newEvent } from './newEvent.js';
import { scanActions } from './scanActions.js';

/** What the screens read. Most of it is the open Draft's snapshot. */
const CLOSED = {
  /** A draft, or a failed event that is being edited. It has its own `config`. */
  event: null,
  /** What is wrong with each field of Preparation. */
  problems: {},
  /** Newest first. */
  rows: [],
  parent: null,
  /** What the limit counts. */
  count: 0,
  /** Every unit, contents included. */
  totals: { pallet: 0, case: 0, item: 0 },
  picking: null,
  finishObstacle: 'no_codes',
  /** What has changed in the picking list since the operator last looked. */
  listChanges: [],
  /** The question that must be answered before the next scan. */
  prompt: null,
  /** A barcode that waits for the rest of its label. */
  waiting: null,
  /** The verdicts on scans that made no row, newest first. */
  notAdded: [],

  /** False while the pull before the event is under way. */
  ready: false,
  /** The latest verdict, with a rising `id` and the `text` that was read. */
  feedback: null,
  /** The `id` of the feedback that made every line exact and should open Review. */
  completedBy: null,
};

/** What an open draft follows of the reference store. */
const FOLLOWED = ['products', 'pickLists', 'holds'];

/** Carries one event through Preparation, Scan and Review. */
export function createDraftStore(app) {
  const queue = createDraftQueue(state => store.setState(state));
  const { editQuietly } = queue;
  /** The id of a draft that was begun here and not filled in since. */
  let blankId;
  let endPull = () => {};

  async function show(workspace, event, codes, { fields, ready }) {
    const open = await loadDraft(workspace, event, codes);
    open.draft.follow(app.useReference.getState());
    open.draft.fillIn(fields ?? {});
    queue.open = open;
    store.setState({ ...CLOSED, ...open.draft.snapshot(), ready });
    // Stores what `follow` and `fillIn` have changed.
    editQuietly(() => {});
  }

  async function start(op, { fields, ready }) {
    const workspace = app.workspace();
    const { event, numberWith } = await newEvent(app, op, fields?.docNumber);
    await workspace.events.create(event);
    const unconfirmed = { ...event, parentKey: null, eventTime: null };
    await show(workspace, unconfirmed, [], { fields, ready });
    blankId = event.id;
    return { id: event.id, numberWith };
  }

  /** The draft takes its config when the pull ends or is skipped, and keeps it. */
  async function awaitConfig({ id, numberWith }) {
    await new Promise(resolve => {
      endPull = resolve;
      app.useSync.getState().pullBeforeEvent().then(resolve);
    });
    await editQuietly(draft => {
      const { config } = app.useReference.getState();
      if (draft.event.id === id) {
        draft.setFields({
          config,
          ...(draft.event.docNumberDrawn && { docNumber: numberWith(config) }),
        });
      }
    });
    if (queue.open?.draft.event.id === id) {
      store.setState({ ready: true });
    }
  }

  function forget() {
    queue.open = undefined;
    store.setState(CLOSED);
  }

  function leave() {
    forget();
    return app.useEvents
      .getState()
      .refresh()
      .catch(() => {});
  }

  async function close() {
    if (!queue.open) {
      return;
    }
    const { workspace, draft, save } = queue.open;
    try {
      draft.incoming.stopWaiting();
      await save();
      if (draft.event.eventTime) {
        await workspace.ledger.followEdits();
      } else if (draft.event.id === blankId && draft.count === 0) {
        await workspace.events.deleteDraft(blankId);
      }
    } catch (error) {
      workspace.log.write(`closing a draft: ${error.message}`);
    }
    await leave();
  }

  /** A second tap finds another draft open, or none, and does nothing. */
  function confirm(fields, next) {
    const tapped = queue.open;
    return queue.read(async open => {
      if (open !== tapped) {
        return undefined;
      }
      const saved = await confirmDraft(app, open, fields).catch(error => {
        editQuietly(open.reloadStock);
        throw error;
      });
      await leave();
      app.useSync.getState().sync();
      await next?.(saved);
      return saved;
    });
  }

  /** Shows the fields at once, since they are being typed, and then stores them. */
  function update(fields) {
    const draft = queue.open?.draft;
    if (draft) {
      const isRetyped =
        'docNumber' in fields && fields.docNumber !== draft.event.docNumber;
      draft.fillIn({ ...fields, ...(isRetyped && { docNumberDrawn: false }) });
      store.setState({ event: draft.event, problems: draft.problems });
      blankId = undefined;
    }
    return queue.edit(() => {});
  }

  const setPickLines = pickLines => update({ pickLines, pickListId: null });

  const store = create(() => ({
    ...CLOSED,
    ...scanActions(app, queue),

    /** Makes a draft, with any of the event's `fields`. `ready` follows the pull. */
    begin: (op, fields) =>
      queue.add(async () => {
        await close();
        awaitConfig(await start(op, { fields, ready: false }));
      }),

    /** Starts with the cached copy. The pull goes on, and the draft follows its stock. */
    skipPull: () => endPull(),

    /** Opens a draft, or a failed event for editing. */
    open: id =>
      queue.add(async () => {
        await close();
        const workspace = app.workspace();
        const { events, location } = workspace;
        const event = await events.get(id);
        if (!isEditable(event, location)) {
          throw failure('not_editable', 'This event cannot be edited');
        }
        await show(workspace, event, await events.codes(id), { ready: true });
        blankId = undefined;
      }),

    /** Leaves the draft, which stays stored unless nothing was ever put in it. */
    close: () => queue.add(close),

    /** Any of the event's fields. */
    update,

    /** Lines `{ gtin, expectedQty }` entered by hand, in place of an issued list. */
    setPickLines,

    /** One more of a product, under its main GTIN. */
    addPickLine(gtin) {
      const product = app.useReference.getState().productsByGtin.get(gtin);
      const { pickLines } = queue.open.draft;
      return setPickLines(withPickLine(pickLines, product?.gtin ?? gtin));
    },

    /** An issued list, or null for none. It brings its counterpart and order number. */
    choosePickList: list =>
      update({ pickListId: list?.id ?? null, pickLines: list?.lines ?? [] }),

    acceptListChanges: () => queue.edit(draft => draft.acceptListChanges()),

    remove: key => queue.edit(draft => draft.remove(key)),

    /** 'case' or 'pallet', for an SSCC whose contents are unknown. */
    setLevel: (key, level) => queue.edit(draft => draft.setLevel(key, level)),

    replaceParent: () => queue.edit(draft => draft.clearParent()),

    setAllChildren: all => queue.edit(draft => draft.setAllChildren(all)),

    /** Ask again when `rows` changes. */
    review() {
      editQuietly(draft => draft.incoming.stopWaiting());
      return queue.read(review);
    },

    /** "It is empty", or with `childKeys`, "it came without these". */
    async declareEmpty(key, childKeys) {
      await queue.edit((_, open) =>
        unpackBeforeScan(app, open, key, childKeys),
      );
      await app.useEvents.getState().refresh();
      app.useSync.getState().sync();
    },

    /** Resolves to the saved event, with any further `fields`. The store is then empty. */
    confirm: fields => confirm(fields),

    /** Goes straight to the next parent, or on with the count, with no wait for a pull. */
    confirmAndContinue: fields =>
      confirm(fields, saved =>
        start(saved.op, { fields: continuedFields(saved), ready: true }),
      ),
  }));

  app.useReference.subscribe((reference, last) => {
    if (FOLLOWED.some(name => reference[name] !== last[name])) {
      editQuietly(draft => {
        const { terms } = draft.notes;
        draft.follow(app.useReference.getState());
        if (draft.notes.terms !== terms && draft.listChanges.length > 0) {
          app.device.buzz('warning');
        }
      });
    }
  });

  app.onEnter(workspace => {
    workspace.onStockChange(changes =>
      editQuietly((_, open) => open.followStock(changes)),
    );
    // So no scan or Confirm is dated before a correction and stored after it.
    workspace.clock.queueCorrectionsIn(queue.add);
    workspace.clock.onCorrected(correct => {
      if (queue.open) {
        queue.open.draft.correctTimes(correct);
        queue.publish(queue.open);
      }
    });
    workspace.onClose(forget);
  });
  return store;
}
