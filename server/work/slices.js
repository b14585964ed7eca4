import {
  setImmediate as yieldToEventLoop,
  setTimeout as sleep,
} from 'node:timers/promises';
import fp from 'fastify-plugin';
import { chunksOf, createInOrder } from '../../core/index.js';

// SQLite works on this thread, so a long read is cut into slices of a few
// milliseconds, and phones are served between them.

export const CODES_PER_SLICE = 500;

// Readers must get on too, even if phones never pause.
const MAX_WAIT_MS = 20;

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

async function waitForPhones() {
  await yieldToEventLoop();
  const until = performance.now() + MAX_WAIT_MS;
  while (phoneRequests.size > 0 && performance.now() < until) {
    await sleep(1);
  }
}

/**
 * All readers' slices share one queue. So however many read, they use one database
 * connection, and a phone waits for little more than the slice that is under way.
 */
export const runSlice = work => inOrder(() => waitForPhones().then(work));

/** Gives `work` a long list of codes, some in each slice. */
export async function inSlices(codes, work) {
  for (const some of chunksOf(codes, CODES_PER_SLICE)) {
    await runSlice(() => work(some));
  }
}

/** Cuts things that have a `codeCount` into lists of a size for one slice. */
export function* slicesOf(things, most = CODES_PER_SLICE) {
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
