import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../simulation/support/seededRandom.js';
import { FACTORY, item, openCompany, say } from '../support/index.js';

const ROUNDS = Number(process.env.PAGE_KILLS ?? 2);

test('a page killed while scanning, confirming or syncing loses and doubles nothing', async t => {
  const random = seededRandom('page kills');
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const killSoon = async () => {
    await sleep(random.next() * 80);
    await operator.restart();
    await operator.unlock();
    await operator.button(say('lookup.title')).waitFor();
  };
  const expected = [];

  for (let round = 0; round < ROUNDS; round += 1) {
    await operator.start('receipt', { from: FACTORY });
    await operator.type(item(`A${round}`), item(`B${round}`));
    await operator.manualField().fill(item(`C${round}`).printed);
    await operator.manualField().press('Enter');
    await killSoon();

    await operator.resume('receipt');
    // The third scan may or may not have been stored; it was never signalled.
    const count = await operator.count();
    assert.ok(count === 2 || count === 3, `${count} rows`);
    expected.push(['receipt', count]);
    await operator.finish();
    await operator.confirm();
    await killSoon();
  }
  await operator.seesSynced();
  assert.deepEqual(await company.events(), expected);
});
