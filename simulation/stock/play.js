import assert from 'node:assert/strict';
import { DAY_MS } from '../../core/index.js';
import { inviteOperator } from '../../server/testing/index.js';
import { createPoller } from '../support/epcisReader.js';
import { createPhone, PIN } from '../support/phone.js';
import { seededRandom } from '../support/seededRandom.js';
import { CarelessOperator } from './carelessOperator.js';
import { copyCompany } from './company.js';
import { Floor } from './floor.js';
import { Operator } from './operator.js';

const ACTS = 50;
const EARLY_ACTS = 12;
const CLOSING_ROUNDS = 8;
const MINUTE_MS = 60000;

const PAUSES = [1000, 1000, 5000, 20000, MINUTE_MS, 2 * MINUTE_MS];
const SKEWS = [0, 4, 6, -3, 60, -60]
  .map(minutes => minutes * MINUTE_MS)
  .concat(DAY_MS, -DAY_MS);

// A phone asks for these before each event, which would double a seed's time.
const UNCHANGING = /^\/(config|locations|partners|picklists|products)$/;

/** Sample operators: one at the warehouse, the factory and the distribution point. */
export const ONE_AT_EACH_SITE = [0, 2, 3];

/** Loses some requests and some replies, and delivers some requests twice. */
const unreliably = random => async (config, send) => {
  const luck = random.next();
  if (luck < 0.04) {
    throw new Error('request lost');
  }
  if (luck < 0.12) {
    await send(config).catch(() => {});
  }
  if (luck < 0.09) {
    throw new Error('reply lost');
  }
  return send(config);
};

async function enrol(day, index, deviceId) {
  const { world, company, random, uploads } = day;
  const lists = {};
  async function send(config) {
    if (UNCHANGING.test(config.url)) {
      return { ...(await (lists[config.url] ??= world.send(config))), config };
    }
    const response = await world.send(config);
    if (config.url === '/events') {
      const body = JSON.parse(config.data);
      if (!uploads.has(body.id)) {
        uploads.set(body.id, { index, deviceId, body });
      }
    }
    return response;
  }
  const phone = createPhone({ now: world.now, send, deviceId });
  phone.skew = random.pick(SKEWS);
  await phone.launch();
  await phone.session.enrol({
    ...company.demo.operators[index],
    server: company.url,
    invitationCode: await inviteOperator(company, index),
  });
  await world.quiet();
  phone.intercept = unreliably(seededRandom(random.next()));
  return phone;
}

async function disturb(operator) {
  const { phone, random } = operator;
  const luck = random.next();
  if (luck < 0.15) {
    phone.setOnline(!phone.online);
    operator.note(phone.online ? 'is online' : 'is offline');
  } else if (luck < 0.22) {
    phone.skew = random.pick(SKEWS);
    operator.note(`has a clock that is ${phone.skew / MINUTE_MS} min ahead`);
  } else if (luck < 0.23) {
    // Hashing a PIN is slow, so only a phone that needs one gets one.
    await phone.session.setPin(PIN);
    await operator.restartPhone();
  } else if (luck < 0.4 && !operator.job) {
    await operator.mendFailed();
  }
}

async function voidAnEvent({ company, random, uploads, voided, note }) {
  const id = random.pick([...uploads.keys()].filter(one => !voided.has(one)));
  if (id) {
    note(`the administrator voids ${id}`);
    await company.admin.ok('POST', `/events/${id}/void`, { reason: 'Wrong' });
    voided.add(id);
  }
}

const isBusy = ({ job, phone }) =>
  job || phone.events.pendingCount + phone.events.failedCount > 0;

/** The network mends, every draft is confirmed, and every phone catches up. */
async function closeDay({ operators, world }) {
  for (const { phone } of operators) {
    phone.intercept = (config, send) => send(config);
    phone.setOnline(true);
  }
  for (let round = 0; operators.some(isBusy); round += 1) {
    assert.ok(round < CLOSING_ROUNDS, 'all work reaches the server');
    for (const operator of operators.filter(isBusy)) {
      await world.quiet();
      world.wait(1000);
      await operator.phone.sync.sync();
      await (operator.job ? operator.confirm() : operator.mendFailed());
    }
    await world.quiet();
  }
  for (const { phone, name } of operators) {
    assert.ok(await phone.sync.sync(), `${name} syncs`);
  }
}

/**
 * One working day of five operators at three sites. `withMistakes` adds wrong
 * scans and voids. `note` is told of all that happens, and `tally` of each case
 * that is worth counting.
 *
 * Gives the day, with its `floor`, the `uploads` that the server accepted, in
 * order and by id, the ids that were `voided`, and a partner's `poller`.
 */
export async function play(world, seed, { withMistakes, note, tally }) {
  world.rewind();
  const random = seededRandom(seed);
  const company = await copyCompany(world.server);
  const day = {
    world,
    company,
    random,
    note,
    tally,
    floor: new Floor(),
    operators: [],
    uploads: new Map(),
    voided: new Set(),
    poller: createPoller(company),
    quiet: world.quiet,
    moment: () => world.wait(500),
    isInOpenDraft: thing =>
      day.operators.some(({ job }) => job?.scanned.has(thing)),
  };
  const Kind = withMistakes ? CarelessOperator : Operator;
  for (const index of [...ONE_AT_EACH_SITE, 1, random.pick(ONE_AT_EACH_SITE)]) {
    const { locationType } = company.demo.operators[index];
    const name = `${locationType}-${day.operators.length}`;
    day.operators.push(new Kind(day, await enrol(day, index, name), name));
  }

  const makers = day.operators.filter(({ site }) => site.type === 'factory');
  for (let act = 0; act < ACTS; act += 1) {
    world.wait(random.pick(PAUSES));
    // The factory starts early, so that the others have goods to work on.
    const operator = random.pick(act < EARLY_ACTS ? makers : day.operators);
    await disturb(operator);
    await world.quiet();
    await operator.act();
    await world.quiet();
    if (withMistakes && random.next() < 0.05) {
      await voidAnEvent(day);
    }
    if (random.next() < 0.08) {
      await day.poller.poll();
    }
  }
  await closeDay(day);
  return day;
}
