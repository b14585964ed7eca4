import fc from 'fast-check';
import { listsAfter, remainderOf } from './pickLists.js';
import { SOAP, TEA } from './testing/goods.js';

const LIST = {
  id: 'list',
  op: 'shipment',
  lines: [
    { gtin: TEA, expectedQty: 40 },
    { gtin: SOAP, expectedQty: 2 },
  ],
};

const linesOf = (tea, soap) => [
  { gtin: TEA, scannedQty: tea },
  { gtin: SOAP, scannedQty: soap },
];

const event = (id, pickLines, more) => ({
  id,
  op: 'shipment',
  pickListId: LIST.id,
  pickLines,
  ...more,
});

test('a list keeps its remainder, and too many of one line make up for no other', () => {
  expect(listsAfter([LIST], [event('a', linesOf(1, 50))])).toEqual([
    { ...LIST, started: true, lines: [{ gtin: TEA, expectedQty: 39 }] },
  ]);
});

test.each([
  [
    'picked in two events',
    [event('a', linesOf(39, 0)), event('b', linesOf(1, 2))],
  ],
  ['closed short', [event('a', linesOf(1, 0), { closesList: true })]],
  ['taken by an event that kept no quantities', [event('a', LIST.lines)]],
])('a list that is %s is no longer offered', (_, events) => {
  expect(listsAfter([LIST], events)).toEqual([]);
});

test('an event that the server has counted, or of another list or operation, takes nothing off', () => {
  const list = { ...LIST, eventIds: ['a'] };
  const events = [
    event('a', linesOf(1, 1), { closesList: true }),
    event('b', linesOf(1, 1), { pickListId: 'other' }),
    event('c', linesOf(1, 1), { op: 'receipt' }),
  ];
  expect(listsAfter([list], events)).toEqual([list]);
});

test('the remainder is the same whichever events the server has counted', () => {
  const pick = fc.record({
    tea: fc.nat(20),
    soap: fc.nat(2),
    counted: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(pick, { maxLength: 6 }), picks => {
      const events = picks.map(({ tea, soap }, at) =>
        event(at, linesOf(tea, soap)),
      );
      const counted = events.filter(({ id }) => picks[id].counted);
      const served = {
        ...LIST,
        lines: remainderOf(
          LIST.lines,
          counted.map(({ pickLines }) => ({ lines: pickLines })),
        ),
        eventIds: counted.map(({ id }) => id),
      };
      const left = (ordered, name) =>
        picks.reduce((rest, one) => rest - one[name], ordered);
      expect(listsAfter([served], events)[0]?.lines ?? []).toEqual(
        [
          { gtin: TEA, expectedQty: left(40, 'tea') },
          { gtin: SOAP, expectedQty: left(2, 'soap') },
        ].filter(line => line.expectedQty > 0),
      );
    }),
    { seed: 39 },
  );
});
