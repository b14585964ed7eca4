import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCATIONS, PRODUCTS } from '../../server/demo/sample.js';
import { sized } from '../../simulation/faults/support/size.js';
import { seededRandom } from '../../simulation/support/seededRandom.js';
import { FACTORY, item, openCompany, say } from '../support/index.js';
import { stopAfter } from './support/fuse.js';

// Each round takes one receipt through a kill in each stage.
const ROUNDS = sized(1, 14);
const LABELS = 3;

// A little over what each stage takes.
const STEPS = { scanning: 7, confirm: 7, sync: 14 };

test(`the page is killed ${3 * ROUNDS} times while scanning, confirming and syncing`, async t => {
  const random = seededRandom('page kills');
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { phone } = operator;
  const outcomes = new Map();
  const note = what => outcomes.set(what, (outcomes.get(what) ?? 0) + 1);

  /** Gives what `look` saw last, unless the kill came too soon for a look. */
  async function killDuring(stage, action, look) {
    await stopAfter(
      phone,
      1 + Math.floor(random.next() * STEPS[stage]),
      action,
    );
    const seen = random.next() < 0.5 ? await look() : undefined;
    await phone.kill();
    return seen;
  }

  async function reopen() {
    await phone.open();
    await operator.unlock();
  }

  async function scanThroughKill(labels) {
    await operator.start('receipt', { from: FACTORY });
    async function enterAll() {
      for (const { printed } of labels) {
        await operator.manualField().fill(printed);
        await operator.manualField().press('Enter');
      }
    }
    const shown = await killDuring('scanning', enterAll, operator.count);
    await reopen();
    await operator.resume('receipt');
    const kept = await operator.count();
    assert.ok(kept >= (shown ?? 0), `${shown} were shown, and ${kept} kept`);
    await operator.seesListed(labels.slice(0, kept).reverse());
    note(`scanning, with ${kept < LABELS ? 'some' : 'all'} scans stored`);
    await operator.type(...labels.slice(kept));
  }

  async function confirmThroughKill() {
    await operator.finish();
    const confirm = operator.button(say('review.confirm'));
    await confirm.click({ trial: true });
    const wasHome = await killDuring(
      'confirm',
      () => confirm.click(),
      () => operator.button(say('lookup.title')).isVisible(),
    );
    await reopen();
    const isDraft = await operator
      .button(`${say('home.pending')}: 0`)
      .isVisible();
    note(`Confirm, ${isDraft ? 'before' : 'after'} its write`);
    if (isDraft) {
      assert.ok(!wasHome, 'an event that was confirmed is a draft again');
      await operator.resume('receipt');
      await operator.seesCount(LABELS);
      await operator.finish();
      await operator.confirm();
    }
    await operator.seesPending(1);
  }

  async function syncThroughKill(round) {
    await killDuring('sync', phone.goOnline, () => {});
    const hasArrived = (await company.events()).length > round;
    note(`sync, ${hasArrived ? 'after' : 'before'} the server had the event`);
    await reopen();
    await operator.seesSynced();
  }

  const received = [];
  for (let round = 0; round < ROUNDS; round += 1) {
    const labels = Array.from({ length: LABELS }, (_, at) =>
      item(`K${round}-${at}`),
    );
    received.push(...labels);
    await phone.goOffline();
    await scanThroughKill(labels);
    await confirmThroughKill();
    await syncThroughKill(round);
  }

  assert.deepEqual(
    await company.events(),
    Array(ROUNDS).fill(['receipt', LABELS]),
  );
  const { gln } = LOCATIONS.warehouse;
  const stock = await (await company.adminGet(`/stock?siteGln=${gln}`)).json();
  const keysOf = list => list.map(({ key }) => key).sort();
  assert.deepEqual(keysOf(stock.entries), keysOf(received));
  await operator.open('stock');
  await operator
    .role('listitem')
    .filter({ hasText: PRODUCTS[0].name })
    .getByText(new RegExp(`^${received.length}\\b`))
    .waitFor();
  Array.from(outcomes)
    .sort()
    .forEach(([what, count]) => t.diagnostic(`${count} in ${what}`));
});
