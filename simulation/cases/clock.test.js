import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../core/index.js';
import { perform } from '../support/operator.js';
import {
  A,
  COLLEAGUE,
  MINUTE_MS,
  phonesAt,
  statesOf,
  syncAll,
  WAREHOUSE,
} from './support.js';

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

async function lagOf(phone, now) {
  const { id } = await perform(phone, 'receipt', [A]);
  return now() - (await phone.events.detail(id)).eventTime;
}

for (const skew of [0, DAY_MS, -DAY_MS]) {
  for (const way of ['out', 'back']) {
    test(`a pull held up on its way ${way} misdates nothing, on a clock ${skew} ms off`, async t => {
      const phones = await phonesAt(t, WAREHOUSE);
      const [phone] = phones;
      phone.skew = skew;
      await phone.sync.sync();
      await slowPull(phone, { [way]: () => phones.wait(10 * MINUTE_MS) });
      assert.equal(await lagOf(phone, phones.now), 0);
    });
  }
}

test('a phone locked during a pull still ships what a colleague has since received', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  await slowPull(phone, { back: () => phones.wait(10 * MINUTE_MS) });
  await perform(other, 'receipt', [A]);
  phones.wait();
  await perform(phone, 'shipment', [A]);
  await syncAll(other, phone, other);
  assert.deepEqual(await statesOf(other, A), ['shipped']);
});

test('a clock that is set back during a pull is corrected by that pull', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  await slowPull(phone, { back: () => (phone.skew = -DAY_MS) });
  assert.equal(await lagOf(phone, phones.now), 0);
});
