import { applyEvents, stepsOf } from '../index.js';
import { HERE, item, sscc, stocked, THERE, viewOf } from '../testing/goods.js';
import { interruptionsOf, recordsOf } from './index.js';

const [A, B] = [item('A'), item('B')];
const CASE = sscc(1);

const event = (op, siteGln, key, scannedAt, eventTime = scannedAt) => ({
  id: `${op} ${scannedAt}`,
  op,
  siteGln,
  counterpartGln: siteGln === HERE ? THERE : HERE,
  parentKey: op === 'disaggregation' ? CASE : null,
  eventTime,
  tzOffset: '+00:00',
  codes: [{ key, scannedAt }],
});

/** When the case's shipment is dated, which was scanned at 10 and confirmed at 100. */
function shippingTime(...others) {
  const events = [event('shipment', HERE, CASE, 10, 100), ...others];
  const { results } = applyEvents(events, viewOf(stocked([CASE, A, B])));
  const [shipment, ...rest] = events.map((one, at) => ({
    event: one,
    steps: stepsOf(one),
    outcomes: results[at].outcomes,
  }));
  const interruptions = rest.flatMap(other => interruptionsOf(shipment, other));
  return recordsOf(shipment, interruptions).map(record => record.time);
}

const arrival = event('receipt', THERE, CASE, 50);

test('goods that are still here are shipped at Confirm', () => {
  expect(shippingTime(event('disaggregation', HERE, A, 20))).toEqual([100]);
});

test('goods that had left are shipped at their scan', () => {
  expect(shippingTime(arrival)).toEqual([10]);
});

test('what a colleague took out before they left is not shipped with them', () => {
  expect(shippingTime(event('disaggregation', HERE, A, 20), arrival)).toEqual([
    21,
  ]);
});

test('nor is anything that was in a container which a colleague emptied', () => {
  const emptying = {
    ...event('disaggregation', HERE, A, 20),
    allChildren: true,
  };
  expect(shippingTime(emptying, arrival)).toEqual([21]);
});

test('unpacking them after they have come back does not move their shipment', () => {
  const back = event('receipt', HERE, CASE, 60);
  expect(
    shippingTime(arrival, back, event('disaggregation', HERE, A, 70)),
  ).toEqual([10]);
});
