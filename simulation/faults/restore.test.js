import assert from 'node:assert/strict';
import { copyFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { eventually } from '../../e2e/support/eventually.js';
import { sqliteFile } from '../../server/db/sqlite.js';
import { sscc } from '../../server/ledger/testing/events.js';
import { runSct } from '../../server/testing/commandLine.js';
import { isPostgres } from '../../server/testing/index.js';
import { perform, shownStock } from '../support/operator.js';
import { signInAdministrator } from './support/administrator.js';
import { drained } from './support/crew.js';
import { BOUNDED, openDock } from './support/dock.js';
import { passOn } from './support/proxy.js';

/** No session outlives a restore. A phone that was offline still sends nothing else. */
async function signInAgain(phone, credentials) {
  const { online, intercept } = phone;
  phone.online = true;
  phone.intercept = (config, send) =>
    config.url === '/login' ? send(config) : Promise.reject(new Error('cut'));
  await phone.session.signIn(credentials);
  Object.assign(phone, { online, intercept });
}

/** Two phones that have synced some work, and a backup taken then. */
async function backedUpDock(t, beforeBackup) {
  const dock = await openDock(t);
  const { deployment, server, proxy, crew } = dock;
  const { dataDir } = deployment.store;
  const backup = join(dataDir, 'backup');
  while (crew.phones.length < 2) {
    await crew.receive(await crew.enrol(proxy.url), 5);
  }
  await beforeBackup?.(crew);
  await crew.assertSettles();
  assert.equal((await runSct(deployment.store, 'backup', backup)).status, 0);

  async function restore() {
    await server.kill();
    for (const name of await readdir(dataDir)) {
      if (name !== 'backup') {
        await rm(join(dataDir, name));
      }
    }
    await copyFile(backup, sqliteFile(dataDir));
    proxy.target = (await deployment.serve()).url;
    for (const phone of crew.phones) {
      await signInAgain(phone, await deployment.enrolment());
    }
  }
  return { ...dock, restore };
}

const skip = isPostgres && 'PostgreSQL is backed up with its own tools';

describe(
  'the server is restored from an older backup',
  { skip, concurrency: true },
  () => {
    test('phones send again what it has lost', BOUNDED, async t => {
      const { crew, restore } = await backedUpDock(t);
      const [early, late] = crew.phones;
      for (const phone of [early, late, early, late, early, late]) {
        await crew.work(phone);
      }
      await crew.assertSettles();
      late.setOnline(false);
      await crew.work(late);
      await restore();

      // By the time this phone returns, the versions that it knew are in use again.
      for (let done = 0; done < 6; done += 1) {
        await crew.work(early);
      }
      await drained(early);
      late.setOnline(true);
      await crew.assertSettles();
    });

    test('also an event that no pull has shown them yet', BOUNDED, async t => {
      const { crew, proxy, restore } = await backedUpDock(t);
      const [phone] = crew.phones;
      proxy.fault = exchange =>
        exchange.request.url.startsWith('/stock')
          ? exchange.response.destroy()
          : passOn(exchange);
      await crew.receive(phone, 3);
      await drained(phone);
      phone.setOnline(false);
      await crew.receive(phone, 3);
      await restore();
      proxy.fault = undefined;
      phone.setOnline(true);
      await crew.assertSettles();
    });

    test(
      'a later void and import are lost on the phones too, and can be repeated',
      BOUNDED,
      async t => {
        const { deployment, proxy, crew, restore } = await backedUpDock(t);
        const [phone] = crew.phones;
        const administrator = await signInAdministrator(
          t,
          deployment,
          proxy.url,
        );
        const id = await crew.blunder(phone, administrator);
        const file = await crew.takeDelivery(phone, administrator);
        await crew.assertSettles();
        await restore();

        const [key] = crew.events.get(id);
        await eventually(async () => {
          const { status, voided } = await phone.events.detail(id);
          const { state } = await phone.stock.lookUp(key);
          assert.deepEqual(
            [status, Boolean(voided), state],
            ['synced', false, 'destroyed'],
          );
        });
        const again = await signInAdministrator(t, deployment, proxy.url);
        await again.voidEvent(id);
        await again.importFile(file);
        await crew.assertSettles();
      },
    );

    test('also an inventory, which changes no stock', BOUNDED, async t => {
      const { crew, restore } = await backedUpDock(t);
      const [keys] = crew.events.values();
      const { id } = await perform(crew.phones[0], 'inventory', keys);
      crew.events.set(id, keys);
      await crew.assertSettles();
      await restore();
      await crew.assertSettles();
    });

    test(
      "also one that is impossible until another phone's is back",
      BOUNDED,
      async t => {
        const [outer, inner] = [sscc(9001), sscc(9002)];
        const record = async ({ events }, phone, op, parent, child) =>
          events.set((await perform(phone, op, [parent, child])).id, [child]);
        const { crew, restore } = await backedUpDock(t, async each => {
          const [phone] = each.phones;
          const { id } = await perform(phone, 'receipt', [outer, inner]);
          each.noteReceipt(id, [outer, inner]);
          await record(each, phone, 'aggregation', outer, inner);
        });
        const [unpacker, packer] = crew.phones;
        await record(crew, unpacker, 'disaggregation', outer, inner);
        await crew.assertSettles();
        await record(crew, packer, 'aggregation', inner, outer);
        await crew.assertSettles();

        unpacker.setOnline(false);
        await restore();
        await packer.sync.sync();
        await packer.sync.sync();
        const { pendingCount, failedCount } = packer.events;
        assert.deepEqual([pendingCount, failedCount], [0, 0]);

        unpacker.setOnline(true);
        await crew.assertSettles();
        for (const phone of crew.phones) {
          await phone.sync.sync();
          assert.equal((await shownStock(phone)).get(outer).parentKey, inner);
        }
      },
    );
  },
);
