import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import {
  assertFitsSchema,
  eventsIn,
} from '../../core/epcis/testing/conformance.js';
import {
  readReference,
  referenceMissing,
} from '../../core/gs1/testing/reference.js';
import { epcUri, glnUri } from '../../core/index.js';
import { COMPANY_PREFIX, LOCATIONS } from '../demo/sample.js';
import { item, sscc, uriOf } from '../ledger/testing/events.js';
import {
  A,
  B,
  BOX,
  C,
  minute,
  PALLET,
  shipPallet,
} from '../shipments/testing/pallet.js';
import { addTrader } from '../shipments/testing/trader.js';
import { call, startTestServer } from '../testing/index.js';

const [SPOILT, COUNTED, CRATE] = [item('SPOILT'), item('COUNTED'), sscc(3)];
const KEYS = [A, B, C, BOX, PALLET, SPOILT, COUNTED, CRATE, item('UNSEEN')];

let root;
let seller;
let customer;
before(async () => {
  root = await startTestServer();
  seller = await addTrader(root);
  customer = await seller.addCustomer();
  const scan = (op, keys, at, options) =>
    seller.record(seller.warehouse, op, keys, { at: minute(at), ...options });
  await shipPallet(seller, customer);
  await customer.query();
  await scan('shipment', [B], 8, { orderNumber: 'PO-8' });
  await scan('aggregation', [SPOILT], 11, { parent: CRATE });
  await scan('inventory', [COUNTED, CRATE], 12);
  await seller.void(await scan('destruction', [CRATE], 13));
});
after(() => root.close());

const ask = (path, headers, method = 'GET') =>
  call(root, method, `/epcis/events${path}`, {
    token: seller.server.demo.epcisToken,
    headers,
  });

/** By parameter, `[value, test]` pairs: what may be asked, and what it means. */
function questionsAbout(events) {
  const listed = event => event.epcList ?? event.childEPCs;
  const among = (valuesOf, formsOf = value => [value]) =>
    [...new Set(events.flatMap(valuesOf))]
      .filter(Boolean)
      .flatMap(value =>
        formsOf(value).map(form => [
          form,
          event => [valuesOf(event)].flat().includes(value),
        ]),
      );
  const units = unitsOf =>
    KEYS.flatMap(key =>
      [uriOf(key), epcUri(key)].map(form => [
        form,
        event => unitsOf(event).includes(uriOf(key)),
      ]),
    );
  const places = field =>
    Object.values(LOCATIONS).flatMap(({ gln }) => {
      const urn = glnUri(gln, [COMPANY_PREFIX]);
      return [urn, glnUri(gln)].map(form => [
        form,
        event => event[field]?.id === urn,
      ]);
    });
  const documents = type =>
    among(({ bizTransactionList = [] }) =>
      bizTransactionList.map(each => each.type === type && each.bizTransaction),
    );
  const times = (field, isLater) =>
    events.map(({ [field]: time }) => [
      time,
      event => event[field] >= time === isLater,
    ]);
  return {
    MATCH_epc: units(listed),
    MATCH_parentID: units(event => [event.parentID]),
    MATCH_anyEPC: units(event => [event.parentID, ...listed(event)]),
    eventType: among(event => event.type),
    EQ_action: among(event => event.action),
    EQ_bizStep: among(
      event => event.bizStep,
      word => [word, `urn:epcglobal:cbv:bizstep:${word}`],
    ),
    EQ_disposition: among(
      event => event.disposition,
      word => [word, `https://ref.gs1.org/cbv/Disp-${word}`],
    ),
    EQ_readPoint: places('readPoint'),
    EQ_bizLocation: places('bizLocation'),
    EQ_eventID: among(event => event.eventID),
    EQ_bizTransaction_desadv: documents('desadv'),
    EQ_bizTransaction_recadv: documents('recadv'),
    'EQ_bizTransaction_urn:epcglobal:cbv:btt:po': documents('po'),
    EQ_bizTransaction_inv: documents('po').map(([value]) => [
      value,
      () => false,
    ]),
    EXISTS_errorDeclaration: [
      ['true', event => 'errorDeclaration' in event],
      ['false', () => true],
    ],
    GE_eventTime: times('eventTime', true),
    LT_eventTime: times('eventTime', false),
    GE_recordTime: times('recordTime', true),
    LT_recordTime: times('recordTime', false),
  };
}

