import assert from 'node:assert/strict';
import { enrolOperator } from '../../server/testing/index.js';
import { assertAlike, by } from '../support/compare.js';
import {
  createPoller,
  keysIn,
  replay,
  standing,
} from '../support/epcisReader.js';
import { historyOf, upload } from '../support/serverAnswers.js';
import { askServer, companyStock, flagsAndVoid, WHERE } from './checks.js';
import { copyCompany } from './company.js';
import { SITES } from './floor.js';

const HISTORIES_COMPARED = 3;

const IN_FULL = by(
  ...['state', 'gln', 'parentKey', 'level', 'lot', 'expiry', 'updatedAt'],
);

/** The uploads in a random order, with each void somewhere after its event. */
function shuffle({ uploads, voided, random }) {
  return Array.from(uploads.values())
    .flatMap(sent => {
      const [turn, later] = [random.next(), random.next()].sort(
        (a, b) => a - b,
      );
      const { id } = sent.body;
      return [{ ...sent, turn }].concat(
        voided.has(id) ? { voids: id, turn: later } : [],
      );
    })
    .sort((a, b) => a.turn - b.turn);
}

/** A new company that has been sent `arrivals`, and its answers. */
export async function deliver({ world, random }, arrivals) {
  const company = await copyCompany(world.server);
  const poller = createPoller(company);
  const sessions = {};
  for (const { voids, index, deviceId, body } of arrivals) {
    world.wait(random.pick([0, 1000]));
    if (voids) {
      await company.admin.ok('POST', `/events/${voids}/void`, { reason: 'x' });
    } else {
      sessions[deviceId] ??= await enrolOperator(company, index, deviceId);
      // Whether an event is rejected does depend on what came before it.
      await upload(company, sessions[deviceId], { ...body, resent: true });
    }
    if (random.next() < 0.2) {
      await poller.poll();
    }
  }
  const answers = await askServer(company);
  assert.deepEqual(await poller.poll(), answers.records);
  return { company, answers };
}

// A count is judged once, against what the server knew when it arrived.
const withoutCounts = ({ events }) =>
  new Map(Array.from(events).filter(([, { op }]) => op !== 'inventory'));

/** How often each statement stands. Ids, and the order of codes, say nothing. */
function statements({ records }) {
  const counts = new Map();
  for (const record of standing(records)) {
    const { eventID, 'sct:partOf': partOf, recordTime, ...said } = record;
    const { epcList, childEPCs, ...rest } = said;
    const text = JSON.stringify([keysIn(record).sort(), rest]);
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return counts;
}

export function assertRecordsGiveStock(answers) {
  assertAlike(
    "the EPCIS records lead to the server's stock",
    replay(answers.records),
    companyStock(answers),
    // A site's stock does not say which customer has a code.
    code => WHERE({ ...code, gln: SITES.includes(code.gln) && code.gln }),
  );
}

export function assertSameAnswers(actual, expected) {
  for (const [what, part, describe] of [
    ['stock', companyStock, IN_FULL],
    ['flags', withoutCounts, flagsAndVoid],
    ['standing records', statements, Number],
  ]) {
    const message = `${what} in another order of arrival`;
    assertAlike(message, part(actual), part(expected), describe);
  }
}

/** The same events and voids, arriving in another order, give the same answers. */
export async function judgeInAnyOrder(day, answers) {
  const other = await deliver(day, shuffle(day));
  assertSameAnswers(other.answers, answers);
  [answers, other.answers].forEach(assertRecordsGiveStock);
  const keys = Array.from(day.floor.things, thing => thing.key);
  for (let compared = 0; compared < HISTORIES_COMPARED; compared += 1) {
    const key = day.random.pick(keys);
    assert.deepEqual(
      { key, history: await historyOf(other.company.admin, key) },
      { key, history: await historyOf(day.company.admin, key) },
    );
  }
}
