import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  container,
  DISTRIBUTION,
  eventually,
  item,
  openCompany,
  say,
  SCREENS,
} from '../support/index.js';

const several = (length, make) => Array.from({ length }, (_, at) => make(at));
const keysOf = labels => labels.map(label => label.key);

const pallet = container(1);
const cases = several(40, at => container(100 + at));
const itemsIn = at => several(60, place => item(`C${at}-${100 + place}`));
const loose = several(20, at => item(`LOOSE${100 + at}`));
const HOLDS = say('code.holds', { contents: '40 cases, 2,400 items' });

test('a pallet of 2,400 items opens as a tree', async t => {
  const company = await openCompany(t);
  const send = await company.colleague('warehouse2');
  await send('receipt', keysOf(loose));
  for (const [at, { key }] of cases.entries()) {
    await send('aggregation', keysOf(itemsIn(at)), { parent: key });
  }
  await send('aggregation', keysOf(cases), { parent: pallet.key });
  const operator = await company.enrol('warehouse1', {
    viewport: SCREENS.small,
  });

  /** One tap opens the tree, and one more is back at the same place. */
  async function visitTree(whileThere) {
    const link = await operator.scrollTo(HOLDS);
    await link.hover();
    const place = await link.boundingBox();
    await link.click();
    await operator.sees(say('lookup.below'));
    await whileThere?.();
    await operator.goBack();
    await operator.text(say('lookup.below')).waitFor({ state: 'hidden' });
    await eventually(async () =>
      assert.deepEqual(await link.boundingBox(), place),
    );
  }

  async function triggerIsRefused() {
    await operator.pullTrigger(item('UNWANTED'));
    await operator.seesToast(say('scanner.notHere'));
    await operator.tap(say('common.dismiss'));
  }

  await operator.start('shipment', { to: DISTRIBUTION });

  await t.test('from a Scan row, with the camera off meanwhile', async () => {
    await operator.scan(pallet);
    await visitTree(async () => {
      assert.equal(await operator.phone.page.locator('video').count(), 0);
      await (await operator.scrollTo(cases[39].name)).click();
      await operator.scrollTo(say('code.serialIs', { serial: 'C39-159' }));
      await operator.seesNoFlaws();
    });
    await operator.scan(loose[0]);
  });

  await t.test('from far down the list, refusing a hardware scan', async () => {
    for (const label of loose.slice(1, -1)) {
      await operator.pullTrigger(label);
    }
    await operator.seesCount(loose.length);
    await visitTree(triggerIsRefused);
    await operator.pullTrigger(loose.at(-1));
    await operator.seesCount(loose.length + 1);
  });

  await t.test('from Review', async () => {
    await operator.finish();
    await visitTree(triggerIsRefused);
    await operator.confirm();
    await operator.seesSynced();
    assert.deepEqual((await company.events()).at(-1), [
      'shipment',
      loose.length + 1,
    ]);
  });

  await t.test('from Event detail', async () => {
    await operator.openEvent('shipment', 'synced');
    await visitTree();
  });
});
