import assert from 'node:assert/strict';
import { buildServer } from '../app.js';
import { addInvitation } from '../company/invitations.js';
import { listLocations } from '../company/locations.js';
import { openDatabase } from '../db/open.js';
import { seedDemo } from '../demo/seed.js';
import { createTestStore } from './database.js';

export { createTestStore, emptyStore, isPostgres } from './database.js';
export { openSocket } from './socket.js';

async function listen(store, { prepare, ...options }) {
  const database = await openDatabase(store);
  const app = buildServer({ database, ...options });
  prepare?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function close() {
    await app.close();
    await database.close();
  }
  return { app, url, database, store, close };
}

/** The same server, seen as a second sample company with its own `demo`. */
export async function addCompany(server, name) {
  const demo = await seedDemo(server.app, name);
  return { ...server, demo: { url: server.url, ...demo } };
}

/**
 * The real server on loopback, with the sample company in a fresh database.
 * Takes the options of `buildServer`, and `prepare(app)`, run before it listens.
 */
export async function startTestServer(options = {}) {
  const store = await createTestStore();
  const server = await listen(store, options);
  async function close() {
    await server.close();
    await store.remove();
  }
  return addCompany({ ...server, close });
}

/** Another server on the same database. Close it before the first. */
export async function startPeer({ store, demo }, options = {}) {
  return { ...(await listen(store, options)), demo };
}

/** One call in-process: `{ status, headers, body }`, with a JSON body parsed. */
export async function call(
  { app },
  method,
  url,
  { token, body, headers } = {},
) {
  const reply = await app.inject({
    method,
    url,
    payload: body,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  const isJson = reply.body && /json/.test(reply.headers['content-type']);
  return {
    status: reply.statusCode,
    headers: reply.headers,
    body: isJson ? reply.json() : reply.body,
  };
}

/** Asserts that a reply is a refusal in the API's form. */
export function assertRefused({ status, body }, expectedStatus, code) {
  assert.deepEqual([status, body.code], [expectedStatus, code]);
  assert.match(body.error, /\w+ \w+/);
}

/** The body of a call's reply, which must be a 200. */
export async function succeeded(calling) {
  const { status, body } = await calling;
  assert.equal(status, 200, body.error);
  return body;
}

/** Uploads an event's body from `phone`, which is an enrolment's reply. */
export const postEvent = (server, phone, body) =>
  call(server, 'POST', '/events', { token: phone.accessToken, body });

/** A fresh invitation code for a sample operator, at any type of site. */
export async function inviteOperator({ app, demo }, index, locationType) {
  const operator = demo.operators[index];
  const user = await app.db
    .selectFrom('users')
    .select('id')
    .where('tenantId', '=', demo.tenantId)
    .where('username', '=', operator.username)
    .executeTakeFirstOrThrow();
  const sites = await listLocations(app, demo.tenantId);
  const type = locationType ?? operator.locationType;
  const { code } = await addInvitation(app, demo.tenantId, {
    userId: user.id,
    locationId: sites.find(site => site.type === type).id,
  });
  return code;
}

/**
 * Enrols a device for a sample operator, with an invitation of its own, and
 * returns the reply. 0 and 1 work at the warehouse, 2 at the factory and 3 at
 * the distribution point.
 */
export async function enrolOperator(
  server,
  index,
  deviceId = `device-${index}`,
) {
  const { username, password } = server.demo.operators[index];
  const invitationCode = await inviteOperator(server, index);
  const body = { invitationCode, username, password, deviceId };
  return succeeded(call(server, 'POST', '/enrol', { body }));
}

/** The reply of the administrator's sign-in, with its `token`. */
export const signInAdmin = server =>
  succeeded(
    call(server, 'POST', '/admin/api/login', { body: server.demo.admin }),
  );
