import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../core/index.js';
import { item } from '../../server/ledger/testing/events.js';
import { startTestServer } from '../../server/testing/index.js';
import { enrolPhone, perform } from '../support/operator.js';
import { COLLEAGUE, statesOf, syncAll, WAREHOUSE } from './support.js';

const MINUTE_MS = 60000;
const A = item('A');

/** Two phones and a server, on a true time that moves only when told to. */
async function dock(t) {
  const time = { now: Date.now() };
  const now = () => time.now;
  const server = await startTestServer({ now });
  const phone = await enrolPhone(server, WAREHOUSE, { now });
  const other = await enrolPhone(server, COLLEAGUE, { now });
  t.after(() => {
    phone.kill();
    other.kill();
    return server.close();
  });
  return { time, phone, other };
}

/** Syncs, calling `out` before the pull and `back` after it, and goes offline. */
async function slowPull(phone, { out, back }) {
  const { intercept } = phone;
  phone.intercept = async (config, send) => {
    if (config.url !== '/stock') {
      return send(config);
    }
    out?.();
    return send(config).finally(back);
  };
  await phone.sync.sync();
  phone.intercept = intercept;
  phone.setOnline(false);
}

async function lagOf(phone, time) {
  const { id } = await perform(phone, 'receipt', [A]);
  return time.now - (await phone.events.detail(id)).eventTime;
}

for (const skew of [0, DAY_MS, -DAY_MS]) {
  for (const way of ['out', 'back']) {
    test(`a pull held up on its way ${way} misdates nothing, on a clock ${skew} ms off`, async t => {
      const { time, phone } = await dock(t);
      phone.skew = skew;
      await phone.sync.sync();
      await slowPull(phone, { [way]: () => (time.now += 10 * MINUTE_MS) });
      assert.equal(await lagOf(phone, time), 0);
    });
  }
}

test('a phone locked during a pull still ships what a colleague has since received', async t => {
  const { time, phone, other } = await dock(t);
  await slowPull(phone, { back: () => (time.now += 10 * MINUTE_MS) });
  await perform(other, 'receipt', [A]);
  time.now += MINUTE_MS;
  await perform(phone, 'shipment', [A]);
  await syncAll(other, phone, other);
  assert.deepEqual(await statesOf(other, A), ['shipped']);
});

test('a clock that is set back during a pull is corrected by that pull', async t => {
  const { time, phone } = await dock(t);
  await slowPull(phone, { back: () => (phone.skew = -DAY_MS) });
  assert.equal(await lagOf(phone, time), 0);
});
