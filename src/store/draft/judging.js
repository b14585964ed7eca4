import { isAccepted, refuse, textOf } from '../../../core/index.js';

const keysIn = scans => scans.map(scan => scan.reading.key).filter(Boolean);

async function judgeEach(open, scans, join) {
  const { draft, workspace } = open;
  // A scan is dated only now, since the clock may be corrected while it waits.
  const judge = scan =>
    draft.incoming.judge(scan, scan.code?.scannedAt ?? workspace.nextTime());
  const loaded = new Set(keysIn(scans));
  await open.loadStock(Array.from(loaded));
  const verdicts = [];
  for (const scan of scans) {
    const joined = join(scan);
    // A GTIN and a serial make a key that neither barcode has.
    await open.loadStock(keysIn(joined).filter(key => !loaded.has(key)));
    verdicts.push(joined.map(judge));
  }
  return verdicts;
}

/**
 * Judges scans in order and stores those that pass in one write, so a slow disk
 * delays them but never drops or reorders one. `join` gives the scans to judge
 * in place of each, and the result has a list of their verdicts for each.
 */
export async function judgeAndSave(open, scans, join = scan => [scan]) {
  let verdicts;
  try {
    verdicts = await judgeEach(open, scans, join);
    await open.save();
    return verdicts;
  } catch (error) {
    open.draft.discard();
    if (scans.length === 0) {
      throw error;
    }
    open.workspace.log.write(`scan not stored: ${error.message}`);
    if (verdicts && !verdicts.flat().some(isAccepted)) {
      return verdicts;
    }
    const refusals = scans.map(scan => [
      open.draft.incoming.list(
        refuse('not_stored', { key: scan.reading.key, text: textOf(scan) }),
      ),
    ]);
    open.draft.discard();
    return refusals;
  }
}
