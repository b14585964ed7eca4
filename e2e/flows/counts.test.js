import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAndPaint } from '../../bench/support/inPage.js';
import { FACTORY, item, openCompany, say, SCREENS } from '../support/index.js';

const KEYS = Array.from({ length: 1200 }, (_, at) => item(`C${at}`).key);

async function scanAndReview(operator, from, to) {
  const { page } = operator.phone;
  await page.locator('video').waitFor();
  await page.evaluate(readAndPaint, {
    texts: KEYS.slice(from, to),
    serial: `C${to - 1}`,
  });
  await operator.seesCount(to - from);
  await operator.finish();
}

const totals = missingCount =>
  say('report.totals', { expected: 1200, missingCount, extraCount: 0 });

test('two phones count 1,200 codes past a limit of 1,000, and nothing is missing', async t => {
  const company = await openCompany(t);
  const first = await company.enrol('warehouse1');
  for (const from of [0, 600]) {
    await first.start('receipt', { from: FACTORY });
    await scanAndReview(first, from, from + 600);
    await first.confirm();
  }

  await first.start('inventory');
  await scanAndReview(first, 0, 1000);
  await first.sees(totals(200));
  await first.tap(say('review.countNext'));
  await first.seesCount(0);
  await scanAndReview(first, 1000, 1100);
  await first.sees(totals(100));
  await first.seesNoFlaws();
  await first.confirm();
  await first.seesSynced();

  const { counts } = await (await company.adminGet('/counts')).json();
  assert.equal(counts.length, 1);
  const second = await company.enrol('warehouse2', { viewport: SCREENS.small });
  async function choose(name) {
    await second.role('button', `${say('count.label')}: A`, false).click();
    await second.role('radio', name).click();
  }
  await second.tap(say('op.inventory'));
  await choose(say('count.named'));
  await second.field(say('count.name')).fill('Aisle 7');
  await second.seesNoFlaws();
  await choose(counts[0].name);
  await second.seesNoFlaws();
  await second.tap(say('preparation.start'));
  await second.seesCount(0);
  await scanAndReview(second, 1100, 1200);
  await second.sees(totals(1100));
  await second.seesNoFlaws();
  await second.confirm();
  await second.seesSynced();

  const reply = await company.adminGet(`/events/${counts[0].eventId}/count`);
  const { events, expected, missingCount, extraCount } = await reply.json();
  assert.deepEqual(
    [events.length, expected, missingCount, extraCount],
    [3, 1200, 0, 0],
  );
});
