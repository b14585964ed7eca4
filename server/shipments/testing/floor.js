import { DAY_MS } from '../../../core/index.js';
import { eventBody, item, sscc } from '../../ledger/testing/events.js';

/** What a plan may do. Those that are repeated are done more often. */
export const ACTIONS = [
  ...['make', 'make', 'buy', 'pack', 'pack', 'pack', 'pack'],
  ...['unpack', 'ship', 'ship', 'mistake'],
];

const LOTS = ['L1', 'A&B<"2">', "0042'", null];
const EXPIRIES = ['2039-06-30', '2040-01-31', null];
const NO_LABEL = { lot: null, expiry: null };

let drawn = 0;

const pick = (list, choice) => list[choice % list.length];

/**
 * Moves physical goods as a plan says, with no help from the product's rules.
 * Gives the `work` that the phones record, with the order of its `arrival`, the
 * `shipments` with the goods that were really in them, and all `keys`.
 */
export function workOnFloor(plan, { factory, warehouse }, customers) {
  const goods = new Map();
  const containers = new Set();
  const result = { work: [], shipments: [], keys: [] };
  let at = Date.now() - DAY_MS;
  let delay = 0;

  function record(phone, op, keys, options) {
    const body = eventBody(phone, op, keys, { at: (at += 60000), ...options });
    result.work.push({ phone, body, arrival: result.work.length + delay });
    return body.id;
  }
  function add(key, label = NO_LABEL) {
    goods.set(key, { key, parentKey: null, ...label });
    result.keys.push(key);
    return key;
  }
  function newContainer(choice) {
    const key = add(choice % 3 ? sscc(++drawn) : item(`CASE${++drawn}`, 3));
    containers.add(key);
    return key;
  }
  const newItems = choices =>
    choices.map(choice =>
      add(
        item(`${pick(['', '&<', '"/%', '0.'], choice)}${++drawn}`, choice % 3),
        {
          lot: pick(LOTS, Math.floor(choice / 4)),
          expiry: pick(EXPIRIES, Math.floor(choice / 16)),
        },
      ),
    );
  const label = key => ({
    lot: goods.get(key).lot,
    expiry: goods.get(key).expiry,
  });
  const isWithin = (key, outer) =>
    key === outer ||
    (key !== null && isWithin(goods.get(key).parentKey, outer));
  const putIn = (keys, parentKey) =>
    keys.forEach(key => (goods.get(key).parentKey = parentKey));

  /** Codes from any depth, none inside another. Containers are twice as likely. */
  function choose(choices, isFree = () => true) {
    const free = [...goods.keys(), ...containers].filter(isFree);
    const keys = [...new Set(choices.map(choice => pick(free, choice)))];
    return keys.filter(
      key => key && !keys.some(other => other !== key && isWithin(key, other)),
    );
  }

  const actions = {
    make(first, choices) {
      const [parent, keys] = [newContainer(first), newItems(choices)];
      record(factory, 'aggregation', keys, { parent, label });
      putIn(keys, parent);
      record(factory, 'shipment', [parent], { to: warehouse.location.gln });
      record(warehouse, 'receipt', [parent], { to: factory.location.gln });
    },
    buy: (first, choices) =>
      record(warehouse, 'receipt', newItems(choices), { label }),
    pack(first, choices) {
      const parent =
        (first % 2 && pick([...containers], first)) || newContainer(first);
      const keys = choose(choices, key => !isWithin(parent, key));
      record(warehouse, 'aggregation', keys, { parent });
      putIn(keys, parent);
    },
    unpack(first) {
      const [key] = choose([first], each => goods.get(each).parentKey);
      if (key) {
        record(warehouse, 'disaggregation', [key], {
          parent: goods.get(key).parentKey,
        });
        putIn([key], null);
      }
    },
    ship(first, choices) {
      const keys = choose(choices);
      const to = pick(customers, first).gln;
      const id = record(warehouse, 'shipment', keys, { to });
      putIn(keys, null);
      const gone = [...goods.values()].filter(code =>
        keys.some(key => isWithin(code.key, key)),
      );
      gone.forEach(({ key }) => goods.delete(key) && containers.delete(key));
      result.shipments.push({ id, to, goods: gone });
    },
    /** A packing or a shipment that did not happen, and is voided later. */
    mistake(first, choices) {
      const [op, options] =
        first % 2
          ? ['aggregation', { parent: sscc(++drawn) }]
          : ['shipment', { to: pick(customers, first).gln }];
      const voids = record(warehouse, op, choose(choices), options);
      result.work.push({ voids, arrival: result.work.length + delay + 8 });
    },
  };

  for (const step of plan) {
    const [first, ...choices] = step.choices;
    delay = step.delay;
    actions[goods.size < 4 ? 'make' : step.action](first, choices);
  }
  return result;
}
