import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  readReference,
  referenceMissing as skip,
} from '../../core/gs1/testing/reference.js';
import { LOCATIONS } from '../demo/sample.js';
import { call, startTestServer } from '../testing/index.js';
import { openDock } from './testing/dock.js';

const WAREHOUSE = LOCATIONS.warehouse.gln;
const fileNamed = name => readReference(`epcis/deliveries/${name}`);

const THREE_LEVELS = {
  from: '0361230456891',
  to: '0716163011226',
  result: ['ASN12345', ['0108763332'], [1, 1, 3], ['LOT123 2025-01-31']],
};
const FILES = {
  'gs1-us-pharma.xml': {
    from: '0300011111116',
    to: '0399993456780',
    result: ['DEL100', ['XYZPO189'], [1, 3, 12], ['A123 2025-03-27']],
  },
  'corrected-shipment.xml': {
    from: '9521141000007',
    to: '9521999000006',
    result: ['123', ['123'], [0, 0, 3], []],
  },
  'no-destination.xml': {
    from: '0300011111246',
    result: ['XYZ567', ['XYZ567'], [0, 1, 4], ['PR456 2015-03-15']],
  },
  'three-levels.xml': THREE_LEVELS,
  'three-levels-2.0.xml': THREE_LEVELS,
  'three-levels.jsonld': THREE_LEVELS,
};

const resultsOf = ({ deliveries }) =>
  deliveries.map(({ docNumber, orderNumbers, pallets, cases, items, lots }) => [
    docNumber,
    orderNumbers,
    [pallets, cases, items],
    Array.from(new Set(lots.map(({ lot, expiry }) => `${lot} ${expiry}`))),
  ]);

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function assertOnItsWay(
  { admin },
  [docNumber, , [pallets, cases, items]],
) {
  const { deliveries } = await admin.ok('GET', '/deliveries');
  assert.deepEqual(
    deliveries.map(each => [each.docNumber, each.outstanding]),
    [[docNumber, pallets + cases + items]],
  );
}

for (const [name, { from, to, result }] of Object.entries(FILES)) {
  test(`${name} by upload`, { skip }, async () => {
    const dock = await openDock(server);
    const refused = await dock.upload(fileNamed(name));
    assert.deepEqual([refused.status, refused.body.field], [422, 'destGln']);
    const { body } = await dock.upload(fileNamed(name), WAREHOUSE);
    assert.deepEqual(resultsOf(body), [result]);
    await assertOnItsWay(dock, result);
  });

  test(`${name} by capture`, { skip }, async () => {
    const dock = await openDock(server);
    const token = await dock.tokenOf(from);
    if (to) {
      await dock.admin.ok('POST', '/locations', {
        gln: to,
        name: 'Dock',
        type: 'warehouse',
      });
    }
    const { status, headers } = await dock.capture(token, fileNamed(name));
    assert.equal(status, 202);
    const job = async () =>
      (await call(server, 'GET', headers.location, { token })).body;
    if (!to) {
      const { captureID, success, errors } = await job();
      assert.equal(success, false);
      assert.match(errors[0].detail, /names no destination/);
      await dock.admin.ok('POST', `/delivery-files/${captureID}/import`, {
        destGln: WAREHOUSE,
      });
    }
    const { running, success, ...finished } = await job();
    assert.deepEqual(
      [running, success, resultsOf(finished)],
      [false, true, [result]],
    );
    await assertOnItsWay(dock, result);
  });
}

test(
  'all-event-types.xml ships nothing, and the message says so',
  { skip },
  async () => {
    const dock = await openDock(server);
    const file = fileNamed('all-event-types.xml');
    const replies = [
      await dock.upload(file, WAREHOUSE),
      await dock.capture(await dock.tokenOf(THREE_LEVELS.from), file),
    ];
    assert.deepEqual(
      replies.map(reply => reply.status),
      [422, 400],
    );
    replies.forEach(({ body }) =>
      assert.match(body.error, /^Nothing is shipped/),
    );
  },
);

test('the three forms of three-levels are one delivery', { skip }, async () => {
  const dock = await openDock(server);
  for (const name of Object.keys(FILES).filter(
    each => FILES[each] === THREE_LEVELS,
  )) {
    await dock.announce(fileNamed(name), WAREHOUSE);
  }
  await assertOnItsWay(dock, THREE_LEVELS.result);
});

test("a header's names fill gaps and overwrite nothing", { skip }, async () => {
  const { admin, announce } = await openDock(server);
  await admin.ok('POST', '/products', {
    gtin: '96385074',
    name: 'Ours',
    altGtins: '10300010123452',
  });
  await admin.ok('POST', '/partners', {
    gln: '0300011111116',
    name: 'Our name',
  });
  const { sourceGln } = await announce(
    fileNamed('gs1-us-pharma.xml'),
    WAREHOUSE,
  );
  assert.equal(sourceGln, '0300011111116');
  const products = (await admin.ok('GET', '/products')).filter(({ gtin }) =>
    gtin.includes('030001'),
  );
  assert.deepEqual(
    products.map(({ gtin, name }) => [gtin, name]),
    [['00300010123455', 'Epcistra']],
  );
  const partners = (await admin.ok('GET', '/partners')).filter(({ gln }) =>
    gln.startsWith('03'),
  );
  assert.deepEqual(
    partners.map(({ name, address }) => [name, address.city]),
    [
      ['GS1 Pharma DC', 'Westlake Village'],
      ['Our name', 'Thousand Oaks'],
    ],
  );
});
