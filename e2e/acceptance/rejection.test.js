import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACTORY, item, openCompany, say } from '../support/index.js';

test('check 11: a rejected event fails, and editing and Retry make it pending', async t => {
  const company = await openCompany(t);
  const receiver = await company.enrol('warehouse1');
  const destroyer = await company.enrol('warehouse2');
  const [sound, ruined] = [item('SOUND1'), item('RUINED1')];

  await receiver.phone.goOffline();
  await destroyer.record('receipt', [ruined], { from: FACTORY });
  await destroyer.record('destruction', [ruined]);
  await destroyer.seesSynced();
  await receiver.record('receipt', [sound, ruined], { from: FACTORY });
  await receiver.seesPending(1);

  const rejection = receiver.phone.page.waitForResponse(
    reply => reply.status() === 422,
  );
  await receiver.phone.goOnline();
  const { error } = await (await rejection).json();
  assert.match(error, /RUINED1.*destroyed/);
  await receiver.tap(`${say('home.failed')}: 1`);
  await receiver.eventCards('receipt', 'failed').click();
  await receiver.sees(say('rejection.code_destroyed'));
  await receiver.sees(error);

  // Offline, it stays pending for long enough to be seen.
  await receiver.phone.goOffline();
  await receiver.tap(say('event.edit'));
  await receiver.tap(say('scan.removeRejected', { count: 1 }));
  await receiver.sees(say('scan.rejectedGone'));
  await receiver.seesCount(1);
  await receiver.finish();
  await receiver.retry();
  await receiver.seesToast(say('review.saved'));
  await receiver.seesPending(1);
  await receiver.openEvent('receipt', 'pending');
  await receiver.seesListed([sound]);

  await receiver.phone.goOnline();
  await receiver.seesSynced();
  await receiver.seesStock({ inStock: [sound], destroyed: [ruined] });
  assert.deepEqual(await company.events(), [
    ['receipt', 1],
    ['destruction', 1],
    ['receipt', 1],
  ]);
});
