// One shift through the real stores and server, on the oldest SQLite at hand.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SHIPPED_RETENTION_MS, DAY_MS } from '../../core/index.js';
import { LOCATIONS, PRODUCTS } from '../../server/demo/sample.js';
import { eventBody, item, sscc } from '../../server/ledger/testing/events.js';
import {
  call,
  enrolOperator,
  startTestServer,
} from '../../server/testing/index.js';
import {
  begin,
  enrolPhone,
  perform,
  scan,
  shownStock,
} from '../../simulation/support/operator.js';
import { oldSqlite } from './support/oldSqlite.js';

// More than one statement's 999 variables can name.
const UNITS = Array.from({ length: 1000 }, (_, index) => item(`Ay${index}`));
const GLOVES = item('G1', 1);
const [CASE, PALLET] = [sscc(1), sscc(2)];

const keysIn = rows => rows.map(row => row.key);

/** The names of the repository's methods that have not been called yet. */
function watchCalls(workspace) {
  const uncalled = new Set();
  for (const part of [
    'events',
    'stock',
    'counts',
    'ledger',
    'deliveries',
    'pastEvents',
  ]) {
    for (const [name, method] of Object.entries(workspace[part])) {
      uncalled.add(`${part}.${name}`);
      workspace[part][name] = (...args) => {
        uncalled.delete(`${part}.${name}`);
        return method(...args);
      };
    }
  }
  return uncalled;
}

test('this SQLite refuses what Android 7 refuses', async () => {
  const db = oldSqlite('android');
  await db.batch([['CREATE TABLE t (a PRIMARY KEY)', []]]);
  await assert.rejects(
    db.query('INSERT INTO t VALUES (1) ON CONFLICT DO NOTHING'),
    /syntax error/,
  );
  await assert.rejects(db.query('SELECT ?1000'), /\?999/);
});

