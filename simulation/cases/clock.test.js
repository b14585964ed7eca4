import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY_MS } from '../../core/index.js';
import { begin, perform, scan } from '../support/operator.js';
import { seededRandom } from '../support/seededRandom.js';
import {
  A,
  B,
  BOX,
  C,
  flagsOf,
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

const HOUR_MS = 60 * MINUTE_MS;

/** How many seconds after `time` each of an event's scans and its Confirm are dated. */
async function secondsAfter(time, phone, { id }) {
  const { parent, codes, eventTime } = await phone.events.detail(id);
  return [parent, ...codes.reverse()]
    .filter(Boolean)
    .map(code => code.scannedAt)
    .concat(eventTime)
    .map(dated => Math.round((dated - time) / 1000) + 0);
}

async function assertOnTime(phone, now) {
  const event = await perform(phone, 'receipt', [A]);
  assert.deepEqual(await secondsAfter(now(), phone, event), [0, 0]);
}

async function offlinePhone(t) {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  phone.setOnline(false);

  /** The screen is off for so long. `meanwhile` happens out of the app's sight. */
  function sleep(ms, meanwhile) {
    phone.setForeground(false);
    phones.wait(ms);
    phone.slept += ms;
    meanwhile?.();
    phone.setForeground(true);
  }
  return { ...phones, phone, sleep, start: phones.now() };
}

for (const skew of [0, DAY_MS, -DAY_MS]) {
  for (const way of ['out', 'back']) {
    test(`a pull held up on its way ${way} misdates nothing, on a clock ${skew} ms off`, async t => {
      const phones = await phonesAt(t, WAREHOUSE);
      const [phone] = phones;
      phone.skew = skew;
      await phone.sync.sync();
      await slowPull(phone, { [way]: () => phones.wait(10 * MINUTE_MS) });
      await assertOnTime(phone, phones.now);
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
  await assertOnTime(phone, phones.now);
});

test('scans and events made in one tick are at least 2 ms apart, across a restart too', async t => {
  const { phone } = await offlinePhone(t);
  await begin(phone, 'receipt');
  const { id } = phone.draft.event;
  await Promise.all([A, B].map(key => scan(phone, key)));
  await phone.restart();
  await phone.draft.open(id);
  await scan(phone, C);
  await phone.draft.confirm();
  const { codes, eventTime } = await phone.events.detail(id);
  const times = [eventTime, ...codes.map(code => code.scannedAt)];
  assert.deepEqual(
    times.slice(1).map((time, at) => times[at] - time >= 2),
    [true, true, true],
  );
});

for (const jump of [-HOUR_MS, HOUR_MS]) {
  test(`offline, a jump of ${jump} ms during a shift changes no time`, async t => {
    const { phone, wait, start } = await offlinePhone(t);
    await begin(phone, 'receipt');
    await scan(phone, A);
    wait();
    phone.skew = jump;
    wait();
    await scan(phone, B);
    wait();
    const first = await phone.draft.confirm();
    assert.deepEqual(await secondsAfter(start, phone, first), [0, 120, 180]);

    wait();
    await phone.restart();
    const second = await perform(phone, 'shipment', [A]);
    assert.deepEqual(await secondsAfter(start, phone, second), [240, 240]);

    await syncAll(phone);
    assert.deepEqual(await secondsAfter(start, phone, first), [0, 120, 180]);
    assert.deepEqual(await secondsAfter(start, phone, second), [240, 240]);
  });
}

test('sleep, which stops the monotonic clock, is not taken for a jump', async t => {
  const { phone, sleep, now } = await offlinePhone(t);
  sleep(8 * HOUR_MS);
  await assertOnTime(phone, now);
});

for (const jump of [-DAY_MS, -MINUTE_MS, DAY_MS]) {
  test(`what was dated after a jump of ${jump} ms in sleep is corrected before it is sent`, async t => {
    const { phone, sleep, wait, start } = await offlinePhone(t);
    const before = await perform(phone, 'receipt', [A]);
    sleep(10 * MINUTE_MS, () => (phone.skew = jump));
    const after = await perform(phone, 'aggregation', [BOX, A]);
    wait();
    await syncAll(phone);
    assert.deepEqual(await secondsAfter(start, phone, before), [0, 0]);
    assert.deepEqual(await secondsAfter(start, phone, after), [600, 600, 600]);
    assert.deepEqual(await flagsOf(phone, after), []);
  });
}

for (const jump of [-DAY_MS, DAY_MS]) {
  test(`a jump of ${jump} ms is found among ordinary sleeps`, async t => {
    const { phone, sleep, start } = await offlinePhone(t);
    const events = [];
    for (const key of [A, B, C]) {
      sleep(MINUTE_MS, () => key === B && (phone.skew = jump));
      events.push(await perform(phone, 'receipt', [key]));
    }
    await phone.restart();
    await syncAll(phone);
    const times = await Promise.all(
      events.map(event => secondsAfter(start, phone, event)),
    );
    assert.deepEqual(times.flat(), [60, 60, 120, 120, 180, 180]);
  });

  test(`an open draft is corrected for a jump of ${jump} ms, from that jump on`, async t => {
    const { phone, sleep, wait, start } = await offlinePhone(t);
    await begin(phone, 'receipt');
    await scan(phone, A);
    sleep(MINUTE_MS, () => (phone.skew = jump));
    await scan(phone, B);
    wait();
    await syncAll(phone);
    await scan(phone, C);
    const event = await phone.draft.confirm();
    assert.deepEqual(
      await secondsAfter(start, phone, event),
      [0, 60, 120, 120],
    );
  });
}

/** Calls `task` once corrected times are stored, before the app has heard so. */
function onCorrection(phone, task) {
  const [db] = phone.databases.values();
  const { batch } = db;
  return new Promise(resolve => {
    db.batch = async list => {
      await batch(list);
      if (list.some(([sql]) => sql.startsWith('UPDATE codes SET scannedAt'))) {
        db.batch = batch;
        resolve(task());
        await letOthersRun();
      }
    };
  });
}

for (const jump of [-DAY_MS, DAY_MS]) {
  async function draftAfterJump(t, op) {
    const { phone, sleep, start } = await offlinePhone(t);
    await begin(phone, op);
    sleep(MINUTE_MS, () => (phone.skew = jump));
    await scan(phone, A);
    const confirm = async () =>
      secondsAfter(start, phone, await phone.draft.confirm());
    return { phone, confirm };
  }

  test(`a scan that waits for an answer is corrected for a jump of ${jump} ms`, async t => {
    const { phone, confirm } = await draftAfterJump(t, 'aggregation');
    await syncAll(phone);
    await phone.draft.answer(true);
    await scan(phone, B);
    assert.deepEqual(await confirm(), [60, 60, 60]);
  });

  test(`a scan that Undo brings back is corrected for a jump of ${jump} ms`, async t => {
    const { phone, confirm } = await draftAfterJump(t, 'receipt');
    await phone.draft.remove(A);
    await syncAll(phone);
    await phone.draft.undoRemove();
    assert.deepEqual(await confirm(), [60, 60]);
  });

  test(`a scan and Confirm during the correction of ${jump} ms get their true times`, async t => {
    const { phone, confirm } = await draftAfterJump(t, 'receipt');
    const times = onCorrection(phone, () => {
      scan(phone, B);
      return confirm();
    });
    await syncAll(phone);
    assert.deepEqual(await times, [60, 60, 60]);
  });
}

test('a kill during a correction leaves no stock dated tomorrow', async t => {
  const { phone, sleep, wait } = await offlinePhone(t);
  sleep(MINUTE_MS, () => (phone.skew = DAY_MS));
  await perform(phone, 'receipt', [A]);
  const killed = onCorrection(phone, phone.kill);
  phone.setOnline(true);
  await killed;
  phone.online = false;
  await phone.restart();
  wait();
  await perform(phone, 'shipment', [A]);
  assert.deepEqual(await statesOf(phone, A), ['shipped']);
});

test('goods that came during a count are not missing once both are corrected', async t => {
  const { phone, sleep } = await offlinePhone(t);
  sleep(HOUR_MS, () => (phone.skew = -DAY_MS));
  const { id } = await perform(phone, 'inventory', [A]);
  await perform(phone, 'receipt', [B]);
  await syncAll(phone);
  await phone.draft.begin('inventory', { countId: id });
  assert.deepEqual((await phone.draft.review()).report.missing, []);
});

for (const restarts of [false, true]) {
  test(`after a reset to 1970 ${restarts ? 'across a restart' : 'in use'}, a label expires in 2030 and its event syncs`, async t => {
    const { phone, wait, now, start } = await offlinePhone(t);
    wait(HOUR_MS);
    phone.skew = -now();
    if (restarts) {
      await phone.restart();
    }
    const label = `${A}\u001d17300630`;
    assert.equal(phone.stock.read({ text: label }).expiry, '2030-06-30');
    const event = await perform(phone, 'receipt', [label]);
    await syncAll(phone);
    assert.equal((await phone.events.detail(event.id)).status, 'synced');
    assert.equal((await phone.stock.lookUp(A)).expiry, '2030-06-30');
    assert.deepEqual(await secondsAfter(start, phone, event), [3600, 3600]);
  });
}

test('a reset clock that the network puts right in sleep dates nothing decades ahead', async t => {
  const { phone, sleep, now, start } = await offlinePhone(t);
  phone.skew = -now();
  await phone.restart();
  sleep(MINUTE_MS, () => (phone.skew = 0));
  const event = await perform(phone, 'receipt', [A]);
  assert.deepEqual(await secondsAfter(start, phone, event), [0, 0]);
  await syncAll(phone);
  assert.deepEqual(await secondsAfter(start, phone, event), [60, 60]);
});

test('a receipt 4 minutes ahead and its shipment 6 end as shipped, with the scans moved too', async t => {
  const { phone, wait, start } = await offlinePhone(t);
  // Both clocks run fast together, so that the phone cannot notice.
  const gain = ms => Object.assign(phone, { skew: ms, slept: -ms });
  gain(4 * MINUTE_MS);
  await perform(phone, 'receipt', [A]);
  gain(6 * MINUTE_MS);
  await begin(phone, 'shipment');
  await scan(phone, A);
  wait(10000);
  const shipment = await phone.draft.confirm();
  await syncAll(phone);

  assert.deepEqual(await statesOf(phone, A), ['shipped']);
  assert.deepEqual(await flagsOf(phone, shipment), ['future_time']);
  const [scanned, confirmed] = await secondsAfter(start, phone, shipment);
  assert.ok(confirmed >= 240 && confirmed <= 250, `${confirmed}`);
  assert.equal(confirmed - scanned, 10);
});

test('whatever the clock does, times keep their order and the last is true', async t => {
  const { phone, sleep, wait, now } = await offlinePhone(t);
  const random = seededRandom(t.name);
  const setClock = () =>
    (phone.skew = random.pick([0, HOUR_MS, -HOUR_MS, DAY_MS, -now()]));
  const pause = () => random.pick([5000, MINUTE_MS, 2 * HOUR_MS]);
  const mishaps = [
    setClock,
    () => sleep(pause()),
    () => sleep(pause(), setClock),
    () => {
      phone.kill();
      wait(pause());
      setClock();
      return phone.restart();
    },
  ];
  for (let shift = 0; shift < 15; shift += 1) {
    const start = now();
    const events = [];
    phone.setOnline(false);
    while (events.length < 4) {
      await random.pick(mishaps)();
      wait(5000);
      events.push(await perform(phone, 'receipt', [A]));
    }
    await syncAll(phone);
    const times = (
      await Promise.all(events.map(event => secondsAfter(start, phone, event)))
    ).flat();
    assert.deepEqual(
      [0, ...times],
      [0, ...times].sort((a, b) => a - b),
    );
    assert.equal(times.at(-1), (now() - start) / 1000);
  }
});
