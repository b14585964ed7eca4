import assert from 'node:assert/strict';
import { eventually } from '../eventually.js';

/** Home's counts, the Event list and Stock. */
export function records(
  { say, role, button, text, seesToast },
  { goHome, open },
) {
  const unitLine = new RegExp(
    `^(?:${say('code.serialIs', { serial: '(.+)' })}|(\\d{18}))$`,
    'gm',
  );

  /** The serials and SSCCs of the list in front, from the top. */
  async function listed() {
    const lines = (await role('listitem').allInnerTexts()).join('\n');
    return Array.from(
      lines.matchAll(unitLine),
      ([, serial, sscc]) => serial ?? sscc,
    );
  }

  const namesOf = labels => labels.map(label => label.name);

  async function seesPending(count) {
    await goHome();
    await button(`${say('home.pending')}: ${count}`).waitFor();
  }

  /** The Event list's cards of this operation and status. */
  const eventCards = (op, status) =>
    role('listitem')
      .filter({ hasText: say(`op.${op}`) })
      .filter({ hasText: say(`status.${status}`) });

  return {
    seesPending,
    eventCards,
    seesListed: labels =>
      eventually(async () => assert.deepEqual(await listed(), namesOf(labels))),

    async syncNow() {
      await goHome();
      await role('button', say('sync.now'), false).click();
      await seesToast(say('sync.done'));
    },

    /** Nothing is waiting, and nothing was rejected. */
    async seesSynced() {
      await seesPending(0);
      await button(`${say('home.failed')}: 0`).waitFor();
    },

    async openEvent(op, status) {
      await open('events');
      await eventCards(op, status).first().click();
    },

    /** Stock holds exactly these labels in each state, and none in a state left out. */
    async seesStock(expected) {
      await open('stock');
      for (const state of ['inStock', 'shipped', 'destroyed']) {
        const names = namesOf(expected[state] ?? []).sort();
        await role('tab', say(`state.${state}`)).click();
        await eventually(async () => {
          assert.deepEqual(
            { [state]: (await listed()).sort() },
            { [state]: names },
          );
          assert.equal(
            await text(say(`stock.empty.${state}`)).isVisible(),
            names.length === 0,
          );
        });
      }
    },
  };
}