for (const platform of ['android', 'ios']) {
  describe(`with the values that ${platform} binds`, () => {
    const db = oldSqlite(platform);
    let server;
    let phone;
    let uncalled;

    const sync = async () => assert.equal(await phone.sync.sync(), true);
    const stateOf = async key => (await phone.stock.lookUp(key))?.state;
    const ops = async page =>
      (await phone.events.list(page)).map(event => event.op);
    const refuseOnce = (url, status, data) => {
      const { intercept } = phone;
      phone.intercept = (config, send) => {
        if (config.url !== url) {
          return send(config);
        }
        phone.intercept = intercept;
        throw Object.assign(new Error(), { response: { status, data } });
      };
    };

    before(async () => {
      server = await startTestServer();
      phone = await enrolPhone(server, 0, { openDatabase: () => db });
      uncalled = watchCalls(phone.app.workspace());
    });
    after(async () => {
      phone.kill();
      await server.close();
    });

    test('a full receipt is stored offline, and syncs', async () => {
      phone.online = false;
      const { id } = await perform(
        phone,
        'receipt',
        UNITS.map(key => `${key}\u001d`),
      );
      await perform(phone, 'receipt', [`${GLOVES}\u001d10Lot7\u001d17991200`]);
      assert.equal(phone.events.pendingCount, 2);
      const { codes, docNumber } = await phone.events.detail(id);
      assert.deepEqual(keysIn(codes).reverse(), UNITS);
      assert.match(docNumber, /-0001$/);
      const { rows } = await phone.stock.search('y998');
      assert.deepEqual(keysIn(rows), [UNITS[998]]);

      phone.online = true;
      await sync();
      assert.equal(phone.events.pendingCount, 0);
      assert.equal((await shownStock(phone)).size, 1001);
    });

    test('stock is grouped, paged and searched', async () => {
      const { stock } = phone;
      const counts = (await stock.groups('inStock')).map(group => group.count);
      assert.deepEqual(counts, [1, 1000]);
      const page = await stock.codesOf(PRODUCTS[0].gtin, { offset: 990 });
      assert.deepEqual(keysIn(page), [...UNITS].sort().slice(990));
      const found = async text => keysIn((await stock.search(text)).rows);
      assert.deepEqual(await found('aY999'), [UNITS[999]]);
      assert.deepEqual(await found('Y999'), [UNITS[999]]);
      assert.deepEqual(await found('1Ay7'), []);
      assert.deepEqual(await found('lot7'), [GLOVES]);
      assert.deepEqual(await found(GLOVES), [GLOVES]);
      const named = async text =>
        (await stock.search(text)).groups.map(group => group.gtin);
      assert.deepEqual(await named('box nitril'), [PRODUCTS[1].gtin]);
      assert.deepEqual(await named('salne'), [PRODUCTS[0].gtin]);
      assert.deepEqual(await named('saline gloves'), []);
    });

    test('a search gives the number of its matches, and as many as are asked for', async () => {
      const matches = UNITS.filter(key => key.includes('Ay1')).sort();
      const first = await phone.stock.search('ay1', 'inStock');
      assert.deepEqual(keysIn(first.rows), matches.slice(0, 50));
      // Ay1 is found by its start and by its end, and counts once.
      assert.equal(first.total, 111);
      const all = await phone.stock.search('ay1', 'inStock', 200);
      assert.deepEqual([keysIn(all.rows), all.total], [matches, 111]);
      assert.equal((await phone.stock.search('ay1', 'shipped')).total, 0);
    });

    test('a draft is edited, reopened and deleted', async () => {
      await begin(phone, 'shipment');
      const { id } = phone.draft.event;
      await scan(phone, UNITS[0]);
      await scan(phone, UNITS[1]);
      await scan(phone, item('AY2'));
      await phone.draft.remove(UNITS[0]);
      await phone.draft.update({ docNumber: '', reason: '' });
      await phone.draft.close();

      await phone.draft.open(id);
      assert.deepEqual(keysIn(phone.draft.rows), [item('AY2'), UNITS[1]]);
      assert.equal(phone.draft.event.docNumber, '');
      assert.ok(JSON.stringify(phone.draft.rows[0]).includes(UNITS[2]));
      await phone.draft.close();
      await phone.events.deleteDraft(id);
      assert.deepEqual(phone.events.drafts, []);
    });

    test('a packed pallet ships with its contents', async () => {
      await perform(phone, 'aggregation', [CASE, ...UNITS.slice(0, 999)]);
      await perform(phone, 'aggregation', [PALLET, CASE]);
      const [inner] = await phone.stock.children(PALLET);
      assert.deepEqual([inner.level, inner.childCount], ['case', 999]);
      await perform(phone, 'shipment', [PALLET], {
        to: LOCATIONS.distribution.gln,
      });
      await sync();
      const unit = await phone.stock.lookUp(UNITS[5]);
      assert.equal(unit.state, 'shipped');
      assert.deepEqual(keysIn(unit.above), [PALLET, CASE]);
    });

    test('a container comes back empty', async () => {
      await begin(phone, 'return');
      await scan(phone, PALLET);
      await phone.draft.declareEmpty(PALLET);
      await phone.draft.confirm();
      await sync();
      assert.equal(await stateOf(PALLET), 'inStock');
      assert.deepEqual(await phone.stock.children(PALLET), []);
    });

    test('an inventory keeps its report', async () => {
      await begin(phone, 'inventory');
      for (const key of [PALLET, UNITS[999], item('stray')]) {
        await scan(phone, key);
      }
      const expected = (await phone.draft.review()).report;
      assert.ok(expected.missing.includes(GLOVES));
      const { id } = await phone.draft.confirm();
      await sync();
      const { report } = await phone.events.detail(id);
      assert.deepEqual(report.missing.sort(), expected.missing.sort());
      assert.deepEqual(report.extra, [item('stray')]);
      const [count] = await phone.events.ownCounts();
      assert.deepEqual([count.id, count.codeCount], [id, 3]);
    });

    test('a rejected event is edited and sent again', async () => {
      refuseOnce('/events', 422, { code: 'invalid', error: 'Not this one' });
      const { id } = await perform(phone, 'destruction', [GLOVES, UNITS[999]]);
      await sync();
      assert.equal((await phone.events.detail(id)).error, 'Not this one');

      await phone.draft.open(id);
      await phone.draft.remove(GLOVES);
      await phone.draft.close();
      assert.equal(await stateOf(GLOVES), 'inStock');
      await phone.draft.open(id);
      await phone.draft.confirm();
      await sync();
      assert.equal(await stateOf(GLOVES), 'inStock');
      assert.equal(await stateOf(UNITS[999]), 'destroyed');
    });

    test('events are listed by page and by operation', async () => {
      assert.deepEqual(await ops({ offset: 1, limit: 2 }), [
        'inventory',
        'return',
      ]);
      assert.deepEqual(await ops({ op: 'receipt' }), ['receipt', 'receipt']);
    });

    test('events are found by number, code, parent and product', async () => {
      assert.deepEqual(await ops({ text: 'inv-' }), ['inventory']);
      assert.deepEqual(await ops({ text: '%' }), []);
      assert.deepEqual(await ops({ text: item('Ay') }), []);
      assert.deepEqual(await ops({ text: UNITS[99] }), [
        'aggregation',
        'receipt',
      ]);
      assert.deepEqual(await ops({ text: CASE.slice(2) }), [
        'aggregation',
        'aggregation',
      ]);
      assert.deepEqual(await ops({ text: PALLET, op: 'return' }), ['return']);
      assert.deepEqual(await ops({ text: PRODUCTS[1].gtin }), ['receipt']);
    });

    test('stock is pulled whole from a restored server', async () => {
      const shown = await shownStock(phone);
      refuseOnce('/stock', 409, { code: 'cursor_unknown', error: 'Restored' });
      await sync();
      await sync();
      assert.deepEqual(await shownStock(phone), shown);
    });

    test('the times of an unsent event are corrected', async () => {
      phone.online = false;
      phone.setForeground(false);
      phone.skew = DAY_MS;
      phone.setForeground(true);
      const { id } = await perform(phone, 'aggregation', [sscc(3), item('T1')]);
      const timesOf = async () => {
        const { eventTime, parent, codes } = await phone.events.detail(id);
        return [eventTime, parent.scannedAt, codes[0].scannedAt];
      };
      const wrong = await timesOf();
      phone.online = true;
      await sync();
      const daysMoved = (await timesOf()).map((time, at) =>
        Math.round((time - wrong[at]) / DAY_MS),
      );
      assert.deepEqual(daysMoved, [-1, -1, -1]);
    });

    test('only long-shipped entries are dropped', async () => {
      const { ledger } = phone.app.workspace();
      await ledger.prune(Date.now() + 2 * DAY_MS);
      assert.equal(await stateOf(UNITS[5]), 'shipped');
      await ledger.prune(Date.now() + SHIPPED_RETENTION_MS + DAY_MS);
      assert.equal(await stateOf(UNITS[5]), undefined);
      assert.equal(await stateOf(GLOVES), 'inStock');
    });

    test('a delivery is listed and compared, and recent places are found', async () => {
      const factory = await enrolOperator(server, 2);
      await call(server, 'POST', '/events', {
        token: factory.accessToken,
        body: eventBody(factory, 'shipment', [item('Sent')], {
          to: LOCATIONS.warehouse.gln,
        }),
      });
      await sync();
      await phone.draft.begin('receipt', {
        deliveryId: phone.deliveries.open[0].id,
      });
      const { lines, missing } = await phone.deliveries.compare();
      assert.deepEqual(
        [lines[0].expectedQty, keysIn(missing)],
        [1, [item('Sent')]],
      );
      await phone.draft.close();
      assert.equal(
        (await phone.reference.recentCounterparts('receipt')).length,
        1,
      );
    });

    test('the cache serves a restart with no network', async () => {
      const { products } = phone.reference;
      phone.online = false;
      await phone.restart();
      assert.equal(products.length, PRODUCTS.length);
      assert.deepEqual(phone.reference.products, products);
    });

    test('the shift called every method of the repository', () => {
      assert.deepEqual([...uncalled], []);
    });

    test('no empty text was bound, which iOS can turn into NULL', () => {
      assert.deepEqual(db.boundEmptyText, []);
    });

    test('no query walks all of stock or all of the codes', () => {
      const walks = [...db.statements.keys()]
        .filter(sql => sql.startsWith('SELECT'))
        .flatMap(sql => db.planOf(sql).map(step => `${step}: ${sql}`))
        .filter(step =>
          /^SCAN TABLE (stock|codes|findings)\b(?! USING INDEX stockChangedHere)/.test(
            step,
          ),
        );
      assert.deepEqual(walks, []);
    });
  });
}
