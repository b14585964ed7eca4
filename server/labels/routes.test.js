import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { checkDigit, readScan } from '../../core/index.js';
import { asAdmin } from '../admin/testing/console.js';
import { sendEvent } from '../admin/testing/events.js';
import { COMPANY_PREFIX, sampleSscc } from '../demo/sample.js';
import {
  addCompany,
  enrolOperator,
  isPostgres,
  startPeer,
  startTestServer,
} from '../testing/index.js';

// It leaves four digits for the reference, and lies inside the company's other prefix.
const LONG_PREFIX = `${COMPANY_PREFIX}00000`;

let server;
let admin;
let phone;
before(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
  phone = await enrolOperator(server, 0);
  await admin.ok('PATCH', '/config', {
    companyPrefixes: [COMPANY_PREFIX, LONG_PREFIX],
  });
});
after(() => server.close());

const draw = async (wanted, by = admin) =>
  (await by.ok('POST', '/labels', { prefix: COMPANY_PREFIX, ...wanted })).ssccs;

const scan = (op, ...ssccs) =>
  sendEvent(server, phone, { op, keys: ssccs.map(sscc => `00${sscc}`) });

test('numbers count up from the prefix, and read as SSCCs', async () => {
  const ssccs = [...(await draw({ count: 2 })), ...(await draw({ count: 1 }))];
  assert.deepEqual(
    ssccs,
    [1, 2, 3].map(reference => sampleSscc(0, reference)),
  );
  assert.equal(readScan(`]C100${ssccs[0]}`).kind, 'sscc');
});

test('numbers follow the highest that a phone has scanned, in any operation', async () => {
  await scan('receipt', sampleSscc(1, 1), sampleSscc(1, 500));
  assert.deepEqual(await draw({ extension: 1, count: 1 }), [
    sampleSscc(1, 501),
  ]);
  await scan('inventory', sampleSscc(1, 502));
  assert.deepEqual(await draw({ extension: 1, count: 1 }), [
    sampleSscc(1, 503),
  ]);
});

test('two prefixes that overlap give no number twice', async () => {
  const first = await draw({ extension: 2, count: 2 });
  const second = await draw({ extension: 2, count: 2, prefix: LONG_PREFIX });
  assert.equal(new Set([...first, ...second]).size, 4);
});

test('with no room above, the gaps are used, and then the series is full', async () => {
  const inSeries = reference => {
    const digits = `4${LONG_PREFIX}${reference}`;
    return digits + checkDigit(digits);
  };
  const scanned = ['0001', '1000', '9999'].map(inSeries);
  await scan('receipt', ...scanned);
  const wanted = { extension: 4, prefix: LONG_PREFIX, count: 1000 };
  const drawn = [];
  for (let batch = 0; batch < 9; batch++) {
    drawn.push(...(await draw(wanted)));
  }
  const refusal = await admin.refused(422, 'POST', '/labels', wanted);
  assert.match(refusal.error, /997 numbers left/);
  drawn.push(...(await draw({ ...wanted, count: 997 })));
  assert.equal(new Set([...drawn, ...scanned]).size, 10000);
});

test('administrators who print at once get different numbers', async t => {
  // Two servers in one thread would wait for each other's lock on SQLite.
  const other = isPostgres ? await startPeer(server) : undefined;
  t.after(() => other?.close());
  const admins = [admin, await asAdmin(other ?? server)];
  const batches = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      draw({ extension: 5, count: 25 }, admins[index % 2]),
    ),
  );
  assert.equal(new Set(batches.flat()).size, 300);
});

test('a prefix that is not in the settings, or too many labels, is refused', async () => {
  const refused = (status, wanted) =>
    admin.refused(status, 'POST', '/labels', wanted);
  const foreign = await refused(422, { prefix: '9529999', count: 1 });
  const many = await refused(400, { prefix: COMPANY_PREFIX, count: 1001 });
  assert.deepEqual([foreign.field, many.field], ['prefix', 'count']);
});

test('batches are listed newest first, a page at a time', async () => {
  const own = await asAdmin(await addCompany(server, 'Busy'));
  for (let batch = 0; batch < 101; batch++) {
    await draw({ count: 1 }, own);
  }
  const first = await own.ok('GET', '/labels');
  const rest = await own.ok('GET', `/labels?cursor=${first.cursor}`);
  assert.deepEqual(
    [...first.batches, ...rest.batches].map(batch => batch.number),
    Array.from({ length: 101 }, (_, index) => 101 - index),
  );
  assert.equal(rest.cursor, undefined);
});

test('ZPL holds a GS1-128 for each label, and text stays text', async () => {
  const name = 'Müller & <Sons> "^XZ"';
  const note = "~JR ^FS_5E \\& it's 漢";
  const own = await asAdmin(await addCompany(server, name));
  const { id, ssccs } = await own.ok('POST', '/labels', {
    prefix: COMPANY_PREFIX,
    count: 2,
    note,
  });
  const zpl = await own.ok('GET', `/labels/${id}/zpl?dpi=300`);

  assert.deepEqual(
    zpl.match(/\^BY.*/g),
    ssccs.map(sscc => `^BY6^BCN,384,N,N,N,N^FD>;>800${sscc}^FS`),
  );
  assert.deepEqual(zpl.match(/\^X.|~|\\/g), ['^XA', '^XZ', '^XA', '^XZ']);
  const printed = [...zpl.matchAll(/\^FH\^FD([^^]*)\^FS/g)].map(([, text]) =>
    decodeURIComponent(text.replaceAll('_', '%')),
  );
  assert.deepEqual(printed.slice(0, 5), [
    name,
    note,
    'SSCC',
    ssccs[0],
    `(00) ${ssccs[0]}`,
  ]);
});
