import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import fc from 'fast-check';
import {
  assertFitsSchema,
  assertSound,
  eventsIn,
} from '../../core/epcis/testing/conformance.js';
import { referenceMissing } from '../../core/gs1/testing/reference.js';
import { eventBody, item, sscc, uriOf } from '../ledger/testing/events.js';
import { standing } from '../shipments/testing/trader.js';
import {
  addCompany,
  enrolOperator,
  postEvent,
  signInAdmin,
  startTestServer,
  succeeded,
} from '../testing/index.js';
import { MAX_CODES_PER_PAGE } from './page.js';

const START = Date.now();
const iso = time => new Date(time).toISOString();
const minute = count => START - (100 - count) * 60000;
const idsOf = events => events.map(event => event.eventID);

let clock = START;
let root;
let companies = 0;
let server;
let session;

before(async () => {
  root = await startTestServer({ now: () => clock });
});
after(() => root.close());

// Each test is a new company beside the earlier ones, whose events must not show.
beforeEach(async () => {
  const company = `Company ${++companies}`;
  server = await addCompany(root, company);
  server.demo.admin.company = company;
  session = await enrolOperator(server, 0);
});

/** Uploads an event whose scans are all at its own time, and gives its eventID. */
async function record(op, keys, options) {
  const label = () => ({ scannedAt: iso(options.at) });
  const body = eventBody(session, op, keys, { ...options, label });
  await succeeded(postEvent(server, session, body));
  return `urn:uuid:${body.id}`;
}

const get = (path, query, token) =>
  fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

const ask = query => get('/epcis/events', query, server.demo.epcisToken);

const download = async query =>
  get('/admin/api/epcis/export', query, (await signInAdmin(server)).token);

/** The events of each page. `between` runs after each page that has a next. */
async function pagesOf(query, between) {
  const pages = [];
  for (let reply = await ask(query); ;) {
    assert.equal(reply.status, 200);
    pages.push(eventsIn(await reply.json()));
    const link = reply.headers.get('link');
    if (!link) {
      return pages;
    }
    await between?.(pages);
    const next = new URL(/^<(.+)>; rel="next"$/.exec(link)[1]);
    assert.equal(next.origin, server.url);
    reply = await get(next.pathname, next.search, server.demo.epcisToken);
  }
}

const eventsOf = async (...given) => (await pagesOf(...given)).flat();

async function recordAllOperations() {
  const [a, b, c, d] = ['A', 'b/%', 'C', 'D'].map(serial => item(serial));
  await record('receipt', [a, b, c, d], { at: minute(1) });
  await record('aggregation', [a, b, c, d], { at: minute(2), parent: sscc(1) });
  await record('shipment', [a], { at: minute(3), docNumber: 'SHP 1/ñ' });
  await record('return', [a], { at: minute(4), reason: 'damaged' });
  await record('disaggregation', [b], { at: minute(5), parent: sscc(1) });
  await record('inventory', [a, b, sscc(1)], { at: minute(6) });
  await record('shipment', [], { at: minute(7) });
  await record('destruction', [sscc(1)], { at: minute(8) });
  await record('disaggregation', [], {
    at: minute(9),
    parent: sscc(2),
    allChildren: true,
  });
  return { a, b, c, d };
}

/** Three cases of one item each, and a shipment of the items without them. */
async function shipFromThreeCases() {
  const numbers = [1, 2, 3];
  for (const number of numbers) {
    await record('aggregation', [item(number)], {
      at: minute(number),
      parent: sscc(number),
    });
  }
  return record(
    'shipment',
    numbers.map(number => item(number)),
    { at: minute(10) },
  );
}

