import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  container,
  FACTORY,
  item,
  misprinted,
  openCompany,
  say,
} from '../support/index.js';

test('with manual entry off, a hardware scanner gets codes in and typing does not', async t => {
  const company = await openCompany(t, { manualEntryAllowed: false });
  const operator = await company.enrol('warehouse1');
  const labels = Array.from({ length: 12 }, (_, index) => item(`H${index}`));
  await operator.start('receipt', { from: FACTORY });

  await operator.typeOnKeyboard(container(1));
  await operator.seesToast(say('reason.manual_off'));
  assert.equal(await operator.count(), 0);

  for (const label of labels) {
    await operator.pullTrigger(label);
  }
  await operator.seesCount(labels.length);
  await operator.pullTrigger(labels.at(-1));
  await operator.seesToast(say('reason.duplicate'));
  await operator.finish();
  await operator.confirm();
  await operator.pullTrigger(item('AT-HOME'));
  await operator.seesToast(say('home.notScanning'));
  await operator.seesSynced();
  assert.deepEqual(await company.events(), [['receipt', labels.length]]);
});

test('a hardware scan on Preparation is refused, and the form still takes typing', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  await operator.start('receipt', { from: FACTORY });
  await operator.goBack();

  const docNumber = operator.field(say('event.docNumber'));
  const proposed = await docNumber.inputValue();
  await operator.pullTrigger(item('EARLY'));
  await operator.seesToast(say('preparation.notScanning'));
  assert.equal(await docNumber.inputValue(), proposed);

  await docNumber.clear();
  await docNumber.pressSequentially('ASN-77', { delay: 150 });
  assert.equal(await docNumber.inputValue(), 'ASN-77');

  await operator.tap(say('preparation.start'));
  await operator.pullTrigger(item('EARLY'));
  await operator.seesListed([item('EARLY')]);
});

test('a hardware scan searches Stock and Events, and is refused on an event and in Settings', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const [wanted, other] = [item('WANTED'), item('OTHER')];
  await operator.start('receipt', { from: FACTORY });
  await operator.pullTrigger(wanted);
  await operator.pullTrigger(other);
  await operator.seesCount(2);
  await operator.finish();
  await operator.confirm();
  await operator.seesSynced();

  await operator.open('stock');
  await operator.pullTrigger(wanted);
  await operator.seesListed([wanted]);
  const search = operator.field(say('stock.search'));
  await search.clear();
  await search.pressSequentially('OTH', { delay: 150 });
  await operator.seesListed([other]);

  await operator.open('events');
  const receipts = operator.eventCards('receipt', 'synced');
  await receipts.waitFor();
  await operator.pullTrigger(item('NEVER'));
  await receipts.waitFor({ state: 'hidden' });
  await operator.pullTrigger(wanted);
  await receipts.click();
  await operator.seesListed([other, wanted]);
  await operator.pullTrigger(wanted);
  await operator.seesToast(say('scanner.notHere'));

  await operator.open('settings');
  await operator.tap(say('settings.signOut'));
  await operator.pullTrigger(wanted);
  await operator.seesToast(say('scanner.notHere'));
  assert.ok(await operator.text(say('settings.signOutTitle')).isVisible());
});

test('a denied camera leaves typing or an explanation, and works once it is granted', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { camera } = operator.phone;
  await camera.deny();

  await operator.start('receipt', { from: FACTORY });
  await operator.sees(say('scanner.denied'));
  await operator.button(say('scanner.openSettings')).waitFor();
  await operator.type(item('TYPED1'));

  await company.server.setConfig('manualEntryAllowed', false);
  await operator.start('receipt', { from: FACTORY });
  await operator.sees(say('scanner.blocked'));
  assert.equal(await operator.manualField().count(), 0);

  await camera.allow();
  await operator.scan(item('SEEN1'));
  await operator.seesListed([item('SEEN1')]);
});

test('the camera refuses a label with a wrong check digit, and goes on scanning', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const pallet = container(1);

  await operator.start('receipt', { from: FACTORY });
  await operator.scanRefused(misprinted(pallet), say('reason.check_digit'));
  assert.equal(await operator.count(), 0);
  await operator.scan(pallet);
  await operator.seesListed([pallet]);
});
