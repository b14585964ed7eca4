import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LOCATIONS, PARTNERS } from '../demo/sample.js';
import { readStock } from '../ledger/stockTable.js';
import { enrolOperator, startTestServer } from '../testing/index.js';
import { openDock } from './testing/dock.js';
import {
  commissioning,
  packing,
  shipping,
  SUPPLIER_GLN,
  unit,
} from './testing/files.js';

const HOUR = 3600000;
const START = Date.now() - 100 * HOUR;
const CODES = 5;
const CUSTOMER = PARTNERS.customer.gln;
const FIELDS = ['key', 'state', 'siteGln', 'parentKey', 'lot', 'shipmentId'];

const move = fc.record({
  op: fc.constantFrom(
    'file',
    'file',
    'file',
    'receipt',
    'shipment',
    'shipment',
    'aggregation',
    'disaggregation',
  ),
  codes: fc.shuffledSubarray([...Array(CODES).keys()], {
    minLength: 2,
    maxLength: 4,
  }),
  to: fc.constantFrom(
    SUPPLIER_GLN,
    SUPPLIER_GLN,
    CUSTOMER,
    LOCATIONS.distribution.gln,
  ),
  phone: fc.nat(1),
  arrival: fc.nat(),
  isMistake: fc.constantFrom(false, false, false, true),
});

test('files and scans give the same stock and counts in any order, and a void leaves no trace', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const dock = await openDock(server);
  const phones = [
    await enrolOperator(dock.server, 1),
    await enrolOperator(dock.server, 2),
  ];
  let plays = 0;

  function send({ op, codes, to, phone, number }, keyOf) {
    const at = START + number * HOUR;
    const [first, ...rest] = codes.map(keyOf);
    if (op === 'file') {
      return dock.announce([
        commissioning(at, rest, { lot: `L${number}` }),
        packing(at, rest[0], rest.slice(1)),
        packing(at, first, [rest[0]]),
        shipping(at, [first], { despatch: `D${number}` }),
      ]);
    }
    return dock.scan(op, rest, {
      at,
      by: phones[phone],
      // A receipt from the supplier would bring a later file forward.
      to: op === 'receipt' ? CUSTOMER : to,
      parent: op.endsWith('aggregation') ? first : undefined,
      resent: true,
    });
  }

  /** Plays moves on goods of their own, and describes the end without naming those. */
  async function play(moves) {
    const mark = `P${++plays}-`;
    const keyOf = code => unit(mark + code);
    const numbers = new Map();
    for (const each of moves) {
      numbers.set((await send(each, keyOf)).id, each);
    }
    for (const [id, { isMistake }] of numbers) {
      if (isMistake) {
        await dock.admin.ok('POST', `/events/${id}/void`, {
          reason: 'Mistake',
        });
      }
    }
    const keys = Array.from({ length: CODES }, (_, code) => keyOf(code));
    const rows = await server.app.ledger.read(
      dock.server.demo.tenantId,
      scope => readStock(scope, keys, FIELDS),
    );
    const inbound = rows.filter(
      row => row.shipmentId && row.siteGln === LOCATIONS.warehouse.gln,
    );
    assert.deepEqual(
      (await dock.open())
        .filter(({ id }) => numbers.has(id))
        .flatMap(({ id, outstanding }) => Array(outstanding).fill(id))
        .sort(),
      inbound.map(row => row.shipmentId).sort(),
    );
    return rows
      .filter(row => row.state)
      .map(row => ({ ...row, shipmentId: numbers.get(row.shipmentId)?.number }))
      .map(row => JSON.stringify(row).replaceAll(mark, ''))
      .sort();
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(move, { minLength: 3, maxLength: 8 }),
      async drawn => {
        const moves = drawn.map((each, number) => ({ ...each, number }));
        assert.deepEqual(
          await play(moves.toSorted((a, b) => a.arrival - b.arrival)),
          await play(moves.filter(each => !each.isMistake)),
        );
      },
    ),
    { seed: 13, numRuns: Number(process.env.SEEDS ?? 30) },
  );
});
