import assert from 'node:assert/strict';
import { DAY_MS, OPERATIONS } from '../../core/index.js';
import { item, PARTNER_GLN, sscc } from '../../server/ledger/testing/events.js';
import { addCompany } from '../../server/testing/index.js';
import { begin, enrolPhone, scan } from '../support/operator.js';
import { seededRandom } from '../support/seededRandom.js';

const STEPS = 40;
const MINUTE_MS = 60000;

// Few codes, so that events collide.
const CONTAINERS = [1, 2, 3, 4].map(sscc);
const KEYS = [...CONTAINERS, ...[1, 2, 3, 4, 5, 6].map(n => item(n, n % 2))];

const OPS = [
  ...Array(5).fill('aggregation'),
  ...Array(3).fill('receipt'),
  ...Array(3).fill('shipment'),
  ...Array(2).fill('disaggregation'),
  'return',
  'destruction',
  'inventory',
];

const SKEWS = [0, 4, 6, -3, 90, -90].map(minutes => minutes * MINUTE_MS);

// Two at the warehouse and one elsewhere, or one at each site.
const CREWS = [
  [0, 1, 2],
  [0, 1, 3],
  [0, 2, 3],
];

/** Loses some requests and some replies, and delivers some requests twice. */
const unreliably = random => async (config, send) => {
  const luck = random.next();
  if (luck < 0.05) {
    throw new Error('request lost');
  }
  if (luck < 0.1) {
    await send(config).catch(() => {});
  }
  const response = await send(config).catch(error => error);
  if (luck > 0.88) {
    throw new Error('reply lost');
  }
  if (response instanceof Error) {
    throw response;
  }
  return response;
};

async function randomEvent(phone, random) {
  const op = random.pick(OPS);
  const { locations, location } = phone.reference;
  const others = locations.filter(({ id }) => id !== location.id);
  await begin(phone, op, {
    to: random.pick([PARTNER_GLN, ...others.map(site => site.gln)]),
  });
  if (OPERATIONS[op].hasParent) {
    await scan(phone, random.pick(random.next() < 0.9 ? CONTAINERS : KEYS));
    await phone.draft.answer(true);
  }
  if (op === 'disaggregation' && random.next() < 0.4) {
    await phone.draft.setAllChildren(true);
  } else {
    const count = op === 'destruction' ? 1 : random.pick([1, 2, 3, 4]);
    for (let n = 0; n < count; n += 1) {
      await scan(phone, random.pick(KEYS));
    }
  }
  const { problems } = await phone.draft.review();
  if (phone.draft.finishObstacle || problems.length > 0) {
    await phone.draft.close();
    return undefined;
  }
  return phone.draft.confirm().catch(error => {
    // A pull can land between Review and Confirm.
    if (error.code !== 'has_problems') {
      throw error;
    }
    return phone.draft.close();
  });
}

/** Takes the rejected codes out of each failed event, as an operator would. */
async function mendFailed(phone) {
  const events = await phone.events.list({ limit: STEPS });
  for (const { id, errorKeys, parentKey } of events.filter(
    e => e.status === 'failed',
  )) {
    await phone.draft.open(id);
    // Review holds Retry back until it lists no problem.
    let marked = errorKeys;
    while (marked.length > 0) {
      const wrong = marked.includes(parentKey)
        ? phone.draft.rows.map(row => row.key)
        : marked;
      for (const key of wrong) {
        await phone.draft.remove(key);
      }
      marked = (await phone.draft.review()).problems.map(row => row.key);
      assert.ok(wrong.length > 0 || marked.length === 0, 'an edit can end');
    }
    await phone.draft.confirm();
  }
}

/**
 * One seed: three phones work through faults, and then all catch up. Gives the
 * company, the phones, and the ids that each phone confirmed, in order.
 */
export async function play(world, seed) {
  const random = seededRandom(seed);
  world.restart();
  const company = await addCompany(world.server, `Seed ${seed}`);
  const phones = [];
  for (const operator of random.pick(CREWS)) {
    const { now, send } = world;
    const phone = await enrolPhone(company, operator, { now, send });
    phone.intercept = unreliably(random);
    phones.push(Object.assign(phone, { confirmed: [] }));
  }

  for (let step = 0; step < STEPS; step += 1) {
    world.wait(random.pick([0, 1, 900, MINUTE_MS, 20 * MINUTE_MS, DAY_MS / 4]));
    const phone = random.pick(phones);
    const luck = random.next();
    if (luck < 0.2) {
      phone.setOnline(!phone.online);
    } else if (luck < 0.3) {
      phone.skew = random.pick([...SKEWS, DAY_MS, -DAY_MS]);
    } else if (luck < 0.33) {
      await phone.restart();
    } else if (luck < 0.4) {
      await mendFailed(phone);
    }
    const event = await randomEvent(phone, random);
    if (event) {
      phone.confirmed.push(event.id);
    }
    // Otherwise its sync runs on beside the next phone's work.
    if (random.next() < 0.7) {
      await phone.sync.sync();
    }
  }

  for (const phone of phones) {
    phone.intercept = (config, send) => send(config);
    phone.setOnline(true);
    await phone.sync.sync();
    for (
      let round = 0;
      phone.events.failedCount > 0 && round < STEPS;
      round += 1
    ) {
      await mendFailed(phone);
      await phone.sync.sync();
    }
  }
  for (const phone of phones) {
    await phone.sync.sync();
  }
  return { company, phones };
}
