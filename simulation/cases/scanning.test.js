import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { updateConfig } from '../../server/company/config.js';
import { item, sscc } from '../../server/ledger/testing/events.js';
import { begin, perform, scan } from '../support/operator.js';
import { phonesAt, WAREHOUSE } from './support.js';

const keysIn = phone => phone.draft.rows.map(row => row.key).reverse();
const see = (phone, text) => phone.draft.scan({ text });

function slowWrites(phone, ms) {
  const [db] = phone.databases.values();
  const { batch } = db;
  db.batch = list => sleep(ms).then(() => batch(list));
}

test('a unit is its GTIN and serial, in whatever form it is read', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await begin(phone, 'receipt');
  const keys = [item('000417', 0), item('000417', 1), sscc(22)];
  await Promise.all(keys.map(key => scan(phone, key)));
  const text = sscc(22).slice(2);
  const typed = await phone.draft.scan({ text, source: 'typed' });
  assert.equal(typed.reason, 'duplicate');
  assert.deepEqual(keysIn(phone), keys);
});

test('a serial that differs by case or a Y/Z swap names its near match', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await perform(phone, 'receipt', [item('KP7M42'), item('AY7Z42')]);
  await begin(phone, 'shipment');
  for (const [read, stocked] of [
    ['kp7m42', 'KP7M42'],
    ['AZ7Y42', 'AY7Z42'],
  ]) {
    const { warnings, nearMatch, key } = await scan(phone, item(read));
    assert.deepEqual(
      [warnings, nearMatch, key],
      [['not_in_stock'], item(stocked), item(read)],
    );
  }
});

test('a label held in view is one scan, and a duplicate once it returns', async t => {
  const { 0: phone, wait } = await phonesAt(t, WAREHOUSE);
  await begin(phone, 'receipt');
  await Promise.all([1, 2, 3, 4, 5].map(() => see(phone, item(1))));
  assert.deepEqual(phone.buzzes, ['accepted']);
  wait(2000);
  assert.equal((await see(phone, item(1))).reason, 'duplicate');
  assert.deepEqual(keysIn(phone), [item(1)]);
});

test('1,000 reads at 50 a second, with repeats and slow writes, are 1,000 rows in order', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await begin(phone, 'receipt');
  slowWrites(phone, 200);
  const keys = Array.from({ length: 1000 }, (_, n) => item(n));
  const reads = [];
  for (const [n, key] of keys.entries()) {
    reads.push(see(phone, key), see(phone, keys[Math.floor(n * 0.9)]));
    await sleep(20);
  }
  await Promise.all(reads);
  assert.deepEqual(keysIn(phone), keys);
  assert.equal((await scan(phone, item('over'))).reason, 'limit');

  await phone.restart();
  await phone.draft.open(phone.events.drafts[0].id);
  assert.deepEqual(keysIn(phone), keys);
});

test('a GTIN and a serial in two barcodes become one unit, judged against its stock', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await perform(phone, 'receipt', [item('K7Q')]);
  await begin(phone, 'receipt');
  assert.equal((await scan(phone, item('').slice(0, 16))).outcome, 'hint');
  assert.deepEqual((await scan(phone, '21K7Q')).warnings, ['already_in_stock']);
  assert.deepEqual(keysIn(phone), [item('K7Q')]);
});

test('duplicates and strict picking see through containers', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  const { app, demo } = phones.server;
  await updateConfig(app, demo.tenantId, { strictPicking: true });
  await perform(phone, 'aggregation', [sscc(1), item(1), item(2)]);
  const pickLines = [{ gtin: item(1).slice(2, 16), expectedQty: 2 }];
  await begin(phone, 'shipment', { pickLines });
  await scan(phone, item(1));
  assert.equal(phone.draft.finishObstacle, 'pick_incomplete');
  assert.equal((await scan(phone, sscc(1))).outcome, 'accept');
  const refused = [item(2), item(3), item(4, 1), sscc(9)];
  const verdicts = await Promise.all(refused.map(key => scan(phone, key)));
  assert.deepEqual(
    verdicts.map(verdict => verdict.reason),
    ['already_inside', 'pick_over', 'pick_unlisted', 'pick_unknown'],
  );
  assert.deepEqual(phone.draft.totals, { pallet: 0, case: 1, item: 2 });
  assert.equal(phone.draft.finishObstacle, null);
});

test('a 33rd level of nesting is refused', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  for (let level = 2; level <= 32; level += 1) {
    await perform(phone, 'aggregation', [sscc(level), sscc(level - 1)]);
  }
  await begin(phone, 'aggregation');
  await scan(phone, sscc(33));
  assert.equal((await scan(phone, sscc(32))).reason, 'too_deep');
});

test('scans that were not added stay listed when the draft is left or the app is killed', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  const listed = () => phone.draft.notAdded.map(({ text }) => text);
  await begin(phone, 'receipt');
  const { id } = phone.draft.event;
  await scan(phone, item('A'));
  await scan(phone, 'hello');
  await phone.restart();
  await phone.draft.open(id);
  assert.deepEqual(listed(), ['hello']);

  assert.equal((await scan(phone, '21B')).outcome, 'hint');
  await phone.draft.close();
  await phone.draft.open(id);
  assert.deepEqual(listed(), ['21B', 'hello']);
});

test('on a full disk every lost scan is listed, and a refusal keeps its own reason', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await begin(phone, 'receipt');
  const [db] = phone.databases.values();
  db.batch = () => Promise.reject(new Error('database or disk is full'));
  for (const text of [item('A'), item('B'), 'hello']) {
    await scan(phone, text);
  }
  assert.deepEqual(
    phone.draft.notAdded.map(({ reason }) => reason),
    ['not_gs1', 'not_stored', 'not_stored'],
  );
  assert.deepEqual((await phone.draft.review()).problems, []);
});

test('an answer given twice does not answer the next question too', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  const box = item('BOX');
  await begin(phone, 'aggregation');
  await scan(phone, box);
  await phone.draft.answer(true);
  await scan(phone, item('A'));
  await phone.draft.confirm();
  await perform(phone, 'shipment', [box]);

  await begin(phone, 'aggregation');
  await scan(phone, box);
  await Promise.all([phone.draft.answer(true), phone.draft.answer(true)]);
  assert.equal(phone.draft.prompt?.reason, 'contents');
});