describe('GET /epcis/events', () => {
  test('tells the story of all seven operations', async () => {
    const { a, b, c, d } = await recordAllOperations();
    const document = await (await ask()).json();
    assertSound(document);
    assert.deepEqual(
      eventsIn(document).map(event => [
        event.bizStep,
        event.epcList ?? event.childEPCs,
      ]),
      [
        ['receiving', [a, b, c, d]],
        ['packing', [a, b, c, d]],
        ['unpacking', [a]],
        ['shipping', [a]],
        ['receiving', [a]],
        ['unpacking', [b]],
        ['cycle_counting', [a, b, sscc(1)]],
        ['destroying', [sscc(1), c, d]],
        ['unpacking', []],
      ].map(([step, keys]) => [step, keys.map(uriOf)]),
    );
  });

  test(
    "fits GS1's JSON Schema, as the export does",
    { skip: referenceMissing },
    async () => {
      await recordAllOperations();
      assertFitsSchema(await (await ask()).json());
      assertFitsSchema(await (await download()).json());
    },
  );

  test('any filter and page size gives each matching event once', async () => {
    // Times repeat and are out of order, and the server's clock steps back once.
    for (const [index, at] of [7, 5, 5, 5, 9, 4, 10].entries()) {
      clock = START + [0, 0, 2, 1, 2, 3, 3][index];
      await record('receipt', [item(`R${index}`)], { at: minute(at) });
    }
    await shipFromThreeCases();
    const all = await eventsOf();
    assert.equal(all.length, 14);

    const near = field =>
      fc.option(
        fc
          .tuple(fc.constantFrom(...all), fc.integer({ min: -1, max: 1 }))
          .map(([event, step]) => iso(Date.parse(event[field]) + step)),
        { nil: undefined, freq: 2 },
      );
    const queries = fc.record({
      GE_eventTime: near('eventTime'),
      LT_eventTime: near('eventTime'),
      GE_recordTime: near('recordTime'),
      perPage: fc.integer({ min: 1, max: 5 }),
    });
    const givesEachOnce = async query => {
      const {
        GE_eventTime = '',
        LT_eventTime = 'z',
        GE_recordTime = '',
      } = query;
      const expected = all.filter(
        ({ eventTime, recordTime }) =>
          eventTime >= GE_eventTime &&
          eventTime < LT_eventTime &&
          recordTime >= GE_recordTime,
      );
      const pages = await pagesOf(
        Object.entries(query).filter(([, value]) => value),
      );
      assert.deepEqual(idsOf(pages.flat()).sort(), idsOf(expected).sort());
      assert.equal(
        pages.length,
        Math.ceil(expected.length / query.perPage) || 1,
      );
    };
    await fc.assert(fc.asyncProperty(queries, givesEachOnce), {
      seed: 1,
      numRuns: 100,
    });
  });

  for (const filter of [
    {},
    { GE_eventTime: iso(minute(0)) },
    { GE_recordTime: iso(START) },
  ]) {
    test(`late events that arrive between pages come last, by ${Object.keys(filter)[0] ?? 'no filter'}`, async () => {
      const expected = [];
      const receive = async at =>
        expected.push(
          await record('receipt', [item(expected.length)], { at: minute(at) }),
        );
      for (const at of [10, 11, 12]) {
        await receive(at);
      }
      const events = await eventsOf(
        { ...filter, perPage: 1 },
        ({ length }) => length <= 4 && receive(6 - length),
      );
      assert.equal(expected.length, 7);
      assert.deepEqual(idsOf(events), expected);
    });
  }

  test('a shipment is not lost when a late event takes away its unpackings', async () => {
    const shipment = await shipFromThreeCases();
    const events = await eventsOf({ perPage: 5 }, async pages => {
      for (const number of pages.length === 1 ? [1, 2, 3] : []) {
        await record('disaggregation', [item(number)], {
          at: minute(5),
          parent: sscc(number),
        });
      }
    });
    assert.equal(idsOf(events)[6], shipment);
    assert.deepEqual(events, await eventsOf());
    assert.equal(
      standing(events).filter(event => event['sct:impliedBy']).length,
      0,
    );
  });

  test('a page is bounded in codes, and a larger event stays whole', async () => {
    const sizes = [1, MAX_CODES_PER_PAGE + 1, MAX_CODES_PER_PAGE - 1, 1, 1];
    for (const [index, length] of sizes.entries()) {
      await record(
        'receipt',
        Array.from({ length }, (_, serial) => item(`${index}-${serial}`)),
        { at: minute(index) },
      );
    }
    const pages = await pagesOf({ perPage: 5000 });
    assert.deepEqual(
      pages.map(page => page.map(event => event.epcList.length)),
      [[1], [sizes[1]], [sizes[2], 1], [1]],
    );
  });

  test('a time may have an offset, and parts of a millisecond', async () => {
    await record('receipt', [item('A')], {
      at: Date.parse('2024-03-01T12:00:00Z'),
    });
    const count = async query => (await eventsOf(query)).length;
    assert.equal(await count({ GE_eventTime: '2024-03-01T14:00:00+02:00' }), 1);
    assert.equal(await count({ LT_eventTime: '2024-03-01T14:00:00+02:00' }), 0);
    assert.equal(
      await count({ GE_eventTime: '2024-03-01T12:00:00.000400Z' }),
      0,
    );
    assert.equal(
      await count({ LT_eventTime: '2024-03-01T12:00:00.000400Z' }),
      1,
    );
    assert.equal(await count({ GE_eventTime: '0001-01-01T00:00:00Z' }), 1);
  });

  test('any other parameter or bad value is refused by name', async () => {
    for (const query of [
      'WD_readPoint=urn:epc:id:sgln:9521141.00001.0',
      'EQ_bizStep=',
      'GE_eventTime=2027-01-01',
      'GE_eventTime=2027-01-01T00:00:00',
      'LT_eventTime=2027-02-30T00:00:00Z',
      'GE_recordTime=2016-12-31T23:59:60Z',
      'perPage=0',
      'perPage=1.5',
      'perPage=1&perPage=2',
      'nextPageToken=abc',
    ]) {
      const reply = await ask(query);
      const { code, error } = await reply.json();
      assert.deepEqual([reply.status, code], [400, 'bad_request'], query);
      assert.ok(error.includes(query.split('=')[0]), error);
    }
  });
});

