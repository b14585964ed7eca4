import fp from 'fastify-plugin';

const GRACE_MS = 8000;
const IDLE_CHECK_MS = 50;

/** Lets requests under way finish, without waiting on connections that do nothing. */
export default fp(async function shutdown(app) {
  const { server } = app;
  const connections = new Set();
  server.on('connection', socket => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });

  let timer;
  app.addHook('preClose', async () => {
    const deadline = performance.now() + GRACE_MS;
    timer = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of connections) {
        // Browsers open spare connections, which Node does not count as idle.
        if (socket.bytesRead === 0 || performance.now() > deadline) {
          socket.destroy();
        }
      }
    }, IDLE_CHECK_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
});
