import { randomInt } from 'node:crypto';
import { checkDigit } from '../../core/gs1/index.js';
import { ssccKey } from '../../core/gs1/keys.js';
import { lastRestore } from '../db/restores.js';
import { invalid } from '../errors.js';

const DIGITS_BEFORE_CHECK = 17;
const REFERENCES_AT_ONCE = 1000;

// A number is taken once it has been drawn here, or scanned or announced.
const TAKEN_IN = ['labels', 'stock'];

/** The SSCCs that start with `stem`: an extension digit and a company prefix. */
function seriesOf(db, tenantId, stem) {
  const width = DIGITS_BEFORE_CHECK - stem.length;
  const digitsOf = reference => stem + String(reference).padStart(width, '0');
  const referenceOf = key => Number(key.slice(-1 - width, -1));

  /** The highest taken references from `first` to `last`, in no order. */
  async function taken(first, last, most) {
    const references = [];
    for (const table of TAKEN_IN) {
      const rows = await db
        .selectFrom(table)
        .select('key')
        .where('tenantId', '=', tenantId)
        .where('key', '>=', ssccKey(`${digitsOf(first)}0`))
        .where('key', '<=', ssccKey(`${digitsOf(last)}9`))
        .orderBy('key', 'desc')
        .limit(most)
        .execute();
      references.push(...rows.map(({ key }) => referenceOf(key)));
    }
    return references;
  }

  return {
    size: 10 ** width,
    taken,
    ssccOf: reference => digitsOf(reference) + checkDigit(digitsOf(reference)),
  };
}

async function lowestFree({ size, taken }, count) {
  const free = [];
  for (let first = 0; first < size; first += REFERENCES_AT_ONCE) {
    const last = Math.min(first + REFERENCES_AT_ONCE, size) - 1;
    const used = new Set(await taken(first, last, REFERENCES_AT_ONCE));
    for (let reference = first; reference <= last; reference++) {
      if (!used.has(reference) && free.push(reference) === count) {
        return free;
      }
    }
  }
  throw invalid(
    `This prefix and extension digit have ${free.length} numbers left. Choose another extension digit.`,
    'extension',
  );
}

/**
 * A restored database lacks the labels printed since its backup, so a series then
 * skips 1 to 10% of its numbers. At random, since one backup may be restored twice.
 */
async function skippedAfterRestore(db, tenantId, stem, size) {
  const restoredAt = await lastRestore(db);
  const isFirstSince =
    restoredAt &&
    !(await db
      .selectFrom('labelBatches')
      .select('id')
      .where('tenantId', '=', tenantId)
      .where('createdAt', '>', restoredAt)
      .where('firstSscc', 'like', `${stem}%`)
      .executeTakeFirst());
  return isFirstSince ? randomInt(size / 100, size / 10) : 0;
}

/**
 * SSCCs that are not taken. They follow the highest that is, since lower ones
 * may be on labels from an earlier system that nobody has scanned yet. Gaps are
 * used only when there is no room above. The caller holds the tenant's lock.
 */
export async function freeSsccs(db, tenantId, { extension, prefix, count }) {
  const stem = `${extension}${prefix}`;
  const series = seriesOf(db, tenantId, stem);
  const highest =
    Math.max(0, ...(await series.taken(0, series.size - 1, 1))) +
    (await skippedAfterRestore(db, tenantId, stem, series.size));
  const references =
    highest + count < series.size
      ? Array.from({ length: count }, (_, index) => highest + 1 + index)
      : await lowestFree(series, count);
  return references.map(series.ssccOf);
}
