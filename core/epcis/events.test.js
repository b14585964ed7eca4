import fc from 'fast-check';
import { sgtinKey } from '../gs1/index.js';
import { gtins, ssccs, texts } from '../gs1/testing/labels.js';
import { referenceMissing } from '../gs1/testing/reference.js';
import { OPERATION_NAMES, OPERATIONS } from '../operations.js';
import { applyEvent, stepsOf } from '../stock/index.js';
import { DESTROYED, SHIPPED, stocked, viewOf } from '../testing/goods.js';
import {
  epcisDocument,
  epcisEventOf,
  epcisQueryDocument,
  recordIdOf,
  recordsOf,
} from './index.js';
import { assertFitsSchema, assertSound } from './testing/conformance.js';

const PREFIXES = ['9521141'];
const ID = '3f2b8a54-7c1e-4d09-8a6b-5e4f3c2d1b0a';
const NOON = Date.parse('2027-03-01T12:00:00Z');

const HERE = 'urn:epc:id:sgln:9521141.12345.0';
const THERE = 'https://id.gs1.org/414/4012345000054';

const [A, B, C] = ['A', 'B', 'C'].map(serial =>
  sgtinKey('09521141123454', serial),
);
const CASE = '00195211412345678900';
const OTHER_CASE = '00340123451111111111';

const URIS = {
  [A]: 'urn:epc:id:sgtin:9521141.012345.A',
  [B]: 'urn:epc:id:sgtin:9521141.012345.B',
  [C]: 'urn:epc:id:sgtin:9521141.012345.C',
  [CASE]: 'urn:epc:id:sscc:9521141.1234567890',
  [OTHER_CASE]: 'https://id.gs1.org/00/340123451111111111',
};
const uris = (...keys) => keys.map(key => URIS[key]);

const SITE = { siteGln: '9521141123454' };

/** What an event publishes when it meets `stock`, a list of what `stocked` gives. */
function eventsOf(op, keys, { stock = [], prefixes = PREFIXES, ...rest } = {}) {
  const event = {
    id: ID,
    op,
    docNumber: 'DOC-1',
    ...SITE,
    counterpartGln: OPERATIONS[op].counterpart ? '4012345000054' : null,
    parentKey: OPERATIONS[op].hasParent ? CASE : null,
    eventTime: NOON,
    tzOffset: '+01:00',
    codes: keys.map(key => ({ key, scannedAt: NOON, manual: false })),
    ...rest,
  };
  const { outcomes } = applyEvent(event, viewOf(...stock));
  const usedIds = new Set();
  return recordsOf({ event, steps: stepsOf(event), outcomes }, []).map(
    record => {
      const id = recordIdOf(event.id, record, usedIds);
      usedIds.add(id);
      return epcisEventOf(
        event,
        { ...record, id, recordTime: NOON + 5000 },
        prefixes,
      );
    },
  );
}

test('a shipment, in full', () => {
  const codes = [
    {
      key: A,
      scannedAt: NOON - 1000,
      manual: true,
      lot: 'L1',
      expiry: '2029-06-30',
    },
  ];
  expect(eventsOf('shipment', [], { codes, docNumber: 'SHP 7/ñ:1' })).toEqual([
    {
      type: 'ObjectEvent',
      eventID: `urn:uuid:${ID}`,
      eventTime: '2027-03-01T12:00:00.000Z',
      eventTimeZoneOffset: '+01:00',
      recordTime: '2027-03-01T12:00:05.000Z',
      epcList: uris(A),
      action: 'OBSERVE',
      bizStep: 'shipping',
      disposition: 'in_transit',
      readPoint: { id: HERE },
      bizTransactionList: [
        {
          type: 'desadv',
          bizTransaction:
            'urn:epcglobal:cbv:bt:9521141123454:SHP%207%2F%C3%B1%3A1',
        },
      ],
      sourceList: [{ type: 'location', source: HERE }],
      destinationList: [{ type: 'location', destination: THERE }],
      'sct:docNumber': 'SHP 7/ñ:1',
      'sct:scans': [
        {
          'sct:epc': URIS[A],
          'sct:scannedAt': '2027-03-01T11:59:59.000Z',
          'sct:manual': true,
          'sct:lot': 'L1',
          'sct:expiry': '2029-06-30',
        },
      ],
    },
  ]);
});

