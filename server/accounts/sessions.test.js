import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { revokeDevice } from '../company/devices.js';
import { setDisabled, setPassword } from '../company/users.js';
import {
  addCompany,
  assertRefused,
  call,
  enrolOperator,
  signInAdmin,
  startTestServer,
} from '../testing/index.js';
import {
  MAX_FAILURES_PER_ADDRESS,
  MAX_FAILURES_PER_TARGET,
} from './attempts.js';
import {
  ACCESS_TOKEN_LIFE_MS,
  ADMIN_SESSION_LIFE_MS,
  DEVICE_SESSION_LIFE_MS,
  startSession,
} from './sessions.js';

let server;
let phone;
let time;
let tenantId;
beforeEach(async () => {
  time = Date.UTC(2030, 0, 1);
  server = await startTestServer({ now: () => time, behindProxy: true });
  phone = await enrolOperator(server, 0, 'phone');
  tenantId = server.demo.tenantId;
});
afterEach(() => server.close());

const post = (url, body, headers) =>
  call(server, 'POST', url, { body, headers });
const login = (changes, headers) =>
  post(
    '/login',
    { ...server.demo.operators[0], deviceId: 'phone', ...changes },
    headers,
  );
const adminLogin = body => post('/admin/api/login', body);
const refresh = () => post('/refresh', { refreshToken: phone.refreshToken });
const config = (token = phone.accessToken) =>
  call(server, 'GET', '/config', { token });
const me = token => call(server, 'GET', '/admin/api/me', { token });
const together = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

test('any operator signs in on an enrolled device, at its location', async () => {
  const { body } = await login(server.demo.operators[2]);
  assert.equal(body.user.username, 'factory1');
  assert.deepEqual(body.location, phone.location);
  assertRefused(await login({ deviceId: 'other' }), 403, 'device_unknown');
  const wrong = [{ password: 'no' }, { username: 'no' }, server.demo.admin];
  for (const changes of wrong) {
    assertRefused(await login(changes), 401, 'credentials_invalid');
  }
});

test('a device in two companies signs in to the one that the password fits', async () => {
  const other = await addCompany(server, 'Other');
  time += 1;
  await enrolOperator(other, 0, 'phone');
  for (const { demo } of [server, other]) {
    const { body } = await login(demo.operators[0]);
    assert.equal((await config(body.accessToken)).body.tenantId, demo.tenantId);
  }
  await revokeDevice(server.app, other.demo.tenantId, 'phone');
  assert.equal((await config()).status, 200);
});

test('a refresh can be repeated, and extends the session', async () => {
  time += ACCESS_TOKEN_LIFE_MS + 1000;
  assertRefused(await config(), 401, 'token_invalid');
  for (let round = 0; round < 3; round++) {
    const { body } = await refresh();
    assert.equal(body.refreshToken, phone.refreshToken);
    assert.equal((await config(body.accessToken)).status, 200);
    time += DEVICE_SESSION_LIFE_MS - 1;
  }
  time += 1;
  assertRefused(await refresh(), 401, 'session_expired');
  assert.equal((await login()).status, 200);
});

test('a revoked device is shut out at once', async () => {
  await revokeDevice(server.app, tenantId, 'phone');
  assertRefused(await config(), 401, 'token_invalid');
  assertRefused(await refresh(), 401, 'device_revoked');
  assertRefused(await login(), 403, 'device_revoked');
});

test('a disabled user is signed out, and must sign in when enabled', async () => {
  await setDisabled(server.app, tenantId, phone.user.id, true);
  assertRefused(await config(), 401, 'token_invalid');
  assertRefused(await login(), 401, 'credentials_invalid');
  await setDisabled(server.app, tenantId, phone.user.id, false);
  assertRefused(await refresh(), 401, 'session_expired');
  assert.equal((await login()).status, 200);
});

