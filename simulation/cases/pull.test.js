import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, epcUri, SHIPPED_RETENTION_MS } from '../../core/index.js';
import { eventBody, item } from '../../server/ledger/testing/events.js';
import {
  call,
  enrolOperator,
  signInAdmin,
} from '../../server/testing/index.js';
import { begin, perform, scan, shownStock } from '../support/operator.js';
import {
  A,
  B,
  BOX,
  C,
  COLLEAGUE,
  D,
  FACTORY,
  flagsOf,
  glnOf,
  MINUTE_MS,
  PALLET,
  phonesAt,
  statesOf,
  syncAll,
  WAREHOUSE,
} from './support.js';

const MANY = Array.from({ length: 2400 }, (_, at) => item(`M${at}`));

/** Posts a receipt as another client at the warehouse would. */
async function receiveElsewhere({ server, now }, keys) {
  const session = await enrolOperator(server, COLLEAGUE);
  const body = eventBody(session, 'receipt', keys, {
    at: now(),
  });
  const reply = await call(server, 'POST', '/events', {
    token: session.accessToken,
    body,
  });
  assert.equal(reply.status, 200);
}

/** Lets so many pages through, and gives the cursors that the phone asks for. */
function allowPages(phone, count) {
  const cursors = [];
  phone.intercept = async (config, send) => {
    if (config.url === '/stock' && cursors.push(config.params.cursor) > count) {
      throw new Error('Network Error');
    }
    return send(config);
  };
  return cursors;
}

async function voidEvent(server, { id }, reason) {
  const reply = await call(server, 'POST', `/admin/api/events/${id}/void`, {
    token: (await signInAdmin(server)).token,
    body: { reason },
  });
  assert.ok(reply.status < 300, reply.body?.error);
}

const countsOf = async (phone, state) =>
  (await phone.stock.groups(state)).map(group => group.count);

for (const isKilled of [false, true]) {
  test(`a pull of 2,400 entries resumes after a ${isKilled ? 'kill' : 'cut'}, and shows nothing before its end`, async t => {
    const phones = await phonesAt(t, WAREHOUSE);
    const [phone] = phones;
    await receiveElsewhere(phones, MANY);
    const asked = allowPages(phone, 2);
    assert.equal(await phone.sync.sync(), false);
    if (isKilled) {
      await phone.restart();
    }
    assert.equal((await shownStock(phone)).size, 0);

    phones.wait();
    await perform(phone, 'aggregation', [BOX, MANY[0], MANY[2399]]);
    await phone.sync.sync();
    const resumed = allowPages(phone, Infinity);
    assert.equal(await phone.sync.sync(), true);
    assert.equal(resumed[0], asked[2]);
    assert.equal((await shownStock(phone)).size, 2401);
    assert.deepEqual(await countsOf(phone, 'inStock'), [2400, 1]);
    assert.equal((await phone.stock.lookUp(BOX)).childCount, 2);
  });
}

/** The phone can pull, but its own events do not get through. */
function holdEvents(phone) {
  phone.intercept = (config, send) =>
    config.url === '/events' ? Promise.reject(new Error('lost')) : send(config);
}

test('an unsent shipment takes along what a pull puts in its container', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  phone.setOnline(false);
  await perform(other, 'aggregation', [BOX, A, B]);
  phones.wait();
  await perform(phone, 'shipment', [BOX]);
  holdEvents(phone);
  await syncAll(other, phone);
  assert.equal(phone.events.pendingCount, 1);
  assert.deepEqual(await statesOf(phone, BOX, A, B), Array(3).fill('shipped'));
  assert.deepEqual(await countsOf(phone, 'inStock'), []);
  assert.deepEqual(await countsOf(phone, 'shipped'), [2, 1]);
});

test('a local step is not applied to an entry that has moved since its scan', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  await begin(phone, 'receipt');
  await scan(phone, A);
  phones.wait();
  await perform(other, 'shipment', [A]);
  phones.wait();
  await scan(phone, B);
  holdEvents(phone);
  await phone.draft.confirm();
  await syncAll(other, phone);
  assert.deepEqual(await statesOf(phone, A, B), ['shipped', 'inStock']);
});

test('two drafts on one phone move goods in the order of their scans', async t => {
  const phones = await phonesAt(t, FACTORY);
  const [phone] = phones;
  phone.setOnline(false);
  await begin(phone, 'aggregation');
  const { id } = phone.draft.event;
  for (const key of [BOX, A, B]) {
    await scan(phone, key);
  }
  phones.wait();
  await perform(phone, 'disaggregation', [BOX], { allChildren: true });
  phones.wait();
  await phone.draft.open(id);
  await phone.draft.confirm();
  const { childCount, contentsKnown, level } = await phone.stock.lookUp(BOX);
  assert.deepEqual([childCount, contentsKnown, level], [0, true, 'case']);
  assert.deepEqual(await statesOf(phone, A, B), ['inStock', 'inStock']);
});

