// Scanners with the settings that they come with, as real key presses.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACTORY, openCompany, say } from '../support/index.js';

const ITEM = '010952123400001321';
const REACH_FOR_SCANNER_MS = 1500;

const press = key => keyboard => keyboard.press(key);
const ENTER = press('Enter');
const SEPARATORS = {
  TILDE: '~',
  BAR: '|',
  GS: '\x1d',
  CTRL: press('Control+BracketRight'),
  F8: press('F8'),
  async ALT(keyboard) {
    await keyboard.down('Alt');
    for (const digit of '029') {
      await keyboard.press(`Numpad${digit}`);
    }
    await keyboard.up('Alt');
  },
};

async function openReceipt(t) {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { page } = operator.phone;
  await operator.start('receipt', { from: FACTORY });

  async function send(...parts) {
    for (const part of parts) {
      await (typeof part === 'string'
        ? page.keyboard.type(part)
        : part(page.keyboard));
    }
  }

  /** Waits for the row of exactly this serial. */
  const seesRow = (serial, lot = '') =>
    operator
      .role('listitem')
      .filter({ hasText: lot })
      .getByRole('button', {
        name: say('common.removeNamed', {
          name: `(01)09521234000013(21)${serial}`,
        }),
        exact: true,
      })
      .waitFor();

  return { operator, page, send, seesRow };
}

test('a scan may end with Enter, Tab or nothing, and its separator may come in six ways', async t => {
  const { operator, page, send, seesRow } = await openReceipt(t);

  await send(`${ITEM}M3N9`);
  await seesRow('M3N9');
  await send(`${ITEM}TAB`, press('Tab'), `${ITEM}NEXT`, ENTER);
  await seesRow('TAB');
  await seesRow('NEXT');

  for (const [serial, separator] of Object.entries(SEPARATORS)) {
    await send(ITEM + serial, separator, '10LB42', ENTER);
    await seesRow(serial, 'LB42');
  }

  await operator.manualField().fill('(00)3952');
  await page.waitForTimeout(REACH_FOR_SCANNER_MS);
  await send(`${ITEM}FIELD`, SEPARATORS.CTRL, '10LB42');
  await seesRow('FIELD', 'LB42');
  assert.equal(await operator.manualField().inputValue(), '(00)3952');

  await send('àà"ç(é&é"\'àààààààééç', ENTER);
  await operator.seesToast(say('reason.keyboard_layout'));
  assert.equal(await operator.count(), 10);
});

test('a serial that may hide a lot is asked about once for each product, until a separator comes', async t => {
  const { operator, send, seesRow } = await openReceipt(t);

  await send(`${ITEM}AB1234510LOT7`, ENTER);
  await operator.role('radio', '(21) AB1234510LOT7').waitFor();
  await send(`${ITEM}MEANWHILE`, ENTER);
  await operator.seesToast(say('reason.answer_first'));
  await operator.role('radio', '(21) AB12345 (10) LOT7').click();
  await operator.tap(say('serialQuestion.take'));
  await seesRow('AB12345', 'LOT7');

  await send(`${ITEM}AB1034510LOT8`, ENTER);
  await seesRow('AB10345', 'LOT8');

  const otherProduct = '011952123400001021CD10X';
  await send(otherProduct, ENTER);
  await operator.tap(say('common.cancel'));
  await operator.seesCount(2);
  await send(`${ITEM}M3N7~10LB42`, ENTER, otherProduct, ENTER);
  await operator.seesCount(4);
});

test('the scanner test says what to change, and each outcome has a sound until the switch is off', async t => {
  const { operator, page, send } = await openReceipt(t);
  await page.evaluate(() => {
    const { play } = Audio.prototype;
    window.heard = [];
    Audio.prototype.play = function () {
      window.heard.push(Math.round(this.duration * 100) * 10);
      return play.call(this);
    };
  });
  const heardMs = () => page.evaluate(() => window.heard.splice(0));

  await send(`${ITEM}A~10L`, ENTER);
  await operator.seesCount(1);
  await send(`${ITEM}OLD~17200101`, ENTER);
  await operator.seesCount(2);
  await send(`${ITEM}A~10L`, ENTER);
  await operator.seesToast(say('reason.duplicate'));
  assert.deepEqual(await heardMs(), [100, 300, 650]);

  await operator.open('settings');
  await operator.role('switch', say('settings.sounds')).click();
  await operator.tap(say('scannerTest.title'));
  await operator.sees(say('scannerTest.scan'));
  await send(']d291Yz-Qa/', SEPARATORS.F8, '920123456789');
  await operator.sees(say('scannerTest.ready'));
  await send('91yZ-qA/920123456789', ENTER);
  await operator.sees(say('scannerRemedy.no_separator'));
  await operator.sees(say('scannerRemedy.caps_lock'));
  assert.deepEqual(await heardMs(), []);

  await operator.goHome();
  await operator.resume('receipt');
  await operator.seesCount(2);
  await send(`${ITEM}AB1234510LOT7`, ENTER);
  await operator.sees(say('serialQuestion.title'));
});
