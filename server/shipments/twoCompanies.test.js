import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { eventsIn } from '../../core/epcis/testing/conformance.js';
import { epcUri } from '../../core/index.js';
import { readStock } from '../ledger/stockTable.js';
import { startTestServer } from '../testing/index.js';
import { ACTIONS, workOnFloor } from './testing/floor.js';
import {
  addBuyer,
  addTrader,
  keysNamedIn,
  standing,
} from './testing/trader.js';

const FORMATS = ['xml', 'json'];
const choice = fc.noBias(fc.nat(9999));
const plans = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    choices: fc.tuple(choice, choice, choice, choice),
    // How many later events reach the server first.
    delay: fc.constantFrom(0, 0, 0, 3, 10, 40),
  }),
  { minLength: 25, maxLength: 35 },
);

let root;
let seller;
let buyers;
before(async () => {
  root = await startTestServer();
  seller = await addTrader(root);
  // The same delivery sent twice is one, so each format needs its own company.
  buyers = { xml: await addBuyer(root), json: await addBuyer(root) };
});
after(() => root.close());

const sortedBy = (field, list) =>
  list.toSorted((a, b) => (a[field] < b[field] ? -1 : 1));

async function eventsInFile(id) {
  const { codeCount } = await seller.summary(id);
  return codeCount > 0 ? eventsIn(await seller.file(id)) : undefined;
}

/**
 * Sends the work out of order. Each shipment's file is fetched as it arrives,
 * and one customer reads after every event.
 */
async function uploadLate(work, poller) {
  const fetched = new Map();
  let polled = [];
  const queue = sortedBy('arrival', work);
  for (const { phone, body, voids } of queue) {
    try {
      await (voids ? seller.void(voids) : seller.upload(phone, body));
    } catch (error) {
      // A repacking is a cycle until the event that freed its parent has arrived.
      assert.match(error.message, /"code":"cycle"/);
      assert.ok(queue.push({ phone, body }) < 2 * work.length, error);
    }
    if (body?.op === 'shipment') {
      fetched.set(body.id, await eventsInFile(body.id));
    }
    const events = await poller.query({ perPage: 1000 });
    assert.deepEqual(events.slice(0, polled.length), polled);
    polled = events;
  }
  return fetched;
}

async function assertChangesAreTold(fetched) {
  const told = await seller.admin('GET', '/shipments/changed');
  for (const [id, earlier] of fetched) {
    assert.equal(
      told.some(shipment => shipment.id === id),
      Boolean(earlier) && !isDeepStrictEqual(await eventsInFile(id), earlier),
    );
  }
}

/** The buyer imports each file, and scans only the outermost labels. */
async function assertReceives(format, gln, shipments) {
  const buyer = buyers[format];
  const phone = await buyer.addSite(gln);
  const scope = { ...root.database, tenantId: buyer.server.demo.tenantId };
  for (const { id, goods } of shipments) {
    const keys = goods.map(code => code.key);
    const file = await seller.file(id, format);
    assert.deepEqual(keysNamedIn(file), new Set(keys));
    await buyer.importFile(file);
    await buyer.record(
      phone,
      'receipt',
      goods.filter(code => !code.parentKey).map(code => code.key),
      { to: seller.warehouse.location.gln },
    );
    const received = goods.map(code => ({
      ...code,
      state: 'inStock',
      siteGln: gln,
    }));
    assert.deepEqual(
      sortedBy('key', await readStock(scope, keys, Object.keys(received[0]))),
      sortedBy('key', received),
    );
  }
}

async function assertReadsItsFiles(customer, shipments) {
  const files = await Promise.all(shipments.map(({ id }) => eventsInFile(id)));
  assert.deepEqual(
    sortedBy('eventID', standing(await customer.query({ perPage: 7 }))),
    sortedBy('eventID', files.flat()),
  );
}

async function assertLearnsOfNoOther(customer, shipments, allKeys) {
  const own = new Set(
    shipments.flatMap(({ goods }) => goods.map(code => code.key)),
  );
  assert.deepEqual(keysNamedIn(await customer.query()), own);
  const others = allKeys.filter(key => !own.has(key)).map(key => epcUri(key));
  assert.deepEqual(
    await customer.query({ MATCH_anyEPC: others.join('|') }),
    [],
  );
}

async function assertFindsByUnit(reader, GE_recordTime, keys) {
  const events = await reader.query({ GE_recordTime, perPage: 1000 });
  for (const key of keys) {
    assert.deepEqual(
      await reader.query({ MATCH_anyEPC: epcUri(key) }),
      events.filter(({ parentID, childEPCs, epcList }) =>
        keysNamedIn([parentID, childEPCs, epcList]).has(key),
      ),
    );
  }
}

test('a customer receives by its file what left our dock, and learns of nothing else', async () => {
  const seen = { shipments: 0, corrections: 0 };
  async function trade(plan) {
    const customers = await Promise.all(
      [1, 2, 3].map(() => seller.addCustomer()),
    );
    const [poller] = customers;
    const { work, shipments, keys } = workOnFloor(plan, seller, customers);
    const start = new Date().toISOString();
    await assertChangesAreTold(await uploadLate(work, poller));
    await assertFindsByUnit(seller, start, keys);
    await assertFindsByUnit(poller, start, keys);
    for (const customer of customers) {
      const own = shipments.filter(({ to }) => to === customer.gln);
      // A correction repeats what the poller had already read.
      if (customer !== poller) {
        await assertLearnsOfNoOther(customer, own, keys);
      }
      await assertReadsItsFiles(customer, own);
      for (const format of FORMATS) {
        await assertReceives(format, customer.gln, own);
      }
    }
    seen.shipments += shipments.length;
    seen.corrections += (
      await poller.query({ EXISTS_errorDeclaration: true })
    ).length;
  }
  await fc.assert(fc.asyncProperty(plans, trade), {
    seed: Number(process.env.FIRST_SEED ?? 1),
    numRuns: Number(process.env.TRADES ?? 6),
    endOnFailure: true,
  });
  assert.ok(seen.shipments > 0 && seen.corrections > 0, JSON.stringify(seen));
});
