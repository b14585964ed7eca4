import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDigit, DAY_MS, dayOf, sgtinKey } from '../../core/index.js';
import { asAdmin } from '../../server/admin/testing/console.js';
import { LOCATIONS, PRODUCTS } from '../../server/demo/sample.js';
import { begin, perform, scan, until } from '../support/operator.js';
import {
  A,
  B,
  BOX,
  C,
  COLLEAGUE,
  DISTRIBUTION,
  FACTORY,
  flagsOf,
  glnOf,
  OTHER_BOX,
  PALLET,
  phonesAt,
  statesOf,
  syncAll,
  WAREHOUSE,
} from './support.js';

const [SALINE] = PRODUCTS;

const order = (quantity, to = 'distribution') => ({
  name: 'Order 7',
  op: 'shipment',
  location: LOCATIONS.warehouse.gln,
  counterpart: LOCATIONS[to].gln,
  lines: [{ gtin: SALINE.gtin, quantity: String(quantity) }],
});

/** Two phones, each with a draft open on one order of two units. */
async function pickingTogether(t) {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const admin = await asAdmin(phones.server);
  const { id } = await admin.ok('POST', '/picklists', order(2));
  for (const phone of phones) {
    await begin(phone, 'shipment');
    await phone.draft.choosePickList(
      phone.reference.pickLists.find(list => list.id === id),
    );
  }
  return Object.assign(phones, { admin, path: `/picklists/${id}` });
}

/** Fetches the administrator's changes, and gives what the draft says of them. */
async function newsOn(phone) {
  for (const kind of ['pickLists', 'products']) {
    await phone.reference.pull(phone.app.workspace(), kind);
  }
  await phone.draft.review();
  return phone.draft.listChanges.map(({ kind, to }) => [kind, to]);
}

test('a draft follows its list’s destination, and says so until that is read', async t => {
  const { 0: phone, admin, path } = await pickingTogether(t);
  assert.equal(phone.draft.event.counterpartGln, LOCATIONS.distribution.gln);
  assert.deepEqual(await newsOn(phone), []);

  await admin.ok('PUT', path, order(2, 'factory'));
  const news = [['counterpart', LOCATIONS.factory.gln]];
  assert.deepEqual(await newsOn(phone), news);
  assert.deepEqual(phone.buzzes, ['warning']);

  await phone.restart();
  await phone.draft.open(phone.events.drafts[0].id);
  assert.equal(phone.draft.event.counterpartGln, LOCATIONS.factory.gln);
  assert.deepEqual(await newsOn(phone), news);
  await phone.draft.acceptListChanges();
  assert.deepEqual(await newsOn(phone), []);
});

test('a destination that the operator chose outlasts a change of quantity', async t => {
  const { 0: phone, admin, path } = await pickingTogether(t);
  await phone.draft.update({ counterpartGln: LOCATIONS.factory.gln });
  await admin.ok('PUT', path, order(3));
  assert.deepEqual(await newsOn(phone), [['quantity', 3]]);
  assert.equal(phone.draft.event.counterpartGln, LOCATIONS.factory.gln);
});

test('an alternate GTIN that is added counts in an open draft', async t => {
  const { 0: phone, admin } = await pickingTogether(t);
  const altGtin = `0952114100777${checkDigit('0952114100777')}`;
  await scan(phone, sgtinKey(altGtin, 'X'));
  assert.equal(phone.draft.picking.unlisted, 1);
  await admin.ok('PUT', `/products/${SALINE.gtin}`, {
    name: SALINE.name,
    altGtins: [...SALINE.altGtins, altGtin].join(),
  });
  assert.deepEqual(await newsOn(phone), [['alternate', true]]);
  assert.equal(phone.draft.picking.lines[0].scannedQty, 1);
});

for (const [picked, news] of [
  [[A], ['quantity', 1]],
  [
    [A, B],
    ['closed', true],
  ],
]) {
  test(`a draft is told that a colleague has shipped ${picked.length} of its 2`, async t => {
    const [phone, colleague] = await pickingTogether(t);
    await Promise.all(picked.map(key => scan(colleague, key)));
    await colleague.draft.confirm();
    await syncAll(colleague);
    assert.deepEqual(await newsOn(phone), [news]);
  });
}

test('a draft that is open past midnight warns of goods that expired yesterday', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  const today = dayOf(phones.now()).replaceAll('-', '').slice(2);
  await begin(phone, 'receipt');
  assert.deepEqual((await scan(phone, `${A}~17${today}`)).warnings, []);
  phones.wait(DAY_MS);
  assert.deepEqual((await scan(phone, `${B}~17${today}`)).warnings, [
    'expired',
  ]);
});

