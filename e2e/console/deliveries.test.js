import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openDock } from '../../server/deliveries/testing/dock.js';
import {
  container,
  fileOf,
  palletised,
  shipping,
  unit,
} from '../../server/deliveries/testing/files.js';
import { PARTNERS } from '../../server/demo/sample.js';
import { startTestServer } from '../../server/testing/index.js';
import { openConsole } from './support/console.js';

const time = Date.now() - 3600000;

let server;
let dock;
let admin;
before(async () => {
  server = await startTestServer();
  dock = await openDock(server);
  admin = await openConsole(server.url);
  await admin.signIn(dock.server.demo.admin);
});
after(async () => {
  await admin.close();
  await server.close();
});

const follow = (name, within = admin.page) =>
  within.getByRole('link', { name, exact: true }).click();

test('a file is imported, followed, written off and voided', async () => {
  const units = Array.from({ length: 140 }, (_, at) => unit(`U${100 + at}`));
  const file = fileOf(
    palletised(units, { time, firstContainer: 1, despatch: 'D7' }).events,
  );
  await admin.open('Deliveries');
  await admin.sees('No deliveries to show');
  await admin.button('Import file').click();
  await admin.submit({ 'EPCIS file': { file: file.slice(0, 2000) } });
  await admin.sees(/Line \d+: The file is cut short/);
  await admin.submit({ 'EPCIS file': { file } });
  await admin.sees('1 pallet, 7 cases, 140 items');

  await dock.scan('receipt', [container(1)]);
  await follow('D7', admin.dialog);
  await admin.sees('Outstanding: 127 codes');
  assert.deepEqual(
    (await admin.row('L0').first().getByRole('cell').allTextContents()).slice(
      2,
    ),
    ['L0', '2039-06-30', '140', '20', '120'],
  );
  await admin.button('Show more').click();
  await admin.sees('U239');

  await follow("Supplier's file");
  assert.equal(String(await admin.download()), file);
  await follow('D7');
  await admin.act('Write off the rest', { Reason: 'Never loaded' });
  await admin.sees('Rest written off');
  assert.deepEqual(await dock.open(), []);
  for (const op of ['Write off', 'Delivery']) {
    await admin.open('Events');
    await follow('D7', admin.row(op));
    await follow('Announced and received');
    await admin.sees('Rest written off');
  }
  await admin.act('Void', { Reason: 'Wrong file' });
  await admin.sees('Voided');
  assert.deepEqual(await dock.stock(), { [container(1)]: 'inStock' });
});

test('a partner gets a token, and its file with no destination gets a site', async () => {
  const { name, gln } = PARTNERS.supplier;
  await admin.open('EPCIS');
  await admin.button('Issue token').click();
  await admin.submit({
    Name: 'Their system',
    For: { label: `${name} (${gln})` },
  });
  const token = await admin.dialog.getByRole('status').textContent();
  await admin.button('Done').click();
  await dock.capture(token, [shipping(time, [unit('X')], { to: undefined })]);

  await admin.open('Deliveries');
  await admin.row('Needs a site').getByRole('link').click();
  await admin.act('Choose site', {
    'Receiving site': { label: 'Central warehouse' },
  });
  await admin.sees('1 item');
  assert.deepEqual(
    (await dock.open()).map(each => [each.sourceGln, each.outstanding]),
    [[gln, 1]],
  );
});
