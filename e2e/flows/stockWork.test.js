import { test } from 'node:test';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  say,
} from '../support/index.js';

test('an inventory reports missing and extra codes, and changes no stock', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const [packed, missing, extra] = ['PACKED', 'MISSING', 'EXTRA'].map(serial =>
    item(serial),
  );
  const box = container(1);
  const totals = say('report.totals', {
    expected: 3,
    missingCount: 1,
    extraCount: 1,
  });
  await operator.record('receipt', [packed, missing], { from: FACTORY });
  await operator.record('aggregation', [box, packed]);

  await operator.open('stock');
  await operator.tap(say('op.inventory'));
  await operator.tap(say('preparation.start'));
  await operator.scan(box, extra);
  await operator.finish();
  await operator.sees(totals);
  await operator.confirm();

  await operator.openEvent('inventory', 'synced');
  await operator.sees(totals);
  // Missing, then extra, then what was scanned.
  await operator.seesListed([missing, extra, extra, box]);
  await operator.seesStock({ inStock: [packed, missing, box] });
});

test('children that are ticked or scanned out of a case do not ship with it', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const items = ['TICKED', 'SCANNED', 'LEFT'].map(serial => item(serial));
  const [ticked, scanned, left] = items;
  const box = container(1);
  await operator.record('receipt', items, { from: FACTORY });
  await operator.record('aggregation', [box, ...items]);

  await operator.start('disaggregation');
  await operator.scan(box, scanned);
  await operator.tick(ticked);
  await operator.sees(say('unpack.selected', { selected: 2, total: 3 }));
  await operator.finish();
  await operator.confirm();

  await operator.record('shipment', [box], { to: DISTRIBUTION });
  await operator.seesSynced();
  await operator.seesStock({
    inStock: [ticked, scanned],
    shipped: [box, left],
  });
});

test('returned goods are in stock again, and destroyed ones cannot come back', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const unit = item('BACK1');
  await operator.record('receipt', [unit], { from: FACTORY });
  await operator.record('shipment', [unit], { to: DISTRIBUTION });
  await operator.record('return', [unit], { from: DISTRIBUTION });
  await operator.seesStock({ inStock: [unit] });

  await operator.record('destruction', [unit]);
  await operator.start('return', { from: DISTRIBUTION });
  await operator.scanRefused(unit, say('reason.destroyed'));
  await operator.seesStock({ destroyed: [unit] });
});
