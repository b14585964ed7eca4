import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  container,
  eventually,
  FACTORY,
  item,
  openCompany,
  SCREENS,
} from '../support/index.js';

/** Runs in the page: a toast stays, however slow the machine, as long timers never end. */
function keepToasts() {
  const { setTimeout } = window;
  window.setTimeout = (task, ms, ...rest) =>
    ms > 2000 ? 0 : setTimeout(task, ms, ...rest);
}

/** Runs in the page: the buttons that something covers, once scrolled into view. */
function coveredButtons() {
  function isCovered(button) {
    button.scrollIntoView({ block: 'nearest' });
    const { left, top, width, height } = button.getBoundingClientRect();
    return [0.15, 0.5, 0.85].some(
      part =>
        !button.contains(
          document.elementFromPoint(left + part * width, top + height / 2),
        ),
    );
  }
  return [...document.querySelectorAll('button:enabled')]
    .filter(button => button.checkVisibility() && isCovered(button))
    .map(button => button.ariaLabel || button.textContent);
}

test('every control can be reached', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1', {
    language: 'es',
    viewport: SCREENS.small,
  });
  const { say, phone } = operator;
  const seesNothingCovered = () =>
    eventually(async () => {
      const toast = await operator.button(say('common.dismiss')).boundingBox();
      assert.ok(toast.y >= 0, 'the toast has slid in');
      assert.deepEqual(await phone.page.evaluate(coveredButtons), []);
    });

  await t.test('on a small Home, with three drafts and a toast', async () => {
    for (const serial of ['A', 'B', 'C']) {
      await operator.start('destruction');
      await operator.scan(item(serial));
      await operator.tap(say('scan.saveDraft'));
    }
    await phone.page.evaluate(keepToasts);
    await operator.record('receipt', [item('D')], { from: FACTORY });
    await seesNothingCovered();
  });

  await t.test('on Scan, after “Confirm and pack next”', async () => {
    await operator.start('aggregation');
    await operator.scan(container(1), item('D'));
    await operator.finish();
    await operator.tap(say('review.packNext'));
    await operator.seesCount(0);
    await seesNothingCovered();
    await operator.tap(say('common.dismiss'));
  });

  await t.test('the Event list’s arrow leads to its hidden tabs', async () => {
    await phone.page.setViewportSize(SCREENS.usual);
    await operator.open('events');
    const arrow = operator.button(say('tabs.next'));
    const { x, width } = await arrow.boundingBox();
    assert.ok(x + width <= SCREENS.usual.width);
    const tabs = operator.role('tab');
    async function showsLastTab() {
      const last = await tabs.last().boundingBox();
      return last.x + last.width <= x + 1;
    }
    assert.equal(await showsLastTab(), false);
    await arrow.click({ clickCount: (await tabs.count()) - 1, delay: 200 });
    await eventually(async () => assert.ok(await showsLastTab()));
  });
});
