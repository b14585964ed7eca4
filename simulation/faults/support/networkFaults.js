import net from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { headOf } from './proxy.js';

const half = bytes => bytes.subarray(0, Math.floor(bytes.length / 2));

const portalPage =
  status =>
  ({ answer }) =>
    answer({
      status,
      type: 'text/html',
      body: '<!doctype html><title>Guest Wi-Fi</title><form>Accept the terms</form>',
    });

/** What a network does to an exchange, by name. Each is a proxy's `fault`. */
export const NETWORK_FAULTS = {
  'the request is dropped': ({ response }) => response.destroy(),

  // A relay that loses its client closes its own side, and still hears the reply.
  async 'the request is cut short'({ request, body, target, response }) {
    const { hostname, port } = new URL(target);
    const socket = net.connect(port, hostname);
    socket.write(headOf(request));
    socket.end(half(body));
    response.socket.end(await text(socket));
  },

  async 'the reply is dropped'({ ask, response }) {
    await ask();
    response.destroy();
  },

  async 'the reply is cut short'({ ask, response }) {
    const { status, type, body } = await ask();
    response
      .writeHead(status, {
        'content-type': type,
        'content-length': body.length,
      })
      .write(half(body), () => response.destroy());
  },

  async 'half a reply is passed off as whole'({ ask, answer }) {
    const reply = await ask();
    answer({ ...reply, body: half(reply.body) });
  },

  async 'the request arrives twice at once'({ ask, answer }) {
    const [, second] = await Promise.all([ask(), ask()]);
    answer(second);
  },

  async 'the reply is slow'({ ask, answer }) {
    answer(await sleep(1500, await ask()));
  },

  'a portal answers 200': portalPage(200),
  'a portal answers 400': portalPage(400),
  'a portal answers 401': portalPage(401),
  'a portal answers 413': portalPage(413),
  'a portal answers 422': portalPage(422),
  'a gateway answers 502': portalPage(502),

  'a portal answers 200 in JSON': ({ answer }) =>
    answer({ status: 200, type: 'application/json', body: '{"captive":true}' }),
};

/** This one costs a phone its whole timeout. */
export const noReply = ({ ask }) => ask();
