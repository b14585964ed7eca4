import assert from 'node:assert/strict';
import { enrolOperator } from '../../server/testing/index.js';
import { assertAlike, by } from '../support/compare.js';
import { readRecords } from '../support/epcisReader.js';
import { shownStock } from '../support/operator.js';
import { pullStock } from '../support/serverAnswers.js';
import { ONE_AT_EACH_SITE } from './play.js';

export const AS_SEEN = by('state', 'inbound', 'parentKey', 'lot', 'expiry');
export const WHERE = by('state', 'gln', 'parentKey');

export const flagsAndVoid = ({ flags, voided }) => ({
  flags: flags
    .map(({ flag, count, keys }) => [flag, count, ...keys.toSorted()].join(' '))
    .sort(),
  isVoided: Boolean(voided),
});

const withoutRemoved = entries =>
  new Map(Array.from(entries).filter(([, entry]) => !entry.removed));

/** All that the server says: stock by site and key, events by id, and EPCIS records. */
export async function askServer(company) {
  const stock = new Map();
  for (const index of ONE_AT_EACH_SITE) {
    const session = await enrolOperator(company, index);
    const { entries } = await pullStock(company, session);
    stock.set(session.location.gln, withoutRemoved(entries));
  }
  const { events, cursor } = await company.admin.ok('GET', '/events');
  assert.ok(!cursor, "a day's events fit on one page");
  return {
    stock,
    events: new Map(events.map(event => [event.id, event])),
    records: await readRecords(company),
  };
}

/** The sites' views as one, by key. `gln` is the site that has a code or awaits it. */
export function companyStock({ stock }) {
  const codes = new Map();
  for (const [gln, entries] of stock) {
    for (const [key, entry] of entries) {
      if (entry.state === 'inStock' || entry.inbound) {
        assert.ok(!codes.get(key)?.gln, `${key} is at one site at most`);
        codes.set(key, { ...entry, gln });
      } else if (!codes.has(key)) {
        codes.set(key, entry);
      }
    }
  }
  return codes;
}

/** What holds with or without mistakes: phones and a poller know what the server knows. */
export async function assertAllAgree({ operators, poller }, answers) {
  const saved = new Map();
  for (const { phone, name, site, done } of operators) {
    assertAlike(
      `${name} shows the server's stock`,
      await shownStock(phone),
      answers.stock.get(site.gln),
      AS_SEEN,
    );
    const entries = Array.from(answers.stock.get(site.gln).values());
    assert.equal(
      phone.stock.inStockCount,
      entries.filter(entry => entry.state === 'inStock').length,
    );
    (await phone.events.list()).forEach(event => saved.set(event.id, event));
    done.forEach((job, id) => assert.ok(saved.has(id), `${name} keeps ${id}`));
  }
  assertAlike("phones' events", saved, answers.events, flagsAndVoid);
  assert.deepEqual(await poller.poll(), answers.records);
}
