import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { labelOf } from '../../core/index.js';
import {
  ITEM,
  movePallet,
  sendEvent,
  STRAY,
} from '../../server/admin/testing/events.js';
import { addTenant } from '../../server/company/tenants.js';
import { setPassword } from '../../server/company/users.js';
import {
  call,
  enrolOperator,
  startTestServer,
} from '../../server/testing/index.js';
import { openConsole } from './support/console.js';

const ZIP = Buffer.from(zipSync({ 'log.txt': strToU8('A line') }));

let server;
let admin;
let warehouse;

before(async () => {
  server = await startTestServer({ pagesDir: process.env.SCT_PAGES_DIR });
  warehouse = await enrolOperator(server, 0);
  await movePallet(server, await enrolOperator(server, 2), warehouse);
  admin = await openConsole(server.url);
});
after(() => admin.close().finally(server.close));

const statusWith = async (token, url) =>
  (await call(server, 'GET', url, { token })).status;

test('a wrong password is refused, and the right one opens the console', async () => {
  await admin.submit(
    { Username: 'admin', Password: 'a wrong one' },
    admin.page,
  );
  await admin.sees('The username or password is wrong.');
  await admin.signIn(server.demo.admin);
});

test('a flagged event leads to its code, and typed markup stays text', async () => {
  await admin.sees('<b>RCV-1</b>');
  await admin.fill({ Flags: { label: 'Flagged only' } });
  await admin.row('RCV-1').waitFor({ state: 'detached' });
  await admin.row('Not in stock').getByRole('link').click();
  await admin.sees('Not in stock: 1');
  await admin.page
    .getByRole('link', { name: labelOf(STRAY) })
    .first()
    .click();
  await admin.row('SHP-1').waitFor();
});

test("stock leads to a code's history across locations", async () => {
  await admin.open('Stock');
  await admin.submit({ 'Product, lot or code': '9521141001011' }, admin.page);
  await admin.row('Pallet').waitFor({ state: 'detached' });
  await admin.page.getByRole('link', { name: labelOf(ITEM) }).click();
  await admin.row('AGG-1').getByText('North factory').waitFor();
  await admin.row('RCV-1').getByText('Central warehouse').waitFor();
});

test('a long list shows more on request', async () => {
  const keys = Array.from({ length: 230 }, (_, serial) => `${STRAY}-${serial}`);
  await sendEvent(server, warehouse, {
    op: 'receipt',
    docNumber: 'RCV-2',
    keys,
  });
  await admin.open('Stock');
  const rows = admin.row('Nitrile gloves');
  await admin.button('Show more').click();
  await rows.nth(150).waitFor();
  await admin.button('Show more').click();
  await admin.button('Show more').waitFor({ state: 'detached' });
  assert.equal(await rows.count(), keys.length);
});

test('a wrong import names its row, and the corrected file goes in', async () => {
  await admin.open('Products');
  await admin.button('Import').click();
  await admin.fill({ File: { file: 'GTIN;Name\n9.52114E+12;Tape' } });
  await admin.sees(/Row 2: .*rounded/);
  await admin.submit({ File: { file: 'GTIN;Name\n61414100076;Tape' } });
  await admin.sees('1 added, 0 updated.');
  await admin.button('Done').click();
  await admin.act('Edit', { 'Alternate GTINs': '96385074' }, admin.row('Tape'));
  await admin.row('Tape').getByText('00000096385074').waitFor();
});

test('a picking list is corrected beside its field, saved and edited', async () => {
  const line = number =>
    admin.dialog.getByRole('group', { name: `Line ${number}` });
  await admin.open('Picking lists');
  await admin.button('Add list').click();
  await admin.fill(
    { Name: 'Rush', GTIN: '61414100076', Quantity: '5' },
    admin.dialog,
  );
  await admin.button('Add line').click();
  await admin.fill({ GTIN: '9521141001012', Quantity: '2' }, line(2));
  await admin.submit();
  await line(2).getByText('wrong check digit').waitFor();
  await admin.page.keyboard.press('Escape');
  await admin.fill({ GTIN: '9521141001011' }, line(2));
  await admin.submit();

  await admin.button('Edit', admin.row('Rush')).click();
  await admin.button('Remove', line(1)).click();
  await admin.submit({ Quantity: '3' });
  await admin.dialog.waitFor({ state: 'detached' });
  const { body } = await call(server, 'GET', '/picklists', {
    token: warehouse.accessToken,
  });
  assert.deepEqual(body.find(list => list.name === 'Rush').lines, [
    { gtin: '09521141001011', expectedQty: 3 },
  ]);
});

test('a token is issued and revoked', async () => {
  await admin.open('EPCIS');
  await admin.button('Issue token').click();
  await admin.submit({
    Name: 'Partner',
    For: { label: 'The whole company: your own systems only' },
  });
  const token = await admin.dialog.getByRole('status').textContent();
  await admin.button('Done').click();
  assert.equal(await statusWith(token, '/epcis/events'), 200);
  await admin.act('Revoke', {}, admin.row('Partner'));
  assert.equal(await statusWith(token, '/epcis/events'), 401);
});

test("a phone's diagnostics are downloaded, and the phone is revoked", async () => {
  const body = new FormData();
  body.append('file', new Blob([ZIP]), 'diagnostics.zip');
  const headers = { authorization: `Bearer ${warehouse.accessToken}` };
  await fetch(`${server.url}/diagnostics`, { method: 'POST', headers, body });
  await admin.open('Devices');
  assert.deepEqual(await admin.download(), ZIP);
  await admin.act('Revoke', {}, admin.row('Central warehouse'));
  assert.equal(await statusWith(warehouse.accessToken, '/config'), 401);
});

test('a page that failed to load can be tried again', async () => {
  await admin.page.route('**/api/invitations', route => route.abort(), {
    times: 1,
  });
  await admin.open('Invitations');
  await admin.sees('The server cannot be reached.');
  await admin.button('Try again').click();
  await admin.act('Revoke', {}, admin.row('Distribution operator'));
  await admin.row('Distribution operator').getByText('Revoked').waitFor();
});

test('the last administrator stays, and signs in again after a new password', async () => {
  await admin.open('Users');
  await admin.button('Disable', admin.row('Administrator')).click();
  await admin.submit();
  await admin.sees('This is the last administrator.');
  await admin.button('Cancel').click();

  await admin.button('Reset password', admin.row('Administrator')).click();
  await admin.submit({ Password: 'a new password' });
  await admin.sees('Your session has ended');
  await admin.dialog.nth(1).waitFor({ state: 'detached' });
  await admin.signIn({ username: 'admin', password: 'a new password' });
  await admin.button('Sign out').click();
  await admin.button('Sign in').waitFor();
});

test('a sign-in that fits two companies asks which is meant', async () => {
  const other = await addTenant(server.app, { name: 'Other company' });
  await setPassword(server.app, other.id, other.admin.id, 'a new password');
  await admin.submit(
    { Username: 'admin', Password: 'a new password' },
    admin.page,
  );
  await admin.sees('Several companies have this username.');
  await admin.submit({ Company: 'Other company' }, admin.page);
  await admin.page.getByRole('banner').getByText('Other company').waitFor();
  await admin.open('Events');
  await admin.sees('No events yet.');
});
