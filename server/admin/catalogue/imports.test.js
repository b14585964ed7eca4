import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, beforeEach, describe, test } from 'node:test';
import iconv from 'iconv-lite';
import { checkDigit } from '../../../core/gs1/index.js';
import { startTestServer } from '../../testing/index.js';
import { MAX_CSV_BYTES } from '../limits.js';
import { asAdmin } from '../testing/console.js';

const sample = name =>
  readFileSync(new URL(`../../../docs/samples/${name}.csv`, import.meta.url));
const csv = (...rows) => Buffer.from(rows.join('\n'));

const BANDAGE = '09521141002018';
const PLASTERS = '09521141002025';
const CREAM = '00061414100076';
const ALTERNATE = '09521141009024';

let server;
let admin;

before(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
});
after(() => server.close());

async function refusesRow(path, file, row, cause) {
  const { problems } = await admin.refused(422, 'POST', `${path}/import`, file);
  assert.equal(problems[0].row, row);
  assert.match(problems[0].cause, cause);
  assert.deepEqual(await admin.ok('GET', path), []);
}

describe('products', () => {
  beforeEach(() => server.app.db.deleteFrom('products').execute());
  const importing = file => admin.ok('POST', '/products/import', file);

  const rows = (separator, gtinOf = gtin => gtin) => [
    ['GTIN', 'Name', 'Alternate GTINs'].join(separator),
    [gtinOf(CREAM), '"Crème, 5 € – ""mild"""', ''].join(separator),
    [gtinOf(BANDAGE), 'Algodón', gtinOf(ALTERNATE)].join(separator),
  ];
  const [header, ...body] = rows(',');
  const windows = rows(';').join('\r\n');

  const SAVED_AS = {
    clean: csv(...rows(',')),
    semicolons: csv(...rows(';')),
    tabs: csv(...rows('\t')),
    'other header spellings': csv(' ean ,PRODUCT NAME,alt_gtins', ...body),
    'title rows': csv('Products, March', '', ...rows(';')),
    'empty rows': csv(header, ',,', body[0], '', body[1], ' ', ''),
    'Windows-1252': iconv.encode(windows, 'windows-1252'),
    'UTF-8 with a mark': iconv.encode(windows, 'utf8', { addBOM: true }),
    'UTF-16': iconv.encode(windows, 'utf16'),
    'mixed line ends': csv(`${header}\r`, body.join('\r')),
    'lost leading zeros': csv(...rows(',', Number)),
    'decimal places': csv(...rows(';', gtin => `${Number(gtin)},00`)),
    'grouped digits': csv(
      ...rows(';', gtin => Number(gtin).toLocaleString('en')),
    ),
    'text formulas': csv(...rows(',', gtin => `="${gtin}"`)),
  };

  for (const [name, file] of Object.entries(SAVED_AS)) {
    test(`reads a file: ${name}`, async () => {
      await importing(file);
      assert.deepEqual(await admin.ok('GET', '/products'), [
        { gtin: CREAM, name: 'Crème, 5 € – "mild"', altGtins: [] },
        { gtin: BANDAGE, name: 'Algodón', altGtins: [ALTERNATE] },
      ]);
    });
  }

  test('reads a code page whose first accent comes late in the file', async () => {
    const file = windows.replace('\r\n', '\r\n'.repeat(50000));
    await importing(iconv.encode(file, 'windows-1252'));
    assert.equal((await admin.ok('GET', '/products'))[1].name, 'Algodón');
  });

  test('reads one short Spanish name in Windows-1252', async () => {
    await importing(iconv.encode(`GTIN,Name\n${CREAM},Niño`, 'windows-1252'));
    assert.equal((await admin.ok('GET', '/products'))[0].name, 'Niño');
  });

  test('stops counting at 1,000 wrong rows', async () => {
    const file = csv(header, ...Array(5000).fill('x'));
    const { error } = await admin.refused(
      422,
      'POST',
      '/products/import',
      file,
    );
    assert.match(error, /At least 1000 rows are wrong/);
  });

  test('reads UTF-8 that is English but for one accent', async () => {
    const names = [
      ...Array(30).fill('Dressing for the testing and the nursing of wounds'),
      'Café',
    ];
    const lines = names.map((name, at) => {
      const digits = String(952114100100 + at);
      return `${digits}${checkDigit(digits)},${name}`;
    });
    await importing(csv('GTIN,Name', ...lines));
    assert.equal((await admin.ok('GET', '/products')).at(-1).name, 'Café');
  });

  const WRONG_ROWS = [
    ['9.52114E+12,Tape,', /rounded by a spreadsheet/],
    [`${PLASTERS},Tape,"9,52114E+12"`, /rounded by a spreadsheet/],
    ['09521141002026,Tape,', /wrong check digit/],
    ['17,Tape,', /too few digits/],
    [`${PLASTERS},,`, /name is missing/],
    [`${PLASTERS},Ta\0pe,`, /unreadable character/],
    [`${PLASTERS},Tape,,wide`, /"wide" is under no column/],
    [`${PLASTERS},"Tape,`, /quotation mark/],
    [`${BANDAGE},Tape,`, /already belongs to "Algodón"/],
    [`${PLASTERS},Tape,${ALTERNATE}`, /already belongs to "Algodón"/],
  ];

  for (const [row, cause] of WRONG_ROWS) {
    test(`imports nothing beside the row ${JSON.stringify(row)}`, () =>
      refusesRow(
        '/products',
        csv('Title', header, '', ...body, row),
        6,
        cause,
      ));
  }

  test('names what is wrong with a whole file', async () => {
    for (const [file, cause] of [
      [csv(''), /header row that has "GTIN", "Name"/],
      [csv('GTIN,Label', `${CREAM},Cream`), /header row that has "Name"/],
      [csv('GTIN,EAN,Name', '1,2,3'), /"GTIN" and "EAN" mean the same/],
      [csv(header), /no rows/],
      [Buffer.from('504b0304140000000800c8ff', 'hex'), /CSV/],
    ]) {
      const { error } = await admin.refused(
        422,
        'POST',
        '/products/import',
        file,
      );
      assert.match(error, cause);
    }
    await admin.refused(415, 'POST', '/products/import', { rows: [] });
  });

  test('updates, keeps alternates that the file does not mention, and names unused columns', async () => {
    await importing(sample('products'));
    const reply = await importing(csv('GTIN,Name,Price', `${BANDAGE},Wrap,3`));
    assert.deepEqual(reply, {
      added: 0,
      updated: 1,
      ignoredColumns: ['Price'],
    });
    const products = await admin.ok('GET', '/products');
    assert.equal(products.length, 4);
    assert.deepEqual(products[1], {
      gtin: BANDAGE,
      name: 'Wrap',
      altGtins: [ALTERNATE],
    });
  });

  test('moves an alternate between products, from numbered columns', async () => {
    await importing(sample('products'));
    await importing(
      csv(
        'GTIN,Name,Alt GTIN 1,Alt GTIN 2',
        `${PLASTERS},Plasters,${ALTERNATE},96385074`,
        `${BANDAGE},Wrap,,`,
      ),
    );
    const products = await admin.ok('GET', '/products');
    assert.deepEqual(products[1].altGtins, []);
    assert.deepEqual(products[2].altGtins, [ALTERNATE, '00000096385074']);
  });

  test('takes a file up to the limit and refuses a larger one', async () => {
    const many = Array.from({ length: 20000 }, (_, item) => {
      const digits = String(952114100000 + item);
      return `${digits}${checkDigit(digits)},Product ${item}`;
    });
    const file = csv('GTIN,Name', ...many);
    const padded = size =>
      Buffer.concat([file, Buffer.alloc(size - file.length, ' ')]);
    await admin.refused(
      413,
      'POST',
      '/products/import',
      padded(MAX_CSV_BYTES + 1),
    );
    assert.equal((await importing(padded(MAX_CSV_BYTES))).added, 20000);
  });
});

