import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { createInOrder } from '../../core/inOrder.js';

/** About a millisecond's work. */
export const CODES_PER_TURN = 500;

const inOrder = createInOrder();

/**
 * Runs one short piece of a long read. All readers share one queue, and the
 * event loop turns between pieces. So however many there are, they use one
 * database connection, and a phone's request waits for one piece at a time.
 */
export const inTurn = work => inOrder(() => nextLoopTurn().then(work));

/** Cuts things that have a `codeCount` into lists of a size for one turn. */
export function* turnsOf(things, most = CODES_PER_TURN) {
  let group = [];
  let codes = 0;
  for (const thing of things) {
    if (group.length > 0 && codes + thing.codeCount > most) {
      yield group;
      group = [];
      codes = 0;
    }
    group.push(thing);
    // The rest of a record costs as much as a few codes.
    codes += thing.codeCount + 10;
  }
  if (group.length > 0) {
    yield group;
  }
}
