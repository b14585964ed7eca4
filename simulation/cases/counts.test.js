import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countIdFor } from '../../core/countName.js';
import { sgtinKey } from '../../core/index.js';
import { PRODUCTS } from '../../server/demo/sample.js';
import { item } from '../../server/ledger/testing/events.js';
import { begin, perform, scan } from '../support/operator.js';
import {
  A,
  B,
  BOX,
  C,
  COLLEAGUE,
  D,
  OTHER_BOX,
  phonesAt,
  syncAll,
  WAREHOUSE,
} from './support.js';

const STRAY = item('STRAY');

async function reportAfter(phone, ...keys) {
  await Promise.all(keys.map(key => scan(phone, key)));
  const { expected, missing, extra, eventCount } = (await phone.draft.review())
    .report;
  return { expected, missing, extra, eventCount };
}

test("a phone's report covers all of its events of one count, and no other's", async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  await perform(phone, 'receipt', [A, B, C, D]);
  await perform(phone, 'aggregation', [BOX, A, B]);
  await perform(phone, 'inventory', [D]);
  await begin(phone, 'inventory');
  await reportAfter(phone, A, STRAY);
  const first = await phone.draft.confirmAndContinue();
  assert.deepEqual(await reportAfter(phone, B, C), {
    expected: 5,
    missing: [D],
    extra: [STRAY],
    eventCount: 2,
  });
  const last = await phone.draft.confirm();
  assert.deepEqual((await phone.events.detail(last.id)).report.missing, [D]);

  await syncAll(phone);
  const newest = ([{ id, name, codeCount }]) => [id, name, codeCount];
  const offered = [first.id, first.docNumber, 4];
  assert.deepEqual(newest(await phone.events.ownCounts()), offered);
  assert.deepEqual(newest(await other.events.siteCounts()), offered);
});

test('goods that come or go during a count are neither missing nor extra', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await perform(phone, 'receipt', [A, B, C]);
  const { id } = await perform(phone, 'inventory', [A, STRAY]);
  await perform(phone, 'shipment', [A, B]);
  await perform(phone, 'receipt', [D, STRAY]);
  await begin(phone, 'inventory');
  await phone.draft.update({ countId: id });
  assert.deepEqual(await reportAfter(phone), {
    expected: 2,
    missing: [C],
    extra: [STRAY],
    eventCount: 2,
  });
});

test('goods that are repacked during a count, here or by a colleague, can still be missing', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  await perform(phone, 'receipt', [A, B, C]);
  const { id } = await perform(phone, 'inventory', [A]);
  await syncAll(phone, other);
  phones.wait();
  await perform(other, 'receipt', [D]);
  await syncAll(other, phone);
  await perform(other, 'aggregation', [BOX, B, D]);
  await syncAll(other, phone);
  phone.setOnline(false);
  await perform(phone, 'aggregation', [OTHER_BOX, C]);
  await begin(phone, 'inventory');
  await phone.draft.update({ countId: id });
  assert.deepEqual((await reportAfter(phone)).missing, [B, C]);
  await syncAll(phone);
  assert.deepEqual((await reportAfter(phone)).missing, [B, C]);
});

test('a count of one product takes in its alternate GTINs, and nothing else', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  const { gtin, altGtins } = PRODUCTS.find(product => product.altGtins?.length);
  const [main, alternate] = [gtin, altGtins[0]].map(one => sgtinKey(one, 'X'));
  const otherGtin = PRODUCTS.find(product => product.gtin !== gtin).gtin;
  await perform(phone, 'receipt', [
    main,
    alternate,
    sgtinKey(otherGtin, 'X'),
    BOX,
  ]);
  await begin(phone, 'inventory');
  await phone.draft.update({ countGtin: gtin });
  assert.deepEqual(await reportAfter(phone, main, sgtinKey(otherGtin, 'Y')), {
    expected: 2,
    missing: [alternate],
    extra: [],
    eventCount: 1,
  });
});

test('a name gives one count for a day, however it is typed', () => {
  const noon = new Date(2027, 2, 1, 12).getTime();
  assert.equal(countIdFor('  Year   END ', noon), '2027-03-01 year end');
  assert.equal(countIdFor('An\u0303o', noon), countIdFor('año', noon));
  assert.equal(countIdFor('İ'.repeat(53), noon).length, 64);
  assert.equal(countIdFor(' ', noon), null);
});