test('a new password ends sessions, also one that was just being opened', async () => {
  const checked = await server.app.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', phone.user.id)
    .executeTakeFirst();
  assert.match(checked.passwordHash, /^\$argon2id\$/);
  await setPassword(server.app, tenantId, phone.user.id, 'contraseña');
  assertRefused(await config(), 401, 'token_invalid');
  assertRefused(await login(), 401, 'credentials_invalid');
  await assert.rejects(startSession(server.app, checked, 'phone'), {
    code: 'credentials_invalid',
  });
  const password = 'contraseña'.normalize('NFD');
  assert.equal((await login({ password })).status, 200);
});

test('a token opens nothing unless this installation signed it', async () => {
  const claims = server.app.jwt.decode(phone.accessToken);
  const foreign = await startTestServer();
  const forged = foreign.app.jwt.sign(claims);
  await foreign.close();
  const header = Buffer.from('{"alg":"none"}').toString('base64url');
  const unsigned = `${header}.${phone.accessToken.split('.')[1]}.`;
  for (const token of [forged, unsigned, phone.refreshToken]) {
    assertRefused(await config(token), 401, 'token_invalid');
  }
});

test("an administrator's session ends by sign-out or by time", async () => {
  const first = await signInAdmin(server);
  const { token, ...profile } = await signInAdmin(server);
  await call(server, 'POST', '/admin/api/logout', { token: first.token });
  assertRefused(await me(first.token), 401, 'token_invalid');
  assert.deepEqual((await me(token)).body, profile);
  assert.deepEqual(profile.tenant, { id: tenantId, name: 'Sample company' });
  const asRefresh = await post('/refresh', { refreshToken: token });
  assertRefused(asRefresh, 401, 'session_expired');
  time += ADMIN_SESSION_LIFE_MS;
  assertRefused(await me(token), 401, 'token_invalid');
});

test('operators cannot sign in to the console', async () => {
  const reply = await adminLogin(server.demo.operators[0]);
  assertRefused(reply, 401, 'credentials_invalid');
});

test('a sign-in that fits two companies asks which', async () => {
  const { user, tenant } = await signInAdmin(await addCompany(server, 'Other'));
  const { admin } = server.demo;
  await setPassword(server.app, tenant.id, user.id, admin.password);
  assertRefused(await adminLogin(admin), 409, 'company_required');
  const { body } = await adminLogin({ ...admin, company: 'Other' });
  assert.deepEqual(body.tenant, tenant);
});

test('guesses at one account are limited, and hold up nobody else', async () => {
  const guesses = await together(MAX_FAILURES_PER_TARGET + 5, index =>
    login({ password: 'guess' }, { 'x-forwarded-for': `192.0.2.${index}` }),
  );
  const tried = guesses.filter(reply => reply.status === 401);
  assert.equal(tried.length, MAX_FAILURES_PER_TARGET);
  const locked = await login();
  assertRefused(locked, 429, 'rate_limited');
  assert.ok(Number(locked.headers['retry-after']) > 0);
  assert.equal((await login(server.demo.operators[1])).status, 200);
  assert.equal((await refresh()).status, 200);
});

test("guesses at an invitation's or administrator's password are limited", async () => {
  const operator = { ...server.demo.operators[1], deviceId: 'new' };
  for (const [url, body] of [
    ['/enrol', operator],
    ['/admin/api/login', server.demo.admin],
  ]) {
    await together(MAX_FAILURES_PER_TARGET, () =>
      post(url, { ...body, password: 'guess' }),
    );
    assertRefused(await post(url, body), 429, 'rate_limited');
  }
});

test('200 phones behind one address enrol together', async () => {
  const phones = await together(200, index =>
    enrolOperator(server, 0, `phone-${index}`),
  );
  assert.equal(new Set(phones.map(({ device }) => device.id)).size, 200);
});

test('an address that sprays guesses is limited, whatever it claims to be', async () => {
  const from = claim => ({ 'x-forwarded-for': `${claim}, 192.0.2.1` });
  await together(MAX_FAILURES_PER_ADDRESS, index =>
    login({ deviceId: `guess-${index}` }, from(`198.51.100.${index % 250}`)),
  );
  assertRefused(await login({}, from('203.0.113.1')), 429, 'rate_limited');
  assert.equal((await login()).status, 200);
});
