import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { updateConfig } from '../company/config.js';
import { revokeDevice } from '../company/devices.js';
import { setDisabled, setPassword } from '../company/users.js';
import { administer } from '../testing/database.js';
import {
  addCompany,
  assertRefused,
  call,
  enrolOperator,
  isPostgres,
  openSocket,
  startPeer,
  startTestServer,
} from '../testing/index.js';
import { ACCESS_ENDED } from './sockets.js';

const PATIENT = { timeout: 60000 };

async function setUp(context) {
  const server = await startTestServer();
  const peer = await startPeer(server);
  context.after(() => peer.close().then(server.close));
  const { accessToken } = await enrolOperator(server, 0, 'phone');
  const phone = await openSocket(peer, accessToken);
  return { server, phone, tenantId: server.demo.tenantId };
}

let alone;
before(async () => {
  alone = await startTestServer();
});
after(() => alone.close());

async function connect(company, index) {
  const signedIn = await enrolOperator(company, index);
  return { ...signedIn, ...(await openSocket(company, signedIn.accessToken)) };
}

test(
  "messages reach the tenant's own devices, at the named sites",
  PATIENT,
  async () => {
    const warehouse = await connect(alone, 0);
    const factory = await connect(alone, 2);
    const stranger = await connect(await addCompany(alone, 'Other'), 0);
    const { app, demo } = alone;
    await updateConfig(app, demo.tenantId, { strictPicking: true });
    await app.notify(demo.tenantId, 'stock.changed', [warehouse.location.gln]);
    assert.deepEqual(await warehouse.drain(), [
      'config.changed',
      'stock.changed',
    ]);
    assert.deepEqual(await factory.drain(), ['config.changed']);
    assert.deepEqual(await stranger.drain(), []);
  },
);

test('a socket needs a valid token and an upgrade', PATIENT, async () => {
  await assert.rejects(openSocket(alone, 'wrong'), /401/);
  const { accessToken } = await enrolOperator(alone, 0);
  const plain = await call(alone, 'GET', `/ws?token=${accessToken}`);
  assertRefused(plain, 426, 'upgrade_required');
});

test(
  'junk is ignored, and an oversized message ends the socket',
  PATIENT,
  async () => {
    const phone = await connect(alone, 0);
    ['{', 'null', Buffer.from([255])].forEach(junk => phone.socket.send(junk));
    assert.deepEqual(await phone.drain(), []);
    phone.socket.send('x'.repeat(5000));
    assert.equal(await phone.closed, 1009);
  },
);

test('a lost right closes that socket and no other', PATIENT, async () => {
  const { app, demo } = await addCompany(alone, 'Strict');
  const phones = [];
  for (const index of demo.operators.keys()) {
    phones.push(await connect({ ...alone, demo }, index));
  }
  await revokeDevice(app, demo.tenantId, phones[0].device.id);
  assert.equal(await phones[0].closed, ACCESS_ENDED);
  await setDisabled(app, demo.tenantId, phones[1].user.id, true);
  assert.equal(await phones[1].closed, ACCESS_ENDED);
  await setPassword(app, demo.tenantId, phones[2].user.id);
  assert.equal(await phones[2].closed, ACCESS_ENDED);
  assert.deepEqual(await phones[3].drain(), []);
});

test(
  'a change and a revocation reach the sockets of another server',
  PATIENT,
  async context => {
    const { server, phone, tenantId } = await setUp(context);
    await updateConfig(server.app, tenantId, { strictPicking: true });
    assert.equal(await phone.next(), 'config.changed');
    await revokeDevice(server.app, tenantId, 'phone');
    assert.equal(await phone.closed, ACCESS_ENDED);
  },
);

test(
  'after its connections drop, a server catches up and listens again',
  { ...PATIENT, skip: !isPostgres && 'needs PostgreSQL' },
  async context => {
    const { server, phone, tenantId } = await setUp(context);
    await administer(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
      [server.store.name],
    );
    assert.equal(await phone.next(), 'config.changed');
    assert.equal(await phone.next(), 'stock.changed');
    await server.app.notify(tenantId, 'stock.changed');
    assert.equal(await phone.next(), 'stock.changed');
  },
);
