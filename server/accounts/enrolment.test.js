import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS } from '../../core/limits.js';
import { revokeDevice } from '../company/devices.js';
import { revokeInvitation } from '../company/invitations.js';
import { eventBody, item } from '../ledger/testing/events.js';
import {
  assertRefused,
  call,
  inviteOperator,
  startTestServer,
} from '../testing/index.js';

let server;
let time = Date.UTC(2030, 0, 1);
before(async () => {
  server = await startTestServer({ now: () => time });
});
after(() => server.close());

function enrol(invitationCode, deviceId, changes) {
  const { username, password } = server.demo.operators[0];
  return call(server, 'POST', '/enrol', {
    body: { invitationCode, username, password, deviceId, ...changes },
    headers: { 'x-app-version': '1.2.3' },
  });
}

const invite = type => inviteOperator(server, 0, type);
const config = ({ body }) =>
  call(server, 'GET', '/config', { token: body.accessToken });

test('an enrolment returns tokens, the user, the device and its location', async () => {
  const reply = await enrol(server.demo.operators[0].invitationCode, 'first');
  const { user, device, location } = reply.body;
  const { tenantId } = server.demo;
  assert.deepEqual(user, {
    id: user.id,
    name: 'Warehouse operator 1',
    username: 'warehouse1',
    tenantId,
    role: 'operator',
  });
  assert.deepEqual(device, {
    id: 'first',
    tenantId,
    locationId: location.id,
    enrolledAt: new Date(time).toISOString(),
  });
  assert.equal(location.type, 'warehouse');
  assert.equal((await config(reply)).status, 200);
  const stored = await server.app.db
    .selectFrom('devices')
    .select(['appVersion', 'lastSeenAt'])
    .executeTakeFirst();
  assert.deepEqual({ ...stored }, { appVersion: '1.2.3', lastSeenAt: time });
});

test('case, spaces, dashes and look-alike letters in a code do not matter', async () => {
  const typed = (await invite())
    .toLowerCase()
    .replace('-', ' – ')
    .replace('-', '')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  const reply = await enrol(` ${typed}\n`, 'typed', {
    username: 'Warehouse1 ',
  });
  assert.equal(reply.status, 200);
});

test('an unknown or revoked code is invalid', async () => {
  assertRefused(await enrol('AAAA', 'x'), 400, 'invitation_invalid');
  const code = await invite();
  const { id } = await server.app.db
    .selectFrom('invitations')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirst();
  await revokeInvitation(server.app, server.demo.tenantId, id);
  assertRefused(await enrol(code, 'x'), 400, 'invitation_invalid');
});

test('an expired code says so, whatever the credentials', async () => {
  const code = server.demo.expiredInvitationCode;
  for (const changes of [{}, { password: 'no' }, { username: '' }]) {
    assertRefused(await enrol(code, 'x', changes), 410, 'invitation_expired');
  }
});

test("a wrong password or another user's sign-in does not spend the code", async () => {
  const code = await invite();
  const { username, password } = server.demo.operators[1];
  for (const changes of [{ password: 'wrong' }, { username, password }]) {
    assertRefused(await enrol(code, 'x', changes), 401, 'credentials_invalid');
  }
  assert.equal((await enrol(code, 'later')).status, 200);
});

test('of several devices that race for one code, one gets it', async () => {
  const code = await invite();
  const replies = await Promise.all(['a', 'b', 'c'].map(id => enrol(code, id)));
  const losers = replies.filter(reply => reply.status !== 200);
  assert.equal(losers.length, 2);
  losers.forEach(reply => assertRefused(reply, 409, 'invitation_used'));
});

test('a repeat succeeds, at once or after the code has run out', async () => {
  const code = await invite();
  const [first, twin] = await Promise.all(
    [1, 2].map(() => enrol(code, 'again')),
  );
  time += 8 * DAY_MS;
  for (const repeat of [twin, await enrol(code, 'again')]) {
    assert.deepEqual(
      [repeat.status, repeat.body.device],
      [200, first.body.device],
    );
  }
  const guess = await enrol(code, 'again', { password: 'wrong' });
  assertRefused(guess, 401, 'credentials_invalid');
});

test('a new invitation moves a device, which keeps its earlier sites', async () => {
  const old = await invite();
  await enrol(old, 'mover');
  const moved = await enrol(await invite('factory'), 'mover');
  assert.equal(moved.body.location.type, 'factory');
  assertRefused(await enrol(old, 'mover'), 409, 'invitation_used');
  const sites = await server.app.db
    .selectFrom('deviceSites')
    .select('locationId')
    .where('deviceId', '=', 'mover')
    .execute();
  assert.equal(sites.length, 2);
});

test('an event made for a site after its device left is accepted and flagged', async () => {
  const first = (await enrol(await invite(), 'leaver')).body;
  time += DAY_MS;
  const { accessToken: token } = (
    await enrol(await invite('factory'), 'leaver')
  ).body;
  async function flagsAt(at) {
    const body = eventBody(first, 'receipt', [item(at)], { at });
    const reply = await call(server, 'POST', '/events', { token, body });
    return reply.body.flags.map(({ flag }) => flag);
  }
  assert.deepEqual(await flagsAt(time - 1000), []);
  assert.deepEqual(await flagsAt(time + 1000), ['left_site']);
  await enrol(await invite(), 'leaver');
  assert.deepEqual(await flagsAt(time + 2000), []);
});

test('only a new invitation lifts a revocation, and old tokens stay dead', async () => {
  const code = await invite();
  const first = await enrol(code, 'lost');
  await revokeDevice(server.app, server.demo.tenantId, 'lost');
  assertRefused(await enrol(code, 'lost'), 403, 'device_revoked');
  assert.equal((await config(await enrol(await invite(), 'lost'))).status, 200);
  assertRefused(await config(first), 401, 'token_invalid');
});
