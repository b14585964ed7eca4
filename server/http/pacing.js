import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { createInOrder } from '../../core/index.js';

// A stream of new connections must not stop requests either.
const MAX_ACCEPTS_PER_REQUEST = 100;

/**
 * Starts handlers in order of arrival, one in each pass of the event loop, after
 * accepting the connections that wait. Node accepts only one connection in a
 * pass, and SQLite works on this thread. Otherwise one pass would serve every
 * phone that is connected, while the others timed out in the listen queue.
 */
export default fp(async function pacing(app) {
  const inOrder = createInOrder();
  let accepted = 0;
  app.server.on('connection', () => (accepted += 1));

  async function acceptWaiting() {
    const most = accepted + MAX_ACCEPTS_PER_REQUEST;
    let before;
    do {
      before = accepted;
      await yieldToEventLoop();
    } while (accepted > before && accepted < most);
  }

  app.addHook('preHandler', () => inOrder(acceptWaiting));
});
