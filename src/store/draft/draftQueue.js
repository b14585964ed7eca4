import { createInOrder } from '../../../core/index.js';

/**
 * Runs the work on the open draft one task at a time, in order, and hands `show`
 * the draft's snapshot once a change is stored. `open` is what `loadDraft` gives.
 */
export function createDraftQueue(show) {
  const inOrder = createInOrder();
  const queue = {
    open: undefined,
    /** The promise of the task that was added last. */
    last: undefined,

    add: task => (queue.last = inOrder(task)),

    /** The task is left out if no draft is open by then. */
    read: task => queue.add(() => queue.open && task(queue.open)),

    /** `change(draft, open)` calls the draft's methods. What it changed is then stored. */
    edit: change =>
      queue.read(async open => {
        try {
          const result = await change(open.draft, open);
          await open.save();
          return result;
        } finally {
          queue.publish(open);
        }
      }),

    /** An edit that no operator asked for, so a failure is only logged. */
    editQuietly(change) {
      const log = queue.open?.workspace.log;
      return queue.edit(change).catch(log?.failureOf('updating a draft'));
    },

    publish(open, more) {
      if (queue.open === open) {
        show({ ...open.draft.snapshot(), ...more });
      }
    },
  };
  return queue;
}
