import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { signInAdministrator } from './support/administrator.js';
import { storedEvents, voidedEvents } from './support/audit.js';
import { listEvents } from './support/crew.js';
import { BOUNDED, openDock } from './support/dock.js';
import { sized } from './support/size.js';

const KILLS = sized(3, 100);
const PHONES = 3;

test(
  `the server is killed ${KILLS} times during uploads, imports and voids`,
  BOUNDED,
  async t => {
    const { deployment, proxy, crew, ...first } = await openDock(t);
    const { phones, random } = crew;
    while (phones.length < PHONES) {
      await crew.enrol(proxy.url);
    }
    const administrator = await signInAdministrator(t, deployment, proxy.url);
    let { server } = first;
    let kills = 0;
    let unacknowledged = 0;

    while (kills < KILLS) {
      // The server is up so briefly that imports and voids would only pile up.
      proxy.target = server.url;
      phones.forEach(phone => phone.sync.sync());
      await crew.officeWorkDone();
      proxy.target = undefined;
      for (const phone of [...phones, ...phones]) {
        await crew.work(phone, 200);
      }
      await crew.blunder(random.pick(phones), administrator);
      await crew.takeDelivery(random.pick(phones), administrator);
      proxy.target = server.url;
      phones.forEach(phone => phone.sync.sync());
      await once(proxy, 'upload');
      await sleep(random.next() * 150);
      if (proxy.uploads === 0) {
        continue;
      }
      await server.kill();
      kills += 1;
      proxy.target = undefined;
      server = await deployment.serve();

      // Checked before any phone can reach the server and send an event again.
      const stored = new Map(await deployment.inspect(storedEvents));
      const listed = (await Promise.all(phones.map(listEvents))).flat();
      for (const { id, status } of listed) {
        if (status === 'synced' || stored.has(id)) {
          assert.deepEqual(stored.get(id), crew.events.get(id));
          unacknowledged += status !== 'synced';
        }
      }
      const voided = await deployment.inspect(voidedEvents);
      administrator.acknowledged.forEach(id => assert.ok(voided.includes(id)));
    }

    proxy.target = server.url;
    await crew.assertSettles();
    t.diagnostic(
      `${crew.events.size} events; ${unacknowledged} times one was stored and its reply lost`,
    );
  },
);
