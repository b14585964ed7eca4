import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { labelOf } from '../../core/index.js';
import { eventBody, item, sscc } from '../../server/ledger/testing/events.js';
import {
  assertRefused,
  call,
  enrolOperator,
  signInAdmin,
  startTestServer,
} from '../../server/testing/index.js';
import { openConsole } from './support/console.js';

const [A, B, STRAY, OTHER_STRAY] = ['A', 'B', 'S', 'T'].map(serial =>
  item(serial),
);
const PALLET = sscc(1);
const START = Date.now() - 3600000;

let server;
let phone;
let office;

before(async () => {
  server = await startTestServer();
  phone = await enrolOperator(server, 2);
  office = await openConsole(server.url);
  await office.signIn(server.demo.admin);
});
after(async () => {
  await office.close();
  await server.close();
});

async function send(minute, docNumber, op, keys, options) {
  const at = START + minute * 60000;
  const body = eventBody(phone, op, keys, { at, docNumber, ...options });
  await call(server, 'POST', '/events', { token: phone.accessToken, body });
  return body.id;
}

async function openEvent(name) {
  await office.open('Events');
  await office.page.getByRole('link', { name }).click();
}

test('a void shows what it will change, needs a reason and stays on record', async () => {
  await send(1, 'AGG-1', 'aggregation', [A, B], { parent: PALLET });
  const id = await send(2, 'DES-1', 'destruction', [PALLET]);
  await send(3, 'SHP-1', 'shipment', [A]);
  await openEvent('DES-1');
  await office.button('Void').click();
  await office.sees('This changes 2 codes, with 1 more inside');
  await office.sees(/^Afterwards in stock at/);
  await office.sees('SHP-1: no flags');
  await office.submit({ Reason: ' ' });
  await office.sees('A reason is needed.');
  await office.fill({ Reason: '<b>Wrong pallet</b>' });
  await office.dialog.locator('[type=submit]').dblclick();
  await office.sees(/Voided by .*<b>Wrong pallet<\/b>/);
  assert.equal(await office.button('Void').count(), 0);

  await office.page.getByRole('link', { name: labelOf(PALLET) }).click();
  await office.sees('In stock');
  await office.row('DES-1').getByText('Voided').waitFor();

  const again = await call(server, 'POST', `/admin/api/events/${id}/void`, {
    token: (await signInAdmin(server)).token,
    body: { reason: 'Twice' },
  });
  assertRefused(again, 409, 'already_voided');
});

test('a flag leaves the list when it is dealt with, and is back if it grows', async () => {
  const toDealWith = async () => {
    await office.open('Events');
    await office.fill({ Flags: { label: 'To deal with' } });
  };
  await send(4, 'RCV-1', 'receipt', [OTHER_STRAY]);
  await send(6, 'SHP-2', 'shipment', [STRAY, OTHER_STRAY]);
  await toDealWith();
  await office.page.getByRole('link', { name: 'SHP-2' }).click();
  await office.act('Mark as dealt with', { Note: 'Found on the dock' });
  await office.sees(/Dealt with by .*Found on the dock/);
  await toDealWith();
  await office.sees('No event matches');

  await send(5, 'SHP-3', 'shipment', [OTHER_STRAY]);
  await office.page.reload();
  await office.row('SHP-2').waitFor();
});
