// Usage: node e2e/screenshots.js
// Takes the pictures in the README and the operator's guide.
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { container, FACTORY, item, openCompany } from './support/index.js';

const pathOf = name =>
  fileURLToPath(new URL(`../docs/images/${name}.png`, import.meta.url));

test('screenshots', async t => {
  const operator = await (await openCompany(t)).enrol('warehouse1');
  const { page } = operator.phone;
  await operator.record('receipt', [item('K7Q2M1')], { from: FACTORY });
  await operator.seesSynced();
  await page.waitForTimeout(4000);
  await page.screenshot({ path: pathOf('home') });
  await operator.start('receipt', { from: FACTORY });
  await operator.scan(container(1), item('K7Q2M8'), item('K7Q2M9'));
  await page.waitForTimeout(600);
  await page.screenshot({ path: pathOf('scan') });
});
