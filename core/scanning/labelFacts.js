import { isSscc, MAX_SCAN_LENGTH, readScan, sgtinKey } from '../gs1/index.js';

// What one barcode says, and how it combines with another of the same label.
// A scan is `{ reading, texts, source, seenAt }`, with `seenAt` by a clock that
// never jumps.

const FACTS = [
  'key',
  'gtin',
  'serial',
  'lot',
  'expiry',
  'bestBefore',
  'contentGtin',
  'contentCount',
];

/** Adds what a pallet's label says, and the dates that stand in for AI 17. */
export function withLabelFacts(reading, today) {
  if (!reading.ok) {
    return reading;
  }
  const valueOf = ai => reading.ais.find(pair => pair[0] === ai)?.[1];
  const dateOf = digits =>
    digits && readScan(`(17)${digits.slice(0, 6)}`, { today }).expiry;
  return {
    ...reading,
    expiry: reading.expiry ?? dateOf(valueOf('7003')),
    bestBefore: dateOf(valueOf('15')),
    contentGtin: valueOf('02'),
    contentCount: Number(valueOf('37')) || undefined,
  };
}

/** The facts that a row keeps. */
export const keptFacts = reading => ({
  lot: reading.lot ?? null,
  expiry: reading.expiry ?? reading.bestBefore ?? null,
  contentGtin: reading.contentGtin ?? null,
  contentCount: reading.contentCount ?? null,
});

/** Two values for one fact, so two labels. */
export const differ = (a, b) =>
  FACTS.some(fact => a[fact] && b[fact] && a[fact] !== b[fact]);

const isOfPallet = ({ key, contentGtin, contentCount }) =>
  Boolean((key && isSscc(key)) || contentGtin || contentCount);

const excludes = (a, b) =>
  (a.serial && isOfPallet(b)) || (a.gtin && b.contentGtin);

/** Whether two readings could be on one label. */
export const fit = (a, b) =>
  !(differ(a, b) || excludes(a, b) || excludes(b, a));

function merged(a, b) {
  const reading = { ok: true };
  FACTS.forEach(fact => (reading[fact] = a[fact] ?? b[fact]));
  if (reading.gtin && reading.serial) {
    reading.key ??= sgtinKey(reading.gtin, reading.serial);
  }
  return reading;
}

/** Whether a reading would give a label its key, or a fact that its row keeps. */
export function addsTo(label, reading) {
  if (!fit(label, reading)) {
    return false;
  }
  const whole = merged(label, reading);
  const [before, after] = [keptFacts(label), keptFacts(whole)];
  return (
    whole.key !== label.key ||
    Object.keys(after).some(fact => after[fact] !== before[fact])
  );
}

/** Two scans of one label as one, made when the later was. */
export const joined = (earlier, later) => ({
  reading: merged(earlier.reading, later.reading),
  texts: Array.from(new Set([...earlier.texts, ...later.texts])),
  source: earlier.source === 'typed' ? 'typed' : later.source,
  seenAt: later.seenAt,
});

export const includesScan = (whole, part) =>
  part.texts.every(text => whole.texts.includes(text));

export const textOf = scan => scan.texts.join(' ').slice(0, MAX_SCAN_LENGTH);
