import { create } from 'zustand';
import { createInOrder, failure } from '../../../core/index.js';
import { isEditable } from '../eventsStore.js';
import { newEvent } from './newEvent.js';
import { OpenDraft } from './openDraft.js';
import { preparationActions } from './preparationActions.js';
import { reviewActions } from './reviewActions.js';
import { scanActions } from './scanActions.js';

const CLOSED = {
  /** A draft, or a failed event that is being edited. It has its own `config`. */
  event: null,
  /** False while the pull before the event is under way. */
  ready: false,
  /** What is wrong with each field of Preparation. */
  problems: {},
  /** Newest first, as `Draft.row` describes them. */
  rows: [],
  parent: null,
  /** What the limit counts. */
  count: 0,
  /** Every unit, contents included. */
  totals: { pallet: 0, case: 0, item: 0 },
  picking: null,
  /** 'no_parent', 'no_codes', 'pick_incomplete' or null. */
  finishObstacle: 'no_codes',
  /** The latest verdict, with a rising `id` and the `text` that was read. */
  feedback: null,
  prompt: null,
  /** The code that Undo would bring back. */
  removed: null,
  /** The `id` of the feedback that made every line exact and should open Review. */
  completedBy: null,
};

/** Carries one event through Preparation, Scan and Review. */
export function createDraftStore(app) {
  const inOrder = createInOrder();
  let open;

  /** Runs a task after all that came before it, if a draft is open by then. */
  const turn = task => enqueue(() => open && task(open));
  const enqueue = task => (turn.last = inOrder(task));

  const store = create((set, get) => {
    const refreshEvents = () =>
      app.useEvents
        .getState()
        .refresh()
        .catch(() => {});

    async function show(event, codes, state) {
      const next = new OpenDraft({
        app,
        event,
        codes,
        show: changes => open === next && set(changes),
      });
      await next.reload();
      open = next;
      set({ ...CLOSED, ...state });
      next.setFields();
      next.publish();
    }

    async function start(op, state) {
      const { event, numberWith } = await newEvent(app, op);
      await app.workspace().events.create(event);
      await show({ ...event, parentKey: null, eventTime: null }, [], state);
      open.isNew = true;
      return { id: event.id, numberWith };
    }

    function release() {
      open = undefined;
      set(CLOSED);
      return refreshEvents();
    }

    async function close() {
      if (!open) {
        return;
      }
      const { event, workspace, draft } = open;
      try {
        if (event.eventTime && open.wasChanged) {
          await workspace.ledger.followEdits();
        } else if (open.isNew && !open.wasFilledIn && draft.count === 0) {
          await workspace.events.deleteDraft(event.id);
        }
      } catch (error) {
        workspace.log.write(`closing a draft: ${error.message}`);
      }
      await release();
    }

    /** The draft takes its config when the pull ends, and keeps it. */
    async function takeConfig({ id, numberWith }) {
      await app.useSync.getState().pullBeforeEvent();
      await turn(async ({ event, workspace }) => {
        if (event.id !== id) {
          return;
        }
        const { config } = app.useReference.getState();
        const isGenerated = event.docNumber === numberWith(event.config);
        const fields = {
          config,
          ...(isGenerated && { docNumber: numberWith(config) }),
        };
        open.setFields(fields);
        open.rebuild();
        await open
          .store({ fields })
          .catch(error => workspace.log.write(error.message));
        set({ ready: true });
      });
    }

    const context = {
      app,
      turn,
      set,
      get,
      release,
      start,
      current: () => open,
    };
    const { followPickList, ...preparation } = preparationActions(context);

    return {
      ...CLOSED,
      ...preparation,
      ...scanActions(context),
      ...reviewActions(context),

      /** Makes a draft. It resolves at once, and `ready` follows the pull. */
      begin: op =>
        enqueue(async () => {
          await close();
          takeConfig(await start(op));
        }),

      /** Opens a draft, or a failed event for editing. */
      open: id =>
        enqueue(async () => {
          await close();
          const { events, location } = app.workspace();
          const event = await events.get(id);
          if (!isEditable(event, location)) {
            throw failure('not_editable', 'This event cannot be edited');
          }
          await show(event, await events.codes(id), { ready: true });
          followPickList();
        }),

      /** Leaves the draft, which stays stored unless nothing was ever put in it. */
      close: () => enqueue(close),
    };
  });

  app.onEnter(workspace => {
    workspace.onStockChange(changes =>
      turn(draft => draft.isTouchedBy(changes) && draft.reload()).catch(error =>
        workspace.log.write(`reloading a draft: ${error.message}`),
      ),
    );
    workspace.onClose(() => {
      open = undefined;
      store.setState(CLOSED);
    });
  });
  return store;
}
