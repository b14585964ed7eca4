import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACTORY, item, openCompany, say } from '../support/index.js';

test('a killed app reopens its draft whole', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const [first, second, third, fourth] = ['D1', 'D2', 'D3', 'D4'].map(serial =>
    item(serial),
  );
  await operator.start('receipt', { from: FACTORY });
  await operator.scan(first, second, third);

  await operator.restart();
  await operator.unlock();
  await operator.seesStock({});
  await operator.goHome();
  await operator.resume('receipt');
  await operator.seesListed([third, second, first]);

  await operator.scanRefused(second, say('reason.duplicate'));
  await operator.scan(fourth);
  await operator.finish();
  await operator.confirm();
  await operator.seesSynced();
  assert.deepEqual(await company.events(), [['receipt', 4]]);
});

test('a swipe removes a row, and Undo brings it back', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const [kept, swiped] = [item('KEPT'), item('SWIPED')];
  await operator.start('receipt', { from: FACTORY });
  await operator.scan(kept, swiped);

  await operator.swipeAway(swiped);
  await operator.seesListed([kept]);
  await operator.tap(say('common.undo'));
  await operator.seesListed([swiped, kept]);
});
