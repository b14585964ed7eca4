import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { interruptionsOf, recordsOf } from '../../core/epcis/index.js';
import {
  applyEvents,
  keyFromUri,
  OPERATIONS,
  stepsOf,
  StockView,
} from '../../core/index.js';
import { call, enrolOperator, startTestServer } from '../testing/index.js';
import { getEvent } from './eventTable.js';
import { readStock } from './stockTable.js';
import { eventBody, item, PARTNER_GLN, sscc } from './testing/events.js';
import { voidEvent } from './voidEvent.js';

// Events that make no sense together, with equal times and in any order of
// arrival. Deciding again only what changes must give what one pass through
// all the steps gives.

const RUNS = Number(process.env.SEEDS ?? 100);
const START = Date.now() - 3600000;

let server;
let phones;
before(async () => {
  server = await startTestServer();
  phones = [await enrolOperator(server, 0), await enrolOperator(server, 2)];
});
after(() => server.close());

const time = fc.nat(40);
const plans = fc.array(
  fc.record({
    op: fc.constantFrom(
      ...['aggregation', 'aggregation', 'aggregation', 'disaggregation'],
      ...['receipt', 'receipt', 'return', 'shipment', 'shipment'],
      ...['aggregation', 'shipment', 'destruction'],
    ),
    site: fc.nat(1),
    isInternal: fc.boolean(),
    parent: fc.nat(3),
    parentTime: time,
    time,
    keepContents: fc.constantFrom(null, true, true, false),
    allChildren: fc.boolean(),
    voidAfter: fc.option(fc.nat(5), { freq: 2 }),
    isVoided: fc.constantFrom(false, false, false, true),
    idStart: fc.nat(9),
    codes: fc.uniqueArray(
      fc.record({
        number: fc.nat(6),
        time,
        lot: fc.constantFrom(null, null, 'L1', 'L2'),
        expiry: fc.constantFrom(null, null, null, '2001-01-01', '2099-01-01'),
      }),
      { selector: code => code.number, minLength: 1, maxLength: 3 },
    ),
  }),
  { maxLength: 14, size: 'max' },
);

let runs = 0;

/** Posts the events in the order given, on codes that no other run uses. */
async function play(list) {
  const base = ++runs * 10;
  const keys = [0, 1, 2, 3, 4, 5, 6].map(n => (n < 4 ? sscc : item)(base + n));
  const iso = at => new Date(START + at * 10).toISOString();
  const bodies = list.map(plan => ({
    ...eventBody(
      phones[plan.site],
      plan.op,
      plan.codes.map(code => keys[code.number]),
      {
        at: START + plan.time * 10,
        to: plan.isInternal ? phones[1 - plan.site].location.gln : PARTNER_GLN,
        parent: OPERATIONS[plan.op].hasParent && keys[plan.parent],
        label: (key, at) => ({
          ...plan.codes[at],
          scannedAt: iso(plan.codes[at].time),
        }),
      },
    ),
    id: `${plan.idStart}${list.indexOf(plan).toString(16)}${randomUUID().slice(2)}`,
    parentScannedAt: iso(plan.parentTime),
    keepContents: plan.keepContents,
    allChildren: plan.allChildren,
    resent: true,
  }));
  for (const [at, body] of bodies.entries()) {
    const token = phones[list[at].site].accessToken;
    const reply = await call(server, 'POST', '/events', { token, body });
    assert.equal(reply.status, 200, reply.body.error);
    for (const [other, { isVoided, voidAfter }] of list.entries()) {
      if (isVoided && voidAfter !== null && other + voidAfter === at) {
        await server.app.ledger.write(server.demo.tenantId, scope =>
          voidEvent(scope, bodies[other].id, {
            by: 'A',
            reason: 'B',
            at: iso(0),
          }),
        );
      }
    }
  }
  return { keys, ids: bodies.map(body => body.id) };
}

