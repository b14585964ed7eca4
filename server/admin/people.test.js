import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { DAY_MS } from '../../core/limits.js';
import {
  addCompany,
  call,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';
import { asAdmin } from './testing/console.js';

const password = 'long enough';

let server;
let admin;
let other;
let lead = 0;

before(async () => {
  server = await startTestServer({ now: () => Date.now() + lead });
  admin = await asAdmin(server);
  other = await asAdmin(await addCompany(server, 'Another company'));
});
after(() => server.close());

const post = (url, body) => call(server, 'POST', url, { body });
const opens = async token =>
  (await call(server, 'GET', '/config', { token })).status === 200;

async function invite(username) {
  const user = await admin.ok('POST', '/users', {
    name: 'Dock',
    username,
    role: 'operator',
    password,
  });
  const [location] = await admin.ok('GET', '/locations');
  const invitation = await admin.ok('POST', '/invitations', {
    userId: user.id,
    locationId: location.id,
    days: 1,
  });
  return {
    user,
    path: `/invitations/${invitation.id}`,
    enrol: deviceId =>
      post('/enrol', {
        invitationCode: invitation.code,
        username,
        password,
        deviceId,
      }),
  };
}

const statusAt = async path => (await admin.ok('GET', path)).status;

test('an invitation works once', async () => {
  const { path, enrol } = await invite('once');
  assert.equal(await statusAt(path), 'open');
  assert.equal((await enrol('first')).status, 200);
  assert.equal(await statusAt(path), 'used');
  assert.equal((await enrol('second')).body.code, 'invitation_used');
});

test('an invitation can be revoked, and expires', async t => {
  const revoked = await invite('revoked');
  await admin.ok('DELETE', revoked.path);
  assert.equal(await statusAt(revoked.path), 'revoked');
  assert.equal((await revoked.enrol('third')).body.code, 'invitation_invalid');

  lead = -DAY_MS;
  t.after(() => (lead = 0));
  const late = await invite('late');
  lead = 0;
  assert.equal(await statusAt(late.path), 'expired');
  assert.equal((await late.enrol('third')).body.code, 'invitation_expired');
});

test('disabling and a new password each end sessions', async () => {
  const { user, enrol } = await invite('shift');
  const signIn = typed =>
    post('/login', { username: 'shift', password: typed, deviceId: 'shared' });
  const first = (await enrol('shared')).body.accessToken;
  await admin.ok('PATCH', `/users/${user.id}`, { disabled: true });
  assert.equal(await opens(first), false);
  const users = await admin.ok('GET', '/users');
  assert.deepEqual(
    users.find(({ id }) => id === user.id),
    { ...user, disabled: true },
  );

  await admin.ok('PATCH', `/users/${user.id}`, { disabled: false });
  const second = (await signIn(password)).body.accessToken;
  assert.equal(await opens(second), true);
  await admin.ok('PUT', `/users/${user.id}/password`, {
    password: 'another one',
  });
  assert.equal(await opens(second), false);
  assert.equal((await signIn(password)).status, 401);
  assert.equal((await signIn('another one')).status, 200);
});

test('a company keeps an administrator, even when two disable each other at once', async () => {
  const company = await addCompany(server, 'Two administrators');
  const first = await asAdmin(company);
  const { user } = await first.ok('GET', '/me');
  const refusal = await first.refused(409, 'PATCH', `/users/${user.id}`, {
    disabled: true,
  });
  assert.equal(refusal.code, 'last_administrator');

  const added = await first.ok('POST', '/users', {
    name: 'Deputy',
    username: 'deputy',
    role: 'admin',
    password,
  });
  const second = await asAdmin({
    ...company,
    demo: { admin: { username: 'deputy', password } },
  });
  await Promise.all([
    first.attempt('PATCH', `/users/${added.id}`, { disabled: true }),
    second.attempt('PATCH', `/users/${user.id}`, { disabled: true }),
  ]);
  const replies = await Promise.all(
    [first, second].map(each => each.attempt('GET', '/me')),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 401]);
});

