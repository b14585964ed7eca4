import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { withDetails } from '../../server/ledger/queries.js';
import { shownStock } from '../support/operator.js';
import { naiveStock } from './naiveModel.js';
import { play } from './play.js';
import { startWorld } from './world.js';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 100);

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

async function readServer({ app, demo: { tenantId } }) {
  const all = table =>
    app.db
      .selectFrom(table)
      .selectAll()
      .where('tenantId', '=', tenantId)
      .execute();
  return {
    events: await withDetails(app, tenantId, await all('events')),
    rows: (await all('stock')).filter(row => row.state),
    sites: await all('locations'),
  };
}

const pick = (rows, shape) =>
  Object.fromEntries(rows.map(row => [row.key, shape(row)]));

function checkEvents(phones, events) {
  assert.deepEqual(
    events.map(event => event.id).sort(),
    phones.flatMap(phone => phone.confirmed).sort(),
    'every confirmed event is on the server once',
  );
  const timeOf = new Map(events.map(event => [event.id, event.eventTime]));
  for (const phone of phones) {
    const times = phone.confirmed.map(id => timeOf.get(id));
    assert.ok(
      times.every((time, at) => at === 0 || time > times[at - 1]),
      `one phone's events keep their order: ${times}`,
    );
    assert.equal(phone.events.pendingCount + phone.events.failedCount, 0);
  }
}

function checkAgainstModel({ events, rows, sites }) {
  const model = naiveStock(
    events,
    Object.fromEntries(sites.map(site => [site.gln, site.type])),
  );
  assert.deepEqual(
    pick(rows, ({ state, siteGln, parentKey, updatedAt }) => ({
      state,
      siteGln,
      parentKey,
      updatedAt,
    })),
    model.codes,
  );
  for (const { id, flags } of events) {
    const names = flags
      .map(({ flag }) => flag)
      .filter(f => f !== 'future_time');
    assert.deepEqual(names.sort(), model.flags[id], `flags of ${id}`);
  }
  for (const { key } of rows) {
    const path = new Set();
    for (let at = key; at; at = model.codes[at].parentKey) {
      assert.ok(!path.has(at), `no cycle above ${key}`);
      path.add(at);
    }
  }
}

async function checkPhones(phones, { events, rows }) {
  const stockedAt = new Map();
  for (const phone of phones) {
    const { gln } = phone.reference.location;
    const shown = await shownStock(phone);
    const stateHere = ({ state, siteGln }) =>
      state === 'inStock' && siteGln !== gln ? 'shipped' : state;
    const expected = rows.filter(
      row => row.siteGln === gln || shown.has(row.key),
    );
    const known = [...shown.values()].filter(row => row.updatedAt > 0);
    assert.deepEqual(
      pick(known, row => [row.state, row.parentKey, row.updatedAt]),
      pick(expected, row => [stateHere(row), row.parentKey, row.updatedAt]),
    );

    const handled = events.filter(
      ({ op, siteGln, counterpartGln }) =>
        (siteGln === gln && ['receipt', 'shipment'].includes(op)) ||
        (counterpartGln === gln && op === 'shipment'),
    );
    for (const { key } of handled.flatMap(event => event.codes)) {
      assert.ok(shown.has(key), `${gln} sees ${key}`);
    }

    const inStock = known.filter(row => row.state === 'inStock');
    assert.equal(phone.stock.inStockCount, inStock.length);
    for (const { key } of inStock) {
      assert.equal(stockedAt.get(key) ?? gln, gln, `${key} is in stock once`);
      stockedAt.set(key, gln);
    }
  }
}

test(`phones, server and a naive model agree over ${SEEDS} seeds`, async t => {
  const met = { events: 0, late: 0 };
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed += 1) {
    const { company, phones } = await play(world, seed);
    const server = await readServer(company);
    try {
      checkEvents(phones, server.events);
      checkAgainstModel(server);
      await checkPhones(phones, server);
    } catch (error) {
      t.diagnostic(`Run it again with FIRST_SEED=${seed} SEEDS=1`);
      throw error;
    }
    phones.forEach(phone => phone.kill());

    let latest = 0;
    for (const event of server.events.sort((a, b) => a.version - b.version)) {
      met.events += 1;
      met.late += Number(event.eventTime < latest);
      latest = Math.max(latest, event.eventTime);
      event.flags.forEach(({ flag }) => (met[flag] = (met[flag] ?? 0) + 1));
    }
  }
  t.diagnostic(JSON.stringify(met));
  assert.ok(met.late > 0, 'some events arrived late');
});
