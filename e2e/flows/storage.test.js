import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACTORY, item, openCompany, say } from '../support/index.js';

test('failing storage is named, and loses nothing', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { storage } = operator.phone;
  const [first, second] = [item('F1'), item('F2')];

  await t.test('a scan that cannot be written is refused', async () => {
    await operator.start('receipt', { from: FACTORY });
    await operator.scan(first);
    await storage.fail('unwritable');
    await operator.scanRefused(second, say('reason.not_stored'));
    await operator.seesListed([first]);
  });

  await t.test('Confirm can be tapped again', async () => {
    await operator.finish();
    await operator.tap(say('review.confirm'));
    await operator.seesToast(say('error.storage'));
    await storage.mend();
    await operator.confirm();
    await operator.seesSynced();
    assert.deepEqual(await company.events(), [['receipt', 1]]);
  });

  await t.test('a list shows that it is loading', async () => {
    await storage.fail('stalled');
    await operator.open('stock');
    await operator.sees(say('common.loading'));
    await storage.mend();
    await operator.seesListed([first]);
  });

  await t.test('a list that cannot be read offers another try', async () => {
    await storage.fail('unreadable');
    await operator.open('events');
    await operator.sees(say('common.loadFailed'));
    await storage.mend();
    await operator.tap(say('common.tryAgain'));
    await operator.eventCards('receipt', 'synced').waitFor();
  });
});
