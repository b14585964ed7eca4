import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../support/operator.js';
import { signInAdministrator } from './support/administrator.js';
import { drained } from './support/crew.js';
import { BOUNDED, openDock } from './support/dock.js';
import { NETWORK_FAULTS, noReply } from './support/networkFaults.js';
import { passOn, startProxy } from './support/proxy.js';
import { sized } from './support/size.js';

const EVERY_FAULT = { ...NETWORK_FAULTS, 'no reply ever comes': noReply };
const HOUR_MS = 60 * 60 * 1000;

/** Spoils the first request to each of `paths`. Resolves once all were met. */
const spoilOnce = (proxy, fault, paths) =>
  new Promise(resolve => {
    const waiting = new Set(paths);
    proxy.fault = async exchange => {
      const isHit = waiting.delete(exchange.request.url.split('?')[0]);
      await (isHit ? fault : passOn)(exchange);
      if (waiting.size === 0) {
        resolve();
      }
    };
  });

test('each fault on its own', { ...BOUNDED, concurrency: true }, async t => {
  const { server, crew } = await openDock(t);
  await Promise.all(
    Object.entries(EVERY_FAULT).map(([name, fault]) =>
      t.test(name, async () => {
        const proxy = await startProxy(t, server.url);
        const phone = await crew.enrol(proxy.url);
        phone.setOnline(false);
        await crew.work(phone);
        await crew.work(phone);
        // A phone whose token seems expired refreshes it first.
        const paths =
          fault === noReply ? ['/events'] : ['/refresh', '/events', '/stock'];
        // Both of its clocks gain an hour, so that it notices no jump.
        Object.assign(phone, { skew: HOUR_MS, slept: -HOUR_MS });
        const spoiled = spoilOnce(proxy, fault, paths);
        phone.setOnline(true);
        await spoiled;
        await drained(phone);
        await until(phone.app.useSync, sync => sync.online);
        assert.equal(phone.events.failedCount, 0);
        assert.equal(phone.session.phase, 'ready');
      }),
    ),
  );
  await crew.assertSettles();
});

test('a third of all requests meet some fault', BOUNDED, async t => {
  const { deployment, proxy, crew } = await openDock(t);
  const administrator = await signInAdministrator(t, deployment, proxy.url);
  const phones = await Promise.all([0, 1, 2].map(() => crew.enrol(proxy.url)));
  const faults = Object.entries(sized(NETWORK_FAULTS, EVERY_FAULT))
    .filter(([name]) => sized(!name.includes('slow'), true))
    .map(([, fault]) => fault);
  let met = 0;
  proxy.fault = exchange => {
    const isHit = crew.random.next() < 1 / 3;
    met += isHit;
    return (isHit ? crew.random.pick(faults) : passOn)(exchange);
  };
  await Promise.all(
    phones.map(async phone => {
      await crew.blunder(phone, administrator);
      await crew.takeDelivery(phone, administrator);
      for (let done = 0; done < sized(3, 40); done += 1) {
        await crew.work(phone);
      }
    }),
  );
  proxy.fault = undefined;
  await crew.assertSettles();
  t.diagnostic(`${crew.events.size} events through ${met} faults`);
});
