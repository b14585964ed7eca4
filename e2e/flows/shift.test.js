// A shift on the smallest phone in the longer language. SHIFT_ITEMS=200 works a
// whole one, ten cases among it, at both sizes and in both languages.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chunksOf } from '../../core/index.js';
import { PRODUCTS } from '../../server/demo/sample.js';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  misprinted,
  openCompany,
  productBarcode,
  SCREENS,
} from '../support/index.js';

const { SHIFT_ITEMS } = process.env;
const ITEMS = Math.max(Number(SHIFT_ITEMS ?? 0), 6);
const PHONES = SHIFT_ITEMS
  ? Object.keys(SCREENS).flatMap(size => [
      [size, 'en'],
      [size, 'es'],
    ])
  : [['small', 'es']];

const items = Array.from({ length: ITEMS }, (_, at) => item(`S${at}`));
const cases = chunksOf(items, Math.min(Math.ceil(ITEMS / 2), 20)).map(
  (contents, at) => ({ label: container(at + 1), contents }),
);
const caseLabels = cases.map(({ label }) => label);
const pallet = container(9000);
const gloves = ['G1', 'G2'].map(serial => item(serial, PRODUCTS[1].gtin));
const stray = item('STRAY');

async function work(t, size, language) {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1', {
    language,
    viewport: SCREENS[size],
  });
  const { say } = operator;

  const job = (name, taps, steps) =>
    t.test(`${name}: ${taps} taps`, async () => {
      assert.equal(await operator.tapsOf(steps), taps);
      await operator.seesNoFlaws();
    });

  async function review() {
    await operator.seesNoFlaws();
    await operator.finish();
    await operator.sees(say('event.docNumber'));
    await operator.seesNoFlaws();
  }

  async function record(op, labels, form) {
    await operator.start(op, form);
    await operator.scan(...labels);
    await review();
    await operator.confirm();
  }

  await job('receive, past three refused labels', 6, async () => {
    await operator.start('receipt', { from: FACTORY });
    await operator.scan(...items);
    await operator.scanRefused(items[0], say('reason.duplicate'));
    await operator.scanRefused(misprinted(pallet), say('reason.check_digit'));
    await operator.holdUp(productBarcode());
    await operator.sees(say('reason.product'));
    await operator.phone.camera.clear();
    await operator.seesCount(ITEMS);
    await review();
    await operator.confirm();
  });

  await job('receive up to the limit, undoing two slips', 9, async () => {
    await company.server.setConfig('maxUnitsPerEvent', 2);
    await operator.start('receipt', { from: FACTORY });
    await operator.scan(gloves[0], stray);
    await operator.scanRefused(gloves[1], say('reason.limit', { limit: 2 }));
    await operator.remove(stray);
    await operator.scan(gloves[1]);
    await operator.remove(gloves[1]);
    await operator.tap(say('common.undo'));
    await operator.seesCount(2);
    await review();
    await operator.confirm();
    await company.server.setConfig('maxUnitsPerEvent', 1000);
  });

  await job(`pack ${cases.length} cases`, 2 + 2 * cases.length, async () => {
    await operator.start('aggregation');
    for (const { label, contents } of cases) {
      await operator.scan(label, ...contents);
      await review();
      await operator.tap(say('review.packNext'));
      await operator.seesCount(0);
    }
  });

  await job('pack the pallet, replacing a wrong parent', 3, async () => {
    await operator.scan(container(9001), ...caseLabels);
    await operator.tap(say('scan.replaceParent'));
    await operator.seesCount(cases.length);
    await operator.scan(pallet);
    await review();
    await operator.confirm();
  });

  await job('be refused a cycle, and leave no draft', 4, async () => {
    await operator.start('aggregation');
    await operator.scan(caseLabels[0]);
    await operator.scanRefused(pallet, say('reason.cycle'));
    await operator.seesNoFlaws();
    await operator.tap(say('scan.replaceParent'));
    await operator.tap(say('common.close'));
  });

  await job('ship the pallet', 6, () =>
    record('shipment', [pallet], { to: DISTRIBUTION }),
  );

  await job('take it back, with a reason', 8, () =>
    record('return', [pallet], { from: DISTRIBUTION, reason: 'not_needed' }),
  );

  await job('take everything off it', 5, async () => {
    await operator.start('disaggregation');
    await operator.scan(pallet);
    await operator.tickAll();
    await review();
    await operator.confirm();
  });

  await job('pick short, undoing a wrong pick', 8, async () => {
    await operator.start('shipment', { pickList: 'Order 2002' });
    await operator.scan(gloves[0], items[0]);
    await operator.sees(say('picking.unlisted', { count: 1 }));
    await operator.remove(items[0]);
    await operator.seesCount(1);
    await review();
    await operator.tap(say('review.confirm'));
    await operator.confirm('remainder.follows');
  });

  await job('pick strictly, past a refused product', 6, async () => {
    await company.server.setConfig('strictPicking', true);
    await operator.start('shipment', { pickList: 'Order 2001' });
    await operator.scanRefused(gloves[1], say('reason.pick_unlisted'));
    await operator.scan(...items.slice(0, 5));
    await review();
    await operator.confirm();
  });

  await job('destroy', 4, () => record('destruction', [gloves[1]]));

  await job('count', 4, async () => {
    await operator.start('inventory');
    await operator.scan(pallet, ...caseLabels);
    await review();
    await operator.sees(say('report.agrees'));
    await operator.confirm();
  });

  await operator.seesSynced();
  assert.deepEqual(await company.events(), [
    ['receipt', ITEMS],
    ['receipt', 2],
    ...cases.map(({ contents }) => ['aggregation', contents.length]),
    ['aggregation', cases.length],
    ['shipment', 1],
    ['return', 1],
    ['disaggregation', 0],
    ['shipment', 1],
    ['shipment', 5],
    ['destruction', 1],
    ['inventory', cases.length + 1],
  ]);
  assert.equal(await operator.draftLink('aggregation').count(), 0);
}

for (const [size, language] of PHONES) {
  test(`a shift on a ${size} screen in ${language}`, t =>
    work(t, size, language));
}