test('Confirm does not build on a view that a pull has outdated', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  const { events, ledger, nextTime } = phone.app.workspace();
  await begin(phone, 'shipment');
  await scan(phone, BOX);
  const outdated = await ledger.loadView([BOX]);
  await perform(other, 'aggregation', [BOX, A]);
  await syncAll(other, phone);
  const { event } = phone.draft;
  await ledger.confirm(
    event,
    await events.codes(event.id),
    nextTime(),
    {},
    outdated,
  );
  assert.deepEqual(await statesOf(phone, BOX, A), ['shipped', 'shipped']);
});

test('goods on their way have a list of their own, outlast 90 days, and leave it when received', async t => {
  const phones = await phonesAt(t, FACTORY, WAREHOUSE);
  const [factory, phone] = phones;
  await perform(factory, 'aggregation', [BOX, A, B]);
  await perform(factory, 'shipment', [BOX, C], { to: glnOf(phone) });
  await syncAll(factory, phone);
  await phone.app
    .workspace()
    .ledger.prune(phones.now() + SHIPPED_RETENTION_MS + DAY_MS);
  assert.deepEqual(await countsOf(phone, 'inbound'), [3, 1]);
  assert.deepEqual(await countsOf(phone, 'shipped'), []);

  phones.wait();
  phone.setOnline(false);
  await perform(phone, 'receipt', [BOX], { to: glnOf(factory) });
  const shown = await shownStock(phone);
  const placeOf = ({ state, inbound, deliveryId }) => [
    state,
    inbound,
    Boolean(deliveryId),
  ];
  assert.deepEqual(placeOf(shown.get(A)), ['inStock', false, false]);
  assert.deepEqual(placeOf(shown.get(C)), ['shipped', true, true]);
  assert.deepEqual(await countsOf(phone, 'inbound'), [1]);
});

test("a colleague sees an emptied pallet as such, and what another's label said", async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  const gtin = A.slice(2, 16);
  await perform(phone, 'aggregation', [PALLET, `${BOX}02${gtin}3748`]);
  await perform(phone, 'disaggregation', [PALLET], { allChildren: true });
  await syncAll(phone, other);
  const pallet = await other.stock.lookUp(PALLET);
  assert.deepEqual(
    [pallet.level, pallet.contentsKnown, pallet.childCount],
    ['pallet', true, 0],
  );
  const box = await other.stock.lookUp(BOX);
  assert.deepEqual(
    [box.contentsKnown, box.contentGtin, box.contentCount],
    [false, gtin, 48],
  );
});

test('a code that another site destroyed shows as destroyed from its rejection on', async t => {
  const phones = await phonesAt(t, FACTORY, WAREHOUSE);
  const [factory, phone] = phones;
  await perform(factory, 'destruction', [D]);
  await syncAll(factory);
  phones.wait();
  allowPages(phone, 0);
  const { id } = await perform(phone, 'receipt', [A, D]);
  await phone.sync.sync();
  assert.equal((await phone.events.detail(id)).status, 'failed');
  assert.deepEqual(await statesOf(phone, A, D), ['inStock', 'destroyed']);

  allowPages(phone, Infinity);
  await phone.restart();
  await phone.sync.sync();
  assert.deepEqual(await statesOf(phone, A, D), ['inStock', 'destroyed']);
  assert.deepEqual(await countsOf(phone, 'destroyed'), [1]);
  assert.deepEqual(await countsOf(phone, 'inStock'), [1]);
});

test('a flag that a late event clears goes from the phone too', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  other.setOnline(false);
  await perform(other, 'receipt', [A]);
  phones.wait();
  const shipment = await perform(phone, 'shipment', [A]);
  await syncAll(phone);
  assert.deepEqual(await flagsOf(phone, shipment), ['not_in_stock']);
  const { revision } = phone.events;
  await syncAll(other, phone);
  assert.deepEqual(await flagsOf(phone, shipment), []);
  assert.ok(phone.events.revision > revision);
});

test('a void reaches its phone with who and why, and takes its codes out of stock', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  await perform(phone, 'receipt', [A]);
  const mistake = await perform(phone, 'receipt', [B, BOX]);
  await syncAll(phone);
  await voidEvent(phones.server, mistake, 'The wrong truck');
  await syncAll(phone);
  const { voided } = await phone.events.detail(mistake.id);
  assert.equal(voided.reason, 'The wrong truck');
  assert.match(voided.by, /admin/i);
  assert.deepEqual([...(await shownStock(phone)).keys()], [A]);
  assert.deepEqual(await countsOf(phone), [1]);
});

test('an entry dated tomorrow does not take the clock with it', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  const { intercept } = phone;
  const entryAt = (key, lead) => ({
    code: epcUri(key, []),
    state: 'shipped',
    inbound: true,
    updatedAt: new Date(phones.now() + lead).toISOString(),
  });
  phone.intercept = async (config, send) => {
    const reply = await send(config);
    const entries = [entryAt(A, DAY_MS), entryAt(B, MINUTE_MS)];
    return config.url === '/stock'
      ? { ...reply, data: { ...JSON.parse(reply.data), entries } }
      : reply;
  };
  await phone.sync.sync();
  phone.intercept = intercept;
  phone.setOnline(false);
  const { id } = await perform(phone, 'receipt', [B]);
  const { eventTime } = await phone.events.detail(id);
  assert.equal(Math.round((eventTime - phones.now()) / MINUTE_MS), 1);
  assert.deepEqual(await statesOf(phone, B), ['inStock']);
});