async function standingRecords(scope, eventId) {
  const rows = await scope.db
    .selectFrom('epcisRecords')
    .select('body')
    .where(eb => eb.and({ tenantId: scope.tenantId, eventId }))
    .execute();
  const all = rows.map(row => JSON.parse(row.body));
  return all
    .filter(one => all.every(two => two === one || two.eventID !== one.eventID))
    .map(({ eventTime, parentID, epcList, childEPCs }) => ({
      time: Date.parse(eventTime),
      parentKey: keyFromUri(parentID),
      keys: (epcList ?? childEPCs).map(keyFromUri),
    }));
}

const asLines = records =>
  records.map(r => [r.time, r.parentKey, ...r.keys.toSorted()].join()).sort();

/** What a phone knows of some codes after it has pulled all changes. */
async function pulled(phone, keys) {
  phone.entries ??= new Map();
  for (let more = true; more;) {
    const { body } = await call(
      server,
      'GET',
      `/stock?cursor=${phone.cursor ?? ''}`,
      { token: phone.accessToken },
    );
    body.entries.forEach(one => phone.entries.set(keyFromUri(one.code), one));
    ({ more, cursor: phone.cursor } = body);
  }
  return keys.map(key => phone.entries.get(key));
}

async function checkLedger(scope, { keys, ids }) {
  const events = [];
  for (const id of ids) {
    const event = await getEvent(scope, id);
    if (event.voided) {
      assert.deepEqual(await standingRecords(scope, id), []);
    } else {
      events.push({ ...event, siteType: scope.sites.get(event.siteGln) });
    }
  }
  const view = Object.assign(new StockView(), { isWholeCompany: true });
  const { results } = applyEvents(events, view);

  for (const { shipmentId, ...row } of await readStock(scope, keys)) {
    const entry = view.get(row.key);
    assert.equal(row.state, entry?.state ?? null);
    if (entry) {
      const stored = { ...row, contentsKnown: row.contentsKnown === 1 };
      assert.deepEqual({ ...entry, ...stored }, entry);
      assert.equal(shipmentId, entry.shippedAt && entry.placedBy);
    }
  }

  const decided = [];
  for (const [at, event] of events.entries()) {
    const { outcomes } = await getEvent(scope, event.id, ['outcomes']);
    assert.deepEqual(event.flags, results[at].flags);
    assert.deepEqual(
      outcomes.map(({ containers, ...outcome }) => outcome),
      results[at].outcomes,
    );
    decided.push({ event, steps: stepsOf(event), outcomes });
  }
  for (const one of decided) {
    const interruptions = decided.flatMap(other =>
      other === one ? [] : interruptionsOf(one, other),
    );
    assert.deepEqual(
      asLines(await standingRecords(scope, one.event.id)),
      asLines(recordsOf(one, interruptions)),
    );
  }
  return view;
}

test('stock, flags, records and pulls do not depend on the order of arrival', () =>
  fc.assert(
    fc.asyncProperty(plans, async list => {
      const played = await play(list);
      const view = await server.app.ledger.read(server.demo.tenantId, scope =>
        checkLedger(scope, played),
      );
      for (const phone of phones) {
        const { gln } = phone.location;
        (await pulled(phone, played.keys)).forEach((entry, at) => {
          const key = played.keys[at];
          assert.equal(entry?.state === 'inStock', view.isInStock(key, gln));
          assert.equal(entry?.inbound ?? false, view.isInbound(key, gln));
          assert.equal(
            keyFromUri(entry?.parentCode),
            (entry && view.get(key)?.parentKey) ?? undefined,
          );
        });
      }
    }),
    { seed: Number(process.env.FIRST_SEED ?? 11), numRuns: RUNS },
  ));

test('after all that, the totals are those of the rows', async () => {
  const { db } = server.app;
  const sums = async (table, units) =>
    (
      await db
        .selectFrom(table)
        .select(eb => ['siteGln', 'state', 'lot', units(eb).as('units')])
        .where('state', 'is not', null)
        .groupBy(['siteGln', 'state', 'lot'])
        .execute()
    )
      .filter(row => Number(row.units) !== 0)
      .map(row => Object.values(row).join())
      .sort();
  assert.deepEqual(
    await sums('stockTotals', eb => eb.fn.sum('units')),
    await sums('stock', eb => eb.fn.countAll()),
  );
});
