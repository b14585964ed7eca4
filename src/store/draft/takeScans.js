import { v4 as uuid } from 'react-native-uuid/dist/v4.js';
import { levelOf, verdictOn } from '../../../core/index.js';

// When several scans are stored together, the operator hears of the gravest.
const GRAVITY = { hint: 0, accept: 1, warn: 2, confirm: 3, refuse: 4 };

function codeFrom(open, { reading, text, source, time }) {
  return {
    id: uuid(),
    seq: open.nextSeq++,
    key: reading.key,
    raw: text,
    level: levelOf(reading.key, open.view),
    lot: reading.lot ?? null,
    expiry: reading.expiry ?? null,
    scannedAt: time,
    manual: source === 'typed' || source === 'ticked',
  };
}

/** Judges one scan and, if it passes, adds it to the draft in memory. */
function judge(open, scan, taken) {
  const { draft, prompt, lastProduct } = open;
  const verdict = verdictOn(scan, draft, lastProduct);
  open.lastProduct = verdict.reason === 'product' ? scan : undefined;
  if (prompt && verdict.outcome !== 'hint') {
    return { outcome: 'refuse', reason: 'answer_first', key: verdict.key };
  }
  if (verdict.outcome === 'confirm') {
    const { reason, key, reading } = verdict;
    const text =
      reason === 'join' ? `${lastProduct.text} ${scan.text}` : scan.text;
    open.prompt = { reason, key, scan: { ...scan, reading, text } };
  } else if (verdict.outcome === 'accept' || verdict.outcome === 'warn') {
    const code = scan.code ?? codeFrom(open, scan);
    if (verdict.asParent) {
      draft.setParent(code);
      taken.fields = { parent: code };
    } else {
      draft.add(code);
      taken.added.push(code);
    }
  }
  return verdict;
}

/**
 * Judges scans in order and stores those that pass in one write, so a slow disk
 * delays them but never drops or reorders one. Resolves to their verdicts.
 */
export async function takeScans(open, scans) {
  const taken = { added: [] };
  let verdicts;
  try {
    await open.prepareFor(scans.map(scan => scan.reading.key).filter(Boolean));
    verdicts = scans.map(scan => judge(open, scan, taken));
    if (taken.fields || taken.added.length > 0) {
      await open.store(taken);
    }
  } catch (error) {
    open.workspace.log.write(`scan not stored: ${error.message}`);
    open.rebuild(open.codes.filter(code => !taken.added.includes(code)));
    return scans.map(({ reading: { key }, text }) => ({
      outcome: 'refuse',
      reason: 'not_stored',
      key,
      text,
    }));
  }
  if (taken.fields) {
    open.setFields(taken.fields);
    open.rebuild();
  } else if (taken.added.length > 0) {
    open.append(taken.added);
  }
  return verdicts.map((verdict, at) => ({ ...verdict, text: scans[at].text }));
}

export const gravest = verdicts =>
  verdicts.reduce((worst, verdict) =>
    GRAVITY[verdict.outcome] >= GRAVITY[worst.outcome] ? verdict : worst,
  );
