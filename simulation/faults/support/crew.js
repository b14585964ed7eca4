import assert from 'node:assert/strict';
import { eventually } from '../../../e2e/support/eventually.js';
import { SUPPLIER_GLN } from '../../../server/deliveries/testing/files.js';
import { item, sscc } from '../../../server/ledger/testing/events.js';
import { perform, shownStock, until } from '../../support/operator.js';
import { createPhone } from '../../support/phone.js';
import { seededRandom } from '../../support/seededRandom.js';
import { supplierPallet } from './administrator.js';
import {
  assertImportedOnce,
  assertSameItems,
  assertStoredOnce,
  keysInStock,
} from './audit.js';

export const drained = phone =>
  until(phone.app.useEvents, events => events.pendingCount === 0);

export const listEvents = phone => phone.events.list({ limit: -1 });

async function keysShown(phone) {
  const rows = Array.from((await shownStock(phone)).values());
  return rows
    .filter(row => row.state === 'inStock')
    .map(row => row.key)
    .sort();
}

/**
 * Live phones at the warehouse, and a record of what their operators were told
 * is saved, against which the server and the phones are checked.
 */
export function createCrew(t, deployment) {
  const random = seededRandom(t.name);
  const phones = [];
  const events = new Map();
  const inStock = new Set();
  // What each phone has received and can move, as `[label, ...contents]`.
  const shelves = new Map();
  const voids = new Map();
  const imports = [];
  let drawn = 0;
  t.after(() => phones.forEach(phone => phone.kill()));

  const crew = {
    random,
    phones,
    events,

    freshKeys: count => Array.from({ length: count }, () => item(drawn++)),

    async enrol(server, options) {
      const phone = createPhone({ live: true, ...options });
      await phone.launch();
      phones.push(phone);
      shelves.set(phone, []);
      return phone.enrol({ ...(await deployment.enrolment()), server });
    },

    noteReceipt(id, keys) {
      events.set(id, keys);
      keys.forEach(key => inStock.add(key));
    },

    async receive(phone, count) {
      const keys = crew.freshKeys(count);
      crew.noteReceipt((await perform(phone, 'receipt', keys)).id, keys);
      shelves.get(phone).push({ keys });
    },

    /** One event: a receipt, which is later packed and then shipped by its label. */
    async work(phone, maxCodes = 20) {
      const shelf = shelves.get(phone);
      const goods = random.next() < 0.6 && shelf.pop();
      if (!goods) {
        await crew.receive(phone, 1 + Math.floor(random.next() * maxCodes));
      } else if (goods.parent) {
        const { id } = await perform(phone, 'shipment', [goods.parent]);
        events.set(id, [goods.parent]);
        [goods.parent, ...goods.keys].forEach(key => inStock.delete(key));
      } else {
        const parent = sscc(drawn++);
        const scans = [parent, ...goods.keys];
        events.set((await perform(phone, 'aggregation', scans)).id, goods.keys);
        inStock.add(parent);
        shelf.push({ ...goods, parent });
      }
    },

    /** Receives goods and destroys them by mistake. `administrator` will void that. */
    async blunder(phone, administrator) {
      await crew.receive(phone, 5);
      const { keys } = shelves.get(phone).pop();
      const { id } = await perform(phone, 'destruction', keys);
      events.set(id, keys);
      voids.set(id, administrator.voidEvent(id));
      return id;
    },

    /** Receives a pallet by its label, while `administrator` imports what it holds. */
    async takeDelivery(phone, administrator, count = 300) {
      const { pallet, units, file } = supplierPallet(drawn++, count);
      imports.push(administrator.importFile(file));
      const { id } = await perform(phone, 'receipt', [pallet], {
        to: SUPPLIER_GLN,
      });
      crew.noteReceipt(id, [pallet]);
      units.forEach(key => inStock.add(key));
      return file;
    },

    officeWorkDone: () => Promise.all([...voids.values(), ...imports]),

    /** Touches no phone: each must send its queue and catch up by itself. */
    async assertSettles() {
      const expected = Array.from(inStock).sort();
      await Promise.all(phones.map(drained));
      await crew.officeWorkDone();
      await eventually(async () => {
        const listed = (await Promise.all(phones.map(listEvents))).flat();
        assert.deepEqual(
          listed.map(({ id, status, error }) => [id, status, error]).sort(),
          Array.from(events.keys(), id => [id, 'synced', null]).sort(),
        );
        assertSameItems(
          listed.filter(event => event.voided).map(event => event.id),
          Array.from(voids.keys()),
        );
        await deployment.inspect(async app => {
          await assertStoredOnce(app, events);
          await assertImportedOnce(app, imports.length);
          assert.deepEqual(await keysInStock(app), expected);
        });
        for (const phone of phones) {
          assert.deepEqual(await keysShown(phone), expected);
        }
      });
    },
  };
  return crew;
}
