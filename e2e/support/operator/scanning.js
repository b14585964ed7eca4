import assert from 'node:assert/strict';
import { labelOf } from '../../../core/index.js';
import { eventually } from '../eventually.js';

const HUMAN_KEY_MS = 120;

// A label that returns sooner than about 1.5 s never left the camera's view.
const OUT_OF_VIEW_MS = 2500;

/** Preparation, Scan and Review. A label is what goods.js makes. */
export function scanning(
  phone,
  { say, role, field, tap, button, seesToast },
  { goHome },
) {
  const counter = () =>
    role('status').filter({ hasText: /^[\d,.]+ \/ [\d,.]+$/ });
  const count = async () =>
    parseInt((await counter().innerText()).replace(/[,.]/g, ''), 10);
  const seesCount = expected =>
    eventually(async () => assert.equal(await count(), expected));
  const manualField = () => field(say('scanner.typeCode'));
  const draftLink = op =>
    role('button', say('home.resume', { op: say(`op.${op}`) }), false);
  const readAt = new Map();

  async function holdUp({ printed, symbology }) {
    const wait = (readAt.get(printed) ?? 0) + OUT_OF_VIEW_MS - Date.now();
    if (wait > 0) {
      await phone.camera.clear();
      await phone.page.waitForTimeout(wait);
    }
    await phone.camera.show(printed, symbology);
  }

  async function choose(dropdown, option) {
    await role('button', new RegExp(`^${dropdown}:`)).click();
    await role('radio', option).click();
  }

  async function changesCount(by, action) {
    const before = await count();
    await action();
    await seesCount(before + by);
  }

  async function start(op, { from, to, pickList, reason } = {}) {
    await goHome();
    await tap(say(`op.${op}`));
    if (from ?? to) {
      await choose(
        say(from ? 'counterpart.sourceGln' : 'counterpart.destGln'),
        from ?? to,
      );
    }
    if (pickList) {
      await role('switch', say('preparation.showOptional')).setChecked(true);
      await choose(say('event.pickList'), pickList);
    }
    if (reason) {
      await choose(say('event.reason'), say(`cause.${reason}`));
    }
    await tap(say('preparation.start'));
    await counter().waitFor();
  }

  async function scan(...labels) {
    for (const label of labels) {
      await changesCount(1, () => holdUp(label));
      readAt.set(label.printed, Date.now());
    }
    await phone.camera.clear();
  }

  const finish = () => tap(say('scan.finish'));

  async function confirm(wording = 'review.confirm') {
    await tap(say(wording));
    await button(say('lookup.title')).waitFor();
  }

  async function sendKeys(text, delay) {
    await phone.page
      .getByTestId('scanner-input')
      .and(phone.page.locator(':focus'))
      .waitFor();
    await phone.page.keyboard.type(text, { delay });
    await phone.page.keyboard.press('Enter');
  }

  return {
    start,
    choose,
    scan,
    holdUp,
    finish,
    confirm,
    retry: () => confirm('event.retry'),
    count,
    seesCount,
    manualField,
    finishButton: () => button(say('scan.finish')),
    draftLink,
    resume: op => draftLink(op).click(),
    remove: ({ key }) =>
      changesCount(-1, () =>
        tap(say('common.removeNamed', { name: labelOf(key) })),
      ),
    pullTrigger: label => sendKeys(label.elementString, 0),
    typeOnKeyboard: label => sendKeys(label.elementString, HUMAN_KEY_MS),
    tick: label => role('checkbox').filter({ hasText: label.name }).click(),
    tickAll: () => role('checkbox', say('unpack.selectAll')).click(),

    async swipeAway(label) {
      const name = say('common.removeNamed', { name: labelOf(label.key) });
      const row = role('listitem').filter({ has: button(name) });
      const { x, y, width, height } = await row.boundingBox();
      const { mouse } = phone.page;
      await mouse.move(x + width * 0.8, y + height / 2);
      await mouse.down();
      await mouse.move(x, y + height / 2, { steps: 12 });
      await mouse.up();
    },

    async scanRefused(label, reason) {
      await holdUp(label);
      await seesToast(reason);
      readAt.set(label.printed, Date.now());
      await phone.camera.clear();
    },

    async type(...labels) {
      for (const label of labels) {
        await manualField().fill(label.printed);
        await changesCount(1, () => manualField().press('Enter'));
      }
    },

    /** A whole event, from Home back to Home. */
    async record(op, labels, form) {
      await start(op, form);
      await scan(...labels);
      await finish();
      await confirm();
    },
  };
}
