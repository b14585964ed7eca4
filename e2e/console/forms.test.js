import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, call } from '../../server/testing/index.js';
import { openOffice } from './support/office.js';

const { server, admin, colleague } = await openOffice();
const { page } = admin;

test('two administrators save different settings, and both hold', async () => {
  await admin.open('Settings');
  await admin.fill({ 'Most units per event': '77', Destruction: false });
  const before = await colleague.ok('GET', '/config');
  const without = (...ops) => before.enabledOps.filter(op => !ops.includes(op));
  await colleague.ok('PATCH', '/config', {
    strictPicking: true,
    enabledOps: without('return'),
  });
  await admin.submit({}, page);
  await admin.sees('Saved.');
  assert.deepEqual(await colleague.ok('GET', '/config'), {
    ...before,
    maxUnitsPerEvent: 77,
    strictPicking: true,
    enabledOps: without('return', 'destruction'),
  });
  assert.ok(await page.getByLabel('Strict picking').isChecked());
});

test("editing a partner keeps a colleague's change", async () => {
  const partner = { gln: '0614141000005', name: 'Corner shop' };
  const { id } = await colleague.ok('POST', '/partners', partner);
  await admin.open('Partners');
  await admin.button('Edit', admin.row(partner.name)).click();
  await colleague.ok('PUT', `/partners/${id}`, {
    name: 'Kiosk',
    address: { city: 'Vigo' },
  });
  await admin.submit({ 'Postal code': '36201' });
  await admin.row('Kiosk').getByText('Vigo, 36201').waitFor();
});

test('a page that cannot be drawn says so, and the others still open', async () => {
  await page.route('**/admin/api/holds', route =>
    route.fulfill({ json: [null] }),
  );
  await page.getByRole('link', { name: 'Lots' }).click();
  await admin.sees('This page could not be shown');
  await page.unroute('**/admin/api/holds');
  await admin.open('Products');
});

test("a dialog does not undo a colleague's change to another field", async () => {
  const { id } = await colleague.ok('POST', '/locations', {
    gln: '9521141000045',
    name: 'Annex',
    type: 'warehouse',
  });
  await admin.open('Locations');
  await admin.button('Edit', admin.row('Annex')).click();
  await colleague.ok('PUT', `/locations/${id}`, { type: 'factory' });
  await admin.submit({ Name: 'Old mill' });
  await admin
    .row('Old mill')
    .getByRole('cell', { name: 'Factory', exact: true })
    .waitFor();
});

test('a double click on Issue leaves the token in view', async () => {
  await admin.open('EPCIS');
  await admin.button('Issue token').click();
  await admin.fill({
    Name: 'Twice',
    For: { label: 'The whole company: your own systems only' },
  });
  await admin.submit();
  await admin.button('Done').hover();
  // The second click lands on whatever the first has put there.
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  assert.match(await admin.dialog.getByRole('status').textContent(), /\S{20}/);
  await admin.button('Done').click();
});

test('an address that a phone cannot use gets a warning', async () => {
  await admin.open('Invitations');
  await admin.row('Factory operator').getByRole('link').click();
  await admin.fill({ 'Server address': 'http://10.0.0.5:8080' });
  await admin.sees('Phones refuse a plain HTTP address');
  await admin.fill({ 'Server address': 'https://sct.example/admin/#/users' });
  await admin.sees('The code carries https://sct.example instead.');
  await admin.fill({ 'Server address': 'https://sct.example' });
  assert.equal(await page.getByRole('alert').count(), 0);
});

test('revoking an invitation that has just been used leads to its phone', async () => {
  await admin.open('Invitations');
  await admin.button('Revoke', admin.row('Factory operator')).click();
  for (const at of [2, 3]) {
    const body = { ...server.demo.operators[at], deviceId: `phone-${at}` };
    await call(server, 'POST', '/enrol', { body });
  }
  await admin.submit();
  await admin.sees('Already used: revoke the phone');
  await admin.button('Cancel').click();
  await admin
    .row('Factory operator')
    .getByText('Used', { exact: true })
    .waitFor();

  await admin.open('Users');
  await admin.act('Rename', { Name: 'Turno de día' }, admin.row('factory1'));
  await admin.open('Devices');
  await admin.submit({ 'Operator, location or ID': 'turno dia' }, page);
  await admin.row('phone-3').waitFor({ state: 'detached' });
  await admin.row('phone-2').getByText('Turno de día').waitFor();
});

async function signInAgain({ username, password }) {
  const ended = page.getByRole('dialog', { name: 'Your session has ended' });
  await admin.submit({ Username: username, Password: password }, ended);
  await ended.waitFor({ state: 'detached' });
}

const endSessions = () => server.app.db.deleteFrom('sessions').execute();

test('a session that ends says so, and keeps the open form', async () => {
  await admin.open('Products');
  await admin.row('Nitrile gloves').waitFor();
  await admin.button('Add product').click();
  await endSessions();
  await admin.submit({ Name: 'Typed before lunch', GTIN: '96385074' });
  await signInAgain(server.demo.admin);
  await admin.submit();
  await admin.row('Typed before lunch').waitFor();
});

test("another company's administrator sees nothing of the page that was open", async () => {
  const { demo } = await addCompany(server, 'Other company');
  await endSessions();
  await admin.button('Search').click();
  await signInAgain(demo.admin);
  await page.getByRole('banner').getByText('Other company').waitFor();
  await admin.row('Nitrile gloves').waitFor();
  assert.equal(await admin.row('Typed before lunch').count(), 0);
});
