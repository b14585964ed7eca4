import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  say,
} from '../support/index.js';

test("a phone's first day", async t => {
  const company = await openCompany(t);
  const account = company.account('warehouse1');
  const operator = await company.install();
  const { phone } = operator;
  const items = [item('K7Q2M9'), item('000417'), item('t5/W8')];
  const pallet = container(1);

  await t.test(
    'check 1: an expired invitation is refused on Enrolment',
    async () => {
      const invitationCode = company.server.demo.expiredInvitationCode;
      await operator.submitEnrolment({ ...account, invitationCode });
      await operator.sees('Invitation expired');
      await operator.sees(say('enrolment.title'));
    },
  );

  await t.test('check 2: after enrolment the Event list is empty', async () => {
    await operator.enrol(account);
    await operator.open('events');
    await operator.sees('No events yet');
  });

  await t.test(
    'check 3: an offline receipt by camera is pending and in stock',
    async () => {
      await phone.goOffline();
      await operator.record('receipt', items, { from: FACTORY });
      await operator.seesPending(1);
      await operator.openEvent('receipt', 'pending');
      await operator.seesListed([...items].reverse());
      await operator.seesStock({ inStock: items });
      assert.deepEqual(await company.events(), []);
    },
  );

  await t.test('check 4: going online syncs it within 30 seconds', async () => {
    await operator.open('events');
    await operator.eventCards('receipt', 'pending').waitFor();
    await phone.goOnline();
    await operator.eventCards('receipt', 'synced').waitFor({ timeout: 30000 });
    await operator.seesPending(0);
    assert.deepEqual(await company.events(), [['receipt', 3]]);
  });

  await t.test(
    'a pallet shipped by its GS1-128 label outlasts a reload with no server',
    async () => {
      await operator.record('receipt', [pallet], { from: FACTORY });
      await operator.seesSynced();
      await company.server.stop();
      await operator.record('shipment', [pallet], { to: DISTRIBUTION });

      await phone.reload();
      await operator.unlock();
      await operator.seesPending(1);
      await operator.seesStock({ inStock: items, shipped: [pallet] });

      await company.server.start();
      await operator.seesSynced();
      assert.deepEqual(await company.events(), [
        ['receipt', 3],
        ['receipt', 1],
        ['shipment', 1],
      ]);
    },
  );
});
