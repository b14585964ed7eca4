import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import {
  manyProducts,
  workbookOf,
} from '../../server/admin/testing/spreadsheets.js';
import { openOffice } from './support/office.js';

const { admin, colleague } = await openOffice();

async function choose(file, name) {
  await admin.open('Products');
  await admin.button('Import').click();
  await admin.fill({ File: { file, name } });
}

async function finish(outcome) {
  await admin.sees(outcome);
  await admin.button('Done').click();
}

test('an MS-DOS file with unknown titles is previewed, imported and found without its accent', async () => {
  await choose(iconv.encode('Ref;Texto\n61414100076;Algodón', 'cp850'));
  await admin.sees('not valid UTF-8');
  assert.ok(await admin.button('Import', admin.dialog).isDisabled());
  await admin.fill({
    'Character set': { label: 'Western European, MS-DOS' },
    Ref: { label: 'GTIN' },
    Texto: { label: 'Name' },
  });
  await admin.dialog.getByLabel('Changes').getByText('Algodón').waitFor();
  assert.deepEqual(
    await colleague.ok('GET', '/products?gtins=00061414100076'),
    [],
  );
  await admin.submit();
  await finish('1 added, 0 updated.');

  await admin.submit({ 'Name or GTIN': 'algodon' }, admin.page);
  await admin.row('Nitrile gloves').waitFor({ state: 'detached' });
  await admin.row('Algodón').waitFor();
});

test('a workbook says what it will change', async () => {
  const rows = [
    ['EAN', 'Nombre'],
    [61414100076, 'Gasa'],
  ];
  await choose(await workbookOf({ Hoja1: rows }), 'Artículos.XLSX');
  await admin.sees('was named "Algodón"');
  await admin.submit();
  await finish('0 added, 1 updated.');
  await admin.row('Gasa').waitFor();
});

test('an import that has begun cannot be cancelled, and ends with its outcome', async () => {
  await choose(manyProducts(250));
  const held = new Promise(hold =>
    admin.page.route('**/products/import', hold, { times: 1 }),
  );
  await admin.submit();
  const request = await held;
  assert.ok(await admin.button('Cancel').isDisabled());
  await admin.page.keyboard.press('Escape');
  await admin.page.keyboard.press('Escape');
  await request.continue();
  await finish('250 added, 0 updated.');
});

test('a product on the second page shows its change', async () => {
  await admin.button('Show more').click();
  await admin.act('Edit', { Name: 'Renamed' }, admin.row('estéril 151'));
  await admin.row('Renamed').waitFor();
});
