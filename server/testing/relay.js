import { once } from 'node:events';
import net from 'node:net';

/**
 * A TCP relay to the host and port of `target`, which gives the same `url` on a
 * port of its own. `silence()` makes every connection so far, and each new one
 * until `mend()`, pass nothing for good, as when a host vanishes without a word.
 */
export async function startRelay(t, target) {
  const url = new URL(target);
  const { hostname, port } = url;
  const sockets = new Set();
  let isSilent = false;
  const track = socket => {
    sockets.add(socket);
    return socket.on('error', () => {});
  };

  const server = net.createServer(near => {
    track(near);
    if (!isSilent) {
      near.pipe(track(net.connect(port, hostname))).pipe(near);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url,
    silence() {
      isSilent = true;
      sockets.forEach(socket => socket.unpipe().resume());
    },
    mend: () => (isSilent = false),
  };
}
