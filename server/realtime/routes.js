import websocket from '@fastify/websocket';
import fp from 'fastify-plugin';
import { ApiError } from '../errors.js';
import { objectOf, TEXT } from '../http/schemas.js';

const SWEEP_INTERVAL_MS = 60 * 1000;
export const MAX_MESSAGE_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2000;
const PONG = JSON.stringify({ type: 'pong' });

function isPing(data) {
  try {
    return JSON.parse(data).type === 'ping';
  } catch {
    return false;
  }
}

async function realtimeRoutes(app, { sockets, channel }) {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS },
  });

  app.route({
    method: 'GET',
    url: '/ws',
    onRequest: app.requireOperatorByQuery,
    schema: {
      summary: 'A WebSocket that sends config.changed and stock.changed',
      querystring: objectOf({ token: TEXT }),
    },
    async handler() {
      throw new ApiError(
        426,
        'upgrade_required',
        'Open this address as a WebSocket.',
      );
    },
    wsHandler(socket, request) {
      socket.on('message', data => {
        silent.delete(socket);
        // A peer that does not read must not fill the server's memory.
        if (isPing(data) && socket.bufferedAmount < MAX_MESSAGE_BYTES) {
          socket.send(PONG);
        }
      });
      socket.on('pong', () => silent.delete(socket));
      return sockets.admit(socket, request.auth);
    },
  });

  // Drops phones that left without closing, and sessions that have run out.
  const silent = new WeakSet();
  function sweep() {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) {
        socket.terminate();
      } else {
        silent.add(socket);
        socket.ping();
      }
    }
    sockets.recheckAll();
  }

  const stopListening = await channel.listen({
    onMessage: sockets.deliver,
    onGap: sockets.catchUp,
  });
  const timer = setInterval(sweep, SWEEP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await stopListening();
  });
}

// An upgrade can be asked of any address, so the plugin's hooks must cover all.
export default fp(realtimeRoutes);
