/* global openDatabase, getDeviceId, startCamera, pictures, db */
import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { readScan } from '../../core/index.js';
import { container, item, openPhone } from '../support/index.js';
import { logisticLabel, tray } from '../support/pictures.js';
import { servePage } from './servePage.js';

let site;
let phone;

before(async () => {
  site = await servePage();
});
after(() => site.close());
beforeEach(async () => {
  phone = await openPhone(site.url);
});
afterEach(() => phone.close());

const open = (page = phone.page) =>
  page.evaluate(async () => {
    window.db = await openDatabase('tenant');
    await db.batch([
      ['CREATE TABLE IF NOT EXISTS codes (id INTEGER PRIMARY KEY, value)'],
    ]);
  });
const query = (sql, params) =>
  phone.page.evaluate(call => db.query(...call), [sql, params]);
const insert = rows =>
  phone.page.evaluate(
    all => db.batch(all.map(row => ['INSERT INTO codes VALUES (?, ?)', row])),
    rows,
  );

test('values come back from the database as they went in', async () => {
  const values = [
    '',
    '000417',
    '\ufeffñ€😀\u001d',
    'a\u0000b',
    'ñ'.repeat(100000),
    0,
    -7,
    1799219000123,
    0.25,
    null,
  ];
  await open();
  await insert(values.map((value, id) => [id, value]));
  assert.deepEqual(
    await query('SELECT id, value FROM codes ORDER BY id'),
    values.map((value, id) => ({ id, value })),
  );
});

test('a batch that fails writes nothing, and the next one works', async () => {
  await open();
  await assert.rejects(
    insert([
      [1, 'a'],
      [1, 'b'],
    ]),
    /UNIQUE/,
  );
  await insert([[2, 'c']]);
  assert.deepEqual(await query('SELECT value FROM codes'), [{ value: 'c' }]);
});

test('a full database refuses the batch and keeps what it had', async () => {
  await open();
  await insert([[1, 'a']]);
  await query('PRAGMA max_page_count = 10');
  await assert.rejects(
    insert([
      [2, 'b'],
      [3, 'c'.repeat(200000)],
    ]),
    /full/,
  );
  assert.deepEqual(await query('SELECT value FROM codes'), [{ value: 'a' }]);
});

test('a page killed while it writes keeps each finished batch, whole', async () => {
  const SIZE = 2000;
  let finished = 0;
  await phone.context.exposeFunction('onBatch', () => finished++);
  for (const lifeMs of [40, 110, 250]) {
    await open();
    await phone.page.evaluate(size => {
      const batch = Array(size).fill([
        'INSERT INTO codes (value) VALUES (randomblob(300))',
      ]);
      const write = () =>
        db
          .batch(batch)
          .then(() => window.onBatch())
          .then(write);
      return db.batch(batch).then(() => {
        window.onBatch();
        write();
      });
    }, SIZE);
    await phone.page.waitForTimeout(lifeMs);
    await phone.kill();
    await phone.open();
  }
  await open();
  const [{ count }] = await query('SELECT count(*) AS count FROM codes');
  assert.equal(count % SIZE, 0);
  assert.ok(finished >= 3 && count >= finished * SIZE);
  assert.deepEqual(await query('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ]);
});

test('a second tab is told that the app is open elsewhere, and harms nothing', async () => {
  await open();
  await insert([[1, 'a']]);
  const tab = await phone.context.newPage();
  await tab.goto(site.url);
  const code = await tab.evaluate(() =>
    openDatabase('tenant').catch(error => error.code),
  );
  assert.equal(code, 'open_elsewhere');

  await phone.page.evaluate(() => db.close());
  await assert.rejects(query('SELECT 1'), /closed/);
  await open(tab);
  assert.deepEqual(
    await tab.evaluate(() => db.query('SELECT value FROM codes')),
    [{ value: 'a' }],
  );
});

test('the page, its database and its device id outlast reloads with no network', async () => {
  const deviceId = await phone.page.evaluate(() => getDeviceId());
  await phone.goOffline();
  for (let id = 1; id <= 3; id++) {
    await open();
    await insert([[id, 'a']]);
    await phone.reload();
  }
  await open();
  assert.equal((await query('SELECT id FROM codes')).length, 3);
  assert.equal(await phone.page.evaluate(() => getDeviceId()), deviceId);
});

test("the camera reads each symbology offline, under camera-kit's format names", async () => {
  const LABELS = [
    [
      'dataMatrix',
      '(01)09521234000013(21)K7Q2(10)LB42',
      ['data-matrix'],
      { serial: 'K7Q2', lot: 'LB42' },
    ],
    [
      'gs1128',
      '(00)395212340000000229',
      ['code-128'],
      { key: '00395212340000000229' },
    ],
    [
      'qr',
      'https://example.com/01/09521234000013/21/Q1',
      ['qr'],
      { serial: 'Q1' },
    ],
    ['ean13', '9521234000013', ['ean-13'], { gtin: '09521234000013' }],
    ['ean8', '95200002', ['ean-8'], { gtin: '00000095200002' }],
    ['upcA', '061414100076', ['upc-a', 'ean-13'], { gtin: '00061414100076' }],
    ['upcE', '01234565', ['upc-e'], { gtin: '00012345000065' }],
    ['itf14', '19521234000010', ['itf'], { gtin: '19521234000010' }],
  ];
  await phone.goOffline();
  await phone.page.evaluate(() => startCamera({ width: 320, height: 160 }));
  let last;
  for (const [symbology, printed, formats, expected] of LABELS) {
    await phone.camera.show(printed, symbology);
    const read = await phone.page.waitForFunction(
      seen => pictures.at(-1)?.[0].text !== seen && pictures.at(-1)?.[0],
      last,
    );
    const { text, format } = await read.jsonValue();
    last = text;
    assert.ok(formats.includes(format), `${symbology} came as ${format}`);
    const reading = readScan(text, { format, today: new Date() });
    assert.deepEqual(reading, { ...reading, ok: true, ...expected });
  }
});

test('the camera reports every symbol of a picture together', async () => {
  const first = logisticLabel(container(1));
  const second = logisticLabel(container(2), { count: 12, lot: 'LB43' });
  const items = Array.from({ length: 12 }, (_, at) => item(`T${at}`));
  await phone.page.evaluate(() => startCamera({ width: 340, height: 400 }));
  for (const columns of [[first], [first, second], tray(items)]) {
    const printed = columns.flat().map(symbol => symbol.printed);
    await phone.camera.showAll(columns);
    const picture = await phone.page.waitForFunction(
      count => pictures.at(-1)?.length === count && pictures.at(-1),
      printed.length,
    );
    const read = (await picture.jsonValue()).map(({ text, format }) =>
      readScan(text, { format })
        .ais.map(([ai, value]) => `(${ai})${value}`)
        .join(''),
    );
    assert.deepEqual(read.sort(), printed.sort());
  }
});
