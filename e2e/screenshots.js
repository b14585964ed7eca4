// Usage: npm run build && node e2e/screenshots.js
// Takes the pictures in the README and the operator's guide.
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { supplierGtin } from '../server/deliveries/testing/files.js';
import { PARTNERS, PRODUCTS } from '../server/demo/sample.js';
import {
  BATCH,
  DESPATCH,
  importTwoPallets,
  PALLETS,
} from './support/delivery.js';
import {
  container,
  FACTORY,
  item,
  misprinted,
  openCompany,
  say,
} from './support/index.js';
import { logisticLabel } from './support/pictures.js';

const VIEWPORT = { width: 360, height: 720 };
// Time for a screen to load, and for a scan's flash to fade.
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
  async function shootScanOf(label, name, refusal) {
    const before = await operator.count();
    await operator.holdUp(label);
    await (refusal
      ? operator.seesToast(refusal)
      : operator.seesCount(before + 1));
    await shoot(name);
    await phone.camera.clear();
  }

  await company.adminPost('/products', {
    gtin: supplierGtin(),
    name: 'Hand sanitiser 250 ml',
  });
  await importTwoPallets(company);
  await shoot('enrol');
  await operator.enrol(company.account('warehouse1'));
  await operator.syncNow();
  await dismissToast();
  await shoot('home');

  await operator.start('receipt', { from: FACTORY });
  await operator.scan(gloves, loose[0], loose[1]);
  await shootScanOf(loose[2], 'scan');
  await shootScanOf(
    misprinted(container(5)),
    'refused',
    say('reason.check_digit'),
  );
  await operator.finish();
  await operator.confirm();

  await operator.tap(say('delivery.find'));
  await shoot('deliveries');
  await operator.role('button', DESPATCH.despatch, false).click();
  await shootScanOf(PALLETS[0], 'receive');
  await operator.finish();
  await operator.scrollTo(say('delivery.partMissing'));
  await operator.tap(say('delivery.partMissing'));
  await operator.tick(PALLETS[0].cases[1]);
  await shoot('missing');
  await operator.tap(say('common.cancel'));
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

  const customer = PARTNERS.customer.name;
  const [box] = PALLETS[0].cases;
  await operator.record('shipment', [box], { to: customer });
  await operator.start('return', { from: customer, reason: 'damaged' });
  await operator.scan(box);
  await operator.finish();
  await shoot('return');
  await operator.confirm();

  await operator.start('destruction');
  await operator.scan(box);
  await operator.finish();
  await shoot('destroy');
  await operator.confirm();
  await operator.seesSynced();
  const { events } = await (await company.adminGet('/events')).json();
  await company.adminPost(`/events/${events[0].id}/void`, {
    reason: 'The wrong case was scanned',
  });
  await operator.open('events');
  await operator.text(say('event.voided')).click();
  await shoot('voided');

  await operator.open('stock');
  await shoot('stock');

  await operator.tap(say('op.inventory'));
  await operator.choose(say('count.label'), say('count.named'));
  await operator.field(say('count.name')).fill('Aisle 7');
  await operator.choose(say('count.covers'), PRODUCTS[0].name);
  await shoot('count');
  await operator.tap(say('preparation.start'));
  await operator.scan(pallet, container(5));
  await operator.finish();
  await shoot('counted');

  await operator.start('receipt', { from: FACTORY });
  await operator.tap(say('scanner.enlarge'));
  await phone.camera.showAll([logisticLabel(container(6))]);
  await operator.seesCount(1);
  await shoot('label');
  await phone.camera.clear();
  await operator.tap(say('scanner.shrink'));
  await operator.pullTrigger({ elementString: `${item('AB12345').key}10LB42` });
  await shoot('question');
  await operator.tap(say('common.cancel'));

  await company.adminPost('/holds', {
    gtin: supplierGtin(),
    lot: BATCH.lot,
    reason: 'Leaking caps',
  });
  await operator.start('shipment', { to: customer });
  await shootScanOf(PALLETS[0], 'hold', BATCH.lot);
  await dismissToast();

  await operator.open('settings');
  await shoot('settings');
  await operator.tap(say('scannerTest.title'));
  await operator.pullTrigger({ elementString: ']d291Yz-Qa/920123456789' });
  await shoot('scanner-test');

  await phone.goOffline();
  await send('destruction', [destroyed.key]);
  await operator.record('receipt', [destroyed], { from: FACTORY });
  await dismissToast();
  await phone.goOnline();
  await operator.openEvent('receipt', 'failed');
  await shoot('failed');
});