test('a device is listed, sends diagnostics, and is revoked', async () => {
  const id = 'dock/7 %';
  const path = `/devices/${encodeURIComponent(id)}`;
  const { accessToken } = await enrolOperator(server, 0, id);
  const zip = Buffer.from(zipSync({ 'log.txt': strToU8('A line') }));
  const body = new FormData();
  body.append(
    'file',
    new Blob([zip], { type: 'application/zip' }),
    'diagnostics.zip',
  );
  const sent = await fetch(`${server.url}/diagnostics`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'x-app-version': '1.2.3',
    },
    body,
  });
  assert.equal(sent.status, 200);

  const listed = async () =>
    (await admin.ok('GET', '/devices')).find(device => device.id === id);
  const { locationName, appVersion, lastSeenAt, revokedAt } = await listed();
  assert.deepEqual(
    [locationName, appVersion, revokedAt],
    ['Central warehouse', '1.2.3', null],
  );
  assert.ok(Date.parse(lastSeenAt) > 0);

  const [upload] = await admin.ok('GET', '/diagnostics');
  const download = await admin.attempt('GET', `/diagnostics/${upload.id}`);
  assert.equal(download.body, zip.toString());
  assert.equal(download.headers['content-type'], 'application/zip');

  assert.deepEqual(await other.ok('GET', '/devices'), []);
  assert.deepEqual(await other.ok('GET', '/diagnostics'), []);
  await other.refused(404, 'GET', `/diagnostics/${upload.id}`);
  await other.refused(404, 'DELETE', path);

  await admin.ok('DELETE', path);
  assert.equal(await opens(accessToken), false);
  assert.ok((await listed()).revokedAt);
});

test("another company's administrator reaches none of these people", async () => {
  const { user, path } = await invite('private');
  const [location] = await other.ok('GET', '/locations');
  await other.refused(404, 'PATCH', `/users/${user.id}`, { disabled: true });
  await other.refused(404, 'PUT', `/users/${user.id}/password`, { password });
  await other.refused(404, 'POST', '/invitations', {
    userId: user.id,
    locationId: location.id,
    days: 1,
  });
  await other.refused(404, 'GET', path);
  await other.refused(404, 'DELETE', path);
  for (const list of ['/users', '/invitations']) {
    assert.ok(
      (await other.ok('GET', list)).every(row => row.username !== 'private'),
    );
  }
});

test('revoking an invitation that has been used names the phone to revoke', async () => {
  const { path, enrol } = await invite('quick');
  await enrol('just-enrolled');
  const { error } = await admin.refused(409, 'DELETE', path);
  assert.match(error, /^Already used: revoke the phone.*just-enrolled/);
  // The phone's repeat of its enrolment shows that nothing was revoked.
  assert.equal((await enrol('just-enrolled')).status, 200);
});

test("a disabled user's invitation is unusable until they are enabled", async () => {
  const { user, path } = await invite('away');
  await admin.ok('PATCH', `/users/${user.id}`, { disabled: true });
  assert.equal(await statusAt(path), 'unusable');
  await admin.ok('PATCH', `/users/${user.id}`, { name: 'Still away' });
  assert.equal(await statusAt(path), 'unusable');
  await admin.ok('PATCH', `/users/${user.id}`, { disabled: false });
  assert.equal(await statusAt(path), 'open');
});

test('a device names who has used it, also after a new name and password', async () => {
  const { user } = await invite('borrower');
  await enrolOperator(server, 2, 'lost');
  await post('/login', { username: 'borrower', password, deviceId: 'lost' });
  await admin.refused(422, 'PATCH', `/users/${user.id}`, { name: ' ' });
  await admin.ok('PATCH', `/users/${user.id}`, { name: 'Night shift' });
  await admin.ok('PUT', `/users/${user.id}/password`, { password });
  const devices = await admin.ok('GET', '/devices');
  assert.deepEqual(devices.find(({ id }) => id === 'lost').userNames, [
    'Night shift',
    'Factory operator',
  ]);
});
