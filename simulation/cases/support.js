import { startTestServer } from '../../server/testing/index.js';
import { enrolPhone, shownStock } from '../support/operator.js';

export const [WAREHOUSE, COLLEAGUE, FACTORY, DISTRIBUTION] = [0, 1, 2, 3];

/** A server for one test, and a phone for each of the sample operators named. */
export async function phonesAt(t, ...operators) {
  const server = await startTestServer();
  const phones = [];
  t.after(() => {
    phones.forEach(phone => phone.kill());
    return server.close();
  });
  for (const operator of operators) {
    phones.push(await enrolPhone(server, operator));
  }
  return Object.assign(phones, { server });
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
