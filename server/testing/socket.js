import { on, once } from 'node:events';
import WebSocket from 'ws';

/** A phone's socket: `next()` gives the next message's type, `closed` the code. */
export async function openSocket({ url }, token) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/ws?token=${token}`,
  );
  const messages = on(socket, 'message');
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const next = async () => JSON.parse((await messages.next()).value[0]).type;

  /** The types of all that was sent so far, found by waiting for a pong. */
  async function drain() {
    socket.send(JSON.stringify({ type: 'ping' }));
    const types = [];
    for (let type = await next(); type !== 'pong'; type = await next()) {
      types.push(type);
    }
    return types;
  }

  return { socket, next, drain, closed };
}
