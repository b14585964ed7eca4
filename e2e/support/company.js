import { operatorOf } from './operator/index.js';
import { openPhone } from './phone.js';
import { startDemo } from './server.js';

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

  async function install() {
    const phone = await openPhone(server.url);
    phones.push(phone);
    return operatorOf(phone);
  }

  async function post(path, body) {
    const reply = await fetch(new URL(path, server.url), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return reply.json();
  }

  let signedIn;

  /** The Response to an administrator's GET. */
  async function adminGet(path) {
    const { token } = await (signedIn ??= post(
      '/admin/api/login',
      server.demo.admin,
    ));
    const reply = await fetch(new URL(`/admin/api${path}`, server.url), {
      headers: { authorization: `Bearer ${token}` },
    });
    if (!reply.ok) {
      throw new Error(`GET ${path}: ${await reply.text()}`);
    }
    return reply;
  }

  return {
    server,
    account,
    install,
    adminGet,

    async enrol(username) {
      const operator = await install();
      await operator.enrol(account(username));
      return operator;
    },

    /** `[op, number of codes]` of each event that the server holds, oldest first. */
    async events() {
      const { events } = await (await adminGet('/events')).json();
      return events.map(({ op, codeCount }) => [op, codeCount]).reverse();
    },
  };
}
