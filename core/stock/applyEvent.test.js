import fc from 'fast-check';
import { OPERATION_NAMES, OPERATIONS } from '../operations.js';
import { applyEvent, StockView } from './index.js';

const KEYS = ['00A', '00B', '00C', '01X', '01Y', '01Z'];
const site = fc.constantFrom('here', 'there');

const events = fc
  .array(
    fc.record({
      op: fc.constantFrom('aggregation', 'aggregation', ...OPERATION_NAMES),
      siteGln: site,
      counterpartGln: site,
      parentKey: fc.constantFrom(...KEYS),
      keys: fc.subarray(KEYS, { maxLength: 3 }),
    }),
    { maxLength: 25, size: 'max' },
  )
  .map(list =>
    list.map(({ keys, parentKey, ...event }, at) => ({
      ...event,
      id: String(at),
      parentKey: OPERATIONS[event.op].hasParent ? parentKey : null,
      codes: keys.map(key => ({ key })),
      eventTime: at + 1,
      tzOffset: '+00:00',
    })),
  );

/** `check` gets each key's entry before and after each event of a random history. */
const always = check =>
  fc.assert(
    fc.property(events, history => {
      const view = new StockView();
      for (const event of history) {
        const old = KEYS.map(key => view.get(key));
        const { before } = applyEvent(event, view);
        KEYS.forEach((key, at) =>
          check({ key, old: old[at], entry: view.get(key), view, before }),
        );
      }
    }),
    { seed: 7, numRuns: 100 },
  );

test('a code is never inside itself, and is always where its parent is', () => {
  always(({ key, entry, view }) => {
    expect(view.ancestorsOf(key)).not.toContain(key);
    const parent = view.get(entry?.parentKey) ?? entry;
    expect([parent?.state, parent?.siteGln]).toEqual([
      entry?.state,
      entry?.siteGln,
    ]);
  });
});

test('destroyed is final', () => {
  always(({ old, entry }) => {
    expect(old?.state === 'destroyed' && entry.state !== 'destroyed').toBe(
      false,
    );
  });
});

test('what an event reports as replaced takes it back', () => {
  always(({ key, old, entry, before }) => {
    expect(before.has(key) ? before.get(key) : entry).toBe(old);
  });
});