describe('picking lists', () => {
  before(async () => {
    await server.app.db.deleteFrom('products').execute();
    await admin.ok('POST', '/products/import', sample('products'));
  });
  beforeEach(() => server.app.db.deleteFrom('pickLists').execute());
  const importing = file => admin.ok('POST', '/picklists/import', file);

  const HEADER = 'list;operation;location;counterpart;gtin;qty';
  const FIRST = `A;Shipment;central warehouse;;${ALTERNATE};1 200,00`;

  test('groups rows into lists, and replaces an open list in place', async () => {
    assert.equal((await importing(sample('picking-lists'))).added, 3);
    const order = async () =>
      (await admin.ok('GET', '/picklists')).find(
        list => list.name === 'Order 2101',
      );
    const { id, lines, locationGln, counterpartGln } = await order();
    assert.deepEqual(
      [locationGln, counterpartGln],
      ['9521141000021', '9521141000038'],
    );
    assert.deepEqual(lines, [
      { gtin: BANDAGE, expectedQty: 12 },
      { gtin: CREAM, expectedQty: 1200 },
    ]);

    const reply = await importing(
      csv(HEADER, FIRST.replace('A', 'Order 2101')),
    );
    assert.equal(reply.updated, 1);
    const replaced = await order();
    assert.equal(replaced.id, id);
    assert.deepEqual(replaced.lines, [{ gtin: BANDAGE, expectedQty: 1200 }]);
  });

  const WRONG_ROWS = [
    [`B;inventory;North factory;;${CREAM};1`, /must be one of/],
    [`B;receipt;Elsewhere;;${CREAM};1`, /No location is named/],
    [`B;receipt;9521141000045;;${CREAM};1`, /None of your locations/],
    [`B;receipt;9,52114E+12;;${CREAM};1`, /rounded/],
    [`B;receipt;North factory;9521141000046;${CREAM};1`, /check digit/],
    [`B;receipt;North factory;North factory;${CREAM};1`, /another location/],
    [`B;aggregation;North factory;9521141000045;${CREAM};1`, /no counterpart/],
    [`B;receipt;North factory;;${CREAM};1.200`, /thousands or a fraction/],
    [`B;receipt;North factory;;${CREAM};1.2E+03`, /rounded/],
    [`B;receipt;North factory;;${CREAM};2,5`, /whole number/],
    [`B;receipt;North factory;;${CREAM};0`, /whole number/],
    [`A;shipment;Central warehouse;;${BANDAGE};1`, /twice/],
    [`A;receipt;Central warehouse;;${CREAM};1`, /An earlier row/],
  ];

  for (const [row, cause] of WRONG_ROWS) {
    test(`imports nothing beside the row ${row}`, () =>
      refusesRow('/picklists', csv(HEADER, FIRST, row), 3, cause));
  }

  test('does not reopen a list that has been picked', async () => {
    await importing(csv(HEADER, FIRST));
    await server.app.db.updateTable('pickLists').set({ closedAt: 1 }).execute();
    const { problems } = await admin.refused(
      422,
      'POST',
      '/picklists/import',
      csv(HEADER, FIRST),
    );
    assert.match(problems[0].cause, /has been picked/);
  });
});