test.each([
  [
    'shipment',
    'ObjectEvent OBSERVE shipping in_transit',
    undefined,
    [HERE, THERE, 'desadv'],
  ],
  [
    'receipt',
    'ObjectEvent OBSERVE receiving in_progress',
    HERE,
    [THERE, HERE, 'recadv'],
  ],
  [
    'return',
    'ObjectEvent OBSERVE receiving returned',
    HERE,
    [THERE, HERE, 'recadv'],
  ],
  ['aggregation', 'AggregationEvent ADD packing in_progress', HERE, []],
  ['disaggregation', 'AggregationEvent DELETE unpacking in_progress', HERE, []],
  ['destruction', 'ObjectEvent DELETE destroying destroyed', undefined, []],
  ['inventory', 'ObjectEvent OBSERVE cycle_counting', HERE, []],
])('%s is %s', (op, terms, location, transfer) => {
  const [event, ...others] = eventsOf(op, [A, B], { reason: 'recall' });
  const { type, action, bizStep, disposition } = event;
  expect(others).toEqual([]);
  expect([type, action, bizStep, disposition].join(' ').trim()).toBe(terms);
  expect(event.epcList ?? event.childEPCs).toEqual(uris(A, B));
  expect(event.readPoint.id).toBe(HERE);
  expect(event.bizLocation?.id).toBe(location);
  expect(event['sct:reason']).toBe('recall');
  expect(
    [
      event.sourceList?.[0].source,
      event.destinationList?.[0].destination,
      event.bizTransactionList?.[0].type,
    ].filter(Boolean),
  ).toEqual(transfer);
});

test.each([
  ['shipment', [OTHER_CASE]],
  ['receipt', [OTHER_CASE]],
  ['aggregation', [OTHER_CASE]],
  ['inventory', [A, OTHER_CASE]],
  ['destruction', [OTHER_CASE, A, B]],
])('%s of a case and an item inside it lists %j', (op, listed) => {
  const stock = [stocked([OTHER_CASE, A, B], SITE)];
  const [event] = eventsOf(op, [A, OTHER_CASE], { stock });
  expect(event.epcList ?? event.childEPCs).toEqual(uris(...listed));
  expect(event['sct:scans'].map(scan => scan['sct:epc'])).toEqual(
    uris(A, OTHER_CASE),
  );
});

test.each(OPERATION_NAMES)('%s with no codes gives no event', op => {
  expect(eventsOf(op, [])).toEqual([]);
});

test.each(['receipt', 'shipment', 'aggregation', 'destruction'])(
  '%s does not list a code that was destroyed',
  op => {
    const stock = [stocked(A, DESTROYED), stocked(CASE, SITE)];
    expect(eventsOf(op, [A], { stock })).toEqual([]);
  },
);

test('nothing is packed into a parent that was destroyed', () => {
  const stock = [stocked(CASE, DESTROYED)];
  expect(eventsOf('aggregation', [A], { stock })).toEqual([]);
});

test('two events with the same drawn number have two despatch ids', () => {
  const [first, second] = [ID, ID.replace('3f', '40')].map(
    id =>
      eventsOf('shipment', [A], { id, docNumberDrawn: true })[0]
        .bizTransactionList[0].bizTransaction,
  );
  expect(first).toMatch(/:DOC-1-[\da-f]{8}$/);
  expect(second).not.toBe(first);
});

test('a disaggregation of everything names no children', () => {
  for (const keys of [[], [A]]) {
    expect(
      eventsOf('disaggregation', keys, { allChildren: true }),
    ).toMatchObject([
      { action: 'DELETE', parentID: URIS[CASE], childEPCs: [] },
    ]);
  }
});

