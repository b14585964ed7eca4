import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRODUCTS } from '../../server/demo/sample.js';
import { DISTRIBUTION, item, openCompany, say } from '../support/index.js';

test('a phone follows the server', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const send = await company.colleague('warehouse2');
  const { phone } = operator;
  const saline = [1, 2, 3, 4, 5].map(n => item(`K7Q${n}`));
  const gloves = item('B7', PRODUCTS[1].gtin);
  const seesInStock = count =>
    operator.button(`${say('state.inStock')}: ${count}`).waitFor();

  await t.test("another phone's receipt appears with no tap", async () => {
    await send(
      'receipt',
      saline.map(label => label.key),
    );
    await seesInStock(5);
  });

  await t.test('the socket comes back after the server does', async () => {
    await company.server.stop('SIGKILL');
    await company.server.start();
    await send('receipt', [gloves.key]);
    await seesInStock(6);
  });

  await t.test(
    'Stock is grouped by product, and finds a misspelt name or the start of a serial',
    async () => {
      await operator.open('stock');
      await operator.sees(PRODUCTS[0].name);
      await operator.sees(PRODUCTS[1].name);
      const search = operator.field(say('stock.search'));
      await search.fill('nitril glovs');
      await operator.seesListed([gloves]);
      await search.fill('K7');
      await operator.seesListed(saline);
    },
  );

  await t.test(
    'Home has a tile for each enabled operation and no other',
    async () => {
      await operator.goHome();
      await company.server.setConfig('enabledOps', 'receipt,shipment');
      await operator.button(say('op.destruction')).waitFor({ state: 'hidden' });
      assert.ok(await operator.button(say('op.shipment')).isVisible());
    },
  );

  await t.test(
    'an exact pick opens Review when the config says so',
    async () => {
      await company.server.setConfig('autoNextOnComplete', true);
      await operator.start('shipment', {
        to: DISTRIBUTION,
        pickList: 'Order 2001',
      });
      await operator.type(...saline.slice(1));
      await operator.holdUp(saline[0]);
      await operator.sees(say('review.title'));
      await phone.camera.clear();
      await operator.confirm();
    },
  );

  await t.test(
    'a server that never answers leaves the cached copy in use',
    async () => {
      await phone.context.route(
        /\/(config|locations|picklists|stock)\b/,
        () => {},
      );
      await operator.start('shipment', { to: DISTRIBUTION });
      await operator.type(gloves);
      await operator.seesListed([gloves]);
    },
  );
});
