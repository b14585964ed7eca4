import { refuse, textOf } from '../../../core/index.js';

const keysIn = scans => scans.map(scan => scan.reading.key).filter(Boolean);

/**
 * Judges scans in order and stores those that pass in one write, so a slow disk
 * delays them but never drops or reorders one. `join` gives what each scan comes
 * to, and the result has a list of verdicts for each.
 */
export async function judgeAndSave(open, scans, join = scan => [scan]) {
  const { intake } = open.draft;
  try {
    const loaded = new Set(keysIn(scans));
    await open.loadStock(Array.from(loaded));
    const verdicts = [];
    for (const scan of scans) {
      const joined = join(scan);
      // A GTIN and a serial make a key that neither barcode has.
      const others = keysIn(joined).filter(key => !loaded.has(key));
      if (others.length > 0) {
        await open.loadStock(others);
      }
      verdicts.push(joined.map(each => intake.judge(each)));
    }
    await open.save();
    return verdicts;
  } catch (error) {
    open.draft.discard();
    if (scans.length === 0) {
      throw error;
    }
    open.workspace.log.write(`scan not stored: ${error.message}`);
    return scans.map(scan => [
      intake.list(
        refuse('not_stored', { key: scan.reading.key, text: textOf(scan) }),
      ),
    ]);
  }
}
