import { DEFAULT_CONFIG, Draft, readScan, withLabelFacts } from '../index.js';
import { HERE, PRODUCTS, THERE, viewOf } from './goods.js';

export const TODAY = '2026-06-15';

/** Noon, in whichever zone the tests run. */
export const NOW = Date.parse(`${TODAY}T12:00`);

/** An event at the warehouse. `list` maps each GTIN to its expected quantity. */
export const eventOf = (op, { config, list = {}, ...fields } = {}) => ({
  id: 'event',
  op,
  docNumber: '1',
  siteGln: HERE,
  siteType: 'warehouse',
  counterpartGln: THERE,
  parentKey: null,
  pickLines: Object.entries(list).map(([gtin, expectedQty]) => ({
    gtin,
    expectedQty,
  })),
  config: { ...DEFAULT_CONFIG, ...config },
  ...fields,
});

const stored = (code, at) => ({
  seq: at + 1,
  raw: code.key,
  scannedAt: NOW,
  ...code,
});

export function draftOf(op, options = {}) {
  const { stock = [], codes = [], nearMatches, holds, ...fields } = options;
  const parent = fields.parentKey && stored({ key: fields.parentKey }, 0);
  const draft = new Draft({
    event: eventOf(op, { parent, ...fields }),
    codes: codes.map(stored),
    view: options.view ?? viewOf(stock),
    nearMatches,
    newId: () => 'code',
  });
  draft.follow({ products: PRODUCTS, pickLists: [], holds });
  return draft;
}

export function scanOf(text, { source = 'camera', ...rest } = {}) {
  const today = new Date(NOW);
  return {
    reading: withLabelFacts(readScan(text, { source, today }), today),
    texts: [text],
    source,
    seenAt: 0,
    ...rest,
  };
}

const judged = ({ incoming }, scans, time = NOW) =>
  scans.map(each => incoming.judge(each, time));

/** Gives a scan to a draft as the app does, and returns all the verdicts. */
export const give = (draft, one) =>
  judged(draft, draft.incoming.join(one), one.time);

/** The verdict on a label, which is added to the draft if it passes. */
export const scan = (draft, text, options) =>
  give(draft, scanOf(text, options)).pop();

export const answer = (draft, choice, now = 0) =>
  draft.incoming.question &&
  judged(draft, draft.incoming.answer(choice, now)).pop();

export const rowIn = (draft, key) =>
  [draft.parentRow, ...draft.rows].find(row => row?.key === key);

/** A verdict in a word: its reason, its warnings, or 'accept'. */
export const wordFor = ({ outcome, reason, warnings }) =>
  outcome === 'warn' ? warnings.join(' ') : (reason ?? outcome);

export const results = (draft, ...texts) =>
  texts.map(text => wordFor(scan(draft, text)));
