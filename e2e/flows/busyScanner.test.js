import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACTORY, openCompany, say } from '../support/index.js';

const BUSY_MS = 100;

test('a scan is not taken for typing by a page that is slow to handle each key', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { page } = operator.phone;
  await operator.start('receipt', { from: FACTORY });
  await page.getByTestId('scanner-input').and(page.locator(':focus')).waitFor();
  await page.evaluate(ms => {
    document.addEventListener('input', () => {
      const until = performance.now() + ms;
      while (performance.now() < until) {}
    });
  }, BUSY_MS);

  // Playwright's keyboard waits for the page after each key. A scanner does not.
  const session = await page.context().newCDPSession(page);
  await Promise.all(
    [...'010952123400001321M3N7'].map(key =>
      session.send('Input.dispatchKeyEvent', {
        type: 'keyDown',
        key,
        text: key,
      }),
    ),
  );
  await page.keyboard.press('Enter');

  await operator.seesCount(1);
  const row = await operator.role('listitem').innerText();
  assert.match(row, /M3N7/);
  assert.ok(!row.includes(say('code.typed')), row);
});
