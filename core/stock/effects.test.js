import { applyEvent } from '../index.js';
import {
  DESTROYED,
  ELSEWHERE,
  HERE,
  item,
  SHIPPED,
  sscc,
  stocked,
  viewOf,
} from '../testing/goods.js';
import { eventOf } from '../testing/scanning.js';

const [A, B, C] = ['A', 'B', 'C'].map(serial => item(serial));
const [PALLET, CASE, TOTE] = [1, 2, 3].map(sscc);
const ON_ITS_WAY_THERE = { ...SHIPPED, ...ELSEWHERE };
const LOADED = [PALLET, [CASE, A, B], C];

/** Expects an event to turn the entries `from` into the entries `to`. */
function expectMove({ op, keys = [], from, to, ...fields }) {
  const view = viewOf(from);
  const codes = keys.map(key => ({ key }));
  applyEvent(
    eventOf(op, { ...fields, codes, eventTime: 2, tzOffset: '+00:00' }),
    view,
  );
  const placeOf = ({ key, state, siteGln, parentKey }) =>
    [key, state, siteGln === HERE ? 'here' : siteGln, parentKey].join(' ');
  expect(to.map(({ key }) => placeOf(view.get(key)))).toEqual(to.map(placeOf));
}

test.each([
  ['receipt', SHIPPED, {}],
  ['receipt', ELSEWHERE, {}],
  ['return', SHIPPED, {}],
  ['shipment', {}, ON_ITS_WAY_THERE],
  ['destruction', {}, { ...DESTROYED, siteGln: HERE }],
])('%s of %j moves all descendants and keeps their links', (op, was, now) => {
  for (const keys of [[PALLET], [A, CASE, PALLET]]) {
    expectMove({
      op,
      keys,
      from: stocked(LOADED, was),
      to: stocked(LOADED, now),
    });
  }
});

test.each([
  ['inventory', {}],
  ['inventory', SHIPPED],
  ['receipt', DESTROYED],
  ['shipment', DESTROYED],
  ['shipment', ELSEWHERE],
])('%s leaves goods that are %j as they were', (op, fields) => {
  const from = stocked(LOADED, fields);
  expectMove({ op, keys: [CASE, C], from, to: from });
});

test('a code moved without its containers leaves them, and its siblings stay', () => {
  expectMove({
    op: 'shipment',
    keys: [A],
    from: stocked(LOADED),
    to: [...stocked([PALLET, [CASE, B], C]), ...stocked(A, ON_ITS_WAY_THERE)],
  });
});

test('packing brings the parent, the children and their contents into stock', () => {
  expectMove({
    op: 'aggregation',
    parentKey: PALLET,
    keys: [CASE, C],
    from: stocked([CASE, A, B], SHIPPED),
    to: stocked(LOADED),
  });
});

test('a parent in stock keeps its own parent and its contents', () => {
  expectMove({
    op: 'aggregation',
    parentKey: CASE,
    keys: [C],
    from: stocked(LOADED),
    to: stocked([PALLET, [CASE, A, B, C]]),
  });
});

test('a parent that was elsewhere leaves its own, and loses its contents', () => {
  expectMove({
    op: 'aggregation',
    parentKey: TOTE,
    keys: [C],
    from: [...stocked([PALLET, [TOTE, A]], ELSEWHERE), ...stocked(C)],
    to: [
      ...stocked([TOTE, C]),
      ...stocked(PALLET, ELSEWHERE),
      ...stocked(A, ELSEWHERE),
    ],
  });
});

test.each([
  ['the chosen', { keys: [CASE, A] }, [[PALLET, C]]],
  ['all', { allChildren: true }, [PALLET, C]],
])('a disaggregation detaches %s direct children', (_, fields, left) => {
  expectMove({
    op: 'disaggregation',
    parentKey: PALLET,
    ...fields,
    from: stocked(LOADED),
    to: [...left, [CASE, A, B]].flatMap(tree => stocked(tree)),
  });
});
