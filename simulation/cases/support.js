import { DAY_MS } from '../../core/index.js';
import { item, sscc } from '../../server/ledger/testing/events.js';
import { startTestServer } from '../../server/testing/index.js';
import { enrolPhone, perform, shownStock } from '../support/operator.js';

export const [WAREHOUSE, COLLEAGUE, FACTORY, DISTRIBUTION] = [0, 1, 2, 3];

export const [A, B, C, D] = ['A', 'B', 'C', 'D'].map(serial => item(serial));
export const [BOX, OTHER_BOX, PALLET] = [1, 2, 3].map(sscc);

export const MINUTE_MS = 60000;

/**
 * A server for one test, and a phone for each of the sample operators named.
 * The true time stands still between calls of `wait` and `idle`.
 */
export async function phonesAt(t, ...operators) {
  let time = Date.now();
  const now = () => time;
  const wait = (ms = MINUTE_MS) => (time += ms);
  const server = await startTestServer({ now });
  const phones = [];
  t.after(() => {
    phones.forEach(phone => phone.kill());
    return server.close();
  });
  for (const operator of operators) {
    phones.push(await enrolPhone(server, operator, { now }));
  }

  /** Lets weeks pass, with a sync in each that keeps the sessions alive. */
  async function idle(weeks) {
    for (let week = 0; week < weeks; week += 1) {
      wait(7 * DAY_MS);
      await syncAll(...phones);
    }
  }

  return Object.assign(phones, { server, now, wait, idle });
}

export const glnOf = phone => phone.reference.location.gln;

export async function statesOf(phone, ...keys) {
  const shown = await shownStock(phone);
  return keys.map(key => shown.get(key)?.state);
}

export async function syncAll(...phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.sync.sync();
  }
}

/** The first phone is offline, and has not heard that `key` was destroyed. */
export async function unawareOf(t, key) {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  phone.setOnline(false);
  await perform(other, 'destruction', [key]);
  await syncAll(other);
  phones.wait();
  return phones;
}

export const flagsOf = async (phone, { id }) =>
  (await phone.events.detail(id)).flags.map(({ flag }) => flag);
