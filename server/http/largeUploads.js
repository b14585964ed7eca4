import { setTimeout as sleep } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { createInOrder } from '../../core/index.js';
import { ApiError, tooLarge } from '../errors.js';
import { createUploadRoom } from './uploadRoom.js';

export const LARGE_BYTES = 2 ** 20;

const RETRY_AFTER_S = 5;
const DISK_ROOM_BYTES = 4 * 2 ** 30;

// Storing a large upload can hold the event loop, so whatever arrived meanwhile
// is served before the next one starts. A shorter hold leaves less waiting.
export const pauseAfter = heldMs => Math.min(heldMs / 8, 250);

const busy = () =>
  new ApiError(
    503,
    'busy',
    'The server is taking in other large uploads. Try again shortly.',
  );

/**
 * Bounds the memory or disk that large bodies take. They arrive side by side while
 * there is room, so a slow one holds nobody up. Parsing makes a body many times
 * larger, so they are handled one at a time: a parser first awaits
 * `app.waitForEarlierUploads(request)`, and the next one waits until the reply.
 */
export default fp(async function largeUploads(app) {
  const memory = createUploadRoom(app.now);
  const disk = createUploadRoom(app.now, DISK_ROOM_BYTES);
  const roomFor = ({ routeOptions }) =>
    routeOptions.config.bodyGoesToDisk ? disk : memory;
  const claims = new WeakMap();
  const inOrder = createInOrder();

  function enter(request, bytes) {
    const { raw, auth } = request;
    const claim = {
      owner: `${auth.tenantId} ${auth.deviceId ?? auth.partnerId}`,
      bytes,
      silentSince: app.now(),
      drop: () => raw.destroy(),
    };
    claim.ended = new Promise(resolve => (claim.end = resolve));
    return roomFor(request).enter(claim) && claims.set(request, claim);
  }

  function leave(request) {
    const claim = claims.get(request);
    if (claim) {
      roomFor(request).leave(claim);
      claim.end();
    }
  }

  function watch(request, reply) {
    const { raw, routeOptions } = request;
    let received = 0;
    // Paused, so that listening does not start the flow before its reader does.
    raw.pause();
    raw.on('data', ({ length }) => {
      received += length;
      if (claims.has(request)) {
        claims.get(request).silentSince = app.now();
      } else if (
        received > LARGE_BYTES &&
        !reply.sent &&
        !enter(request, routeOptions.bodyLimit)
      ) {
        // With no declared length it may grow to the limit, and is being read.
        raw.destroy();
      }
    });
    raw.on('end', () => delete claims.get(request)?.silentSince);
    raw.on('close', () => raw.readableEnded || leave(request));
  }

  app.addHook('preParsing', async (request, reply) => {
    const { bodyLimit } = request.routeOptions;
    const declared = Number(request.headers['content-length']);
    if (declared > bodyLimit) {
      throw tooLarge(bodyLimit);
    }
    if (
      bodyLimit <= LARGE_BYTES ||
      declared <= LARGE_BYTES ||
      request.raw.destroyed
    ) {
      return;
    }
    if (declared && !enter(request, declared)) {
      reply.header('retry-after', RETRY_AFTER_S);
      throw busy();
    }
    watch(request, reply);
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    leave(request);
    done();
  });

  app.decorate('waitForEarlierUploads', async request => {
    const claim = claims.get(request);
    if (claim) {
      await new Promise(begin =>
        inOrder(async () => {
          const start = performance.now();
          begin();
          await claim.ended;
          await sleep(pauseAfter(performance.now() - start));
        }),
      );
    }
  });
});
