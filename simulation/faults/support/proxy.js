import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';

/**
 * The network between phones and the server at `target`, under one address that
 * outlives the server. With no `target` it drops every connection.
 *
 * `fault(exchange)` may take over any request. An exchange has the `request`,
 * its `body`, the phone's `response`, the `target`, `ask()` for the server's
 * reply and `answer(reply)`. It emits 'upload' as each event leaves for the server.
 */
export async function startProxy(t, target) {
  const proxy = Object.assign(new EventEmitter(), { target, uploads: 0 });
  const sockets = new Set();
  const track = socket => {
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket));
  };

  async function ask({ method, url, headers }, body) {
    const outgoing = http.request(new URL(url, proxy.target), {
      method,
      headers,
      agent: false,
    });
    const isUpload = url === '/events';
    proxy.uploads += isUpload;
    try {
      outgoing.on('error', () => {}).end(body);
      if (isUpload) {
        proxy.emit('upload');
      }
      const [reply] = await once(outgoing, 'response');
      return {
        status: reply.statusCode,
        type: reply.headers['content-type'],
        body: await buffer(reply),
      };
    } finally {
      proxy.uploads -= isUpload;
    }
  }

  const server = http.createServer(async (request, response) => {
    try {
      const body = await buffer(request);
      const exchange = {
        request,
        body,
        response,
        target: proxy.target,
        ask: () => ask(request, body),
        answer: reply =>
          response
            .writeHead(reply.status, { 'content-type': reply.type })
            .end(reply.body),
      };
      await (proxy.fault ?? passOn)(exchange);
    } catch {
      response.destroy();
    }
  });

  server.on('connection', track);
  server.on('upgrade', (request, socket) => {
    if (!proxy.target) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(proxy.target);
    const upstream = track(net.connect(port, hostname));
    upstream.write(headOf(request));
    for (const [from, to] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}

export const passOn = async ({ ask, answer }) => answer(await ask());

/** A request's first line and headers, as they cross the wire. */
export const headOf = ({ method, url, headers }) =>
  [
    `${method} ${url} HTTP/1.1`,
    ...Object.entries(headers).map(header => header.join(': ')),
    '\r\n',
  ].join('\r\n');
