import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, beforeEach, describe, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import {
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_ROWS,
  XLSX_TYPE,
} from '../../core/spreadsheets.js';
import { asAdmin } from '../admin/testing/console.js';
import { manyProducts, workbookOf } from '../admin/testing/spreadsheets.js';
import { startTestServer } from '../testing/index.js';

const sample = name =>
  readFileSync(new URL(`../../docs/samples/${name}.csv`, import.meta.url));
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
  const importing = (file, type, query = '') =>
    admin.ok('POST', `/products/import${query}`, file, type);
  const refusing = (file, type, query = '') =>
    admin.refused(422, 'POST', `/products/import${query}`, file, type);
  const STORED = [
    { gtin: CREAM, name: 'Crème, 5 € – "mild"', altGtins: [] },
    { gtin: BANDAGE, name: 'Algodón', altGtins: [ALTERNATE] },
  ];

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
    'Spanish titles': csv(
      'Código de barras,DESCRIPCION,GTIN alternativos',
      ...body,
    ),
    'UTF-16, big end first': iconv.encode(windows, 'utf16be', { addBOM: true }),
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
      assert.deepEqual(await admin.ok('GET', '/products'), STORED);
    });
  }

  for (const charset of ['windows-1252', 'cp850', 'macintosh']) {
    test(`reads ${charset} when it is named, and never guesses at it`, async () => {
      const file = iconv.encode(`GTIN,Name\n${CREAM},Algodón`, charset);
      assert.match((await refusing(file)).error, /not valid UTF-8/);
      await importing(file, `text/csv; charset="${charset}"`);
      assert.equal((await admin.ok('GET', '/products'))[0].name, 'Algodón');
    });
  }

  test('believes a byte order mark over the request, and refuses an unknown charset', async () => {
    await importing(SAVED_AS['UTF-8 with a mark'], 'text/csv; charset=cp850');
    assert.deepEqual(await admin.ok('GET', '/products'), STORED);
    const { error } = await refusing(SAVED_AS.clean, 'text/csv; charset=ansi9');
    assert.match(error, /"ansi9" is not known/);
  });

  test('reads the sheet of a workbook that has the table, with codes as numbers', async () => {
    const file = await workbookOf({
      Notes: [['Sent in March']],
      Artículos: [
        ['Catálogo', new Date(0)],
        [],
        ['Artículo', 'EAN13', 'Descripción', 'Alt GTIN'],
        [17, Number(CREAM), STORED[0].name],
        [],
        [18, BANDAGE, 'Algodón', Number(ALTERNATE), null, 'ask Sales'],
      ],
    });
    const { ignoredSheets, ignoredColumns } = await importing(file, XLSX_TYPE);
    assert.deepEqual(
      [ignoredSheets, ignoredColumns],
      [['Notes'], ['Artículo']],
    );
    assert.deepEqual(await admin.ok('GET', '/products'), STORED);
  });

  test("names a workbook's wrong row, and a file that is no workbook", async () => {
    const file = await workbookOf({
      A: [[], ['GTIN', 'Name'], [], [17, 'Tape']],
    });
    assert.equal((await refusing(file, XLSX_TYPE)).problems[0].row, 4);
    for (const other of [SAVED_AS.clean, file.subarray(0, 500)]) {
      assert.match((await refusing(other, XLSX_TYPE)).error, /not an .xlsx/);
    }
  });

  test('refuses a failed formula, which is not an empty cell', async () => {
    const parts = unzipSync(
      await workbookOf({
        A: [
          ['GTIN', 'Name', 'Alternate GTINs'],
          ['96385074', 'Tape', 1],
        ],
      }),
    );
    const sheet = 'xl/worksheets/sheet1.xml';
    parts[sheet] = strToU8(
      strFromU8(parts[sheet]).replace(
        /<c r="C2".*?<\/c>/,
        '<c r="C2" t="e"><f>NA()</f><v>#N/A</v></c>',
      ),
    );
    for (const file of [
      [Buffer.from(zipSync(parts)), XLSX_TYPE],
      [Buffer.from('GTIN;Nombre\n96385074;#¡REF!')],
    ]) {
      const [{ row, cause }] = (await refusing(...file)).problems;
      assert.match(`${row} ${cause}`, /^2 A formula has failed with "#/);
    }
  });

  test('refuses a workbook with a stray cell in its far corner, and carries on', async () => {
    const parts = unzipSync(await workbookOf({ A: [['GTIN', 'Name']] }));
    const sheet = 'xl/worksheets/sheet1.xml';
    parts[sheet] = strToU8(
      strFromU8(parts[sheet]).replace(
        '</sheetData>',
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&',
      ),
    );
    const { error } = await refusing(Buffer.from(zipSync(parts)), XLSX_TYPE);
    assert.match(error, /too many cells/);
    assert.equal((await importing(SAVED_AS.clean)).added, 2);
  });

  for (const [name, above, titles] of [
    ['unknown titles', ['March', 'Ref,Texto,Otros'], ['Ref', 'Texto', 'Otros']],
    ['one known title', ['EAN,Texto,Otros'], ['EAN', 'Texto', 'Otros']],
    ['no titles', [], ['Column 1', 'Column 2', 'Column 3']],
  ]) {
    test(`asks which column is which in a file with ${name}`, async () => {
      const file = csv(...above, ...body);
      const { error, layout } = await refusing(file);
      assert.match(error, /Say which column is which/);
      assert.deepEqual(
        layout.columns.map(({ title }) => title),
        titles,
      );
      assert.equal(layout.columns[2].sample, ALTERNATE);
      await importing(file, 'text/csv', '?columns=gtin,name,altGtins');
      assert.deepEqual(await admin.ok('GET', '/products'), STORED);
    });
  }

  test('previews what would be added and changed, and stores nothing', async () => {
    await importing(SAVED_AS.clean);
    const file = csv(
      header,
      `${PLASTERS},Plasters,`,
      body[0],
      `${BANDAGE},Wrap,`,
    );
    const preview = await importing(file, 'text/csv', '?preview=true');
    assert.deepEqual(
      [preview.added, preview.updated, preview.unchanged],
      [1, 1, 1],
    );
    assert.deepEqual(preview.changes, [
      {
        action: 'changed',
        name: 'Wrap',
        detail: `${BANDAGE}: was named "Algodón"; alternates were ${ALTERNATE}, now none`,
      },
      { action: 'added', name: 'Plasters', detail: PLASTERS },
    ]);
    assert.deepEqual(await admin.ok('GET', '/products'), STORED);
    assert.deepEqual(await importing(file), preview);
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

  const WRONG_ROWS = [
    ['9.52114E+12,Tape,', /rounded by a spreadsheet/],
    [`${PLASTERS},Tape,"9,52114E+12"`, /rounded by a spreadsheet/],
    ['09521141002026,Tape,', /wrong check digit/],
    ['00000000,Tape,', /only zeros/],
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
      [csv('GTIN,Label', `${CREAM},Cream`), /No column is known as "Name"/],
      [csv('GTIN,EAN,Name', '1,2,3'), /"GTIN" and "EAN" mean the same/],
      [csv(header), /no rows/],
      [csv(header, ','.repeat(2 ** 20)), /too long for a row/],
      [iconv.encode(`GTIN,Name\n${CREAM},Tape`, 'utf16le'), /UTF-16/],
      [
        csv(header, 'x\n'.repeat(MAX_SPREADSHEET_ROWS + 1)),
        /200,000 rows at most/,
      ],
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
    assert.deepEqual(
      [reply.added, reply.updated, reply.ignoredColumns],
      [0, 1, ['Price']],
    );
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

  test('takes 100,000 products, and says plainly that a file is too large', async () => {
    assert.equal((await importing(manyProducts(100000))).added, 100000);
    const { error } = await admin.refused(
      413,
      'POST',
      '/products/import',
      Buffer.alloc(MAX_SPREADSHEET_BYTES + 1),
    );
    assert.equal(error, 'This is too large to send. The limit is 20 MB.');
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
      { gtin: BANDAGE, expectedQty: 12, scannedQty: 0 },
      { gtin: CREAM, expectedQty: 1200, scannedQty: 0 },
    ]);

    const reply = await importing(
      csv(HEADER, FIRST.replace('A', 'Order 2101')),
    );
    assert.equal(reply.updated, 1);
    const replaced = await order();
    assert.equal(replaced.id, id);
    assert.deepEqual(replaced.lines, [
      { gtin: BANDAGE, expectedQty: 1200, scannedQty: 0 },
    ]);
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
    [`B;receipt;North factory;;${CREAM};1.000,500`, /whole number/],
    [`B;receipt;North factory;;${CREAM};1.000.00`, /whole number/],
    [`A;shipment;Central warehouse;North factory;${CREAM};1`, /An earlier row/],
  ];

  for (const [row, cause] of WRONG_ROWS) {
    test(`imports nothing beside the row ${row}`, () =>
      refusesRow('/picklists', csv(HEADER, FIRST, row), 3, cause));
  }

  for (const [text, quantity] of [
    ['1.000,000', 1000],
    ['1,000.000', 1000],
    ['1 000,000', 1000],
    ['1000,000', 1000],
    ["1'000.00", 1000],
    ['12.0000', 12],
    ['1.000.000', 1000000],
  ]) {
    test(`reads the quantity ${text} as ${quantity}`, async () => {
      await importing(csv(HEADER, `A;receipt;North factory;;${CREAM};${text}`));
      const [{ lines }] = await admin.ok('GET', '/picklists');
      assert.equal(lines[0].expectedQty, quantity);
    });
  }

  test('keeps lists of one name apart by location and operation', async () => {
    await importing(csv(HEADER, FIRST));
    const { added, updated } = await importing(
      csv(
        'Lista;Operación;Almacén;EAN;Cantidad',
        `A;Envío;North factory;${CREAM};2`,
        `A;recepcion;Central warehouse;${CREAM};3`,
      ),
    );
    assert.deepEqual([added, updated], [2, 0]);
    const lists = await admin.ok('GET', '/picklists');
    assert.deepEqual(
      lists.map(({ op, lines }) => `${op} ${lines[0].expectedQty}`).sort(),
      ['receipt 3', 'shipment 1200', 'shipment 2'],
    );
  });

  test('previews a replacement, and warns of a GTIN that is in no product', async () => {
    await importing(csv(HEADER, FIRST));
    const { changes, warnings } = await admin.ok(
      'POST',
      '/picklists/import?preview=true',
      csv(HEADER, 'A;shipment;Central warehouse;;96385074;5'),
    );
    assert.deepEqual(changes, [
      {
        action: 'replaced',
        name: 'A',
        detail:
          'Central warehouse, shipment: 1 line, 5 units; had 1 line, 1,200 units',
      },
    ]);
    assert.deepEqual(warnings, [
      { row: 2, cause: 'GTIN 00000096385074 is in no product.' },
    ]);
  });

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