test('what a pallet’s label says reaches a colleague, whose picking counts it', async t => {
  const [phone, colleague] = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const details = `02${SALINE.gtin}172906303748~10LB42`;
  const { totals } = await perform(phone, 'receipt', [details, PALLET]);
  assert.deepEqual(totals, { pallet: 1, case: 0, item: 48 });
  await syncAll(phone, colleague);

  const pickLines = [{ gtin: SALINE.gtin, expectedQty: 48 }];
  await begin(colleague, 'shipment', { pickLines });
  const { lot, expiry, contentCount } = await scan(colleague, PALLET);
  assert.deepEqual([lot, expiry, contentCount], ['LB42', '2029-06-30', 48]);
  assert.equal(colleague.draft.picking.exact, true);
});

test('a slow pull can be skipped, and its stock still reaches the draft', async t => {
  const [phone, colleague] = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  await perform(colleague, 'receipt', [A]);
  await syncAll(colleague);
  let answer;
  const slow = new Promise(resolve => (answer = resolve));
  phone.intercept = (request, send) => slow.then(() => send(request));

  await phone.draft.begin('shipment');
  phone.draft.skipPull();
  await until(phone.app.useDraft, draft => draft.ready);
  assert.deepEqual((await scan(phone, A)).warnings, ['not_in_stock']);
  answer();
  await until(phone.app.useDraft, ({ rows }) => rows[0].warnings.length === 0);
});

for (const [stillInside, state] of [
  [true, 'inStock'],
  [false, 'shipped'],
]) {
  test(`a tote comes back to be packed, and its old contents are ${state} on the operator’s word`, async t => {
    const [phone] = await phonesAt(t, FACTORY);
    await perform(phone, 'aggregation', [BOX, A]);
    await perform(phone, 'shipment', [BOX]);
    await begin(phone, 'aggregation');
    await phone.draft.scan({ text: BOX });
    assert.equal(phone.draft.prompt.reason, 'contents');
    await phone.draft.answer(stillInside);
    await scan(phone, C);
    await phone.draft.confirm();
    await syncAll(phone);
    assert.deepEqual(await statesOf(phone, A, C), [state, 'inStock']);
  });
}

test('an item comes out of a case when its pallet is the parent, and “all” counts the contents', async t => {
  const [phone] = await phonesAt(t, FACTORY);
  await perform(phone, 'aggregation', [BOX, A, B]);
  await perform(phone, 'aggregation', [PALLET, BOX]);
  const unpacking = await perform(phone, 'disaggregation', [PALLET, A]);
  await syncAll(phone);
  assert.equal((await phone.stock.lookUp(A)).parentKey, null);
  assert.deepEqual(await flagsOf(phone, unpacking), []);

  const all = { allChildren: true };
  const { totals } = await perform(phone, 'disaggregation', [PALLET], all);
  assert.deepEqual(totals, { pallet: 0, case: 1, item: 1 });
});

test('a received tote that was not on its way here can be called empty', async t => {
  const [phone, shop] = await phonesAt(t, FACTORY, DISTRIBUTION);
  await perform(phone, 'aggregation', [BOX, A, B]);
  await perform(phone, 'aggregation', [OTHER_BOX, C]);
  await perform(phone, 'shipment', [BOX, OTHER_BOX], { to: glnOf(shop) });
  await syncAll(phone, shop);
  await perform(shop, 'receipt', [BOX, OTHER_BOX]);
  await perform(shop, 'shipment', [OTHER_BOX], { to: glnOf(phone) });
  await syncAll(shop, phone);

  // A comes back loose, and is scanned before the tote that it was last in.
  await begin(phone, 'receipt', { to: glnOf(shop) });
  await Promise.all([A, BOX, OTHER_BOX].map(key => scan(phone, key)));
  const { containers } = await phone.draft.review();
  assert.deepEqual(
    containers.filter(row => row.mayBeEmpty).map(row => row.key),
    [BOX],
  );
  await phone.draft.declareEmpty(BOX);
  await phone.draft.confirm();
  await syncAll(phone, shop);
  assert.deepEqual(await statesOf(shop, A, B), ['shipped', 'inStock']);
  assert.deepEqual(await statesOf(phone, A, B), ['inStock', 'shipped']);
});

test('a number stays “drawn” until it is retyped, and a given one is not drawn', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  await phone.draft.begin('receipt', { docNumber: 'DEL100' });
  await until(phone.app.useDraft, draft => draft.ready);
  assert.equal(phone.draft.event.docNumber, 'DEL100');
  assert.equal(phone.draft.event.docNumberDrawn, false);

  await begin(phone, 'receipt');
  assert.match(phone.draft.event.docNumber, /-0001$/);
  assert.equal(phone.draft.event.docNumberDrawn, true);
  await phone.draft.update({ docNumber: 'MINE' });
  await scan(phone, A);
  const { id } = await phone.draft.confirm();
  assert.equal((await phone.events.detail(id)).docNumberDrawn, false);
  assert.deepEqual(phone.events.drafts, []);
});
