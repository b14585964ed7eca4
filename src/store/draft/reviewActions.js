import { failure, OPERATIONS } from '../../../core/index.js';
import { newEvent } from './newEvent.js';

// One with a warning is listed there, and would seem to be counted twice.
const isPlainContainer = row => row.contents && row.warnings.length === 0;

/** What the Review screen does. `release` closes the draft; `start` opens a new one. */
export function reviewActions({ app, turn, get, release, start }) {
  async function confirm(open) {
    const { event, workspace } = open;
    const obstacle = open.draft.finishObstacle();
    if (obstacle || Object.keys(get().problems).length > 0) {
      throw failure(obstacle ?? 'bad_form', 'The event is not complete');
    }
    const edits = {
      docNumber: event.docNumber.trim(),
      counterpartGln: event.counterpartGln,
      reason: event.reason?.trim() || null,
    };
    if (event.eventTime) {
      await open.store({ fields: edits });
      await app.useEvents.getState().retry(event.id);
    } else {
      // The event is the work of whoever confirms it.
      const fields = { ...edits, userId: workspace.user.id };
      await workspace.ledger
        .confirm(event, open.codes, workspace.now(), fields)
        .catch(async error => {
          await open.reload();
          throw error;
        });
    }
    await release();
    app.useSync.getState().sync();
    return event;
  }

  /** A second tap finds another draft open, or none, and does nothing. */
  function once(task) {
    const id = get().event?.id;
    return turn(open => (open.event.id === id ? task(open) : undefined));
  }

  return {
    /**
     * `problems` are rows that block Confirm. `containers` may be declared
     * empty. `products` are `{ gtin, count }`. Ask again when `rows` changes.
     */
    review: () =>
      turn(async open => {
        const { event, draft, workspace } = open;
        const { effect } = OPERATIONS[event.op];
        const rows = open.parent ? [open.parent, ...open.rows] : open.rows;
        const isNew = !event.eventTime;
        const offersEmpty = isNew && Boolean(OPERATIONS[event.op].offersEmpty);
        // The server may know contents that this phone does not.
        const mayBeEmpty = ({ key, sscc, contents }) =>
          contents || (sscc && !open.declaredEmpty.has(key));
        return {
          time: event.eventTime ?? workspace.now(),
          problems: rows.filter(row => row.problem),
          warnings: rows.filter(row => row.warnings.length > 0),
          containers: open.rows
            .filter(offersEmpty ? mayBeEmpty : isPlainContainer)
            .filter(row => !row.insideKey),
          offersEmpty,
          offersPackNext: isNew && effect === 'pack',
          products: Array.from(draft.tally.products, ([gtin, count]) => ({
            gtin,
            count,
          })).filter(({ count }) => count > 0),
          report:
            isNew && effect === 'count'
              ? await workspace.ledger.inventoryOf(event, open.codes, open.view)
              : null,
        };
      }),

    /** "It is empty": saves a disaggregation of all that the container holds. */
    declareEmpty: key =>
      turn(async open => {
        const { workspace } = open;
        const { event } = await newEvent(app, 'disaggregation');
        const parent = open.draft.codes.get(key);
        await workspace.ledger.record(
          { ...event, parent, allChildren: true },
          workspace.now(),
        );
        open.declaredEmpty.add(key);
        await open.reload();
        await app.useEvents.getState().refresh();
        app.useSync.getState().sync();
      }),

    /** Resolves to the saved event. The store is empty from then on. */
    confirm: () => once(confirm),

    /** Goes straight to the next parent, with no wait for a pull. */
    confirmAndPackNext: () =>
      once(async open => {
        const saved = await confirm(open);
        await start(saved.op, { ready: true });
        return saved;
      }),
  };
}
