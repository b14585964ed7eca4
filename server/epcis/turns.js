import {
  setImmediate as nextLoopTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import fp from 'fastify-plugin';
import { chunksOf, createInOrder } from '../../core/index.js';

/** A few milliseconds' work. */
export const CODES_PER_TURN = 500;

// Readers must get on too, even if phones never pause.
const MOST_GIVEN_WAY_MS = 20;

const inOrder = createInOrder();
const phoneRequests = new Set();

/** Lets readers know when a phone is waiting for its reply. */
export const phonesFirst = fp(async app => {
  app.addHook('preValidation', async request => {
    if (request.auth?.deviceId && !request.ws) {
      phoneRequests.add(request);
    }
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    phoneRequests.delete(request);
    done();
  });
});

async function giveWay() {
  await nextLoopTurn();
  const until = performance.now() + MOST_GIVEN_WAY_MS;
  while (phoneRequests.size > 0 && performance.now() < until) {
    await sleep(1);
  }
}

/**
 * Runs one short piece of a long read. All readers share one queue, and give way
 * between pieces. So however many there are, they use one database connection,
 * and a phone waits for little more than the piece that is under way.
 */
export const inTurn = work => inOrder(() => giveWay().then(work));

/** Gives `work` a long list of codes, some in each turn. */
export async function inTurns(codes, work) {
  for (const some of chunksOf(codes, CODES_PER_TURN)) {
    await inTurn(() => work(some));
  }
}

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
