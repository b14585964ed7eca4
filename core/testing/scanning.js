import {
  DEFAULT_CONFIG,
  Draft,
  levelOf,
  readScan,
  verdictOn,
} from '../index.js';
import { HERE, PRODUCTS, THERE, viewOf } from './goods.js';

export const TODAY = '2026-06-15';

/** An event at the warehouse. `list` maps each GTIN to its expected quantity. */
export const eventOf = (op, { config, list = {}, ...fields } = {}) => ({
  op,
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

export const draftOf = (
  op,
  { stock = [], view = viewOf(stock), codes = [], nearMatches, ...event } = {},
) =>
  new Draft({
    event: eventOf(op, event),
    codes,
    view,
    products: PRODUCTS,
    day: TODAY,
    nearMatches,
  });

export const scanOf = (text, { source = 'camera', ...rest } = {}) => ({
  reading: readScan(text, { source, today: new Date(TODAY) }),
  source,
  time: 0,
  ...rest,
});

/** Judges a label and, as the app does, adds it to the draft if it passes. */
export function scan(draft, text, options) {
  const read = scanOf(text, options);
  const verdict = verdictOn(read, draft);
  if (verdict.outcome === 'accept' || verdict.outcome === 'warn') {
    const { key, expiry } = read.reading;
    const code = { key, expiry, level: levelOf(key, draft.view) };
    if (verdict.asParent) {
      draft.setParent(code);
    } else {
      draft.add(code);
    }
  }
  return verdict;
}

/** Each scan's result in a word: its reason, its warnings, or 'accept'. */
export const results = (draft, ...texts) =>
  texts
    .map(text => scan(draft, text))
    .map(({ outcome, reason, warnings }) =>
      outcome === 'warn' ? warnings.join(' ') : (reason ?? outcome),
    );
