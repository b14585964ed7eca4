import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { asAdmin } from '../../admin/testing/console.js';
import { addCompany, call, startTestServer } from '../../testing/index.js';
import { scopeOfEpcisToken } from '../epcisTokens.js';

const CUSTOMER = { gln: '9529999000019', name: 'Corner pharmacy' };

let server;
let admin;
let other;
let partnerId;
before(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
  other = await asAdmin(await addCompany(server, 'Other'));
  partnerId = (await admin.ok('POST', '/partners', CUSTOMER)).id;
});
after(() => server.close());

const issue = scope =>
  admin.ok('POST', '/epcis/tokens', { name: 'Reader', ...scope });

const listed = async id =>
  (await admin.ok('GET', '/epcis/tokens')).find(each => each.id === id);

test('a token is shown once and can be revoked', async () => {
  const { id, token } = await issue({ wholeCompany: true });
  const status = async () =>
    (await call(server, 'GET', '/epcis/events', { token })).status;
  assert.equal(await status(), 200);
  assert.ok(!JSON.stringify(await listed(id)).includes(token));
  await other.refused(404, 'DELETE', `/epcis/tokens/${id}`);
  await admin.ok('DELETE', `/epcis/tokens/${id}`);
  assert.equal(await status(), 401);
});

test("a partner's token opens that partner's scope", async () => {
  const { id, token } = await issue({ partnerId });
  assert.deepEqual(await scopeOfEpcisToken(server.app, token), {
    tenantId: server.demo.tenantId,
    partnerId,
    partnerGln: CUSTOMER.gln,
  });
  const { partnerName, wholeCompany } = await listed(id);
  assert.deepEqual([partnerName, wholeCompany], [CUSTOMER.name, false]);
});

test('a token needs exactly one scope', async () => {
  for (const scope of [
    {},
    { partnerId: '' },
    { wholeCompany: false },
    { partnerId, wholeCompany: true },
  ]) {
    const { field } = await admin.refused(422, 'POST', '/epcis/tokens', {
      name: 'Reader',
      ...scope,
    });
    assert.equal(field, 'partnerId');
  }
});

test("no token is issued for another company's partner", () =>
  other.refused(404, 'POST', '/epcis/tokens', { name: 'Reader', partnerId }));