describe('GET /admin/api/epcis/export', () => {
  test('downloads the events of a range, in order of time', async () => {
    await recordAllOperations();
    const late = await record('receipt', [item('late')], { at: minute(3.5) });
    const reply = await download({ from: iso(minute(3)), to: iso(minute(5)) });
    assert.match(reply.headers.get('content-disposition'), /^attachment/);
    assert.equal(reply.headers.get('content-type'), 'application/ld+json');
    const document = await reply.json();
    assertSound(document);
    assert.equal(document.type, 'EPCISDocument');
    const events = eventsIn(document);
    assert.deepEqual(
      events.map(event => event.eventTime),
      [3, 3.5, 4].map(at => iso(minute(at))),
    );
    assert.equal(events[1].eventID, late);
  });

  test('with no range, holds all that the query gives', async () => {
    assert.deepEqual(eventsIn(await (await download()).json()), []);
    for (let serial = 0; serial < 105; serial++) {
      await record('receipt', [item(serial)], { at: minute(1) });
    }
    const events = await eventsOf();
    assert.equal(events.length, 105);
    assert.deepEqual(eventsIn(await (await download()).json()), events);
  });

  test('refuses a range that is backwards or not made of instants', async () => {
    for (const query of [
      { from: iso(minute(2)), to: iso(minute(1)) },
      { from: 'today' },
      { until: iso(START) },
    ]) {
      assert.equal((await download(query)).status, 400);
    }
  });
});

test('each route takes only its own kind of token', async () => {
  const admin = await signInAdmin(server);
  for (const [path, wrong] of [
    ['/epcis/events', admin.token],
    ['/admin/api/epcis/export', server.demo.epcisToken],
  ]) {
    for (const token of [undefined, session.accessToken, wrong]) {
      assert.ok([401, 403].includes((await get(path, {}, token)).status));
    }
  }
});
