import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCATIONS, PRODUCTS } from '../../server/demo/sample.js';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  say,
  SCREENS,
} from '../support/index.js';

const keysOf = labels => labels.map(label => label.key);

test('Stock, Look up and Events follow the server', async t => {
  const company = await openCompany(t);
  const [tote, pallet] = [1, 2].map(container);
  const lot = Array.from({ length: 120 }, (_, at) => item(`K7Q${1000 + at}`));
  const colleague = await company.colleague('warehouse2');
  await colleague('receipt', keysOf(lot), { label: () => ({ lot: 'LB42' }) });
  const at = Date.now() - 60000;
  await colleague('aggregation', [lot[0].key], { parent: tote.key, at });
  await colleague('disaggregation', [], {
    parent: tote.key,
    allChildren: true,
    at: at + 1000,
  });
  const factory = await company.colleague('factory1');
  await factory('shipment', [pallet.key], {
    to: LOCATIONS.warehouse.gln,
    label: () => ({ contentGtin: PRODUCTS[0].gtin, contentCount: 48 }),
  });
  const operator = await company.enrol('warehouse1', {
    viewport: SCREENS.small,
  });
  const search = text => operator.field(say('stock.search')).fill(text);
  async function lookUp(label) {
    await operator.goHome();
    await operator.tap(say('lookup.title'));
    await operator.pullTrigger(label);
  }

  await t.test(
    'a search gives every match, and finds the end of a serial',
    async () => {
      await operator.open('stock');
      await search('lb42');
      await operator.sees(say('stock.matches', { count: 120 }));
      await operator.seesNoFlaws();
      await (await operator.scrollTo(say('stock.showMore'))).click();
      await operator.scrollTo(say('code.serialIs', { serial: lot[55].name }));
      await search('1119');
      await operator.seesListed([lot[119]]);
    },
  );

  await t.test(
    'a pallet on its way shows its sender and what its label said',
    async () => {
      await search('');
      await operator.role('tab', say('state.inbound')).click();
      await operator.seesListed([pallet]);
      await operator.seesNoFlaws();
      await lookUp(pallet);
      await operator.sees(say('state.inbound'));
      await operator.sees(FACTORY);
      assert.match(await operator.role('list').innerText(), /48 × Saline/);
      await operator.seesNoFlaws();
    },
  );

  await t.test('an emptied case stays a case, and is empty', async () => {
    await lookUp(tote);
    await operator.sees(say('level.case'));
    await operator.sees(say('code.empty'));
    await operator.seesNoFlaws();
  });

  await t.test(
    'an event shows its total, and later who voided it and why',
    async () => {
      await colleague('aggregation', keysOf(lot), {
        parent: tote.key,
        at: Date.now(),
        label: () => ({ scannedAt: undefined }),
      });
      await operator.record('shipment', [tote], { to: DISTRIBUTION });
      await operator.seesSynced();
      await operator.open('events');
      await operator.sees(
        `${say('levelCount.case', { count: 1 })}, ${say('levelCount.item', { count: 120 })}`,
      );

      const { events } = await (await company.adminGet('/events')).json();
      const reason =
        'The driver took another tote, and this one never left the dock';
      await company.adminPost(`/events/${events[0].id}/void`, { reason });
      await operator.sees(say('event.voided'));
      await operator.seesNoFlaws();
      await operator.text(say('event.voided')).click();
      await operator.sees(reason);
      await operator.seesNoFlaws();
    },
  );
});
