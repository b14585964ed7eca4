import { eventBody } from '../../server/ledger/testing/events.js';
import { operatorOf } from './operator/index.js';
import { openPhone } from './phone.js';
import { startDemo } from './server.js';

const HOUR_MS = 60 * 60 * 1000;

/** The sample company on its own server, with its phones. All close when test `t` ends. */
export async function openCompany(t, config = {}) {
  const server = await startDemo();
  const phones = [];
  t.after(async () => {
    const closed = await Promise.allSettled(phones.map(phone => phone.close()));
    await server.close();
    const failed = closed.find(({ status }) => status === 'rejected');
    if (failed) {
      throw failed.reason;
    }
  });
  for (const [key, value] of Object.entries(config)) {
    await server.setConfig(key, value);
  }

  const account = username =>
    server.demo.operators.find(operator => operator.username === username);

  async function install(options) {
    const phone = await openPhone(server.url, options);
    phones.push(phone);
    return operatorOf(phone);
  }

  async function post(path, body, token) {
    const reply = await fetch(new URL(path, server.url), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) {
      throw new Error(`POST ${path}: ${await reply.text()}`);
    }
    return reply.json();
  }

  let signedIn;
  const adminToken = async () =>
    (await (signedIn ??= post('/admin/api/login', server.demo.admin))).token;

  /** The Response to an administrator's request. */
  async function asAdmin(method, path) {
    const token = await adminToken();
    const reply = await fetch(new URL(`/admin/api${path}`, server.url), {
      method,
      headers: { authorization: `Bearer ${token}` },
    });
    if (!reply.ok) {
      throw new Error(`${method} ${path}: ${await reply.text()}`);
    }
    return reply;
  }

  const adminGet = path => asAdmin('GET', path);

  return {
    server,
    account,
    install,
    adminGet,
    adminPost: async (path, body) =>
      post(`/admin/api${path}`, body, await adminToken()),
    adminDelete: path => asAdmin('DELETE', path),

    async enrol(username, options) {
      const operator = await install(options);
      await operator.enrol(account(username));
      return operator;
    },

    /** Another operator's phone, with no screen. Gives `send(op, keys, options)`, as `eventBody` takes them. */
    async colleague(username) {
      const session = await post('/enrol', {
        ...account(username),
        deviceId: username,
      });
      let at = Date.now() - HOUR_MS;
      return (op, keys, options) =>
        post(
          '/events',
          eventBody(session, op, keys, { at: ++at, ...options }),
          session.accessToken,
        );
    },

    /** `[op, number of codes]` of each event that the server holds, oldest first. */
    async events() {
      const { events } = await (await adminGet('/events')).json();
      return events.map(({ op, codeCount }) => [op, codeCount]).reverse();
    },
  };
}
