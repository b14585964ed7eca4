// Usage: npm run build && node e2e/screenshots.js
// Takes the pictures in the README and the operator's guide.
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PRODUCTS } from '../server/demo/sample.js';
import {
  container,
  FACTORY,
  item,
  misprinted,
  openCompany,
  say,
} from './support/index.js';

const VIEWPORT = { width: 360, height: 720 };
// Time for a label to be read, and for its verdict to show.
const SETTLE_MS = 900;

const pathOf = name =>
  fileURLToPath(new URL(`../docs/images/${name}.png`, import.meta.url));
const keysOf = labels => labels.map(label => label.key);

const pallet = container(1);
const cases = [2, 3, 4].map(container);
const itemsIn = at => ['A', 'B'].map(letter => item(`T5W${at}${letter}`));
const loose = ['K7Q2M7', 'K7Q2M8', 'K7Q2M9'].map(serial => item(serial));
const gloves = item('G41X07', PRODUCTS[1].gtin);
const destroyed = item('D90R11');

test('screenshots', async t => {
  const company = await openCompany(t);
  const send = await company.colleague('warehouse2');
  for (const [at, { key }] of cases.entries()) {
    await send('aggregation', keysOf(itemsIn(at)), { parent: key });
  }
  await send('aggregation', keysOf(cases), { parent: pallet.key });

  const operator = await company.install({ viewport: VIEWPORT });
  const { phone } = operator;
  const dismissToast = () => operator.tap(say('common.dismiss'));
  async function shoot(name) {
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.screenshot({ path: pathOf(name) });
  }
  async function shootScanOf(label, name) {
    await operator.holdUp(label);
    await shoot(name);
    await phone.camera.clear();
  }

  await operator.enrol(company.account('warehouse1'));
  await operator.syncNow();
  await dismissToast();
  await shoot('home');

  await operator.start('receipt', { from: FACTORY });
  await operator.scan(gloves, loose[0], loose[1]);
  await shootScanOf(loose[2], 'scan');
  await shootScanOf(misprinted(container(5)), 'refused');
  await operator.finish();
  await operator.confirm();

  await operator.start('aggregation');
  await operator.scan(container(5), loose[0]);
  await shootScanOf(loose[1], 'pack');
  await operator.finish();
  await operator.confirm();

  await operator.start('disaggregation');
  await operator.scan(pallet);
  await shootScanOf(cases[0], 'unpack');
  await operator.role('button', pallet.name, false).click();
  await operator.role('button', cases[0].name, false).click();
  await shoot('contents');

  await operator.start('shipment', { pickList: 'Order 2002' });
  await shootScanOf(gloves, 'pick');
  await operator.scan(item('N0T1N5', PRODUCTS[2].gtin));
  await operator.finish();
  await shoot('review');

  await phone.goOffline();
  await send('destruction', [destroyed.key]);
  await operator.record('receipt', [destroyed], { from: FACTORY });
  await dismissToast();
  await phone.goOnline();
  await operator.openEvent('receipt', 'failed');
  await shoot('failed');
});