test('each filter, alone or with others, gives what it says of all that a token reads', async () => {
  const everything = [await seller.query(), await customer.query()];
  const questions = Object.entries(questionsAbout(everything.flat())).map(
    ([name, pairs]) => pairs.map(([value, holds]) => ({ name, value, holds })),
  );
  async function answers(asked, perPage) {
    const filters = Object.fromEntries(
      asked.map(each => [each.name, each.value]),
    );
    for (const [at, reader] of [seller, customer].entries()) {
      assert.deepEqual(
        new Set(await reader.query({ ...filters, perPage })),
        new Set(
          everything[at].filter(event =>
            asked.every(({ holds }) => holds(event)),
          ),
        ),
        JSON.stringify(filters),
      );
    }
  }
  for (const question of questions.flat()) {
    await answers([question], 30);
  }
  const several = fc.uniqueArray(
    fc.oneof(...questions.map(list => fc.constantFrom(...list))),
    { selector: question => question.name, minLength: 1, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(several, fc.integer({ min: 1, max: 4 }), answers),
    {
      seed: 1,
      numRuns: 80,
    },
  );
});

test('several values, separated by | or repeated, mean any of them on every page', async () => {
  for (const query of [
    'EQ_bizStep=packing|shipping',
    'EQ_bizStep=packing&EQ_bizStep=shipping',
  ]) {
    const events = await customer.query(
      `${query}&perPage=1&MATCH_anyEPC=${uriOf(PALLET)}`,
    );
    assert.deepEqual(
      events.map(event => event.bizStep),
      ['packing', 'shipping'],
    );
  }
});

test('one event by its id comes with its error declaration', async () => {
  const events = await seller.query({ EQ_bizStep: 'destroying' });
  const { body } = await ask(`/${encodeURIComponent(events[0].eventID)}`);
  assert.deepEqual(eventsIn(body), events);
  assert.deepEqual(
    events.map(event => event.errorDeclaration?.reason),
    [undefined, 'did_not_occur'],
  );
});

test('a client that asks for Digital Links gets no URN of a unit or a place', async () => {
  const { body } = await ask('', {
    'GS1-EPC-Format': 'Always_GS1_Digital_Link',
  });
  assert.doesNotMatch(JSON.stringify(body), /urn:epc:/);
  const [{ childEPCs, readPoint }] = eventsIn(body);
  assert.deepEqual(childEPCs, [epcUri(A), epcUri(B)]);
  assert.equal(readPoint.id, glnUri(LOCATIONS.factory.gln));
});

test('refusals are problem replies that name their cause', async () => {
  for (const [status, name, cause, path, headers] of [
    [400, 'QueryParameter', 'orderBy', '?orderBy=eventTime'],
    [400, 'QueryParameter', 'EQ_action', '?EQ_action=add'],
    [
      400,
      'QueryParameter',
      'patterns',
      '?MATCH_epc=urn:epc:idpat:sgtin:9521141.*.*',
    ],
    [401, 'Security', 'token', '', { authorization: 'Bearer wrong' }],
    [404, 'NoSuchName', 'event', '/urn:uuid:none'],
    [406, 'NotAcceptable', 'JSON', '', { accept: 'application/xml' }],
    [406, 'NotAcceptable', 'EPCIS-Max', '', { 'GS1-EPCIS-Max': '1.2' }],
    [406, 'NotAcceptable', 'CBV-Min', '', { 'GS1-CBV-Min': '2.1.0' }],
    [
      406,
      'NotAcceptable',
      'EPC-Format',
      '',
      { 'GS1-EPC-Format': 'Always_EPC_URN' },
    ],
  ]) {
    const { body, ...reply } = await ask(path, headers);
    assert.match(reply.headers['content-type'], /^application\/problem\+json/);
    assert.deepEqual(
      [reply.status, body.status, body.type],
      [status, status, `epcisException:${name}Exception`],
    );
    assert.ok(body.title && body.detail.includes(cause), body.detail);
  }
  const range = { 'GS1-EPCIS-Min': '1.2', 'GS1-EPCIS-Max': '2.0' };
  assert.equal((await ask('', range)).status, 200);
});

test(
  "replies have the headers of GS1's REST description, and fit its schema",
  { skip: referenceMissing },
  async () => {
    const { responses } = JSON.parse(
      readReference('epcis/openapi.json'),
    ).components;
    const lacking = ({ headers }, name) =>
      Object.keys(responses[name].headers).filter(
        header => !headers[header.toLowerCase()],
      );
    // Our tokens do not expire, and the query has no XML.
    assert.deepEqual(
      lacking(await ask('?perPage=1'), '200EPCISQueryDocument'),
      ['GS1-Next-Page-Token-Expires'],
    );
    assert.deepEqual(
      lacking(await ask('', {}, 'OPTIONS'), '204DefaultDiscoveryResponse'),
      ['GS1-CBV-XML-Format'],
    );
    assertFitsSchema((await ask('')).body);
    assertFitsSchema((await call(root, 'GET', '/epcis/events', customer)).body);
  },
);