describe('codes that leave their parents', () => {
  const unpacked = [
    stocked([CASE, A, B], SITE),
    stocked([OTHER_CASE, C], SITE),
  ];
  const shipped = (stock, id = ID) =>
    eventsOf('shipment', [A, B, C], { id, stock });

  test('are unpacked just before', () => {
    const events = shipped(unpacked);
    expect(events.map(event => event.bizStep)).toEqual([
      'unpacking',
      'unpacking',
      'shipping',
    ]);
    expect(events.find(event => event.parentID === URIS[CASE])).toMatchObject({
      action: 'DELETE',
      childEPCs: uris(A, B),
      eventTime: '2027-03-01T11:59:59.999Z',
      bizLocation: { id: HERE },
      'sct:impliedBy': `urn:uuid:${ID}`,
    });
  });

  test('under ids that depend only on the event and the parent', () => {
    const ids = events => events.map(event => event.eventID);
    const [alone] = ids(shipped([stocked([CASE, B], SITE)]));
    expect(alone).toBe('urn:uuid:c4deb375-85ef-5c3f-aaac-17c0f7ea66e3');
    expect(ids(shipped(unpacked))).toContain(alone);
    expect(ids(shipped(unpacked, ID.replace('3f', '40')))).not.toContain(alone);
  });

  test("are not said to be here when they are a reused tote's old contents", () => {
    const [emptied, packed] = eventsOf('aggregation', [C], {
      stock: [stocked([CASE, A, B], SHIPPED)],
    });
    expect(emptied.childEPCs).toEqual(uris(A, B));
    expect(emptied).not.toHaveProperty('bizLocation');
    expect(emptied).not.toHaveProperty('disposition');
    expect(packed.childEPCs).toEqual(uris(C));
  });
});

describe('documents of all seven operations, with any codes and text', () => {
  const keys = fc.oneof(
    fc.tuple(gtins, texts).map(parts => sgtinKey(...parts)),
    ssccs.map(sscc => `00${sscc}`),
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.constant('half \ud83d'),
  );
  const documents = fc
    .tuple(
      fc.uniqueArray(keys, { minLength: 4, maxLength: 8 }),
      fc.integer({ min: 6, max: 12 }),
      text,
    )
    .map(([[parentKey, left, ...scanned], length, docNumber]) => {
      const prefixes = [
        parentKey.slice(3, 3 + length),
        scanned[0].slice(3, 3 + length),
        '9521141123454'.slice(0, length),
      ];
      const events = OPERATION_NAMES.flatMap((op, at) => {
        const given = {
          id: ID.slice(0, -1) + at,
          docNumber,
          reason: docNumber,
          stock: [stocked([left, scanned[0]], SITE)],
          prefixes,
          ...(OPERATIONS[op].hasParent && { parentKey }),
        };
        return eventsOf(op, scanned, given);
      });
      return [epcisDocument(events, NOON), epcisQueryDocument(events, NOON)];
    });
  const allPass = check =>
    fc.assert(
      fc.property(documents, both => both.forEach(check)),
      { seed: 1, numRuns: 50 },
    );

  test('have well-formed identifiers, lists and names', () =>
    allPass(assertSound));

  (referenceMissing ? test.skip : test)("fit GS1's JSON Schema", () =>
    allPass(assertFitsSchema),
  );
});

test.each([
  ['a malformed SGTIN', { childEPCs: ['urn:epc:id:sgtin:9521141.12345.A'] }],
  ['an empty list', { childEPCs: [] }],
  ['no parent', { parentID: undefined }],
  ['an undeclared name', { 'other:lot': 'L1' }],
])('our own checks catch %s', (_, fault) => {
  const [event] = eventsOf('aggregation', [A]);
  expect(() =>
    assertSound(epcisDocument([{ ...event, ...fault }], NOON)),
  ).toThrow();
});
