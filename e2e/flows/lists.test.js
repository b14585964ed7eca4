import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkDigit } from '../../core/index.js';
import { PRODUCTS } from '../../server/demo/sample.js';
import { openConsole } from '../console/support/console.js';
import { item, openCompany, say, WAREHOUSE } from '../support/index.js';

const CUSTOMER = 'Farmacia Peña';

test('a new customer’s order is picked in two parts and closed short', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const office = await openConsole(company.server.url);
  t.after(office.close);
  await office.signIn(company.server.demo.admin);
  await office.open('Partners');
  await office.act('Add partner', {
    Name: CUSTOMER,
    GLN: '4012345000009',
    Country: 'Spain',
  });
  await office.row(CUSTOMER).getByText('ES', { exact: true }).waitFor();
  await office.open('Picking lists');
  await office.act('Add list', {
    Name: 'Rush',
    Location: { label: WAREHOUSE },
    Counterpart: CUSTOMER,
    'Order number': 'PO-7',
    GTIN: PRODUCTS[0].gtin,
    Quantity: '40',
  });
  await operator.syncNow();
  await operator.phone.goOffline();

  for (const [expectedQty, answer] of [
    [40, 'remainder.follows'],
    [39, 'remainder.close'],
  ]) {
    await operator.start('shipment', { pickList: 'Rush' });
    await operator.scan(item(`R${expectedQty}`));
    await operator.sees(
      say('picking.progress', { scannedQty: 1, expectedQty }),
    );
    await operator.finish();
    await operator.sees(CUSTOMER);
    await operator.sees('PO-7');
    await operator.tap(say('review.confirm'));
    await operator.confirm(answer);
  }
  await operator.phone.goOnline();
  await operator.seesSynced();

  await office.page.getByRole('link', { name: 'Rush' }).click();
  await office
    .row(PRODUCTS[0].name)
    .filter({ hasText: /40238$/ })
    .waitFor();
  await office.row('Closed the list').getByRole('link').click();
  await office
    .row(PRODUCTS[0].name)
    .filter({ hasText: /39138$/ })
    .waitFor();
  await office.page.getByRole('link', { name: 'Rush' }).waitFor();
});

test('offline, Preparation finds a partner, offers it first next time, and refuses 2.5', async t => {
  const company = await openCompany(t);
  for (let number = 10; number < 40; number += 1) {
    const digits = `4012345000${number}`;
    await company.adminPost('/partners', {
      gln: digits + checkDigit(digits),
      name: number === 30 ? CUSTOMER : `Chemist ${number}`,
    });
  }
  const operator = await company.enrol('warehouse1');
  const { role, field, tap } = operator;
  const openChoices = async () => {
    await tap(say('op.shipment'));
    await role('button', `${say('counterpart.destGln')}:`, false).click();
  };
  await operator.syncNow();
  await operator.phone.goOffline();

  await openChoices();
  await field(say('common.search')).fill('pena farm');
  assert.equal(await role('radio').count(), 2);
  await role('radio', CUSTOMER).click();
  await tap(say('preparation.start'));
  await operator.scan(item('A1'));
  await operator.finish();
  await operator.confirm();

  await openChoices();
  await role('radio').first().getByText(CUSTOMER).click();
  await role('switch', say('preparation.showOptional')).setChecked(true);
  await role('button', `${say('event.pickList')}:`, false).click();
  await role('radio', say('picking.enter')).click();
  await role('button', `${say('picking.addProduct')}:`, false).click();
  await role('radio', PRODUCTS[0].name).click();
  const quantity = field(say('picking.quantityOf', PRODUCTS[0]));
  await quantity.fill('');
  await quantity.pressSequentially('2.5', { delay: 150 });
  await tap(say('preparation.start'));
  await operator.sees(say('preparation.incomplete'));
  assert.equal(await quantity.inputValue(), '2.5');
});
